import {
  calculatePercentChange,
  getVietnamDate,
  isPricedInDong,
  type Candle,
  type Figure,
  type PriceUnit,
} from '@phin/core';

import { createFigures, type Technicals } from './snapshot';

const AVERAGE_WINDOW_LENGTH = 20;
const DRAWDOWN_WINDOW_LENGTH = 50;

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the change in percent over the last `sessionCount` candles, or NaN without enough candles. */
export function calculateChange(candles: readonly Candle[], sessionCount: number): number {
  return calculatePercentChange(candles.at(-1 - sessionCount)?.c ?? NaN, candles.at(-1)?.c ?? NaN);
}

/** The mean absolute change from close to close, in percent. */
function calculateVolatility(closes: readonly number[]): number {
  const changes = closes.map((close, index) => calculatePercentChange(closes[index - 1] ?? NaN, close));
  return calculateMean(changes.slice(-AVERAGE_WINDOW_LENGTH).filter(Number.isFinite).map(Math.abs));
}

/** The deepest fall from an earlier close, as a positive percentage. */
function calculateMaxDrawdown(closes: readonly number[]): number {
  const changes = closes.map((close, index) => calculatePercentChange(Math.max(...closes.slice(0, index + 1)), close));
  return Math.abs(Math.min(...changes));
}

/** The day's change is against `referencePrice`, or else against the previous close. */
export function calculatePriceFigures(
  candles: readonly Candle[],
  technicals: Technicals,
  referencePrice?: number | null,
): Figure[] {
  const { date, close, closes, rsi, support, resistance } = technicals;
  const [ma20 = NaN, ma50 = NaN, ma200 = NaN] = technicals.movingAverages.map(({ value }) => value);
  return createFigures(date, {
    close,
    change1d: referencePrice ? calculatePercentChange(referencePrice, close) : calculateChange(candles, 1),
    change5d: calculateChange(candles, 5),
    change20d: calculateChange(candles, 20),
    ma20,
    ma50,
    ma200,
    ma20Distance: calculatePercentChange(ma20, close),
    ma50Distance: calculatePercentChange(ma50, close),
    ma200Distance: calculatePercentChange(ma200, close),
    rsi,
    support,
    resistance,
    supportDistance: calculatePercentChange(close, support),
    resistanceDistance: calculatePercentChange(close, resistance),
    volatility: calculateVolatility(closes),
    maxDrawdown: calculateMaxDrawdown(closes.slice(-DRAWDOWN_WINDOW_LENGTH)),
  });
}

/** `closedCandles` excludes a session in progress, whose partial volume would read as weak trading. */
export function calculateVolumeFigures(closedCandles: readonly Candle[], unit: PriceUnit): Figure[] {
  const recentCandles = closedCandles.slice(-AVERAGE_WINDOW_LENGTH);
  const lastCandle = recentCandles.at(-1);
  const averageVolume = calculateMean(recentCandles.map(({ v }) => v));
  // A stock without volume has not traded. For any other kind, the source reports no volume.
  if (lastCandle === undefined || (averageVolume === 0 && unit.kind !== 'stock')) return [];

  return createFigures(getVietnamDate(lastCandle.t), {
    averageVolume,
    volumeRatio: lastCandle.v / averageVolume,
    averageTradedValue: isPricedInDong(unit) ? calculateMean(recentCandles.map(({ c, v }) => c * v)) : null,
  });
}
