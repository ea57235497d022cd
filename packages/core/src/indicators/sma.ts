import { createEmptyColumn, sumRange } from './column';
import { assertPeriod } from './period';

/** Recalculates `averages` from `startIndex` to the end. Updating only the last index costs O(period). */
export function updateSma(averages: Float64Array, closes: ArrayLike<number>, period: number, startIndex: number): void {
  'worklet';
  assertPeriod(period);
  const length = closes.length;
  const firstIndex = Math.max(startIndex, period - 1);
  let windowSum = sumRange(closes, firstIndex - period + 1, firstIndex);
  for (let index = firstIndex; index < length; index++) {
    windowSum += closes[index] ?? NaN;
    averages[index] = windowSum / period;
    windowSum -= closes[index - period + 1] ?? NaN;
  }
}

/** Simple moving average. Returns NaN for index < period - 1. */
export function calculateSma(closes: ArrayLike<number>, period: number): Float64Array {
  const averages = createEmptyColumn(closes.length);
  updateSma(averages, closes, period, 0);
  return averages;
}
