import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CandlePage, Timeframe } from '@phin/core';

import { useApi } from '../../api';
import { fetchNewestCandles, getCandleRefetchInterval } from './candles/newestCandles';

/** The newest `limit` candles, for a chart that does not scroll. */
export function useRecentCandles(symbol: string, timeframe: Timeframe, limit: number): UseQueryResult<CandlePage> {
  const api = useApi();
  return useQuery({
    queryKey: ['candles', symbol, timeframe, limit],
    queryFn: ({ signal }) => fetchNewestCandles(api, { symbol, tf: timeframe, limit }, signal),
    refetchInterval: getCandleRefetchInterval,
  });
}
