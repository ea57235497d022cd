import { useCallback, useMemo } from 'react';

import { MAX_DRAWING_COUNT, type Drawing } from '@phin/core';

import { useRuntime } from '../runtime';
import { createDrawingCollection } from './collections';
import { deleteRecords, getRecords, saveRecords, type RecordContent } from './records';
import { useSyncedRecords } from './useSyncedRecords';

export type DrawingContent = RecordContent<Drawing>;

export interface SyncedDrawings {
  drawings: Drawing[];
  /** Creates, replaces or restores drawings by id. Past `MAX_DRAWING_COUNT` it shows a toast and returns false. */
  saveDrawings: (contents: readonly DrawingContent[]) => boolean;
  deleteDrawings: (ids: readonly string[]) => void;
}

export function useDrawings(symbol: string): SyncedDrawings {
  const runtime = useRuntime();
  const collection = useMemo(() => createDrawingCollection(symbol), [symbol]);
  const { records } = useSyncedRecords(collection);

  const saveDrawings = useCallback(
    (contents: readonly DrawingContent[]) => {
      const ids = new Set([...getRecords(runtime, collection), ...contents].map(({ id }) => id));
      if (ids.size > MAX_DRAWING_COUNT) {
        runtime.showToast({ message: runtime.i18n.t('errors:drawing_limit'), tone: 'error' });
        return false;
      }
      saveRecords(runtime, collection, contents);
      return true;
    },
    [runtime, collection],
  );
  const deleteDrawings = useCallback(
    (ids: readonly string[]) => deleteRecords(runtime, collection, ids),
    [runtime, collection],
  );

  return { drawings: records, saveDrawings, deleteDrawings };
}
