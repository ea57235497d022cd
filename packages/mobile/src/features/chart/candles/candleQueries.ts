import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { getCandlesRoute, type CandlePage, type Timeframe } from '@phin/core';

import type { AppRuntime } from '../../../runtime';
import { appendNewestPage, prependOlderPage } from './candlePages';
import { CANDLE_RETRY_INTERVAL_MS, fetchNewestCandles, getCandleRefetchInterval } from './newestCandles';

const REFRESH_PAGE_SIZE = 100;

export interface SeriesId {
  symbol: string;
  timeframe: Timeframe;
}

/** Every loaded page of one series, joined without a gap. */
export type CandleHistory = CandlePage & SeriesId;

type QueryDependencies = Pick<AppRuntime, 'api' | 'queryClient'>;

function createHistoryKey({ symbol, timeframe }: SeriesId): QueryKey {
  return ['candles', symbol, timeframe, 'history'];
}

/** Loads the newest candles and joins them to the cached ones, which also fills the gap after a reconnect. */
export function createHistoryQuery(
  { api, queryClient }: QueryDependencies,
  { symbol, timeframe }: SeriesId,
  pageSize: number,
): UseQueryOptions<CandleHistory> {
  const queryKey = createHistoryKey({ symbol, timeframe });
  return {
    queryKey,
    async queryFn({ signal }) {
      const fetchNewestPage = (limit: number): Promise<CandlePage> =>
        fetchNewestCandles(api, { symbol, tf: timeframe, limit }, signal);

      let page: CandlePage | null = null;
      if (queryClient.getQueryData(queryKey)) {
        const newestPage = await fetchNewestPage(REFRESH_PAGE_SIZE);
        // Read after the response, since an older page may have arrived in the meantime.
        const cached = queryClient.getQueryData<CandleHistory>(queryKey);
        page = cached ? appendNewestPage(cached, newestPage) : null;
      }
      return { ...(page ?? (await fetchNewestPage(pageSize))), symbol, timeframe };
    },
    refetchInterval: getCandleRefetchInterval,
  };
}

/**
 * While `history` starts after `startTime`, loads the page before it into the history query's data. That changes
 * `queryKey`, so only a failed request is ever repeated.
 */
export function createOlderPageQuery(
  { api, queryClient }: QueryDependencies,
  history: CandleHistory,
  { startTime, pageSize }: { startTime: number; pageSize: number },
): UseQueryOptions<null> {
  const { symbol, timeframe, historyVersion } = history;
  const historyKey = createHistoryKey(history);
  const endTime = history.t[0];
  return {
    queryKey: ['olderCandles', symbol, timeframe, historyVersion, endTime],
    async queryFn({ signal }) {
      const query = { symbol, tf: timeframe, limit: pageSize, endTime };
      const olderPage = await api.callRoute(getCandlesRoute, { query, signal });
      const cached = queryClient.getQueryData<CandleHistory>(historyKey);
      if (!cached || cached.t[0] !== endTime) return null;

      const page = prependOlderPage(cached, olderPage);
      if (page) queryClient.setQueryData<CandleHistory>(historyKey, { ...page, symbol, timeframe });
      else void queryClient.invalidateQueries({ queryKey: historyKey });
      return null;
    },
    enabled: history.hasMore && endTime !== undefined && endTime > startTime,
    staleTime: 0,
    refetchInterval: CANDLE_RETRY_INTERVAL_MS,
    meta: { isPersisted: false },
  };
}
