import { z } from 'zod';

import { dateSchema, defineRoute } from '../api';
import { assetSchema, symbolSchema } from './asset';
import { TIMEFRAMES } from './candle';
import { quoteSchema } from './quote';

export const MAX_CANDLES_PER_REQUEST = 5_000;
const DEFAULT_CANDLE_LIMIT = 500;
const MAX_END_TIME = Date.UTC(3000, 0, 1);

/** A query parameter of comma-separated symbols. */
export const symbolListSchema = z
  .string()
  .transform((text) => text.split(',').filter((symbol) => symbol.trim() !== ''))
  .pipe(z.array(symbolSchema));

const columnSchema = z.array(z.number());

const candlePageSchema = z.object({
  t: columnSchema,
  o: columnSchema,
  h: columnSchema,
  l: columnSchema,
  c: columnSchema,
  v: columnSchema,
  historyVersion: z.int().describe('Rises when stored history is rewritten, which invalidates cached pages'),
  adjustmentFactor: z.number().describe('The product of the ratios by which splits and dividends rescaled history'),
  hasMore: z
    .boolean()
    .describe(
      'Whether older candles exist; request them with endTime = t[0]. On an empty page, repeat the request later',
    ),
});
export type CandlePage = z.infer<typeof candlePageSchema>;

export const listAssetsRoute = defineRoute({
  method: 'GET',
  path: '/assets',
  summary: 'List the assets that are not delisted',
  access: 'public',
  response: z.object({ assets: z.array(assetSchema) }),
});

export const listQuotesRoute = defineRoute({
  method: 'GET',
  path: '/quotes',
  summary: 'List the quotes of all assets, or of `symbols`; a symbol without data is left out',
  access: 'public',
  query: z.object({ symbols: symbolListSchema.optional() }),
  response: z.object({ quotes: z.array(quoteSchema) }),
});

export const getCandlesRoute = defineRoute({
  method: 'GET',
  path: '/candles',
  summary: 'Get the newest `limit` candles that start before `endTime`, as ascending columns',
  access: 'public',
  query: z.object({
    symbol: symbolSchema,
    tf: z.enum(TIMEFRAMES),
    limit: z.coerce.number<number>().int().min(1).max(MAX_CANDLES_PER_REQUEST).default(DEFAULT_CANDLE_LIMIT),
    endTime: z.coerce.number<number>().int().min(1).max(MAX_END_TIME).optional(),
  }),
  response: candlePageSchema,
});

export const listHolidaysRoute = defineRoute({
  method: 'GET',
  path: '/holidays',
  summary: 'List the exchange holidays',
  access: 'public',
  response: z.object({ holidays: z.array(dateSchema) }),
});
