export const TIMEFRAMES = ['1m', '5m', '15m', '1h', '1D', '1W', '1M'] as const;
export type Timeframe = (typeof TIMEFRAMES)[number];

/** The timeframes that the server stores. The others are aggregated from them. */
export type StoredTimeframe = '1m' | '1D';

/** `t` is the start of the bucket, in epoch milliseconds. */
export interface Candle {
  t: number;
  o: number;
  h: number;
  l: number;
  c: number;
  v: number;
}

/** Candles as columns of equal length, ascending by `t`. */
export type CandleColumns<Column extends ArrayLike<number> = number[]> = Record<keyof Candle, Column>;

export function getStoredTimeframe(timeframe: Timeframe): StoredTimeframe {
  'worklet';
  return timeframe === '1D' || timeframe === '1W' || timeframe === '1M' ? '1D' : '1m';
}

export function isIntradayTimeframe(timeframe: Timeframe): boolean {
  'worklet';
  return getStoredTimeframe(timeframe) === '1m';
}

export function convertToColumns(candles: readonly Candle[]): CandleColumns {
  return {
    t: candles.map((candle) => candle.t),
    o: candles.map((candle) => candle.o),
    h: candles.map((candle) => candle.h),
    l: candles.map((candle) => candle.l),
    c: candles.map((candle) => candle.c),
    v: candles.map((candle) => candle.v),
  };
}

/** Sorts by `t`, lets a later duplicate replace the earlier, and widens high and low to contain open and close. */
export function normalizeCandles(candles: readonly Candle[]): Candle[] {
  const candlesByTime = new Map(candles.map((candle) => [candle.t, candle]));
  return [...candlesByTime.values()]
    .map(({ t, o, h, l, c, v }) => ({ t, o, h: Math.max(o, h, c), l: Math.min(o, l, c), c, v }))
    .sort((first, second) => first.t - second.t);
}
