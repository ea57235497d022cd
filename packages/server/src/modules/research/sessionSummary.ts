import {
  calculateMarketCap,
  getBoardColor,
  MIN_MOVER_TRADED_VALUE,
  type MarketBreadth,
  type MarketOverview,
  type SectorChange,
} from '@phin/core';

import type { QuotedStock, StockSession } from './sessionStocks';

const MOVER_COUNT = 5;

function calculateBreadth(stocks: readonly QuotedStock[]): MarketBreadth {
  const breadth = { ceiling: 0, up: 0, reference: 0, down: 0, floor: 0 };
  for (const { quote } of stocks) breadth[getBoardColor(quote)]++;
  return breadth;
}

function listMovers(stocks: readonly QuotedStock[], direction: 1 | -1): string[] {
  return stocks
    .map(({ quote }) => quote)
    .filter((quote) => Math.sign(quote.change) === direction && quote.last * quote.volume >= MIN_MOVER_TRADED_VALUE)
    .sort((first, second) => direction * (second.changePct - first.changePct))
    .slice(0, MOVER_COUNT)
    .map((quote) => quote.symbol);
}

function calculateSectorChanges(stocks: readonly QuotedStock[]): SectorChange[] {
  const totalsBySector = new Map<string, { sectorEn: string | null; marketCap: number; referenceMarketCap: number }>();
  for (const { asset, quote } of stocks) {
    const marketCap = calculateMarketCap(quote.last, asset.sharesOutstanding);
    const referenceMarketCap = calculateMarketCap(quote.referencePrice, asset.sharesOutstanding);
    if (asset.sector === null || marketCap === null || referenceMarketCap === null) continue;
    const totals = totalsBySector.get(asset.sector) ?? {
      sectorEn: asset.sectorEn,
      marketCap: 0,
      referenceMarketCap: 0,
    };
    totals.marketCap += marketCap;
    totals.referenceMarketCap += referenceMarketCap;
    totalsBySector.set(asset.sector, totals);
  }
  return [...totalsBySector]
    .map(([sector, { sectorEn, marketCap, referenceMarketCap }]) => ({
      sector,
      sectorEn,
      marketCap,
      changePct: ((marketCap - referenceMarketCap) * 100) / referenceMarketCap,
    }))
    .sort((first, second) => second.marketCap - first.marketCap);
}

export function summarizeSession(session: StockSession | null): Omit<MarketOverview, 'foreignFlow'> {
  if (session === null) return { sessionDate: null, breadth: null, gainers: [], losers: [], sectors: [] };
  const { date, stocks } = session;
  return {
    sessionDate: date,
    breadth: calculateBreadth(stocks),
    gainers: listMovers(stocks, 1),
    losers: listMovers(stocks, -1),
    sectors: calculateSectorChanges(stocks),
  };
}
