/** Returns `length` NaN values. In an indicator column, NaN means that the index has no value. */
export function createEmptyColumn(length: number): Float64Array {
  'worklet';
  return new Float64Array(length).fill(NaN);
}

/** Sums `values` from `startIndex` up to, but excluding, `endIndex`. A negative `startIndex` counts as 0. */
export function sumRange(values: ArrayLike<number>, startIndex: number, endIndex: number): number {
  'worklet';
  let sum = 0;
  for (let index = Math.max(startIndex, 0); index < endIndex; index++) sum += values[index] ?? NaN;
  return sum;
}
