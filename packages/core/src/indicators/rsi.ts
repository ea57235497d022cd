import { createEmptyColumn } from './column';
import { assertPeriod } from './period';

/** Closes older than this many periods have a weight below 1e-12, so an update needs no stored smoothing state. */
const LOOKBACK_PERIOD_COUNT = 30;

/** Recalculates `values` from `startIndex` to the end. Updating only the last index costs O(period). */
export function updateRsi(values: Float64Array, closes: ArrayLike<number>, period: number, startIndex: number): void {
  'worklet';
  assertPeriod(period);
  const length = closes.length;
  const firstValueIndex = Math.max(startIndex, period);
  const seedIndex = Math.max(startIndex - period * LOOKBACK_PERIOD_COUNT, 0);
  let gain = 0;
  let loss = 0;
  for (let index = seedIndex + 1; index < length; index++) {
    const change = (closes[index] ?? NaN) - (closes[index - 1] ?? NaN);
    // For the first `period` changes this is their running mean, which seeds Wilder's smoothing.
    const divisor = index - seedIndex < period ? index - seedIndex : period;
    gain += ((change > 0 ? change : 0) - gain) / divisor;
    loss += ((change < 0 ? -change : 0) - loss) / divisor;
    if (index >= firstValueIndex) values[index] = gain + loss === 0 ? 50 : 100 * (gain / (gain + loss));
  }
}

/** Wilder's RSI: 100 without losses, 0 without gains, 50 with neither. Returns NaN for index < period. */
export function calculateRsi(closes: ArrayLike<number>, period: number): Float64Array {
  const values = createEmptyColumn(closes.length);
  updateRsi(values, closes, period, 0);
  return values;
}
