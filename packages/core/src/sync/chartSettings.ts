import { z } from 'zod';

import { symbolSchema, TIMEFRAMES } from '../market';
import { removeDuplicates } from './record';

export const MAX_MOVING_AVERAGE_COUNT = 3;
export const MOVING_AVERAGE_PERIOD_RANGE = { min: 2, max: 500 } as const;
export const RSI_PERIOD_RANGE = { min: 2, max: 50 } as const;
export const MAX_COMPARE_SYMBOL_COUNT = 3;

export const CHART_LAYERS = ['news', 'fund', 'foreignFlow'] as const;
export type ChartLayer = (typeof CHART_LAYERS)[number];

export const movingAveragePeriodSchema = z
  .int()
  .min(MOVING_AVERAGE_PERIOD_RANGE.min)
  .max(MOVING_AVERAGE_PERIOD_RANGE.max);
export const rsiPeriodSchema = z.int().min(RSI_PERIOD_RANGE.min).max(RSI_PERIOD_RANGE.max);

const movingAveragePeriodsSchema = z
  .array(movingAveragePeriodSchema)
  .overwrite(removeDuplicates)
  .max(MAX_MOVING_AVERAGE_COUNT);

/** The settings that a symbol starts from. */
export const chartDefaultsSchema = z.object({
  timeframe: z.enum(TIMEFRAMES),
  /** Periods of the simple moving averages. */
  mas: movingAveragePeriodsSchema,
  /** Periods of the exponential moving averages. */
  emas: movingAveragePeriodsSchema.default([]),
  rsiPeriod: rsiPeriodSchema,
  isRsiVisible: z.boolean().default(true),
  isBollingerVisible: z.boolean().default(false),
  isMacdVisible: z.boolean().default(false),
  isLogScale: z.boolean().default(false),
  /** Not limited to `CHART_LAYERS`, so that an installed app preserves the layers of a newer one. */
  layers: z
    .array(z.string().regex(/^[\w-]{1,32}$/))
    .overwrite(removeDuplicates)
    .max(16),
});
export type ChartDefaults = z.infer<typeof chartDefaultsSchema>;

export const chartSettingsSchema = chartDefaultsSchema.extend({
  compare: z.array(symbolSchema).overwrite(removeDuplicates).max(MAX_COMPARE_SYMBOL_COUNT),
});
export type ChartSettings = z.infer<typeof chartSettingsSchema>;

export const INITIAL_CHART_DEFAULTS: ChartDefaults = {
  timeframe: '1D',
  mas: [20, 50, 200],
  emas: [],
  rsiPeriod: 14,
  isRsiVisible: false,
  isBollingerVisible: false,
  isMacdVisible: false,
  isLogScale: false,
  layers: [],
};

export function createChartSettings(chartDefaults: ChartDefaults): ChartSettings {
  return { ...chartDefaults, compare: [] };
}
