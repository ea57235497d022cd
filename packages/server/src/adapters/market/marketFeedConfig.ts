import { z } from 'zod';

import { ASSET_KINDS, symbolSchema } from '@phin/core';

const pathSchema = z.string().startsWith('/');

/** One entry of `market` in FEEDS_FILE. Strict, so that a misspelt key is an error instead of a silent default. */
export const marketFeedConfigSchema = z.strictObject({
  url: z.url({ protocol: /^https?$/ }).regex(/^[^/]*\/\/[^/@]*([/?]|$)/, 'must not hold a password; use `headers`'),
  kinds: z.array(z.enum(ASSET_KINDS)).min(1),
  hasQuotes: z.boolean().default(false),
  priceMultiplier: z.number().positive().default(1),
  delayMin: z.int().min(0).max(1_440).default(0),
  pollIntervalSeconds: z.number().positive().max(86_400).default(5),
  historyPath: pathSchema.default('/history'),
  quotesPath: pathSchema.default('/quotes'),
  responseDataKey: z.string().min(1).optional(),
  headers: z.record(z.string(), z.string()).default({}),
  resolutions: z.strictObject({ '1m': z.string().default('1'), '1D': z.string().default('1D') }).prefault({}),
  symbolAliases: z.record(symbolSchema, z.string().min(1)).default({}),
  maxRequestsPerSecond: z.number().positive().default(20),
  symbolsPerRequest: z.int().positive().default(200),
  requestTimeoutSeconds: z.number().positive().max(60).default(8),
  // Below the app's 10-second timeout.
  historyWaitSeconds: z.number().positive().max(9).default(3),
  minuteWindowDays: z.int().positive().default(5),
  minuteHistoryDays: z.int().positive().default(90),
});
export type MarketFeedConfig = z.output<typeof marketFeedConfigSchema>;
