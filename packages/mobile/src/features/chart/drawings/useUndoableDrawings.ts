import { useMemo, useState } from 'react';

import {
  EMPTY_EDIT_HISTORY,
  listDeletedDrawings,
  recordEdit,
  redoEdit,
  undoEdit,
  type DrawingEdit,
  type EditHistory,
  type HistoryStep,
} from '@phin/chart';
import { rescaleDrawing, type Drawing } from '@phin/core';

import { useDrawings } from '../../../sync/useDrawings';

export interface UndoableDrawings {
  drawings: readonly Drawing[];
  applyEdit: (edit: DrawingEdit) => void;
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
}

/** A symbol's saved drawings at `adjustmentFactor`, with an undo history that lasts while the screen is open. */
export function useUndoableDrawings(symbol: string, adjustmentFactor: number): UndoableDrawings {
  const { drawings: savedDrawings, saveDrawings, deleteDrawings } = useDrawings(symbol);
  const drawings = useMemo(
    () => savedDrawings.map((drawing) => rescaleDrawing(drawing, adjustmentFactor)),
    [savedDrawings, adjustmentFactor],
  );
  const [historyBySymbol, setHistoryBySymbol] = useState<Record<string, EditHistory>>({});
  const history = historyBySymbol[symbol] ?? EMPTY_EDIT_HISTORY;

  function commitStep(step: HistoryStep | null): void {
    if (!step) return;
    const isWithinLimit = saveDrawings(step.edit.next);
    if (!isWithinLimit) return;
    deleteDrawings(listDeletedDrawings(step.edit).map(({ id }) => id));
    setHistoryBySymbol({ ...historyBySymbol, [symbol]: step.history });
  }

  return {
    drawings,
    applyEdit: (edit) => commitStep({ edit, history: recordEdit(history, edit) }),
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    undo: () => commitStep(undoEdit(history)),
    redo: () => commitStep(redoEdit(history)),
  };
}
