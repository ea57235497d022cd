export function assertPeriod(period: number): void {
  'worklet';
  if (!Number.isInteger(period) || period < 1) {
    throw new RangeError(`period must be a positive integer, received ${period}`);
  }
}
