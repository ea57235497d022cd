import { z } from 'zod';

import { dateSchema } from '../api';
import { assetSchema } from '../market';

export const TRENDS = ['up', 'down', 'sideways'] as const;
export type Trend = (typeof TRENDS)[number];

export const quickScanResultSchema = z.object({
  asset: assetSchema.pick({ kind: true, currency: true }),
  /** The date of the newest candle. */
  date: dateSchema,
  trend: z.enum(TRENDS),
  close: z.number(),
  rsi: z.number(),
  /** MA20 and MA50, and MA200 when the history is long enough. */
  movingAverages: z.array(z.object({ period: z.number(), value: z.number() })),
  support: z.number(),
  resistance: z.number(),
  /** The closes of the daily candles in which `support` and `resistance` were found. */
  closes: z.array(z.number()),
  /** Three sentences: trend, momentum and levels. */
  summary: z.string(),
  disclaimer: z.string(),
});
export type QuickScanResult = z.infer<typeof quickScanResultSchema>;
