import { POINT_COUNT_BY_DRAWING_TYPE, type DrawingType } from '@phin/core';

import type { ChartState, DrawingDrag } from '../chartState';
import { convertAnchorsToPoints, roundToDisplayedPrice, type Anchor } from '../drawings/anchor';
import { clampToBox, isInsideBox, type Position } from '../geometry';
import { projectAnchor, snapToAnchor } from '../layout/drawingFrames';
import type { Frame } from '../layout/frame';
import { convertIndexToTime } from '../viewport/timeline';
import { convertYToValue } from '../viewport/valueScale';
import { calculateSlotWidth } from '../viewport/viewport';
import type { Transition } from './chartEvent';
import { findTouchedDrawing, findTouchedHandleIndex } from './hitTest';

/** Adds a point of `tool`, and reports the drawing with its last point. A repeat of an earlier point is ignored. */
export function addDrawingPoint(state: ChartState, frame: Frame, tool: DrawingType, position: Position): Transition {
  'worklet';
  const anchor = snapToAnchor(frame, frame.pricePane, position);
  const isRepeated = state.pendingAnchors.some(({ time, price }) => time === anchor.time && price === anchor.price);
  const anchors = isRepeated ? state.pendingAnchors : [...state.pendingAnchors, anchor];
  if (anchors.length < POINT_COUNT_BY_DRAWING_TYPE[tool]) {
    return { state: { ...state, crosshair: null, pendingAnchors: anchors } };
  }
  return {
    state: { ...state, crosshair: null, pendingAnchors: [] },
    event: { type: 'createDrawing', drawingType: tool, points: convertAnchorsToPoints(anchors) },
  };
}

/** Only the selected drawing can be dragged, so a pan never moves a drawing by accident. */
export function createDrawingDrag(frame: Frame, startPosition: Position): DrawingDrag | null {
  'worklet';
  const selected = frame.drawings.find(({ drawing }) => drawing.id === frame.state.selectedDrawingId);
  if (!selected || frame.state.activeTool) return null;

  const handleIndex = findTouchedHandleIndex(selected, startPosition);
  const isBodyTouched =
    isInsideBox(startPosition, frame.pricePane.content) && findTouchedDrawing([selected], startPosition) !== undefined;
  if (handleIndex === null && !isBodyTouched) return null;
  const { id, anchors } = selected.drawing;
  return { owner: 'drawing', drawingId: id, handleIndex, anchors, startAnchors: anchors, startPosition };
}

/** An anchor that stays in its slot keeps its exact time, which may come from a shorter timeframe. */
export function calculateDraggedAnchors(frame: Frame, drag: DrawingDrag, position: Position): Anchor[] {
  'worklet';
  const { state, plot, pricePane } = frame;
  const deltaX = position.x - drag.startPosition.x;
  const deltaY = clampToBox(position, pricePane.content).y - clampToBox(drag.startPosition, pricePane.content).y;
  const deltaIndex = Math.round(deltaX / calculateSlotWidth(state.viewport, plot));

  return drag.startAnchors.map((anchor, anchorIndex) => {
    if (drag.handleIndex !== null && drag.handleIndex !== anchorIndex) return anchor;
    const index = anchor.index + deltaIndex;
    const y = projectAnchor(frame, pricePane, anchor).y + deltaY;
    return {
      index,
      time: deltaIndex === 0 ? anchor.time : convertIndexToTime(state.data, index),
      price: roundToDisplayedPrice(convertYToValue(pricePane.scale, y), state.data.asset),
    };
  });
}
