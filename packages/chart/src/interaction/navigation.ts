import type { ChartState } from '../chartState';
import type { Frame } from '../layout/frame';
import { createValueScale, panValueRange, zoomValueRange, type ValueScale } from '../viewport/valueScale';
import { constrainViewport, shiftViewport, zoomViewport, type IndexRange } from '../viewport/viewport';

/** Returns `state` itself when nothing moves, so that momentum against an end of the series draws no frames. */
function updateViewport(state: ChartState, unconstrainedViewport: IndexRange): ChartState {
  'worklet';
  const viewport = constrainViewport(unconstrainedViewport, state.data?.candleCount ?? 0);
  const isUnchanged = viewport.start === state.viewport.start && viewport.end === state.viewport.end;
  return isUnchanged ? state : { ...state, viewport };
}

/** Several touch events can arrive between two frames, so the range comes from `state` when it has one. */
function getCurrentPriceScale({ manualPriceRange }: ChartState, { pricePane }: Frame): ValueScale {
  'worklet';
  const { range, top, bottom, isLog } = pricePane.scale;
  return createValueScale(manualPriceRange ?? range, top, bottom, isLog);
}

export function panTime(state: ChartState, frame: Frame, distanceX: number): ChartState {
  'worklet';
  return updateViewport(state, shiftViewport(state.viewport, frame.plot, distanceX));
}

export function zoomTime(state: ChartState, frame: Frame, factor: number, focalX: number): ChartState {
  'worklet';
  const candleCount = state.data?.candleCount ?? 0;
  return updateViewport(state, zoomViewport(state.viewport, frame.plot, { factor, focalX, candleCount }));
}

/** An automatic price scale does not pan. */
export function panPrice(state: ChartState, frame: Frame, distanceY: number): ChartState {
  'worklet';
  if (!state.manualPriceRange) return state;
  return { ...state, manualPriceRange: panValueRange(getCurrentPriceScale(state, frame), distanceY) };
}

export function zoomPrice(state: ChartState, frame: Frame, factor: number): ChartState {
  'worklet';
  return { ...state, manualPriceRange: zoomValueRange(getCurrentPriceScale(state, frame), factor) };
}
