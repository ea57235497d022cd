import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listScreenersRoute } from '@phin/core';

import { useApi } from '../../api';
import { useAssetCatalog, useQuoteSnapshot } from '../market';
import { filterAssets, sortSymbols, type MarketFilter, type MarketSort } from './marketList';
import { useSampledQuotes, type QuoteSample } from './useSampledQuotes';

const SCREENER_REFETCH_INTERVAL_MS = 30_000;

interface MarketSymbols {
  data: string[] | undefined;
  /** The figures that `data` is sorted by. Rows show these, so that no row contradicts the order. */
  quoteSample: QuoteSample | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** An order by a figure that the rows show follows the stream. Any other order changes only with the snapshot. */
export function useMarketSymbols(filter: MarketFilter, sort: MarketSort): MarketSymbols {
  const api = useApi();
  const catalog = useAssetCatalog();
  const snapshot = useQuoteSnapshot();
  const isFocused = useIsFocused();
  const quoteSample = useSampledQuotes(snapshot.data, sort.key !== 'symbol' && sort.key !== 'tradedValue');
  const screeners = useQuery({
    queryKey: ['screeners'],
    queryFn: ({ signal }) => api.callRoute(listScreenersRoute, { signal }),
    enabled: isFocused && filter.screener !== null,
    refetchInterval: SCREENER_REFETCH_INTERVAL_MS,
  });

  const symbols = useMemo(() => {
    const screenerSymbols = filter.screener === null ? [] : screeners.data?.screeners[filter.screener];
    const quotes = quoteSample ? [...quoteSample.values()] : snapshot.data?.quotes;
    if (!catalog.data || !quotes || !screenerSymbols) return undefined;
    const filteredSymbols = filterAssets(catalog.data, filter, screenerSymbols).map((asset) => asset.symbol);
    return sortSymbols(filteredSymbols, sort, quotes);
  }, [catalog.data, quoteSample, snapshot.data, screeners.data, filter, sort]);

  const queries = filter.screener === null ? [catalog, snapshot] : [catalog, snapshot, screeners];
  return {
    data: symbols,
    quoteSample,
    dataUpdatedAt: snapshot.dataUpdatedAt,
    error: queries.find((query) => query.data === undefined && query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
