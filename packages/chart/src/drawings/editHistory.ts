import type { Drawing } from '@phin/core';

/**
 * One user action, as the affected drawings before and after it: creating has no `previous`, and deleting no `next`.
 * It names no other drawing, so undoing it keeps whatever another device has synced since.
 */
export interface DrawingEdit {
  previous: readonly Drawing[];
  next: readonly Drawing[];
}

export interface EditHistory {
  undoStack: readonly DrawingEdit[];
  redoStack: readonly DrawingEdit[];
}

/** The history after an undo or redo, and the edit that the caller must apply. */
export interface HistoryStep {
  history: EditHistory;
  edit: DrawingEdit;
}

const MAX_UNDO_COUNT = 100;

export const EMPTY_EDIT_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

export function recordEdit(history: EditHistory, edit: DrawingEdit): EditHistory {
  return { undoStack: [...history.undoStack, edit].slice(-MAX_UNDO_COUNT), redoStack: [] };
}

/** Returns null when `undoStack` is empty. */
export function undoEdit({ undoStack, redoStack }: EditHistory): HistoryStep | null {
  const edit = undoStack.at(-1);
  if (!edit) return null;
  return {
    history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] },
    edit: { previous: edit.next, next: edit.previous },
  };
}

/** Returns null when `redoStack` is empty. */
export function redoEdit({ undoStack, redoStack }: EditHistory): HistoryStep | null {
  const edit = redoStack.at(-1);
  if (!edit) return null;
  return { history: { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) }, edit };
}

/** To apply an edit, save `edit.next` and delete these drawings. */
export function listDeletedDrawings({ previous, next }: DrawingEdit): Drawing[] {
  return previous.filter(({ id }) => !next.some((drawing) => drawing.id === id));
}
