import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getNewsItemRoute, listNewsRoute, type NewsCategory, type NewsItem, type Page } from '@phin/core';

import { createUserQueryKey, useApi } from '../../api';
import { PAGED_QUERY_OPTIONS } from '../../ui';
import { useUserId } from '../account/session';
import { useWatchedSymbols } from '../watchlist/useWatchlists';

const REFRESH_INTERVAL_MS = 60_000;

export type NewsFilter = 'all' | NewsCategory | 'watchlist';
export type NewsPagesQuery = UseInfiniteQueryResult<InfiniteData<Page<NewsItem>>>;

/** Refreshes when the screen regains focus. It does not poll, because new rows would move the ones being read. */
export function useNewsPages(filter: NewsFilter): NewsPagesQuery {
  const api = useApi();
  const userId = useUserId();
  const symbols = [...useWatchedSymbols()].sort().join(',');
  const isWatchlist = filter === 'watchlist';
  const query = isWatchlist ? { symbols } : { category: filter === 'all' ? undefined : filter };
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: isWatchlist ? createUserQueryKey(userId, 'news', symbols) : ['news', 'pages', filter],
    queryFn: ({ pageParam, signal }) =>
      api.callRoute(listNewsRoute, { query: { ...query, cursor: pageParam }, signal }),
    enabled: !isWatchlist || symbols !== '',
    subscribed: useIsFocused(),
    staleTime: REFRESH_INTERVAL_MS,
  });
}

/** The newest `count` items of the whole market, or of `symbol`. */
export function useHeadlines({ symbol, count }: { symbol?: string; count: number }): UseQueryResult<NewsItem[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['news', 'headlines', symbol ?? null, count],
    async queryFn({ signal }) {
      const { items } = await api.callRoute(listNewsRoute, { query: { symbols: symbol }, signal });
      return items.slice(0, count);
    },
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function createNewsItemKey(id: string): QueryKey {
  return ['news', 'item', id];
}

export function useNewsItem(id: string): UseQueryResult<NewsItem> {
  const api = useApi();
  return useQuery({
    queryKey: createNewsItemKey(id),
    queryFn: ({ signal }) => api.callRoute(getNewsItemRoute, { params: { id }, signal }),
  });
}
