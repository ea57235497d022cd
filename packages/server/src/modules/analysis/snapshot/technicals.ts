import { calculateRsi, calculateSma, convertToColumns, getVietnamDate, type Candle, type Trend } from '@phin/core';

import type { Technicals } from './snapshot';

const RSI_PERIOD = 14;
const MA_PERIODS = [20, 50, 200];
/** Swings are searched in this many candles, which the Quick Scan chart shows. */
const SWING_WINDOW_LENGTH = 90;
/** A swing low is lower than this many candles before it, and no higher than as many after it. */
const SWING_SIDE_LENGTH = 3;
const FALLBACK_WINDOW_LENGTH = 20;
/** Removes the rounding error of a running sum, which would give a flat price a trend. */
const MA_SIGNIFICANT_DIGIT_COUNT = 10;

function calculateLastAverage(closes: readonly number[], period: number): number {
  return Number(calculateSma(closes, period).at(-1)?.toPrecision(MA_SIGNIFICANT_DIGIT_COUNT));
}

function getTrend(close: number, ma20: number, ma50: number): Trend {
  if (close > ma20 && ma20 > ma50) return 'up';
  return close < ma20 && ma20 < ma50 ? 'down' : 'sideways';
}

function isSwingLow(low: number, index: number, lows: readonly number[]): boolean {
  if (index < SWING_SIDE_LENGTH || index >= lows.length - SWING_SIDE_LENGTH) return false;
  const previousLows = lows.slice(index - SWING_SIDE_LENGTH, index);
  const nextLows = lows.slice(index + 1, index + 1 + SWING_SIDE_LENGTH);
  return low < Math.min(...previousLows) && low <= Math.min(...nextLows);
}

/** Returns the nearest swing low below `close`, or else the 20-day low. */
function findSupport(lows: readonly number[], close: number): number {
  const swingLows = lows.filter(isSwingLow).filter((low) => low < close);
  return swingLows.length > 0 ? Math.max(...swingLows) : Math.min(...lows.slice(-FALLBACK_WINDOW_LENGTH));
}

/** A resistance is the support of the negated prices. */
function findResistance(highs: readonly number[], close: number): number {
  const negatedHighs = highs.map((high) => -high);
  return -findSupport(negatedHighs, -close);
}

/** Requires at least 50 daily candles. */
export function calculateTechnicals(candles: readonly Candle[]): Technicals {
  const closes = candles.map((candle) => candle.c);
  const close = closes.at(-1) ?? NaN;
  const recentCandles = convertToColumns(candles.slice(-SWING_WINDOW_LENGTH));
  return {
    date: getVietnamDate(recentCandles.t.at(-1) ?? NaN),
    trend: getTrend(close, calculateLastAverage(closes, 20), calculateLastAverage(closes, 50)),
    close,
    rsi: calculateRsi(closes, RSI_PERIOD).at(-1) ?? NaN,
    movingAverages: MA_PERIODS.filter((period) => period <= closes.length).map((period) => ({
      period,
      value: calculateLastAverage(closes, period),
    })),
    support: findSupport(recentCandles.l, close),
    resistance: findResistance(recentCandles.h, close),
    closes: recentCandles.c,
  };
}
