import { updateEma } from './ema';

export interface MacdParameters {
  fastPeriod: number;
  slowPeriod: number;
  signalPeriod: number;
}

/** `fastAverage` and `slowAverage` are the state from which an update resumes. */
export type MacdColumns = Record<'macd' | 'signal' | 'histogram' | 'fastAverage' | 'slowAverage', Float64Array>;

/** Recalculates `columns` from `startIndex` to the end. Updating only the last index costs O(1). */
export function updateMacd(
  columns: MacdColumns,
  closes: ArrayLike<number>,
  { fastPeriod, slowPeriod, signalPeriod }: MacdParameters,
  startIndex: number,
): void {
  'worklet';
  const { macd, signal, histogram, fastAverage, slowAverage } = columns;
  const length = closes.length;
  updateEma(fastAverage, closes, fastPeriod, startIndex);
  updateEma(slowAverage, closes, slowPeriod, startIndex);
  for (let index = startIndex; index < length; index++) {
    macd[index] = (fastAverage[index] ?? NaN) - (slowAverage[index] ?? NaN);
  }

  const firstMacdIndex = Math.max(fastPeriod, slowPeriod) - 1;
  updateEma(signal.subarray(firstMacdIndex), macd.subarray(firstMacdIndex), signalPeriod, startIndex - firstMacdIndex);
  for (let index = startIndex; index < length; index++) {
    histogram[index] = (macd[index] ?? NaN) - (signal[index] ?? NaN);
  }
}
