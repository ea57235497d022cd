import { sumRange } from './column';
import { assertPeriod } from './period';

/**
 * Recalculates the exponential moving average from `startIndex` to the end. It is seeded at index period - 1 with the
 * mean of the first `period` closes. Updating only the last index costs O(1).
 */
export function updateEma(averages: Float64Array, closes: ArrayLike<number>, period: number, startIndex: number): void {
  'worklet';
  assertPeriod(period);
  const length = closes.length;
  if (length < period) return;
  if (startIndex < period) averages[period - 1] = sumRange(closes, 0, period) / period;

  const weight = 2 / (period + 1);
  const firstIndex = Math.max(startIndex, period);
  let average = averages[firstIndex - 1] ?? NaN;
  for (let index = firstIndex; index < length; index++) {
    average += ((closes[index] ?? NaN) - average) * weight;
    averages[index] = average;
  }
}
