import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { listAssetsRoute, listHolidaysRoute, type Holidays } from '@phin/core';

import { useApi, useIsOnline } from '../../api';
import { useIsForeground, useRuntime } from '../../runtime';
import {
  AssetCatalogContext,
  HolidaysContext,
  QuoteSourceContext,
  type AssetCatalog,
  type QuoteSource,
} from './marketContexts';
import { startLiveQuotes } from './quotes/liveQuotes';
import { createQuoteStore } from './quotes/quoteStore';
import { createStreamClient } from './quotes/streamClient';
import { useQuoteSnapshot } from './useQuoteSnapshot';

const NO_HOLIDAYS: Holidays = [];

function useAssetsQuery(): AssetCatalog {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['assets'],
    queryFn: async ({ signal }) => (await api.callRoute(listAssetsRoute, { signal })).assets,
    staleTime: millisecondsInHour,
  });
  const assetBySymbol = useMemo(() => new Map(data?.map((asset) => [asset.symbol, asset])), [data]);
  return useMemo(() => ({ data, error, refetch, assetBySymbol }), [data, error, refetch, assetBySymbol]);
}

function useHolidaysQuery(): Holidays {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['holidays'],
    queryFn: ({ signal }) => api.callRoute(listHolidaysRoute, { signal }),
    staleTime: millisecondsInHour,
  });
  return data?.holidays ?? NO_HOLIDAYS;
}

function useLiveQuoteSource(): QuoteSource {
  const { api, clock, services } = useRuntime();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [source] = useState(() => ({ store: createQuoteStore(), stream: createStreamClient(services.apiUrl) }));
  const snapshot = useQuoteSnapshot().data;

  useLayoutEffect(() => {
    if (snapshot) source.store.applyQuotes(snapshot.quotes, snapshot.requestedAt);
  }, [source, snapshot]);

  useEffect(() => {
    if (isForeground && isOnline) return startLiveQuotes(source.store, source.stream, api);
  }, [source, api, isForeground, isOnline]);

  useEffect(() => clock.onCorrection(source.store.notifyListeners), [clock, source]);

  return source;
}

export function MarketDataProvider({ children }: { children: ReactNode }): ReactElement {
  const catalog = useAssetsQuery();
  const holidays = useHolidaysQuery();
  const quoteSource = useLiveQuoteSource();
  return (
    <AssetCatalogContext value={catalog}>
      <HolidaysContext value={holidays}>
        <QuoteSourceContext value={quoteSource}>{children}</QuoteSourceContext>
      </HolidaysContext>
    </AssetCatalogContext>
  );
}
