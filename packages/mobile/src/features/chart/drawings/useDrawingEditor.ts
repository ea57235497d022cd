import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Drawing, DrawingPoint, DrawingType } from '@phin/core';

import { useRuntime } from '../../../runtime';
import { DRAWING_COLORS } from './drawingColors';
import { useUndoableDrawings, type UndoableDrawings } from './useUndoableDrawings';

export interface DrawingEditor extends Omit<UndoableDrawings, 'applyEdit'> {
  isRailOpen: boolean;
  activeTool: DrawingType | null;
  selectedDrawing: Drawing | undefined;
  /** The text drawing whose text is being typed. A new one is not in `drawings` until it has text. */
  textDraft: Drawing | null;
  toggleRail: () => void;
  selectTool: (tool: DrawingType | null) => void;
  selectDrawing: (drawingId: string | null) => void;
  createDrawing: (type: DrawingType, points: DrawingPoint[]) => void;
  moveDrawing: (drawingId: string, points: DrawingPoint[]) => void;
  /** Also sets the colour of the next new drawing. */
  recolorDrawing: (drawing: Drawing, color: string) => void;
  startTextEdit: (drawing: Drawing) => void;
  /** An empty `text` changes nothing. */
  finishTextEdit: (text: string) => void;
  deleteDrawings: (drawings: readonly Drawing[]) => void;
}

/** `adjustmentFactor` is that of the plotted candles, which can be cached ones from before a split. */
export function useDrawingEditor(symbol: string, adjustmentFactor: number): DrawingEditor {
  const { clock, services } = useRuntime();
  const { applyEdit, ...undoable } = useUndoableDrawings(symbol, adjustmentFactor);
  const [isRailOpen, setIsRailOpen] = useState(false);
  const [activeTool, setActiveTool] = useState<DrawingType | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [textDraft, setTextDraft] = useState<Drawing | null>(null);
  const [nextColor, setNextColor] = useState(DRAWING_COLORS.blue);

  function findDrawing(drawingId: string | null): Drawing | undefined {
    return undoable.drawings.find(({ id }) => id === drawingId);
  }

  function saveDrawing(drawing: Drawing): void {
    const previous = findDrawing(drawing.id);
    applyEdit({ previous: previous ? [previous] : [], next: [drawing] });
    setSelectedId(drawing.id);
  }

  return {
    ...undoable,
    isRailOpen,
    activeTool,
    selectedDrawing: findDrawing(selectedId),
    textDraft,
    toggleRail: () => setIsRailOpen(!isRailOpen),
    selectTool(tool) {
      setActiveTool(tool);
      setSelectedId(null);
    },
    selectDrawing: setSelectedId,
    createDrawing(type, points) {
      const updatedAt = new Date(clock.getTime()).toISOString();
      const drawing = { id: createUuid(), type, points, adjustmentFactor, color: nextColor, updatedAt };
      services.haptics.trigger('selection');
      setActiveTool(null);
      if (type === 'text') setTextDraft(drawing);
      else saveDrawing(drawing);
    },
    moveDrawing(drawingId, points) {
      const drawing = findDrawing(drawingId);
      if (drawing) saveDrawing({ ...drawing, points });
    },
    recolorDrawing(drawing, color) {
      setNextColor(color);
      if (color !== drawing.color) saveDrawing({ ...drawing, color });
    },
    startTextEdit: setTextDraft,
    finishTextEdit(text) {
      if (textDraft && text !== '' && text !== textDraft.text) saveDrawing({ ...textDraft, text });
      setTextDraft(null);
    },
    deleteDrawings: (drawings) => applyEdit({ previous: drawings, next: [] }),
  };
}
