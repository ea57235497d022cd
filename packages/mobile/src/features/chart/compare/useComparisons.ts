import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ComparisonSeries } from '@phin/chart';
import { getDisplaySymbol, MAX_CANDLES_PER_REQUEST } from '@phin/core';

import { useRuntime } from '../../../runtime';
import { createHistoryQuery, createOlderPageQuery, type CandleHistory } from '../candles/candleQueries';

const FIRST_PAGE_SIZE = 1_500;
const NO_CANDLES = { t: [], c: [] };

export interface Comparison extends ComparisonSeries {
  symbol: string;
  status: 'loading' | 'failed' | 'empty' | 'loaded';
}

interface ComparedHistory {
  history: CandleHistory | undefined;
  isError: boolean;
}

/** React Query keeps the identity of the combined result until its content changes. */
function combineResults(results: UseQueryResult<CandleHistory>[]): ComparedHistory[] {
  return results.map(({ data, isError }) => ({ history: data, isError }));
}

function getComparisonStatus(result: ComparedHistory | undefined): Comparison['status'] {
  if (result?.history) return result.history.t.length > 0 ? 'loaded' : 'empty';
  return result?.isError ? 'failed' : 'loading';
}

/** Loads each symbol back to the first candle of `mainHistory`. One without data keeps its index, and so its colour. */
export function useComparisons(symbols: readonly string[], mainHistory: CandleHistory | undefined): Comparison[] {
  const runtime = useRuntime();
  const seriesIds = mainHistory ? symbols.map((symbol) => ({ symbol, timeframe: mainHistory.timeframe })) : [];
  const results = useQueries({
    queries: seriesIds.map((seriesId) => createHistoryQuery(runtime, seriesId, FIRST_PAGE_SIZE)),
    combine: combineResults,
  });

  const paging = { startTime: mainHistory?.t[0] ?? Infinity, pageSize: MAX_CANDLES_PER_REQUEST };
  useQueries({
    queries: results.flatMap(({ history }) => (history ? createOlderPageQuery(runtime, history, paging) : [])),
  });

  return useMemo(
    () =>
      symbols.map((symbol, index) => ({
        symbol,
        label: getDisplaySymbol(symbol),
        candles: results[index]?.history ?? NO_CANDLES,
        status: getComparisonStatus(results[index]),
      })),
    [symbols, results],
  );
}
