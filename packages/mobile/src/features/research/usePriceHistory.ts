import { hasExchangeSessions, type Asset } from '@phin/core';

import { useRecentCandles } from '../chart/useRecentCandles';
import { useQuote } from '../market';
import { PERIOD_SOURCES, selectPriceHistory, type HistoryPeriod, type PriceHistory } from './priceHistory';

/** The 5m candles of 09:00–11:30 and 13:00–15:00, through all of which UPCoM trades. */
const SESSION_CANDLE_COUNT = 54;

interface PriceHistoryState {
  /** Undefined while loading, and null when the period has no data or its request failed. */
  history: PriceHistory | null | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

export function usePriceHistory({ symbol, kind }: Asset, period: HistoryPeriod): PriceHistoryState {
  const { timeframe, limit } = PERIOD_SOURCES[period];
  const candleCount = period === 'day' && hasExchangeSessions(kind) ? SESSION_CANDLE_COUNT : limit;
  const { data: candles, isError, refetch } = useRecentCandles(symbol, timeframe, candleCount);
  const quote = useQuote(symbol);
  const history = candles && quote ? selectPriceHistory({ candles, quote, kind, period }) : null;
  return { history: candles || isError ? history : undefined, isError, refetch };
}
