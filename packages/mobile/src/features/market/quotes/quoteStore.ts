import { hasSameFigures, type Quote } from '@phin/core';

import { createEmitter } from '../../../runtime/emitter';

/** A quote without its time, which advances on every poll even when nothing traded. */
export type QuoteFigures = Omit<Quote, 'asOf' | 'delayMin'>;

interface QuoteEntry {
  quote: Quote;
  /** Keeps its identity until a figure changes. */
  figures: QuoteFigures;
  /** The device time at which the quote was known to be current. */
  currentAt: number;
  /** True for a quote from the device's cache. */
  isRestored: boolean;
}

export interface QuoteStore {
  getEntry: (symbol: string) => QuoteEntry | undefined;
  /** For a response, `currentAt` is when its request was sent, so that it cannot undo a later streamed quote. */
  applyQuotes: (quotes: readonly Quote[], currentAt: number) => void;
  subscribe: (symbol: string, listener: () => void) => () => void;
  /** Calls every listener, so that values derived from a quote's age are read again. */
  notifyListeners: () => void;
  /** Oldest subscription first. */
  getSubscribedSymbols: () => string[];
  onSubscribedSymbolsChange: (listener: () => void) => () => void;
}

/** Holds the latest quote of every symbol, and notifies only the listeners of a symbol whose quote changed. */
export function createQuoteStore(): QuoteStore {
  const createdAt = Date.now();
  const entries = new Map<string, QuoteEntry>();
  const listenersBySymbol = new Map<string, Set<() => void>>();
  const symbolChanges = createEmitter();

  function applyQuote(quote: Quote, currentAt: number): void {
    const previous = entries.get(quote.symbol);
    if (previous && previous.currentAt > currentAt && previous.quote.asOf >= quote.asOf) return;
    const figures = previous && hasSameFigures(previous.figures, quote) ? previous.figures : quote;
    entries.set(quote.symbol, { quote, figures, currentAt, isRestored: currentAt < createdAt });
    listenersBySymbol.get(quote.symbol)?.forEach((listener) => listener());
  }

  return {
    getEntry: (symbol) => entries.get(symbol),
    applyQuotes(quotes, currentAt) {
      for (const quote of quotes) applyQuote(quote, currentAt);
    },
    subscribe(symbol, listener) {
      const listeners = listenersBySymbol.get(symbol) ?? new Set();
      listenersBySymbol.set(symbol, listeners.add(listener));
      if (listeners.size === 1) symbolChanges.emit();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        listenersBySymbol.delete(symbol);
        symbolChanges.emit();
      };
    },
    notifyListeners() {
      for (const listeners of listenersBySymbol.values()) listeners.forEach((listener) => listener());
    },
    getSubscribedSymbols: () => [...listenersBySymbol.keys()],
    onSubscribedSymbolsChange: symbolChanges.subscribe,
  };
}
