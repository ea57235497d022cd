import { formatPercent, type Locale } from '@phin/core';

import { convertValueToY, type ValueRange, type ValueScale } from '../viewport/valueScale';
import type { AxisTick } from './frame';

const MIN_TICK_SPACING = 32;
/** Below this ratio of max to min, a logarithmic scale is close enough to linear to use even steps. */
const MIN_LOG_TICK_RATIO = 3;
/** The ticks in one decade of a logarithmic scale, from dense to sparse. */
const LOG_MANTISSA_SETS = [
  [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8],
  [1, 1.5, 2, 3, 5, 7],
  [1, 2, 5],
  [1, 3],
];

/** `decimalCount` is the precision that tells adjacent ticks apart. */
export type FormatTick = (value: number, decimalCount: number) => string;

/** Lists the multiples of a step of 1, 2 or 5 times a power of ten. */
function listEvenValues(
  range: ValueRange,
  height: number,
  minStep: number,
): { values: number[]; decimalCount: number } {
  'worklet';
  const intervalCount = Math.max(height / MIN_TICK_SPACING, 2.5);
  const roughStep = Math.max((range.max - range.min) / intervalCount, minStep);
  const powerOfTen = 10 ** Math.floor(Math.log10(roughStep));
  const step = powerOfTen * ([1, 2, 5].find((mantissa) => mantissa * powerOfTen >= roughStep) ?? 10);

  const values: number[] = [];
  const lastMultiple = Math.floor(range.max / step);
  for (let multiple = Math.ceil(range.min / step); multiple <= lastMultiple; multiple++) values.push(multiple * step);
  return { values, decimalCount: Math.max(0, -Math.floor(Math.log10(step * 1.5))) };
}

function listLogValues({ min, max }: ValueRange, height: number): number[] {
  'worklet';
  const ticksPerDecade = height / Math.log10(max / min) / MIN_TICK_SPACING;
  const mantissas = LOG_MANTISSA_SETS.find(({ length }) => length <= ticksPerDecade) ?? [1];
  const values: number[] = [];
  for (let powerOfTen = 10 ** Math.floor(Math.log10(min)); powerOfTen <= max; powerOfTen *= 10) {
    for (const mantissa of mantissas) values.push(mantissa * powerOfTen);
  }
  return values.filter((value) => value >= min && value <= max);
}

/** Builds ticks at round values that are at least `minStep` apart. */
export function buildValueTicks(scale: ValueScale, minStep: number, formatTick: FormatTick): AxisTick[] {
  'worklet';
  const { range } = scale;
  const height = scale.bottom - scale.top;
  const even = listEvenValues(range, height, minStep);
  const values =
    scale.isLog && range.max / range.min >= MIN_LOG_TICK_RATIO ? listLogValues(range, height) : even.values;
  return values.map((value) => ({
    position: convertValueToY(scale, value),
    label: formatTick(value, even.decimalCount),
  }));
}

export function calculatePercentChange(value: number, base: number): number {
  'worklet';
  return (value / base - 1) * 100;
}

/** Builds ticks at round percentages of change from `basePrice`. */
export function buildPercentTicks(scale: ValueScale, basePrice: number, locale: Locale): AxisTick[] {
  'worklet';
  const min = calculatePercentChange(scale.range.min, basePrice);
  const max = calculatePercentChange(scale.range.max, basePrice);
  const { values, decimalCount } = listEvenValues({ min, max }, scale.bottom - scale.top, 0.01);
  return values.map((percent) => ({
    position: convertValueToY(scale, basePrice * (1 + percent / 100)),
    label: formatPercent(percent, locale, decimalCount),
    isMajor: percent === 0,
  }));
}
