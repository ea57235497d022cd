import { z } from 'zod';

import { isTombstone, type SyncRecord } from '@phin/core';

import type { StoredValue, VersionedStorage } from '../storage';
import type { EditTarget } from './editTarget';

/** `userId` is null for a guest, whose queue is never uploaded and so is the only copy of their data. */
function getKeyPrefix(userId: string | null): string {
  return `edit-queue/${userId ?? 'guest'}/`;
}

/** Each target has its own key, which keeps a value far below Android's size limit and each write small. */
export function createStoredEdits<Item extends SyncRecord>(
  userId: string | null,
  target: EditTarget<Item>,
): StoredValue<Item[]> {
  return { key: getKeyPrefix(userId) + target.path, schema: z.array(target.itemSchema), defaultValue: [] };
}

/** Returns the `path` of each target that has queued edits. */
export function listQueuedPaths(storage: VersionedStorage, userId: string | null): string[] {
  const keyPrefix = getKeyPrefix(userId);
  return storage.getKeys(keyPrefix).map((key) => key.slice(keyPrefix.length));
}

export function getQueuedEdits<Item extends SyncRecord>(
  storage: VersionedStorage,
  userId: string | null,
  target: EditTarget<Item>,
): Item[] {
  return storage.get(createStoredEdits(userId, target));
}

/** Resolves to false when the device rejected the write. The edits are then in memory only, and still upload. */
export function setQueuedEdits<Item extends SyncRecord>(
  storage: VersionedStorage,
  userId: string | null,
  target: EditTarget<Item>,
  edits: Item[],
): Promise<boolean> {
  const storedEdits = createStoredEdits(userId, target);
  return edits.length === 0 ? storage.remove(storedEdits) : storage.set(storedEdits, edits);
}

/**
 * Each of `edits` replaces the queued edit with its id. Throws for an edit that fails `target.itemSchema`, because
 * storing it would make the target's other edits unreadable after a restart.
 */
export function enqueueEdits<Item extends SyncRecord>(
  storage: VersionedStorage,
  userId: string | null,
  target: EditTarget<Item>,
  edits: readonly Item[],
): Promise<boolean> {
  const editsById = new Map(getQueuedEdits(storage, userId, target).map((edit) => [edit.id, edit]));
  for (const edit of edits) {
    // A guest's record is on no other device, so its deletion needs no tombstone.
    if (userId === null && isTombstone(edit)) editsById.delete(edit.id);
    else editsById.set(edit.id, target.itemSchema.parse(edit));
  }
  return setQueuedEdits(storage, userId, target, [...editsById.values()]);
}

/** Compares by identity, so a record that was edited again during its upload stays queued. */
export function dequeueEdits(
  storage: VersionedStorage,
  userId: string,
  target: EditTarget,
  edits: readonly SyncRecord[],
): void {
  const remainingEdits = getQueuedEdits(storage, userId, target).filter((edit) => !edits.includes(edit));
  void setQueuedEdits(storage, userId, target, remainingEdits);
}
