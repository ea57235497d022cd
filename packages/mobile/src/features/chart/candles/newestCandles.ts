import { getCandlesRoute, type CandlePage, type RouteRequest } from '@phin/core';

import { RequestError, type ApiClient } from '../../../api';

export const CANDLE_RETRY_INTERVAL_MS = 5_000;
/** Replaces the candles that were built from quotes with the feed's own. */
const CANDLE_REFETCH_INTERVAL_MS = 60_000;

export function getCandleRefetchInterval({ state }: { state: { data: unknown } }): number {
  return state.data === undefined ? CANDLE_RETRY_INTERVAL_MS : CANDLE_REFETCH_INTERVAL_MS;
}

/** An empty page with `hasMore` means that the feed has not delivered the series yet, so it must not be cached. */
export async function fetchNewestCandles(
  api: ApiClient,
  query: RouteRequest<typeof getCandlesRoute>['query'],
  signal: AbortSignal,
): Promise<CandlePage> {
  const page = await api.callRoute(getCandlesRoute, { query, signal });
  if (page.t.length === 0 && page.hasMore) {
    throw new RequestError('service_unavailable', `the ${query.tf} candles of ${query.symbol} are not available yet`);
  }
  return page;
}
