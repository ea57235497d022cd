import type { CandleColumns } from '@phin/core';

import type { SeriesColorName } from '../theme';
import type { ValueRange } from '../viewport/valueScale';

export type PriceColumns = Omit<CandleColumns<Float64Array>, 't'>;

/** `price` has the precision of the asset's prices, `decimal` two decimals, and `compact` a suffix such as "triệu". */
export type ValueFormat = 'price' | 'decimal' | 'compact';

export interface PaneOptions {
  valueFormat: ValueFormat;
  /** Omit it to fit the visible values. */
  fixedRange?: ValueRange;
  /** Values that get a dashed line and replace the axis ticks. */
  guides?: readonly number[];
}

export interface IndicatorLine<ColumnName extends string = string> {
  columnName: ColumnName;
  /** Precedes the value in the legend. */
  label: string;
  colorName: SeriesColorName;
}

/** Describes how an indicator is calculated and drawn. The object is copied to the UI thread. */
export interface Indicator<ColumnName extends string = string> {
  /** Every column that `updateColumns` writes, including those that are not drawn. */
  columnNames: readonly ColumnName[];
  /** A worklet that recalculates `columns` from `startIndex`: 0 for new data, the last index for a live tick. */
  updateColumns(columns: Record<ColumnName, Float64Array>, prices: PriceColumns, startIndex: number): void;
  /** The number of earlier candles after which more history no longer changes a displayed value. */
  warmUpCount: number;
  lines: readonly IndicatorLine<ColumnName>[];
  /** Bars from zero, coloured by sign. */
  histogramColumnName?: ColumnName;
  /** A translucent fill between two columns. */
  band?: { upperColumnName: ColumnName; lowerColumnName: ColumnName; colorName: SeriesColorName };
  /** Omit it to draw over the candles. */
  pane?: PaneOptions;
}

export function getWarmUpCount(indicators: readonly Indicator[]): number {
  return Math.max(0, ...indicators.map(({ warmUpCount }) => warmUpCount));
}
