import type { CalculatedIndicator } from '../series/chartData';
import { SERIES_COLORS } from '../theme';
import { extendRange, type ValueRange } from '../viewport/valueScale';
import { getSignDirection, sampleLastValues, samplePeakValues } from './bars';
import type { PaneSeries, PlotLayout } from './frame';
import { createLegendEntry, type LegendEntry } from './legend';

const INDICATOR_LINE_WIDTH = 1.1;

/** Samples the visible part of `indicators`. */
export function buildIndicatorSeries(
  { state, bars }: PlotLayout,
  indicators: readonly CalculatedIndicator[],
): PaneSeries {
  'worklet';
  const colors = SERIES_COLORS[state.appearance.theme.scheme];
  const series: PaneSeries = { lines: [], bands: [], histograms: [] };
  for (const { indicator, columns } of indicators) {
    const { lines, band, histogramColumnName } = indicator;
    for (const { columnName, colorName } of lines) {
      const values = sampleLastValues(columns[columnName], bars);
      series.lines.push({ values, color: colors[colorName], width: INDICATOR_LINE_WIDTH });
    }
    if (band) {
      series.bands.push({
        upperValues: sampleLastValues(columns[band.upperColumnName], bars),
        lowerValues: sampleLastValues(columns[band.lowerColumnName], bars),
        color: colors[band.colorName],
      });
    }
    if (histogramColumnName !== undefined) {
      const values = samplePeakValues(columns[histogramColumnName], bars);
      series.histograms.push({ values, directions: values.map(getSignDirection) });
    }
  }
  return series;
}

export function listIndicatorEntries(
  { state, legendIndex, priceLength }: PlotLayout,
  { indicator, columns }: CalculatedIndicator,
  formatValue: (value: number) => string,
): LegendEntry[] {
  'worklet';
  const colors = SERIES_COLORS[state.appearance.theme.scheme];
  return indicator.lines.map(({ columnName, label, colorName }) =>
    createLegendEntry(label, formatValue(columns[columnName]?.[legendIndex] ?? NaN), priceLength, colors[colorName]),
  );
}

/** Extends `range` to contain `series`, including the zero from which histogram bars rise. */
export function fitSeriesRange({ lines, histograms }: PaneSeries, range: ValueRange): ValueRange {
  'worklet';
  let fittedRange = histograms.length > 0 ? extendRange(range, [0]) : range;
  for (const { values } of [...lines, ...histograms]) fittedRange = extendRange(fittedRange, values);
  return fittedRange;
}
