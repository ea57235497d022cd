import { millisecondsInDay } from 'date-fns/constants';

import { getBucketStart, hasTraded, type AssetKind, type CandleColumns, type Quote, type Timeframe } from '@phin/core';

export const HISTORY_PERIODS = ['day', 'month', 'quarter', 'year', 'fiveYears'] as const;
export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];

/** The three daily periods share one request, so switching between them is instant. */
export const PERIOD_SOURCES: Record<HistoryPeriod, { timeframe: Timeframe; limit: number; dayCount: number }> = {
  day: { timeframe: '5m', limit: 288, dayCount: 0 },
  month: { timeframe: '1D', limit: 366, dayCount: 30 },
  quarter: { timeframe: '1D', limit: 366, dayCount: 91 },
  year: { timeframe: '1D', limit: 366, dayCount: 365 },
  fiveYears: { timeframe: '1W', limit: 261, dayCount: 1_826 },
};

export interface PriceHistory {
  /** The `t` of the period's first candle. */
  startTime: number;
  /** The open of that candle, then every close, ending on the quote's last price. */
  prices: number[];
  changePct: number;
}

interface PriceHistoryInput {
  candles: Pick<CandleColumns, 't' | 'o' | 'c'>;
  quote: Pick<Quote, 'last' | 'changePct' | 'asOf'>;
  kind: AssetKind;
  period: HistoryPeriod;
}

/** Selects the period that ends on the quote's day. Returns null when no candle lies in it. */
export function selectPriceHistory({ candles, quote, kind, period }: PriceHistoryInput): PriceHistory | null {
  const { timeframe, dayCount } = PERIOD_SOURCES[period];
  const quoteTime = Date.parse(quote.asOf);
  const periodStart = getBucketStart(quoteTime, '1D', kind) - dayCount * millisecondsInDay;
  const startIndex = candles.t.findIndex((t) => t >= periodStart);
  const startTime = candles.t[startIndex];
  const openPrice = candles.o[startIndex];
  if (startTime === undefined || openPrice === undefined) return null;

  const prices = [openPrice, ...candles.c.slice(startIndex)];
  if (hasTraded(quote)) {
    if (candles.t.at(-1) === getBucketStart(quoteTime, timeframe, kind)) prices.pop();
    prices.push(quote.last);
  }
  const changeSinceOpen = (((prices.at(-1) ?? openPrice) - openPrice) * 100) / Math.abs(openPrice);
  return { startTime, prices, changePct: period === 'day' ? quote.changePct : changeSinceOpen };
}
