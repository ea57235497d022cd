import { createContext, useContext, type Context } from 'react';

import type { Asset, Holidays } from '@phin/core';

import type { QuoteStore } from './quotes/quoteStore';
import type { StreamClient } from './quotes/streamClient';

export interface QuoteSource {
  store: QuoteStore;
  stream: StreamClient;
}

/** Has the shape that `QueryState` takes. */
export interface AssetCatalog {
  data: readonly Asset[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  assetBySymbol: ReadonlyMap<string, Asset>;
}

export const QuoteSourceContext = createContext<QuoteSource | null>(null);
export const AssetCatalogContext = createContext<AssetCatalog | null>(null);
export const HolidaysContext = createContext<Holidays | null>(null);

function useMarketContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('market hooks must be called inside MarketDataProvider');
  return value;
}

export function useQuoteSource(): QuoteSource {
  return useMarketContext(QuoteSourceContext);
}

export function useAssetCatalog(): AssetCatalog {
  return useMarketContext(AssetCatalogContext);
}

/** Undefined while the catalog loads, and for an unknown or delisted symbol. */
export function useAsset(symbol: string): Asset | undefined {
  return useAssetCatalog().assetBySymbol.get(symbol);
}

export function useHolidays(): Holidays {
  return useMarketContext(HolidaysContext);
}
