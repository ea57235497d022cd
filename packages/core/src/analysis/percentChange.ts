/** Returns the change from `base` to `value` in percent, or NaN when `base` is zero or negative. */
export function calculatePercentChange(base: number, value: number): number {
  return base > 0 ? (value / base - 1) * 100 : NaN;
}
