import { updateSma } from './sma';

export interface BollingerParameters {
  period: number;
  /** Distance of each band from the middle, in population standard deviations. */
  multiplier: number;
}

export type BollingerColumns = Record<'middle' | 'upper' | 'lower', Float64Array>;

function sumSquaredDeviations(closes: ArrayLike<number>, lastIndex: number, period: number, mean: number): number {
  'worklet';
  let sum = 0;
  for (let index = lastIndex - period + 1; index <= lastIndex; index++) sum += ((closes[index] ?? NaN) - mean) ** 2;
  return sum;
}

/** Recalculates `columns` from `startIndex` to the end. Updating only the last index costs O(period). */
export function updateBollinger(
  columns: BollingerColumns,
  closes: ArrayLike<number>,
  { period, multiplier }: BollingerParameters,
  startIndex: number,
): void {
  'worklet';
  const { middle, upper, lower } = columns;
  updateSma(middle, closes, period, startIndex);

  const length = closes.length;
  const firstIndex = Math.max(startIndex, period - 1);
  let squaredDeviationSum = sumSquaredDeviations(closes, firstIndex, period, middle[firstIndex] ?? NaN);
  for (let index = firstIndex; index < length; index++) {
    const mean = middle[index] ?? NaN;
    if (index > firstIndex) {
      // Welford's update for a sliding window, which avoids subtracting two large sums of squares.
      const addedClose = closes[index] ?? NaN;
      const removedClose = closes[index - period] ?? NaN;
      const previousMean = middle[index - 1] ?? NaN;
      squaredDeviationSum += (addedClose - removedClose) * (addedClose - mean + removedClose - previousMean);
    }
    const halfWidth = multiplier * Math.sqrt(Math.max(squaredDeviationSum, 0) / period);
    upper[index] = mean + halfWidth;
    lower[index] = mean - halfWidth;
  }
}
