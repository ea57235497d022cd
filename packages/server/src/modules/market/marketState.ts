import { hasSameFigures, type Asset, type Holidays, type Quote } from '@phin/core';

import type { SourceQuote } from './buildQuote';
import type { FeedState } from './feedStates';
import { indexBySymbol } from './indexBySymbol';
import type { Listing } from './listings';
import { resolveQuote } from './resolveQuote';

/** What an instance has read from the database. */
export interface MarketSources {
  listings: readonly Listing[];
  holidays: Holidays;
  /** In order of preference. */
  feedStates: readonly FeedState[];
}

/** An immutable view of the market. Each quote batch and each reload replaces it. */
export interface MarketState extends MarketSources {
  assets: readonly Asset[];
  assetsBySymbol: ReadonlyMap<string, Asset>;
  quotes: readonly Quote[];
  quotesBySymbol: ReadonlyMap<string, Quote>;
}

const FAILOVER_LAG_MS = 60_000;
const ISO_MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Takes each symbol from the first feed that has it, unless a later feed is ahead by more than the failover lag. */
function selectFeedQuotes(feedStates: readonly FeedState[]): Map<string, SourceQuote> {
  const quotes = new Map<string, SourceQuote>();
  for (const quote of feedStates.flatMap((state) => state.quotes)) {
    if (quote.asOf > (quotes.get(quote.symbol)?.asOf ?? 0) + FAILOVER_LAG_MS) quotes.set(quote.symbol, quote);
  }
  return quotes;
}

/** `assets` keeps its identity from `previousState` unless an asset changed, so caches can be keyed by it. */
export function buildMarketState(sources: MarketSources, time: number, previousState?: MarketState): MarketState {
  const { listings, holidays, feedStates } = sources;
  const feedQuotes = selectFeedQuotes(feedStates);
  const quotes = listings.flatMap((listing) => resolveQuote(listing, feedQuotes.get(listing.asset.symbol), time) ?? []);
  const quotesBySymbol = indexBySymbol(quotes);
  // Only a stock's reference is fixed for the day. Another kind's can move with every poll and would invalidate `assets`.
  const getReferencePrice = ({ symbol, kind }: Asset): number | null =>
    kind === 'stock' ? (quotesBySymbol.get(symbol)?.referencePrice ?? null) : null;

  const hasSameAssets =
    previousState?.listings === listings &&
    previousState.assets.every((asset) => asset.referencePrice === getReferencePrice(asset));
  if (hasSameAssets) return { ...previousState, holidays, feedStates, quotes, quotesBySymbol };

  const assets = listings.map(({ asset }) => ({ ...asset, referencePrice: getReferencePrice(asset) }));
  return { listings, holidays, feedStates, quotes, quotesBySymbol, assets, assetsBySymbol: indexBySymbol(assets) };
}

/**
 * Every poll advances `asOf`, so by itself it counts as a change only once a minute. That keeps an illiquid stock
 * fresh on a streaming client without sending it in every batch.
 */
export function findChangedQuotes(previousState: MarketState, state: MarketState): Quote[] {
  return state.quotes.filter((quote) => {
    const previousQuote = previousState.quotesBySymbol.get(quote.symbol);
    if (previousQuote === undefined || !hasSameFigures(previousQuote, quote)) return true;
    return !quote.asOf.startsWith(previousQuote.asOf.slice(0, ISO_MINUTE_LENGTH));
  });
}
