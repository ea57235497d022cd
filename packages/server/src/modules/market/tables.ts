import type { Generated, JSONColumnType } from 'kysely';

import type { AssetKind, Candle, Currency, Exchange, StoredTimeframe } from '@phin/core';

import type { SourceQuote } from './buildQuote';

export interface MarketTables {
  assets: {
    symbol: string;
    kind: AssetKind;
    exchange: Exchange | null;
    /** When an import last changed `exchange`. A listing does not give the date of the move itself. */
    exchangeChangedAt: Date | null;
    currency: Currency;
    name: string;
    nameEn: string | null;
    shortName: string | null;
    sector: string | null;
    sectorEn: string | null;
    sharesOutstanding: number | null;
    historyVersion: Generated<number>;
    /** The product of the ratios of every price adjustment so far. */
    adjustmentFactor: Generated<number>;
    delistedAt: Date | null;
    updatedAt: Generated<Date>;
  };
  candles: Candle & { symbol: string; timeframe: StoredTimeframe };
  referencePrices: {
    symbol: string;
    date: string;
    referencePrice: number;
    ceilingPrice: number | null;
    floorPrice: number | null;
  };
  holidays: { date: string };
  /** A series holds every candle that its feed had from `startTime` on, as of `fetchTime`. */
  fetchedRanges: { symbol: string; timeframe: StoredTimeframe; startTime: number; fetchTime: number };
  /** The candles from `startTime` until `endTime` moved by `ratio` before the asset's other history did. */
  adjustedRanges: { symbol: string; timeframe: StoredTimeframe; startTime: number; endTime: number; ratio: number };
  /** The leader's latest poll of each feed. `changeTime` is when any of its prices last changed. */
  feedStates: { feedName: string; changeTime: number; quotes: JSONColumnType<SourceQuote[]> };
  /** The symbols that a client of any instance has on screen. */
  openSymbols: { symbol: string; reportTime: number };
}
