import { millisecondsInWeek } from 'date-fns/constants';

import { getBucketStart, hasTraded, type YearRange } from '@phin/core';

import type { ServerContext } from '../../context';

/** The range covers the daily candles after the same weekday 52 weeks ago. */
export const YEAR_RANGE_MS = 52 * millisecondsInWeek;

/** Returns the lowest and highest price of the 52 weeks that end on the day of the asset's quote. */
export async function readYearRange(
  { database, market }: Pick<ServerContext, 'database' | 'market'>,
  symbol: string,
): Promise<YearRange | null> {
  const { kind } = market.getAsset(symbol);
  const quote = market.findQuote(symbol);
  if (!quote) return null;

  const { low, high } = await database
    .selectFrom('candles')
    .select(({ fn }) => [fn.min<number | null>('l').as('low'), fn.max<number | null>('h').as('high')])
    .where('symbol', '=', symbol)
    .where('timeframe', '=', '1D')
    .where('t', '>', getBucketStart(Date.parse(quote.asOf), '1D', kind) - YEAR_RANGE_MS)
    .executeTakeFirstOrThrow();
  if (low === null || high === null) return null;
  if (!hasTraded(quote)) return { low, high };
  return { low: Math.min(low, quote.low ?? quote.last), high: Math.max(high, quote.high ?? quote.last) };
}
