import { z } from 'zod';

import { dateSchema, defineRoute } from '../api';

/** A stock needs this traded value in đồng to be a top gainer or loser. */
export const MIN_MOVER_TRADED_VALUE = 1_000_000_000;

/** Counts of the stocks that traded in the session. Each stock is in one group. */
const breadthSchema = z.object({
  ceiling: z.number(),
  up: z.number(),
  reference: z.number(),
  down: z.number(),
  floor: z.number(),
});
export type MarketBreadth = z.infer<typeof breadthSchema>;

/** `changePct` is weighted by market capitalization at the reference price. */
const sectorChangeSchema = z.object({
  sector: z.string(),
  sectorEn: z.string().nullable(),
  marketCap: z.number(),
  changePct: z.number(),
});
export type SectorChange = z.infer<typeof sectorChangeSchema>;

const netFlowSchema = z.object({ symbol: z.string(), netValue: z.number() });

/** Values are in đồng, for the latest date that has data. */
const foreignFlowSummarySchema = z.object({
  date: dateSchema,
  buyValue: z.number(),
  sellValue: z.number(),
  topNetBuys: z.array(netFlowSchema),
  topNetSells: z.array(netFlowSchema),
});
export type ForeignFlowSummary = z.infer<typeof foreignFlowSummarySchema>;

const overviewSchema = z.object({
  /** The date of the session that `breadth`, the movers and `sectors` describe. */
  sessionDate: dateSchema.nullable(),
  breadth: breadthSchema.nullable(),
  gainers: z.array(z.string()),
  losers: z.array(z.string()),
  /** Descending by market capitalization. */
  sectors: z.array(sectorChangeSchema),
  foreignFlow: foreignFlowSummarySchema.nullable(),
});
export type MarketOverview = z.infer<typeof overviewSchema>;

export const getOverviewRoute = defineRoute({
  method: 'GET',
  path: '/overview',
  summary: "Get the latest session's breadth, movers, sectors and foreign flow",
  access: 'public',
  response: overviewSchema,
});
