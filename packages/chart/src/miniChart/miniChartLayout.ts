import { clampValue, type Size } from '../geometry';
import { convertValueToY, createValueScale, EMPTY_RANGE, extendRange, type ValueScale } from '../viewport/valueScale';

/** Fits `values` into `height`, leaving `padding` above and below. */
export function createMiniChartScale(values: readonly number[], height: number, padding: number): ValueScale {
  return createValueScale(extendRange(EMPTY_RANGE, values), padding, height - padding, false);
}

/** Returns SVG path data for the line and for the area under it. A single value spans the whole width. */
export function buildMiniChartPaths(
  values: readonly number[],
  scale: ValueScale,
  { width, height }: Size,
): { line: string; area: string } {
  if (values.length === 0) return { line: '', area: '' };
  const pointValues = values.length === 1 ? [...values, ...values] : values;
  const points = pointValues.map((value, index) => {
    const x = (index / (pointValues.length - 1)) * width;
    return `${x.toFixed(1)} ${convertValueToY(scale, value).toFixed(1)}`;
  });
  const line = `M${points.join('L')}`;
  return { line, area: `${line}V${height}H0Z` };
}

/** Returns the top margin of each label in a column, as near to its ascending `centers` as fits without overlap. */
export function calculateLabelMargins(centers: readonly number[], labelHeight: number, height: number): number[] {
  let previousBottom = 0;
  return centers.map((center, index) => {
    const maxTop = height - (centers.length - index) * labelHeight;
    const margin = clampValue(center - labelHeight / 2, previousBottom, maxTop) - previousBottom;
    previousBottom += margin + labelHeight;
    return margin;
  });
}
