import { getDisplayPrice, type Asset, type Exchange, type Screener } from '@phin/core';

import type { QuoteFigures } from '../market/quotes/quoteStore';

export const MARKET_SEGMENTS = ['stock', 'crypto', 'commodity'] as const;

/** `exchange` and `screener` are null outside the stock segment. */
export interface MarketFilter {
  kind: (typeof MARKET_SEGMENTS)[number];
  exchange: Exchange | null;
  screener: Screener | null;
}

export type SortColumn = 'symbol' | 'price' | 'volume' | 'change';

export interface MarketSort {
  key: SortColumn | 'tradedValue';
  isAscending: boolean;
}

export const DEFAULT_FILTER: MarketFilter = { kind: 'stock', exchange: null, screener: null };

/** Volume would put penny stocks and the cheapest coins first. */
export const DEFAULT_SORT: MarketSort = { key: 'tradedValue', isAscending: false };

const SORT_VALUE_GETTERS: Record<Exclude<MarketSort['key'], 'symbol'>, (quote: QuoteFigures) => number | null> = {
  price: getDisplayPrice,
  volume: (quote) => quote.volume,
  change: (quote) => quote.changePct,
  tradedValue: (quote) => quote.last * quote.volume,
};

/** Pressing a column sorts by it, then reverses it, then returns to the default order. */
export function getNextSort(sort: MarketSort, column: SortColumn): MarketSort {
  const startsAscending = column === 'symbol';
  if (sort.key !== column) return { key: column, isAscending: startsAscending };
  return sort.isAscending === startsAscending ? { key: column, isAscending: !startsAscending } : DEFAULT_SORT;
}

export function filterAssets(
  assets: readonly Asset[],
  filter: MarketFilter,
  screenerSymbols: readonly string[],
): Asset[] {
  const screenerMatches = new Set(screenerSymbols);
  return assets.filter(
    ({ kind, exchange, symbol }) =>
      kind === filter.kind &&
      (filter.exchange === null || exchange === filter.exchange) &&
      (filter.screener === null || screenerMatches.has(symbol)),
  );
}

/** Ties keep the order of `symbols`. A symbol without the value comes last in both directions. */
export function sortSymbols(
  symbols: readonly string[],
  { key, isAscending }: MarketSort,
  quotes: readonly QuoteFigures[],
): string[] {
  if (key === 'symbol') return isAscending ? [...symbols].sort() : [...symbols].sort().reverse();

  const quoteBySymbol = new Map(quotes.map((quote) => [quote.symbol, quote]));
  const direction = isAscending ? 1 : -1;
  return symbols
    .map((symbol) => {
      const quote = quoteBySymbol.get(symbol);
      const value = quote ? SORT_VALUE_GETTERS[key](quote) : null;
      return { symbol, rank: value === null ? Number.MAX_VALUE : value * direction };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ symbol }) => symbol);
}
