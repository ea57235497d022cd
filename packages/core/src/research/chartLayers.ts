import { z } from 'zod';

import { defineRoute, timestampSchema } from '../api';
import { symbolSchema } from '../market';

const markerFields = { id: z.string(), symbol: symbolSchema, t: timestampSchema };

/** `label` is the headline, and `refId` the id of the news item. */
const newsMarkerSchema = z.object({
  ...markerFields,
  kind: z.literal('news'),
  label: z.string(),
  refId: z.string(),
  source: z.string(),
});
export type NewsMarker = z.infer<typeof newsMarkerSchema>;

/** A disclosed holding at the month's end `t`. `label` is the fund's name, and `refId` its code. */
const fundMarkerSchema = z.object({
  ...markerFields,
  kind: z.literal('fund'),
  label: z.string(),
  refId: z.string(),
  weightPct: z.number(),
  /** In đồng. */
  value: z.number().nullable(),
  /** Percentage points since the fund's previous disclosure of this stock, at `since`. Null for its first. */
  weightChange: z.object({ points: z.number(), since: timestampSchema }).nullable(),
});
export type FundMarker = z.infer<typeof fundMarkerSchema>;

export type Marker = NewsMarker | FundMarker;

export const listMarkersRoute = defineRoute({
  method: 'GET',
  path: '/markers',
  summary: "List an asset's newest news and fund markers, ascending by time",
  access: 'public',
  query: z.object({ symbol: symbolSchema }),
  response: z.object({ markers: z.array(z.discriminatedUnion('kind', [newsMarkerSchema, fundMarkerSchema])) }),
});

/** Shares per day. `t` ascends, and is stamped like a 1D candle. */
const foreignFlowColumnsSchema = z.object({
  t: z.array(z.number()),
  buyVolume: z.array(z.number()),
  sellVolume: z.array(z.number()),
});
export type ForeignFlowColumns = z.infer<typeof foreignFlowColumnsSchema>;

export const getForeignFlowRoute = defineRoute({
  method: 'GET',
  path: '/foreign-flow',
  summary: "Get a stock's daily foreign buying and selling",
  access: 'public',
  query: z.object({ symbol: symbolSchema }),
  response: foreignFlowColumnsSchema,
});
