import type { QueryKey } from '@tanstack/react-query';

import { isSuperseded, type SyncRecord } from '@phin/core';

import type { ApiClient } from '../api';
import { createUserQueryKey } from '../api/queryClient';
import type { EditTarget } from './editTarget';

interface CollectionDefinition<Item extends SyncRecord> extends Omit<EditTarget<Item>, 'sendEdits'> {
  fetchRecords(api: ApiClient, signal: AbortSignal): Promise<Item[]>;
  /** Returns the collection after the merge. */
  putRecords(api: ApiClient, records: Item[]): Promise<Item[]>;
}

/** Records that merge by id. The query cache holds the server's last response, and the queue the edits on top of it. */
export type SyncedCollection<Item extends SyncRecord> = CollectionDefinition<Item> & EditTarget<Item>;

export function createCollectionQueryKey(userId: string | null, { path }: Pick<EditTarget, 'path'>): QueryKey {
  return createUserQueryKey(userId, path);
}

export function defineCollection<Item extends SyncRecord>(
  definition: CollectionDefinition<Item>,
): SyncedCollection<Item> {
  return {
    ...definition,
    async sendEdits({ api, queryClient }, userId, edits) {
      const records = await definition.putRecords(api, edits);
      const queryKey = createCollectionQueryKey(userId, definition);
      // A read that started before this write would bring the previous records back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, records);
      const recordsById = new Map(records.map((record) => [record.id, record]));
      return edits.filter((edit) => isSuperseded(edit, recordsById.get(edit.id)));
    },
  };
}
