import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { focusManager, type Query, type QueryClient } from '@tanstack/react-query';

import type { CacheStorage } from '../storage/cacheStorage';
import { USER_QUERY_SCOPE } from './queryClient';

const KEY_PREFIX = 'query';
/** Outlasts the Tết holiday. */
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** A polled query is written at most this often, and when the app leaves the foreground. */
const MIN_WRITE_INTERVAL_MS = 30_000;

export interface QueryPersistence {
  /** Removes every query made with `createUserQueryKey` from memory and from the device. */
  removeUserQueries: () => Promise<void>;
  /** Returns the function that stops persisting. */
  start: () => () => void;
}

/**
 * Restores a query when it is first used, in parallel with its request, and writes it when its data changes.
 * Entries of another `appVersion` are dropped, since the shape of their data may differ.
 */
export function createQueryPersistence(
  queryClient: QueryClient,
  storage: CacheStorage,
  appVersion: string,
): QueryPersistence {
  const persister = experimental_createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    maxAge: MAX_AGE_MS,
    buster: appVersion,
  });
  const queryCache = queryClient.getQueryCache();
  const storedUpdateTimes = new WeakMap<Query, number>();

  function restoreQuery(query: Query): void {
    void persister.retrieveQuery(query.queryHash, ({ state }) => {
      if (query.state.data !== undefined) return;
      storedUpdateTimes.set(query, state.dataUpdatedAt);
      query.setState({ data: state.data, dataUpdatedAt: state.dataUpdatedAt, status: 'success', isInvalidated: true });
    });
  }

  function writeQuery(query: Query): void {
    const { data, dataUpdatedAt } = query.state;
    const isRemoved = queryCache.get(query.queryHash) !== query;
    if (isRemoved || data === undefined || query.meta?.isPersisted === false) return;
    storedUpdateTimes.set(query, dataUpdatedAt);
    void persister.persistQuery(query);
  }

  function isWriteDue(query: Query): boolean {
    const isPolled = query.observers.some((observer) => typeof observer.options.refetchInterval === 'number');
    return !isPolled || query.state.dataUpdatedAt - (storedUpdateTimes.get(query) ?? 0) >= MIN_WRITE_INTERVAL_MS;
  }

  function writeChangedQueries(): void {
    for (const query of queryCache.getAll()) {
      if (query.state.dataUpdatedAt !== storedUpdateTimes.get(query)) writeQuery(query);
    }
  }

  return {
    async removeUserQueries() {
      queryClient.removeQueries({ queryKey: [USER_QUERY_SCOPE] });
      await storage.removeByPrefix(`${KEY_PREFIX}-["${USER_QUERY_SCOPE}",`);
    },
    start() {
      const unsubscribeFromCache = queryCache.subscribe((event) => {
        const query = event.query as Query;
        if (event.type === 'added') restoreQuery(query);
        if (event.type === 'updated' && event.action.type === 'success' && isWriteDue(query)) writeQuery(query);
      });
      const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
        if (!isFocused) writeChangedQueries();
      });
      return () => {
        unsubscribeFromCache();
        unsubscribeFromFocus();
      };
    },
  };
}
