import type { ChartState, DrawingDrag } from '../chartState';
import { convertAnchorsToPoints } from '../drawings/anchor';
import { clampToBox, type Position } from '../geometry';
import type { Frame } from '../layout/frame';
import type { Transition } from './chartEvent';
import { addDrawingPoint, calculateDraggedAnchors, createDrawingDrag } from './drawingInput';
import { isOnPriceAxis } from './hitTest';
import { panPrice, panTime, zoomPrice, zoomTime } from './navigation';

export interface DragStart {
  /** Where the finger went down. */
  position: Position;
  isLongPress: boolean;
}

/** Dragging an axis by this many points scales it by a factor of e. */
const AXIS_ZOOM_DISTANCE = 200;

/** Gives the drag to one owner: the selected drawing, an axis, the crosshair or the viewport, in that order. */
export function startDrag(state: ChartState, frame: Frame, { position, isLongPress }: DragStart): Transition {
  'worklet';
  if (state.gesture?.owner === 'pinch') return { state };
  const drawingDrag = createDrawingDrag(frame, position);
  if (drawingDrag) return { state: { ...state, gesture: drawingDrag, crosshair: null } };

  const lastPosition = position;
  if (isOnPriceAxis(frame, position)) return { state: { ...state, gesture: { owner: 'priceAxis', lastPosition } } };
  if (position.y > frame.plot.height) return { state: { ...state, gesture: { owner: 'timeAxis', lastPosition } } };
  if (isLongPress) {
    return {
      state: { ...state, gesture: { owner: 'crosshair', lastPosition }, crosshair: position },
      event: { type: 'crosshairStart' },
    };
  }
  return { state: { ...state, gesture: { owner: state.crosshair ? 'crosshair' : 'viewport', lastPosition } } };
}

export function updateDrag(state: ChartState, frame: Frame, position: Position): Transition {
  'worklet';
  const { gesture, crosshair } = state;
  if (!gesture || gesture.owner === 'pinch') return { state };
  if (gesture.owner === 'drawing') {
    const anchors = calculateDraggedAnchors(frame, gesture, position);
    const drawings = state.drawings.map((drawing) =>
      drawing.id === gesture.drawingId ? { ...drawing, anchors } : drawing,
    );
    return { state: { ...state, drawings, gesture: { ...gesture, anchors } } };
  }

  const deltaX = position.x - gesture.lastPosition.x;
  const deltaY = position.y - gesture.lastPosition.y;
  const movedState = { ...state, gesture: { ...gesture, lastPosition: position } };
  switch (gesture.owner) {
    case 'viewport':
      return { state: panPrice(panTime(movedState, frame, deltaX), frame, deltaY) };
    case 'priceAxis':
      return { state: zoomPrice(movedState, frame, Math.exp(-deltaY / AXIS_ZOOM_DISTANCE)) };
    case 'timeAxis':
      return { state: zoomTime(movedState, frame, Math.exp(-deltaX / AXIS_ZOOM_DISTANCE), frame.plot.width) };
    case 'crosshair': {
      // The crosshair moves relative to the finger, which therefore need not cover it.
      const { x, y } = crosshair ?? gesture.lastPosition;
      return { state: { ...movedState, crosshair: clampToBox({ x: x + deltaX, y: y + deltaY }, frame.plot) } };
    }
  }
}

function hasDrawingMoved({ anchors, startAnchors }: DrawingDrag): boolean {
  'worklet';
  return anchors.some(
    ({ time, price }, index) => time !== startAnchors[index]?.time || price !== startAnchors[index].price,
  );
}

/** A moved drawing is committed even when the gesture is cancelled: Android can cancel after a normal release. */
export function endDrag(state: ChartState, frame: Frame, isCancelled: boolean): Transition {
  'worklet';
  const { gesture, activeTool, crosshair } = state;
  if (!gesture || gesture.owner === 'pinch') return { state };
  const idleState = { ...state, gesture: null };

  if (gesture.owner === 'drawing' && hasDrawingMoved(gesture)) {
    const points = convertAnchorsToPoints(gesture.anchors);
    return { state: idleState, event: { type: 'moveDrawing', drawingId: gesture.drawingId, points } };
  }
  if (gesture.owner === 'crosshair' && activeTool && crosshair && !isCancelled) {
    return addDrawingPoint(idleState, frame, activeTool, crosshair);
  }
  return { state: idleState };
}
