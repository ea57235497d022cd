import { z } from 'zod';

import { timestampSchema } from '../api';
import { symbolSchema } from './asset';

export const quoteSchema = z.object({
  symbol: symbolSchema,
  last: z.number().describe('0 until the first trade of the day'),
  change: z.number(),
  changePct: z.number().describe('In percent: 1.25 is 1.25%'),
  volume: z.number(),
  open: z.number().nullable(),
  high: z.number().nullable(),
  low: z.number().nullable(),
  referencePrice: z.number().nullable(),
  ceilingPrice: z.number().nullable(),
  floorPrice: z.number().nullable(),
  asOf: timestampSchema,
  delayMin: z.int(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** The colours of a Vietnamese price board, named as in the theme. */
export type BoardColor = 'ceiling' | 'up' | 'reference' | 'down' | 'floor';

/** `change` and `changePct` follow from these. */
const FIGURE_NAMES = ['last', 'volume', 'open', 'high', 'low', 'referencePrice', 'ceilingPrice', 'floorPrice'] as const;
type TradingFigures = Pick<Quote, (typeof FIGURE_NAMES)[number]>;

/** Compares two quotes of one symbol, ignoring their times. */
export function hasSameFigures(first: TradingFigures, second: TradingFigures): boolean {
  return FIGURE_NAMES.every((name) => first[name] === second[name]);
}

/** A quote without a trade is left out of movers and alerts. */
export function hasTraded(quote: Pick<Quote, 'last'>): boolean {
  return quote.last !== 0;
}

/** Returns the last price, or the reference price until the first trade. */
export function getDisplayPrice(quote: Pick<Quote, 'last' | 'referencePrice'>): number | null {
  return hasTraded(quote) ? quote.last : quote.referencePrice;
}

/** Returns the colour of the last price, or of another `price` of the same day, such as the high. */
export function getBoardColor(
  quote: Pick<Quote, 'last' | 'change' | 'referencePrice' | 'ceilingPrice' | 'floorPrice'>,
  price = quote.last,
): BoardColor {
  const referencePrice = quote.referencePrice ?? quote.last - quote.change;
  if (price === 0 || price === referencePrice) return 'reference';
  if (price > referencePrice) return price >= (quote.ceilingPrice ?? Infinity) ? 'ceiling' : 'up';
  return price <= (quote.floorPrice ?? -Infinity) ? 'floor' : 'down';
}
