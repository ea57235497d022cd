import { z } from 'zod';

import { dateSchema, defineRoute } from '../api';
import { symbolSchema } from '../market';

/** `roe` is a fraction. A ratio is null when its denominator is missing, zero or negative. */
const valuationRatiosSchema = z.object({
  pe: z.number().nullable(),
  pb: z.number().nullable(),
  eps: z.number().nullable(),
  roe: z.number().nullable(),
});
export type ValuationRatios = z.infer<typeof valuationRatiosSchema>;

const valuationSchema = z.object({
  periodEnd: dateSchema.nullable(),
  ratios: valuationRatiosSchema,
  sectorMedians: valuationRatiosSchema,
});
export type Valuation = z.infer<typeof valuationSchema>;

const yearRangeSchema = z.object({ low: z.number(), high: z.number() });
export type YearRange = z.infer<typeof yearRangeSchema>;

const assetProfileSchema = z.object({ yearRange: yearRangeSchema.nullable(), valuation: valuationSchema.nullable() });
export type AssetProfile = z.infer<typeof assetProfileSchema>;

export const getAssetProfileRoute = defineRoute({
  method: 'GET',
  path: '/profiles/:symbol',
  summary: "Get an asset's 52-week range and its valuation beside the sector medians",
  access: 'public',
  params: z.object({ symbol: symbolSchema }),
  response: assetProfileSchema,
});

export function calculateMarketCap(price: number | null, sharesOutstanding: number | null): number | null {
  return price && sharesOutstanding ? price * sharesOutstanding : null;
}
