import { formatPercent, formatPrice, getPriceDecimalCount } from '@phin/core';

import { createValueScale, extendRange, type ValueRange } from '../viewport/valueScale';
import { getCandleDirection, getSignDirection } from './bars';
import { buildComparisonLayout, formatComparisonPercent } from './comparison';
import type { CandleBar, PaneFrame, PaneSeries, PlotLayout } from './frame';
import { createCaptionedEntry, createLegendEntry, layOutLegend, type LegendEntry } from './legend';
import { BADGE_ROW_HEIGHT } from './metrics';
import { buildIndicatorSeries, fitSeriesRange, listIndicatorEntries } from './paneSeries';
import { buildPercentTicks, buildValueTicks, calculatePercentChange } from './valueTicks';

/** The space above the highest and below the lowest value, as a share of the pane's content. */
const SCALE_MARGIN_RATIO = 0.05;
/** How far overlays may extend the scale at each end, as a share of the candles' range. */
const OVERLAY_ALLOWANCE_RATIO = 0.2;
/** The length of "+12,34%". */
const CHANGE_LENGTH = 7;

/** Fits the candles, and the overlays only as far as they stay near, so a distant average never flattens the candles. */
function fitPriceRange(bars: readonly CandleBar[], overlays: PaneSeries): ValueRange {
  'worklet';
  let min = Infinity;
  let max = -Infinity;
  for (const { low, high } of bars) {
    if (low < min) min = low;
    if (high > max) max = high;
  }
  const overlayRange = fitSeriesRange(overlays, { min, max });
  const allowance = (max - min) * OVERLAY_ALLOWANCE_RATIO;
  return { min: Math.max(overlayRange.min, min - allowance), max: Math.min(overlayRange.max, max + allowance) };
}

function listTitleEntries({ state, legendIndex }: PlotLayout): LegendEntry[] {
  'worklet';
  const { theme, labels, freshness, locale } = state.appearance;
  const { o, c } = state.data.prices;
  const previousClose = c[legendIndex - 1] ?? o[legendIndex] ?? NaN;
  const percent = (((c[legendIndex] ?? NaN) - previousClose) / Math.abs(previousClose)) * 100;
  const changeColor = theme.colors[percent === 0 ? 'reference' : getSignDirection(percent)];
  const entries = [
    createLegendEntry('', labels.title, 0, theme.colors.textPrimary),
    createLegendEntry('', formatPercent(percent, locale), CHANGE_LENGTH, changeColor),
  ];
  if (freshness) entries.push(createLegendEntry('●', freshness.label, 0, freshness.color));
  return entries;
}

function listCandleEntries(layout: PlotLayout, formatValue: (price: number) => string): LegendEntry[] {
  'worklet';
  const { state, legendIndex } = layout;
  const { theme, labels } = state.appearance;
  const { prices } = state.data;
  const color = theme.colors[getCandleDirection(prices, legendIndex, legendIndex)];
  return [
    createCaptionedEntry(layout, labels.open, formatValue(prices.o[legendIndex] ?? NaN), color),
    createCaptionedEntry(layout, labels.high, formatValue(prices.h[legendIndex] ?? NaN), color),
    createCaptionedEntry(layout, labels.low, formatValue(prices.l[legendIndex] ?? NaN), color),
    createCaptionedEntry(layout, labels.close, formatValue(prices.c[legendIndex] ?? NaN), color),
  ];
}

export function buildPricePane(layout: PlotLayout, height: number): PaneFrame {
  'worklet';
  const { state, plot, bars } = layout;
  const { asset, indicators } = state.data;
  const { locale } = state.appearance;
  const formatAssetPrice = (price: number): string => formatPrice(price, asset, locale);

  const overlays = indicators.filter(({ indicator }) => !indicator.pane);
  const series = buildIndicatorSeries(layout, overlays);
  const legendGroups = [
    listTitleEntries(layout),
    listCandleEntries(layout, formatAssetPrice),
    overlays.flatMap((overlay) => listIndicatorEntries(layout, overlay, formatAssetPrice)),
  ];
  let fittedRange = fitPriceRange(bars, series);
  const comparison = buildComparisonLayout(layout);
  if (comparison) {
    series.lines.push(...comparison.lines);
    legendGroups.push(comparison.legendEntries);
    for (const { values } of comparison.lines) fittedRange = extendRange(fittedRange, values);
  }

  const legend = layOutLegend(layout, legendGroups, plot.y);
  const content = { x: plot.x, y: legend.bottom, width: plot.width, height: Math.max(height - legend.bottom, 1) };
  const margin = content.height * SCALE_MARGIN_RATIO;
  const scaleTop = content.y + margin;
  const scaleBottom = Math.max(
    height - Math.max(margin, state.markers.length > 0 ? BADGE_ROW_HEIGHT : 0),
    scaleTop + 1,
  );
  const scale = createValueScale(state.manualPriceRange ?? fittedRange, scaleTop, scaleBottom, state.isLogScale);
  const pane = { ...series, top: plot.y, content, scale, legend: legend.runs, hasGuides: false };

  if (!comparison) {
    const minStep = 10 ** -getPriceDecimalCount(scale.range.max, asset);
    return {
      ...pane,
      tags: [],
      ticks: buildValueTicks(scale, minStep, formatAssetPrice),
      formatValue: formatAssetPrice,
    };
  }
  return {
    ...pane,
    tags: comparison.tags,
    ticks: buildPercentTicks(scale, comparison.basePrice, locale),
    formatValue: (price) => formatComparisonPercent(calculatePercentChange(price, comparison.basePrice), locale),
  };
}
