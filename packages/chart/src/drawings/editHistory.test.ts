import { describe, expect, it } from 'vitest';

import { createTestDrawing } from '../testing/fixtures';
import { EMPTY_EDIT_HISTORY, listDeletedDrawings, recordEdit, redoEdit, undoEdit } from './editHistory';

const LINE = createTestDrawing('hline', [['2026-03-02', 100]]);
const CREATION = { previous: [], next: [LINE] };

describe('edit history', () => {
  const history = recordEdit(EMPTY_EDIT_HISTORY, CREATION);

  it('undoes an edit with its inverse', () => {
    expect(undoEdit(history)?.edit).toEqual({ previous: [LINE], next: [] });
  });

  it('redoes an undone edit', () => {
    expect(redoEdit(undoEdit(history)!.history)).toEqual({ history, edit: CREATION });
  });

  it('has nothing to redo after a new edit', () => {
    expect(redoEdit(recordEdit(undoEdit(history)!.history, CREATION))).toBeNull();
  });

  it('has nothing to undo when empty', () => {
    expect(undoEdit(EMPTY_EDIT_HISTORY)).toBeNull();
  });

  it('keeps the latest 100 edits', () => {
    const edits = Array.from({ length: 101 }, () => CREATION);

    expect(edits.reduce(recordEdit, EMPTY_EDIT_HISTORY).undoStack).toHaveLength(100);
  });

  it('lists as deleted only the drawings that an edit does not keep', () => {
    const text = createTestDrawing('text', [['2026-03-02', 100]], 'Đáy');

    expect(listDeletedDrawings({ previous: [LINE, text], next: [{ ...LINE, color: '#000000' }] })).toEqual([text]);
  });
});
