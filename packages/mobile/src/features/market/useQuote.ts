import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { getFreshness, type Freshness, type Quote } from '@phin/core';

import { useIsOnline } from '../../api';
import { useRuntime } from '../../runtime';
import { useAsset, useHolidays, useQuoteSource } from './marketContexts';
import type { QuoteFigures } from './quotes/quoteStore';

/** Subscribes, and so streams the symbol, only while the screen is focused. */
function useQuoteSubscription(symbol: string): (listener: () => void) => () => void {
  const { store } = useQuoteSource();
  const isFocused = useIsFocused();
  return useCallback(
    (listener) => (isFocused ? store.subscribe(symbol, listener) : () => undefined),
    [store, symbol, isFocused],
  );
}

export function useQuote(symbol: string): Quote | undefined {
  const { store } = useQuoteSource();
  return useSyncExternalStore(useQuoteSubscription(symbol), () => store.getEntry(symbol)?.quote);
}

/** Like `useQuote`, but renders again only when a figure changes. */
export function useQuoteFigures(symbol: string): QuoteFigures | undefined {
  const { store } = useQuoteSource();
  return useSyncExternalStore(useQuoteSubscription(symbol), () => store.getEntry(symbol)?.figures);
}

/** Renders again only when the freshness changes, whether through a new quote or as time passes. */
export function useFreshness(symbol: string): Freshness | undefined {
  const { store } = useQuoteSource();
  const { clock } = useRuntime();
  const asset = useAsset(symbol);
  const holidays = useHolidays();
  const isOffline = !useIsOnline();
  return useSyncExternalStore(useQuoteSubscription(symbol), () => {
    const entry = store.getEntry(symbol);
    return asset && entry && getFreshness({ ...entry, asset, holidays, isOffline, time: clock.getTime() });
  });
}
