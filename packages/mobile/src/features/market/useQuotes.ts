import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';

import { useQuoteSource } from './marketContexts';
import type { QuoteFigures, QuoteStore } from './quotes/quoteStore';

interface QuoteSelection {
  subscribe: (listener: () => void) => () => void;
  getQuotes: () => readonly QuoteFigures[];
}

function selectQuotes(store: QuoteStore, symbols: readonly string[], isLive: boolean): QuoteSelection {
  let quotes: readonly QuoteFigures[] = [];
  return {
    subscribe(listener) {
      const unsubscribeFunctions = isLive ? symbols.map((symbol) => store.subscribe(symbol, listener)) : [];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    getQuotes() {
      const nextQuotes = symbols.flatMap((symbol) => store.getEntry(symbol)?.figures ?? []);
      if (nextQuotes.some((quote, index) => quote !== quotes[index])) quotes = nextQuotes;
      return quotes;
    },
  };
}

/** The live quotes of those `symbols` that have one. It renders on a change to any of them, so rows use `useQuote`. */
export function useQuotes(symbols: readonly string[]): readonly QuoteFigures[] {
  const { store } = useQuoteSource();
  const isFocused = useIsFocused();
  const symbolList = [...new Set(symbols)].join(',');
  const selection = useMemo(
    () => selectQuotes(store, symbolList.split(',').filter(Boolean), isFocused),
    [store, symbolList, isFocused],
  );
  return useSyncExternalStore(selection.subscribe, selection.getQuotes);
}
