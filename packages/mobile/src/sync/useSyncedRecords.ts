import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SyncRecord } from '@phin/core';

import { useApi } from '../api';
import { useUserId } from '../features/account/session';
import { useQueuedEdits } from './queueHooks';
import { applyEdits } from './records';
import { createCollectionQueryKey, type SyncedCollection } from './syncedCollection';

interface SyncedRecords<Item> {
  records: Item[];
  /** The request for the server's records. It is disabled for a guest. */
  query: UseQueryResult<Item[]>;
}

/** `collection` must keep its identity between renders. */
export function useSyncedRecords<Item extends SyncRecord>(collection: SyncedCollection<Item>): SyncedRecords<Item> {
  const api = useApi();
  const userId = useUserId();
  const edits = useQueuedEdits(collection);
  const query = useQuery({
    queryKey: createCollectionQueryKey(userId, collection),
    queryFn: ({ signal }) => collection.fetchRecords(api, signal),
    enabled: userId !== null,
  });
  const records = useMemo(() => applyEdits(query.data ?? [], edits), [query.data, edits]);
  return { records, query };
}
