import { calculatePriceLimits, hasTraded, type Asset, type Candle, type PriceLimits, type Quote } from '@phin/core';

import type { FeedQuote } from '../../adapters/market/marketFeed';

/** One day's figures from a feed or from stored candles, before the reference price and limits are resolved. */
export interface SourceQuote extends FeedQuote {
  /** Epoch milliseconds. */
  asOf: number;
  delayMin: number;
}

export type ImportedPrices = Pick<Quote, 'referencePrice' | 'ceilingPrice' | 'floorPrice'>;

type ListedAsset = Pick<Asset, 'kind' | 'exchange'>;

export function convertCandleToQuote(symbol: string, candle: Candle, previousClose: number | null): FeedQuote {
  const { o: open, h: high, l: low, c: last, v: volume } = candle;
  const limits = { referencePrice: null, ceilingPrice: null, floorPrice: null };
  return { symbol, last, open, high, low, volume, previousClose, ...limits };
}

function deriveLimits(asset: ListedAsset, officialReference: number | null, source: SourceQuote): PriceLimits | null {
  if (asset.kind !== 'stock' || asset.exchange === null) return null;
  // UPCoM's reference is the previous day's weighted average price, so the previous close cannot replace it.
  const referencePrice = officialReference ?? (asset.exchange === 'UPCOM' ? null : source.previousClose);
  if (referencePrice === null) return null;
  const limits = calculatePriceLimits(asset.exchange, referencePrice);
  // A trade outside the band shows that another one applied, as before a change of exchange or after a suspension.
  const { last, high, low } = source;
  const tradedPrices = hasTraded(source) ? [last, high ?? last, low ?? last] : [];
  const hasTradeOutsideBand = tradedPrices.some((price) => price > limits.ceilingPrice || price < limits.floorPrice);
  return hasTradeOutsideBand ? null : limits;
}

/** Each of reference, ceiling and floor comes from `source`, else from `imported`, else from the previous close. */
export function buildQuote(asset: ListedAsset, source: SourceQuote, imported?: ImportedPrices): Quote {
  const officialReference = source.referencePrice ?? imported?.referencePrice ?? null;
  const referencePrice = officialReference ?? source.previousClose;
  const limits = deriveLimits(asset, officialReference, source);
  // On its first day an asset has no reference, and its change is against the open.
  const basePrice = referencePrice ?? source.open ?? source.last;
  const change = hasTraded(source) ? source.last - basePrice : 0;
  return {
    symbol: source.symbol,
    last: source.last,
    change: Number(change.toPrecision(10)),
    changePct: change === 0 ? 0 : Number(((change / Math.abs(basePrice)) * 100).toFixed(6)),
    volume: source.volume,
    open: source.open,
    high: source.high,
    low: source.low,
    referencePrice,
    ceilingPrice: source.ceilingPrice ?? imported?.ceilingPrice ?? limits?.ceilingPrice ?? null,
    floorPrice: source.floorPrice ?? imported?.floorPrice ?? limits?.floorPrice ?? null,
    asOf: new Date(source.asOf).toISOString(),
    delayMin: source.delayMin,
  };
}
