import type { ChartState } from '../chartState';
import { isInsideBox, type Position } from '../geometry';
import type { Frame } from '../layout/frame';
import type { Transition } from './chartEvent';
import { addDrawingPoint } from './drawingInput';
import { findTouchedBadge, findTouchedDrawing, isOnPriceAxis } from './hitTest';

/** A tap does the first that applies: add a point, hide the crosshair, open a badge, change the selection. */
export function handleTap(state: ChartState, frame: Frame, position: Position): Transition {
  'worklet';
  if (!isInsideBox(position, frame.plot)) return { state };
  const isInPricePane = isInsideBox(position, frame.pricePane.content);
  if (state.activeTool) return isInPricePane ? addDrawingPoint(state, frame, state.activeTool, position) : { state };
  if (state.crosshair) return { state: { ...state, crosshair: null } };

  const badge = findTouchedBadge(frame.badges, position);
  if (badge) return { state, event: { type: 'pressMarkers', markerIds: badge.markerIds } };

  const touched = isInPricePane ? findTouchedDrawing(frame.drawings, position) : undefined;
  const drawingId = touched?.drawing.id ?? null;
  return drawingId === state.selectedDrawingId ? { state } : { state, event: { type: 'selectDrawing', drawingId } };
}

/** A double tap on the price axis makes its scale automatic again. */
export function handleDoubleTap(state: ChartState, frame: Frame, position: Position): Transition {
  'worklet';
  return { state: isOnPriceAxis(frame, position) ? { ...state, manualPriceRange: null } : state };
}

/** Reports the crosshair's price and hides the crosshair, which would cover the new alert's line. */
export function handleAlertPress(state: ChartState, frame: Frame): Transition {
  'worklet';
  const price = frame.crosshair?.price ?? null;
  return price === null ? { state } : { state: { ...state, crosshair: null }, event: { type: 'createAlert', price } };
}
