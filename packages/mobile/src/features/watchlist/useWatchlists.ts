import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { removeDuplicates, sortWatchlists, type Watchlist } from '@phin/core';

import { watchlistCollection } from '../../sync/collections';
import { useSyncedRecords } from '../../sync/useSyncedRecords';

interface SyncedWatchlists {
  /** In display order, with the queued edits applied. Empty for a guest. */
  watchlists: Watchlist[];
  /** For `QueryState` and refreshing. `data` is `watchlists` once the server or the queue has provided any. */
  query: Pick<UseQueryResult<Watchlist[]>, 'data' | 'error' | 'refetch'>;
}

export function useWatchlists(): SyncedWatchlists {
  const { records, query } = useSyncedRecords(watchlistCollection);
  const watchlists = useMemo(() => sortWatchlists(records), [records]);
  const hasData = query.data !== undefined || watchlists.length > 0;
  return {
    watchlists,
    query: { data: hasData ? watchlists : undefined, error: query.error, refetch: query.refetch },
  };
}

/** Every symbol in any of the user's lists, once. */
export function useWatchedSymbols(): string[] {
  const { watchlists } = useWatchlists();
  return useMemo(() => removeDuplicates(watchlists.flatMap(({ symbols }) => symbols)), [watchlists]);
}
