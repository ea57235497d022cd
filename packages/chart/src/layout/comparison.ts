import { formatPercent, type Locale } from '@phin/core';

import { getComparisonColor } from '../theme';
import { sampleLastValues } from './bars';
import type { PaneFrame, PlotLayout } from './frame';
import { createLegendEntry, type LegendEntry } from './legend';
import { calculatePercentChange } from './valueTicks';

/**
 * Compared closes are rescaled to start at `basePrice`, the main symbol's first visible close. Candles, indicators
 * and drawings therefore keep their prices, and only the axis reads in percent.
 */
export interface ComparisonLayout extends Pick<PaneFrame, 'lines' | 'tags'> {
  basePrice: number;
  legendEntries: LegendEntry[];
}

const LINE_WIDTH = 1.6;
/** The length of "+12,34%". Larger changes drop decimals to keep it. */
const PERCENT_LENGTH = 7;

export function formatComparisonPercent(percent: number, locale: Locale): string {
  'worklet';
  const magnitude = Math.abs(percent);
  if (magnitude >= 999.95) return formatPercent(percent, locale, 0);
  return formatPercent(percent, locale, magnitude >= 99.995 ? 1 : 2);
}

/** Returns null without comparisons, and when no visible close of the main symbol is positive. */
export function buildComparisonLayout({ state, bars, legendIndex }: PlotLayout): ComparisonLayout | null {
  'worklet';
  const { data, viewport, comparisons } = state;
  const { theme, locale } = state.appearance;
  if (comparisons.length === 0) return null;
  const startIndex = Math.max(0, Math.round(viewport.start));
  const endIndex = Math.min(data.candleCount, Math.round(viewport.end));
  const basePrice = data.prices.c.subarray(startIndex, endIndex).find((close) => close > 0);
  if (basePrice === undefined) return null;

  const layout: ComparisonLayout = { basePrice, lines: [], tags: [], legendEntries: [] };
  const addLegendEntry = (label: string, price: number, color: string): void => {
    const percentText = formatComparisonPercent(calculatePercentChange(price, basePrice), locale);
    layout.legendEntries.push(createLegendEntry(label, percentText, PERCENT_LENGTH, color));
  };
  addLegendEntry(data.displaySymbol, data.prices.c[legendIndex] ?? NaN, theme.colors.text);

  comparisons.forEach(({ label, closes }, comparisonIndex) => {
    const color = getComparisonColor(theme.scheme, comparisonIndex);
    const baseClose = closes.subarray(startIndex, endIndex).find((close) => !Number.isNaN(close)) ?? NaN;
    // A NaN ratio hides the line, because a percentage of a base of zero or less has no meaning.
    const ratio = baseClose > 0 ? basePrice / baseClose : NaN;
    layout.lines.push({
      values: sampleLastValues(closes, bars).map((close) => close * ratio),
      color,
      width: LINE_WIDTH,
    });
    layout.tags.push({ value: (closes[endIndex - 1] ?? NaN) * ratio, color });
    addLegendEntry(label, (closes[legendIndex] ?? NaN) * ratio, color);
  });
  return layout;
}
