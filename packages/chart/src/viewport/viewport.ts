import { clampValue } from '../geometry';
import { findTimeIndex, FUTURE_SLOT_COUNT, type Timeline } from './timeline';

/** The visible range, in fractional candle indices. Candle `i` occupies the slot from `i` to `i + 1`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** The horizontal extent of the plot. */
export interface PlotSpan {
  x: number;
  width: number;
}

export const MIN_SLOT_COUNT = 10;
export const MAX_SLOT_COUNT = 5000;
const INITIAL_CANDLE_COUNT = 60;
const INITIAL_MARGIN_SLOT_COUNT = 4;
const INITIAL_SLOT_COUNT = INITIAL_CANDLE_COUNT + INITIAL_MARGIN_SLOT_COUNT;
/** The largest shares of the plot that may be empty before the first candle and after the last. */
const MAX_LEFT_MARGIN_RATIO = 0.1;
const MAX_RIGHT_MARGIN_RATIO = 0.75;

export function createInitialViewport(candleCount: number): IndexRange {
  'worklet';
  return { start: candleCount - INITIAL_CANDLE_COUNT, end: candleCount + INITIAL_MARGIN_SLOT_COUNT };
}

/** Shifts `viewport`, without resizing it, so that candles stay in view and every future slot has a time. */
export function constrainViewport(viewport: IndexRange, candleCount: number): IndexRange {
  'worklet';
  const slotCount = viewport.end - viewport.start;
  const minEnd = Math.min(candleCount, slotCount * (1 - MAX_LEFT_MARGIN_RATIO));
  const maxEnd = candleCount + Math.min(FUTURE_SLOT_COUNT, slotCount * MAX_RIGHT_MARGIN_RATIO);
  const end = clampValue(viewport.end, minEnd, maxEnd);
  return end === viewport.end ? viewport : { start: end - slotCount, end };
}

export function calculateSlotWidth(viewport: IndexRange, plot: PlotSpan): number {
  'worklet';
  return plot.width / (viewport.end - viewport.start);
}

/** Returns the centre of the slot of `index`. */
export function convertIndexToX(viewport: IndexRange, plot: PlotSpan, index: number): number {
  'worklet';
  return plot.x + ((index + 0.5 - viewport.start) * plot.width) / (viewport.end - viewport.start);
}

/** Returns the visible slot nearest to `x`, from 0 to `slotLimit - 1`. */
export function snapXToIndex(viewport: IndexRange, plot: PlotSpan, x: number, slotLimit: number): number {
  'worklet';
  const index = Math.floor(viewport.start + (x - plot.x) / calculateSlotWidth(viewport, plot));
  return clampValue(clampValue(index, Math.round(viewport.start), Math.round(viewport.end) - 1), 0, slotLimit - 1);
}

/** Moves the content right by `distanceX`. */
export function shiftViewport(viewport: IndexRange, plot: PlotSpan, distanceX: number): IndexRange {
  'worklet';
  const shift = distanceX / calculateSlotWidth(viewport, plot);
  return { start: viewport.start - shift, end: viewport.end - shift };
}

export interface ZoomInput {
  /** Above 1 widens the candles. */
  factor: number;
  /** The index at this position stays there. */
  focalX: number;
  candleCount: number;
}

export function zoomViewport(viewport: IndexRange, plot: PlotSpan, input: ZoomInput): IndexRange {
  'worklet';
  const previousSlotCount = viewport.end - viewport.start;
  const fittingSlotCount = clampValue(input.candleCount * 1.25, 2 * INITIAL_SLOT_COUNT, MAX_SLOT_COUNT);
  const maxSlotCount = Math.max(previousSlotCount, fittingSlotCount);
  const slotCount = clampValue(previousSlotCount / input.factor, MIN_SLOT_COUNT, maxSlotCount);
  const start = viewport.start + ((input.focalX - plot.x) / plot.width) * (previousSlotCount - slotCount);
  return { start, end: start + slotCount };
}

export function isLatestCandleVisible(viewport: IndexRange, candleCount: number): boolean {
  'worklet';
  return viewport.end >= candleCount - 0.5;
}

/** Returns the `distanceX` that pans the latest candle to its initial position. */
export function calculateDistanceToLatest(viewport: IndexRange, plot: PlotSpan, candleCount: number): number {
  'worklet';
  const marginWidth = (plot.width * INITIAL_MARGIN_SLOT_COUNT) / INITIAL_SLOT_COUNT;
  return (viewport.end - candleCount) * calculateSlotWidth(viewport, plot) - marginWidth;
}

/** Follows the latest candle when it was visible, and otherwise keeps the same dates in view. */
export function reconcileViewport(viewport: IndexRange, previous: Timeline, next: Timeline): IndexRange {
  'worklet';
  const referenceIndex = Math.max(Math.floor(viewport.end) - 1, 0);
  const shift = isLatestCandleVisible(viewport, previous.candleCount)
    ? next.candleCount - previous.candleCount
    : findTimeIndex(next.times, previous.times[referenceIndex] ?? 0) - referenceIndex;
  return constrainViewport({ start: viewport.start + shift, end: viewport.end + shift }, next.candleCount);
}

/** Returns true when less than one screen of candles with settled indicator values lies left of the viewport. */
export function needsOlderCandles(viewport: IndexRange, warmUpCount: number): boolean {
  'worklet';
  return viewport.start < warmUpCount + (viewport.end - viewport.start);
}
