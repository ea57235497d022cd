/** Returns the median of `values`, or NaN when there are none. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lowerMiddle = sortedValues[Math.floor((values.length - 1) / 2)] ?? NaN;
  const upperMiddle = sortedValues[Math.floor(values.length / 2)] ?? NaN;
  return (lowerMiddle + upperMiddle) / 2;
}
