import { getVietnamDate, hasTraded, type Asset, type Quote } from '@phin/core';

import type { MarketService } from '../market/marketService';

export interface QuotedStock {
  asset: Asset;
  quote: Quote;
}

export interface StockSession {
  date: string;
  /** The stocks that traded on `date`. */
  stocks: QuotedStock[];
}

/** Finds the latest session in which any stock traded. An older quote, as of a suspended stock, is not part of it. */
export function findLatestSession(market: Pick<MarketService, 'listAssets' | 'findQuote'>): StockSession | null {
  let session: StockSession | null = null;
  for (const asset of market.listAssets()) {
    const quote = market.findQuote(asset.symbol);
    if (asset.kind !== 'stock' || !quote || !hasTraded(quote) || quote.volume === 0) continue;
    const date = getVietnamDate(Date.parse(quote.asOf));
    if (session === null || date > session.date) session = { date, stocks: [] };
    if (date === session.date) session.stocks.push({ asset, quote });
  }
  return session;
}
