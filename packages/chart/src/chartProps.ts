import type { DataSourceParam } from '@shopify/react-native-skia';
import type { Ref } from 'react';

import type {
  Asset,
  Candle,
  CandleColumns,
  Drawing,
  DrawingPoint,
  DrawingType,
  ForeignFlowColumns,
  Holidays,
  Locale,
  Timeframe,
} from '@phin/core';

import type { Indicator } from './indicators/indicator';
import type { PlotTheme } from './theme';

/** A change of `asset.symbol` or `timeframe` resets the viewport. Any other change keeps the same dates in view. */
export interface CandleSeries {
  asset: Pick<Asset, 'symbol' | 'kind' | 'currency'>;
  timeframe: Timeframe;
  candles: CandleColumns<ArrayLike<number>>;
}

export interface ComparisonSeries {
  label: string;
  /** In the timeframe of the main series. */
  candles: Pick<CandleColumns<ArrayLike<number>>, 't' | 'c'>;
}

export interface ChartMarker {
  id: string;
  kind: 'news' | 'fund';
  /** ISO 8601. */
  t: string;
}

/** Translated text. */
export interface ChartLabels {
  /** The start of the legend, such as "FPT · 1D". */
  title: string;
  /** One character each. */
  open: string;
  high: string;
  low: string;
  close: string;
  newsMarker: string;
  fundMarker: string;
  /** Pane titles. The foreign-flow pane shows net volume. */
  volume: string;
  foreignFlow: string;
  /** The caption of an alert line. */
  alert: string;
  /** Accessibility labels of the plot and its two buttons. */
  chartSummary: string;
  scrollToLatest: string;
  createAlert: string;
}

export interface ChartFontSources {
  /** A monospaced font for the legend and the axes. */
  axis: DataSourceParam;
  /** The font of text drawings. */
  text: DataSourceParam;
}

export interface ChartCallbacks {
  /** The viewport is within one screen plus the indicators' warm-up of the oldest candle. Called once per page. */
  onNeedOlderCandles?: () => void;
  /** A long press showed the crosshair. */
  onCrosshairStart?: () => void;
  /** When set, the crosshair has a button that calls this with its price. */
  onCreateAlert?: (price: number) => void;
  /** Receives every marker that shares the tapped badge, newest first. */
  onPressMarkers?: (markerIds: string[]) => void;
  /** The last point of `activeTool` was placed. */
  onCreateDrawing?: (type: DrawingType, points: DrawingPoint[]) => void;
  /** A drag of the selected drawing or of one of its handles ended. */
  onMoveDrawing?: (drawingId: string, points: DrawingPoint[]) => void;
  onSelectDrawing?: (drawingId: string | null) => void;
}

export interface CandleChartHandle {
  /**
   * Replaces the last candle without a React render, or appends `candle` when its `t` is later. Live candles survive
   * an older page or a change of indicators, and are dropped when the last candle of `series` changes.
   */
  updateLastCandle: (candle: Candle) => void;
}

/** Memoize every object and array prop: a new identity is recalculated and copied to the UI thread. Callbacks are exempt. */
export interface CandleChartProps extends ChartCallbacks {
  ref?: Ref<CandleChartHandle>;
  series: CandleSeries;
  holidays: Holidays;
  theme: PlotTheme;
  locale: Locale;
  labels: ChartLabels;
  fonts: ChartFontSources;
  /** Shown after the title, with a dot in `color`. */
  freshness?: { label: string; color: string };
  /** Fades the plot while the next series loads. */
  isLoading?: boolean;
  /** The corrected clock. When set, the last price counts down to the candle's close while the market trades. */
  getCurrentTime?: () => number;
  /** Width at the left edge that the legend leaves free, for a toolbar over the plot. */
  legendInset?: number;
  /** From `createIndicators`. */
  indicators?: readonly Indicator[];
  isLogScale?: boolean;
  comparisons?: readonly ComparisonSeries[];
  markers?: readonly ChartMarker[];
  /** Daily values, which the chart sums per candle. Omit it to hide the pane. */
  foreignFlow?: ForeignFlowColumns;
  alertPrices?: readonly number[];
  drawings?: readonly Drawing[];
  selectedDrawingId?: string | null;
  /** While set, each tap places a point. */
  activeTool?: DrawingType | null;
}
