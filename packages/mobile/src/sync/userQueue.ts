import type { VersionedStorage } from '../storage';
import { createChartSettingsCollection, createDrawingCollection, watchlistCollection } from './collections';
import { enqueueEdits, getQueuedEdits, listQueuedPaths, setQueuedEdits } from './editQueue';
import type { EditTarget } from './editTarget';
import { preferencesTarget } from './preferences';

/** Keyed by the first segment of `EditTarget.path`. */
const TARGET_FACTORIES: Record<string, (symbol: string) => EditTarget> = {
  account: () => preferencesTarget,
  watchlists: () => watchlistCollection,
  'chart-settings': createChartSettingsCollection,
  drawings: createDrawingCollection,
};

export function listQueuedTargets(storage: VersionedStorage, userId: string | null): EditTarget[] {
  return listQueuedPaths(storage, userId).flatMap((path) => {
    const [resource = '', symbol = ''] = path.split('/');
    return TARGET_FACTORIES[resource]?.(symbol) ?? [];
  });
}

export function countQueuedEdits(storage: VersionedStorage, userId: string): number {
  return listQueuedTargets(storage, userId).flatMap((target) => getQueuedEdits(storage, userId, target)).length;
}

export async function clearQueuedEdits(storage: VersionedStorage, userId: string): Promise<void> {
  await Promise.all(listQueuedTargets(storage, userId).map((target) => setQueuedEdits(storage, userId, target, [])));
}

/** Moves the guest's data into the queue of `userId`. The original is removed only once its copy is on the device. */
export async function transferGuestEdits(storage: VersionedStorage, userId: string): Promise<void> {
  const transfers = listQueuedTargets(storage, null).map(async (target) => {
    const isWritten = await enqueueEdits(storage, userId, target, getQueuedEdits(storage, null, target));
    if (isWritten) await setQueuedEdits(storage, null, target, []);
  });
  await Promise.all(transfers);
}

/**
 * Moves each edit dated after `time` back by `skewMs`. Such an edit was made while the device's clock was ahead.
 * The server would clamp it to the time of its upload, where it would win against edits that were made after it.
 */
export function backdateFutureEdits(storage: VersionedStorage, userId: string, time: number, skewMs: number): void {
  for (const target of listQueuedTargets(storage, userId)) {
    const edits = getQueuedEdits(storage, userId, target).map((edit) => {
      const editTime = Date.parse(edit.updatedAt);
      return editTime > time ? { ...edit, updatedAt: new Date(editTime - skewMs).toISOString() } : edit;
    });
    void setQueuedEdits(storage, userId, target, edits);
  }
}
