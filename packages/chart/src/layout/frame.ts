import type { ChartMarker } from '../chartProps';
import type { ReadyChartState } from '../chartState';
import type { AnchoredDrawing } from '../drawings/anchor';
import type { PricedPosition, Shape } from '../drawings/shape';
import type { Box, Position } from '../geometry';
import type { ValueScale } from '../viewport/valueScale';

/** The name of the theme colour for a change. */
export type Direction = 'up' | 'down';

/** One candle, or a bucket of candles when each has less than one point of width. */
export interface CandleBar {
  x: number;
  firstIndex: number;
  lastIndex: number;
  open: number;
  high: number;
  low: number;
  close: number;
  direction: Direction;
}

/** The horizontal layout, which every pane shares. */
export interface PlotLayout {
  state: ReadyChartState;
  /** All panes together, without the axes. */
  plot: Box;
  /** The visible bars, and one more at each end so that lines reach the edges. */
  bars: CandleBar[];
  barSpacing: number;
  /** The candle that the legend describes: the crosshair's, otherwise the last visible one. */
  legendIndex: number;
  /** The number of characters in the longest price. */
  priceLength: number;
}

export interface TextRun extends Position {
  text: string;
  color: string;
}

export interface AxisTick {
  /** x on the time axis, y on a value axis. */
  position: number;
  label: string;
  isMajor?: boolean;
}

/** Each array of values has one entry per bar, NaN where there is none. */
export interface PaneSeries {
  lines: { values: number[]; color: string; width: number }[];
  bands: { upperValues: number[]; lowerValues: number[]; color: string }[];
  histograms: { values: number[]; directions: Direction[] }[];
}

export interface PaneFrame extends PaneSeries {
  top: number;
  /** The part below the legend, to which the series are clipped. */
  content: Box;
  scale: ValueScale;
  legend: TextRun[];
  /** From bottom to top. */
  ticks: AxisTick[];
  /** True when `ticks` mark an indicator's guides rather than the grid. */
  hasGuides: boolean;
  /** Outlined tags on the axis. */
  tags: { value: number; color: string }[];
  formatValue: (value: number) => string;
}

export interface MarkerBadge extends Position {
  kind: ChartMarker['kind'] | 'mixed';
  markerIds: string[];
}

export interface DrawingFrame {
  drawing: AnchoredDrawing;
  shape: Shape;
  /** Empty unless the drawing is selected or being placed. */
  handles: PricedPosition[];
}

export interface CrosshairFrame extends Position {
  valueLabel: string;
  timeLabel: string;
  /** Null outside the price pane. */
  price: number | null;
}

/** The geometry of one frame, in points. Rendering and hit testing both read it. */
export interface Frame extends PlotLayout {
  pricePane: PaneFrame;
  /** `pricePane`, then volume, foreign flow and each oscillator. */
  panes: PaneFrame[];
  timeTicks: AxisTick[];
  badges: MarkerBadge[];
  drawings: DrawingFrame[];
  crosshair: CrosshairFrame | null;
}
