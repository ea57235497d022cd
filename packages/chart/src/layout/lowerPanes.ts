import { formatCompactNumber, formatNumber, getPriceDecimalCount, type Locale } from '@phin/core';

import type { PaneOptions, ValueFormat } from '../indicators/indicator';
import { convertValueToY, createValueScale, EMPTY_RANGE } from '../viewport/valueScale';
import { getCandleDirection, getSignDirection, samplePeakValues } from './bars';
import type { PaneFrame, PaneSeries, PlotLayout } from './frame';
import { createCaptionedEntry, layOutLegend, type LegendEntry } from './legend';
import { buildIndicatorSeries, fitSeriesRange, listIndicatorEntries } from './paneSeries';
import { buildValueTicks, type FormatTick } from './valueTicks';

/** What a pane under the price pane shows, before it has a position. */
export interface PaneContent {
  series: PaneSeries;
  legendEntries: LegendEntry[];
  options: PaneOptions;
}

const SCALE_MARGIN = 3;

function getDecimalCount({ state }: PlotLayout, valueFormat: ValueFormat): number {
  'worklet';
  const { prices, candleCount, asset } = state.data;
  if (valueFormat === 'price') return getPriceDecimalCount(prices.c[candleCount - 1] ?? NaN, asset);
  return valueFormat === 'decimal' ? 2 : 0;
}

function formatPaneValue(layout: PlotLayout, valueFormat: ValueFormat, value: number): string {
  'worklet';
  const { locale } = layout.state.appearance;
  if (valueFormat === 'compact') return formatCompactNumber(value, locale);
  return formatNumber(value, locale, getDecimalCount(layout, valueFormat));
}

/** "500 nghìn" and "20 triệu" are wider than most prices, so ticks use the short forms "500k" and "20tr". */
function formatCompactTick(value: number, locale: Locale): string {
  'worklet';
  return formatCompactNumber(value, locale).replace('nghìn tỷ', 'ng.tỷ').replace(' nghìn', 'k').replace(' triệu', 'tr');
}

function describeVolumePane(layout: PlotLayout): PaneContent {
  'worklet';
  const { state, bars, legendIndex } = layout;
  const { theme, labels, locale } = state.appearance;
  const { prices } = state.data;
  const histogram = { values: samplePeakValues(prices.v, bars), directions: bars.map((bar) => bar.direction) };
  const color = theme.colors[getCandleDirection(prices, legendIndex, legendIndex)];
  return {
    series: { lines: [], bands: [], histograms: [histogram] },
    legendEntries: [
      createCaptionedEntry(layout, labels.volume, formatCompactNumber(prices.v[legendIndex], locale), color),
    ],
    options: { valueFormat: 'compact' },
  };
}

function describeForeignFlowPane(layout: PlotLayout, netVolumes: Float64Array): PaneContent {
  'worklet';
  const { theme, labels, locale } = layout.state.appearance;
  const values = samplePeakValues(netVolumes, layout.bars);
  const netVolume = netVolumes[layout.legendIndex] ?? NaN;
  const valueText = (netVolume > 0 ? '+' : '') + formatCompactNumber(netVolume, locale);
  const color = netVolume ? theme.colors[getSignDirection(netVolume)] : theme.colors.textSecondary;
  return {
    series: { lines: [], bands: [], histograms: [{ values, directions: values.map(getSignDirection) }] },
    legendEntries: [createCaptionedEntry(layout, labels.foreignFlow, valueText, color)],
    options: { valueFormat: 'compact' },
  };
}

/** Lists volume, foreign flow and the oscillators, from top to bottom. */
export function listLowerPaneContents(layout: PlotLayout): PaneContent[] {
  'worklet';
  const { data, netForeignVolumes } = layout.state;
  const contents = [describeVolumePane(layout)];
  if (netForeignVolumes) contents.push(describeForeignFlowPane(layout, netForeignVolumes));
  data.indicators.forEach((oscillator) => {
    const options = oscillator.indicator.pane;
    if (!options) return;
    const formatValue = (value: number): string => formatPaneValue(layout, options.valueFormat, value);
    const legendEntries = listIndicatorEntries(layout, oscillator, formatValue);
    contents.push({ series: buildIndicatorSeries(layout, [oscillator]), legendEntries, options });
  });
  return contents;
}

export function buildLowerPane(layout: PlotLayout, paneContent: PaneContent, top: number, height: number): PaneFrame {
  'worklet';
  const { plot } = layout;
  const { locale } = layout.state.appearance;
  const { series, legendEntries } = paneContent;
  const { valueFormat, fixedRange, guides } = paneContent.options;
  const legend = layOutLegend(layout, [legendEntries], top);
  const bottom = Math.max(top + height, legend.bottom + 2 * SCALE_MARGIN + 1);

  const range = fixedRange ?? fitSeriesRange(series, EMPTY_RANGE);
  // Bars that rise from zero stand on the pane's bottom edge.
  const scale = createValueScale(
    range,
    legend.bottom + SCALE_MARGIN,
    bottom - (range.min === 0 ? 0 : SCALE_MARGIN),
    false,
  );

  const formatTick: FormatTick = (value, decimalCount) =>
    valueFormat === 'compact'
      ? formatCompactTick(value, locale)
      : formatNumber(value, locale, value === 0 ? 0 : decimalCount);
  const ticks = guides
    ? guides.map((value) => ({ position: convertValueToY(scale, value), label: formatTick(value, 0) }))
    : buildValueTicks(scale, 10 ** -getDecimalCount(layout, valueFormat), formatTick);
  return {
    ...series,
    top,
    content: { x: plot.x, y: legend.bottom, width: plot.width, height: bottom - legend.bottom },
    scale,
    legend: legend.runs,
    ticks: range.min < range.max ? ticks : [],
    hasGuides: guides !== undefined,
    tags: [],
    formatValue: (value) => formatPaneValue(layout, valueFormat, value),
  };
}
