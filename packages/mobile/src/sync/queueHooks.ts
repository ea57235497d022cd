import { useMemo, useSyncExternalStore } from 'react';

import type { SyncRecord } from '@phin/core';

import { useUserId } from '../features/account/session';
import { useRuntime } from '../runtime';
import { useStoredValue } from '../storage';
import { createStoredEdits } from './editQueue';
import type { EditTarget } from './editTarget';
import { countQueuedEdits } from './userQueue';

/** The edits of the signed-in user, or of the guest. */
export function useQueuedEdits<Item extends SyncRecord>(target: EditTarget<Item>): Item[] {
  const userId = useUserId();
  const [edits] = useStoredValue(useMemo(() => createStoredEdits(userId, target), [userId, target]));
  return edits;
}

export function useQueuedEditCount(userId: string): number {
  const { storage } = useRuntime();
  return useSyncExternalStore(storage.subscribe, () => countQueuedEdits(storage, userId));
}
