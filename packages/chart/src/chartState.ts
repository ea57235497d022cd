import type { DrawingType, Locale } from '@phin/core';

import type { CandleChartProps, ChartLabels } from './chartProps';
import { createAnchor, type Anchor, type AnchoredDrawing } from './drawings/anchor';
import type { Position, Size } from './geometry';
import type { RenderResources } from './rendering/renderResources';
import type { AlignedComparison, AlignedMarker } from './series/alignment';
import type { ChartData } from './series/chartData';
import type { PlotTheme } from './theme';
import type { ValueRange } from './viewport/valueScale';
import { createInitialViewport, needsOlderCandles, reconcileViewport, type IndexRange } from './viewport/viewport';

export interface Appearance extends RenderResources {
  size: Size;
  pixelRatio: number;
  theme: PlotTheme;
  locale: Locale;
  labels: ChartLabels;
  freshness: CandleChartProps['freshness'];
  legendInset: number;
}

export interface DrawingDrag {
  owner: 'drawing';
  drawingId: string;
  /** Null moves the whole drawing. */
  handleIndex: number | null;
  anchors: Anchor[];
  startAnchors: Anchor[];
  startPosition: Position;
}

/** The gesture in progress. Its owner is decided when it starts, and receives all of its updates. */
export type ActiveGesture =
  | { owner: 'viewport' | 'priceAxis' | 'timeAxis' | 'crosshair'; lastPosition: Position }
  | { owner: 'pinch'; focalX: number; pointerCount: number }
  | DrawingDrag;

/** Everything that a frame depends on. It is one shared value, so a frame never mixes old and new parts. */
export interface ChartState {
  // Written by React.
  data: ChartData | null;
  appearance: Appearance | null;
  isLogScale: boolean;
  comparisons: readonly AlignedComparison[];
  netForeignVolumes: Float64Array | null;
  markers: readonly AlignedMarker[];
  alertPrices: readonly number[];
  drawings: readonly AnchoredDrawing[];
  selectedDrawingId: string | null;
  activeTool: DrawingType | null;
  countdown: string | null;

  // Written by gestures.
  viewport: IndexRange;
  /** Null fits the price scale to the visible values. */
  manualPriceRange: ValueRange | null;
  crosshair: Position | null;
  /** The points of `activeTool` placed so far. */
  pendingAnchors: Anchor[];
  gesture: ActiveGesture | null;
}

/** A state that has something to draw. */
export type ReadyChartState = ChartState & { data: ChartData; appearance: Appearance };

const IDLE_INTERACTION = { manualPriceRange: null, crosshair: null, pendingAnchors: [], gesture: null };

export const INITIAL_CHART_STATE: ChartState = {
  data: null,
  appearance: null,
  isLogScale: false,
  comparisons: [],
  netForeignVolumes: null,
  markers: [],
  alertPrices: [],
  drawings: [],
  selectedDrawingId: null,
  activeTool: null,
  countdown: null,
  viewport: createInitialViewport(0),
  ...IDLE_INTERACTION,
};

export function isChartReady(state: ChartState): state is ReadyChartState {
  'worklet';
  return state.appearance !== null && state.data !== null && state.data.candleCount > 0;
}

/** Another series resets the view. The same series keeps its dates in view, and a gesture in progress continues. */
export function replaceData(state: ChartState, data: ChartData): ChartState {
  'worklet';
  const { data: previousData, gesture } = state;
  if (previousData?.seriesKey !== data.seriesKey || previousData.candleCount === 0) {
    return { ...state, ...IDLE_INTERACTION, data, viewport: createInitialViewport(data.candleCount) };
  }
  const reindexAnchors = (anchors: Anchor[]): Anchor[] =>
    anchors.map(({ time, price }) => createAnchor(data, time, price));
  return {
    ...state,
    data,
    viewport: reconcileViewport(state.viewport, previousData, data),
    pendingAnchors: reindexAnchors(state.pendingAnchors),
    gesture:
      gesture?.owner === 'drawing' ? { ...gesture, startAnchors: reindexAnchors(gesture.startAnchors) } : gesture,
  };
}

/** Identifies the page of older candles that the viewport needs, so that it is requested once. Null when none. */
export function getOlderPageKey({ data, viewport }: ChartState): string | null {
  'worklet';
  if (!data?.candleCount || !needsOlderCandles(viewport, data.warmUpCount)) return null;
  return `${data.seriesKey} ${data.times[0] ?? NaN}`;
}
