import { isTombstone, mergeRecords, type SyncRecord } from '@phin/core';

import { getUserId } from '../features/account/session';
import type { AppRuntime } from '../runtime';
import { enqueueEdits, getQueuedEdits } from './editQueue';
import { createCollectionQueryKey, type SyncedCollection } from './syncedCollection';

/** A record without the fields that saving assigns. */
export type RecordContent<Item extends SyncRecord> = Omit<Item, 'updatedAt' | 'deletedAt'> & Pick<SyncRecord, 'id'>;

/** Returns what the user sees: the server's records with the queued edits applied by the server's own rule. */
export function applyEdits<Item extends SyncRecord>(confirmedRecords: readonly Item[], edits: readonly Item[]): Item[] {
  return mergeRecords(confirmedRecords, edits).filter((record) => !isTombstone(record));
}

function readCollection<Item extends SyncRecord>(
  runtime: AppRuntime,
  collection: SyncedCollection<Item>,
): { confirmedRecords: Item[]; edits: Item[] } {
  const userId = getUserId(runtime);
  return {
    confirmedRecords: runtime.queryClient.getQueryData<Item[]>(createCollectionQueryKey(userId, collection)) ?? [],
    edits: getQueuedEdits(runtime.storage, userId, collection),
  };
}

export function getRecords<Item extends SyncRecord>(runtime: AppRuntime, collection: SyncedCollection<Item>): Item[] {
  const { confirmedRecords, edits } = readCollection(runtime, collection);
  return applyEdits(confirmedRecords, edits);
}

function writeRecords<Item extends SyncRecord>(
  runtime: AppRuntime,
  collection: SyncedCollection<Item>,
  contents: readonly RecordContent<Item>[],
  isDeletion: boolean,
): void {
  if (contents.length === 0) return;
  const { confirmedRecords, edits } = readCollection(runtime, collection);
  const previousTimes = new Map(
    mergeRecords(confirmedRecords, edits).map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]),
  );
  const records = contents.map((content) => {
    // The corrected clock can be a second behind, but an edit must win against the version that it was made on.
    const time = Math.max(runtime.clock.getTime(), (previousTimes.get(content.id) ?? 0) + 1);
    const updatedAt = new Date(time).toISOString();
    return { ...content, updatedAt, deletedAt: isDeletion ? updatedAt : undefined } as Item;
  });
  void enqueueEdits(runtime.storage, getUserId(runtime), collection, records);
}

/** Creates or replaces records, deleted ones included. The change is visible at once, and uploads when possible. */
export function saveRecords<Item extends SyncRecord>(
  runtime: AppRuntime,
  collection: SyncedCollection<Item>,
  contents: readonly RecordContent<Item>[],
): void {
  writeRecords(runtime, collection, contents, false);
}

export function deleteRecords<Item extends SyncRecord>(
  runtime: AppRuntime,
  collection: SyncedCollection<Item>,
  ids: readonly string[],
): void {
  const records = getRecords(runtime, collection).filter(({ id }) => ids.includes(id));
  writeRecords(runtime, collection, records, true);
}
