import { isTombstone, mergeRecords, type SyncRecord } from '@phin/core';

import type { VersionColumns } from './tables';

interface MergePlan<Item> {
  /** The incoming records that win, at most one per id. */
  acceptedRecords: Item[];
  /** The number of records after the merge, tombstones excluded. */
  activeCount: number;
}

export function planMerge<Item extends SyncRecord>(
  stored: readonly Item[],
  incoming: readonly Item[],
): MergePlan<Item> {
  const storedRecords = new Set(stored);
  const mergedRecords = mergeRecords(stored, incoming);
  return {
    acceptedRecords: mergedRecords.filter((record) => !storedRecords.has(record)),
    activeCount: mergedRecords.filter((record) => !isTombstone(record)).length,
  };
}

/** Limits `timestamp` to `time`, so that a device whose clock is ahead cannot win against later writes. */
export function clampTimestamp(timestamp: string, time: number): Date {
  return new Date(Math.min(Date.parse(timestamp), time));
}

export function convertToVersionColumns({ updatedAt, deletedAt }: SyncRecord, time: number): VersionColumns {
  return { updatedAt: clampTimestamp(updatedAt, time), deletedAt: deletedAt ? clampTimestamp(deletedAt, time) : null };
}

export function convertToVersionFields({ updatedAt, deletedAt }: VersionColumns): {
  updatedAt: string;
  deletedAt: string | undefined;
} {
  return { updatedAt: updatedAt.toISOString(), deletedAt: deletedAt?.toISOString() };
}
