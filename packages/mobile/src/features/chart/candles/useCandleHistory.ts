import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '../../../runtime';
import { useStreamReconnect } from '../../market';
import { calculatePageSize } from './candlePages';
import { createHistoryQuery, createOlderPageQuery, type CandleHistory, type SeriesId } from './candleQueries';

export interface CandleHistoryState {
  /** While `isPrevious` is true, the history of the series that was shown before. */
  history: CandleHistory | undefined;
  isPrevious: boolean;
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => void;
  loadOlderPage: () => void;
}

export function useCandleHistory({ symbol, timeframe }: SeriesId, warmUpCount: number): CandleHistoryState {
  const runtime = useRuntime();
  const pageSize = calculatePageSize(warmUpCount);
  const query = useQuery({
    ...createHistoryQuery(runtime, { symbol, timeframe }, pageSize),
    placeholderData: keepPreviousData,
  });
  const { data: history, isPlaceholderData: isPrevious, dataUpdatedAt, error } = query;

  const seriesKey = `${symbol}/${timeframe}`;
  const [requiredStartTimes, setRequiredStartTimes] = useState<Record<string, number>>({});
  const startTime = requiredStartTimes[seriesKey] ?? Infinity;
  const currentHistory = isPrevious ? undefined : history;
  const queries = currentHistory ? [createOlderPageQuery(runtime, currentHistory, { startTime, pageSize })] : [];
  useQueries({ queries });

  function loadOlderPage(): void {
    const firstTime = currentHistory?.t[0];
    if (firstTime !== undefined) setRequiredStartTimes({ [seriesKey]: firstTime - 1 });
  }

  function refetchHistory(): void {
    void query.refetch({ cancelRefetch: false });
  }

  useStreamReconnect(refetchHistory);
  return { history, isPrevious, dataUpdatedAt, error, refetch: refetchHistory, loadOlderPage };
}
