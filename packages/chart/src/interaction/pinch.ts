import type { ChartState } from '../chartState';
import type { Frame } from '../layout/frame';
import type { Transition } from './chartEvent';
import { panTime, zoomTime } from './navigation';

export interface PinchUpdate {
  /** The midpoint of the fingers. */
  focalX: number;
  /** The change in their distance since the previous update, as a ratio. */
  scaleChange: number;
  pointerCount: number;
}

/** A second finger takes over any drag except that of a drawing. */
export function startPinch(state: ChartState, _frame: Frame, focalX: number): Transition {
  'worklet';
  if (state.gesture?.owner === 'drawing') return { state };
  return { state: { ...state, crosshair: null, gesture: { owner: 'pinch', focalX, pointerCount: 2 } } };
}

/** The candle under the fingers stays under them as they spread and move. */
export function updatePinch(state: ChartState, frame: Frame, update: PinchUpdate): Transition {
  'worklet';
  const { gesture } = state;
  const { focalX, scaleChange, pointerCount } = update;
  if (gesture?.owner !== 'pinch') return { state };
  const movedState = { ...state, gesture: { ...gesture, focalX, pointerCount } };
  // The midpoint jumps when a finger lifts or lands, and the ratio is undefined when the fingers coincide.
  if (pointerCount !== gesture.pointerCount || !(scaleChange > 0)) return { state: movedState };
  return { state: zoomTime(panTime(movedState, frame, focalX - gesture.focalX), frame, scaleChange, focalX) };
}

export function endPinch(state: ChartState): Transition {
  'worklet';
  return { state: state.gesture?.owner === 'pinch' ? { ...state, gesture: null } : state };
}
