export interface ValueRange {
  min: number;
  max: number;
}

/** Maps `range` onto the vertical span from `bottom` (min) to `top` (max). */
export interface ValueScale {
  range: ValueRange;
  top: number;
  bottom: number;
  isLog: boolean;
  /** y = intercept + slope × value, or × log(value) when `isLog`. */
  slope: number;
  intercept: number;
}

/** Half the span given to a range of equal values, as a fraction of the value. */
const FLAT_RANGE_RATIO = 0.01;
/** Limits of a manual range's span, as a fraction of its largest magnitude, and of that magnitude. */
const MIN_SPAN_RATIO = 1e-4;
const MAX_MAGNITUDE = 1e13;

export const EMPTY_RANGE: ValueRange = { min: Infinity, max: -Infinity };

/** Returns the smallest range that contains `range` and `values`. NaN is ignored. */
export function extendRange(range: ValueRange, values: ArrayLike<number>): ValueRange {
  'worklet';
  let { min, max } = range;
  for (let index = values.length - 1; index >= 0; index--) {
    const value = values[index] ?? NaN;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

function ensurePositiveSpan({ min, max }: ValueRange): ValueRange {
  'worklet';
  if (min < max) return { min, max };
  if (min > max || min === 0) return { min: 0, max: 1 };
  const margin = Math.abs(min) * FLAT_RANGE_RATIO;
  return { min: min - margin, max: max + margin };
}

/** An empty or flat `range` is widened. A range that reaches zero or below is always linear. */
export function createValueScale(range: ValueRange, top: number, bottom: number, prefersLog: boolean): ValueScale {
  'worklet';
  const { min, max } = ensurePositiveSpan(range);
  const isLog = prefersLog && min > 0;
  const lowerBound = isLog ? Math.log(min) : min;
  const upperBound = isLog ? Math.log(max) : max;
  const slope = (top - bottom) / (upperBound - lowerBound);
  return { range: { min, max }, top, bottom, isLog, slope, intercept: bottom - slope * lowerBound };
}

export function convertValueToY(scale: ValueScale, value: number): number {
  'worklet';
  return scale.intercept + scale.slope * (scale.isLog ? Math.log(Math.max(value, Number.MIN_VALUE)) : value);
}

export function convertYToValue(scale: ValueScale, y: number): number {
  'worklet';
  const value = (y - scale.intercept) / scale.slope;
  return scale.isLog ? Math.exp(value) : value;
}

/** Returns the values now at `topY` and `bottomY`, or the current range when they exceed the limits. */
function selectRange(scale: ValueScale, topY: number, bottomY: number): ValueRange {
  'worklet';
  const min = convertYToValue(scale, bottomY);
  const max = convertYToValue(scale, topY);
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  const isTooNarrow = max - min < Math.min(magnitude * MIN_SPAN_RATIO, scale.range.max - scale.range.min);
  return isTooNarrow || magnitude > MAX_MAGNITUDE ? scale.range : { min, max };
}

/** Zooms around the middle of the scale. A `factor` above 1 narrows the range. */
export function zoomValueRange(scale: ValueScale, factor: number): ValueRange {
  'worklet';
  const middleY = (scale.top + scale.bottom) / 2;
  const halfHeight = (scale.bottom - scale.top) / 2 / factor;
  return selectRange(scale, middleY - halfHeight, middleY + halfHeight);
}

/** Returns the range that moves the content down by `distanceY`. */
export function panValueRange(scale: ValueScale, distanceY: number): ValueRange {
  'worklet';
  return selectRange(scale, scale.top - distanceY, scale.bottom - distanceY);
}
