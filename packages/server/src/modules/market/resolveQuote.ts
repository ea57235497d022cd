import { millisecondsInMinute } from 'date-fns/constants';

import { getBucketStart, getVietnamDate, type AssetKind, type Candle, type Quote } from '@phin/core';

import { buildQuote, convertCandleToQuote, type SourceQuote } from './buildQuote';
import type { Listing } from './listings';
import { getTradingDayBounds } from './tradingDayBounds';

function repeatsCandle({ last, high, low, volume }: SourceQuote, { c, h, l, v }: Candle): boolean {
  return last === c && high === h && low === l && volume === v;
}

/** Returns true when `candle` holds trades after `feedQuote`: of a later day, or after the feed stopped on its day. */
function isQuoteOutdated(feedQuote: SourceQuote, candle: Candle, kind: AssetKind, time: number): boolean {
  const { openTime, closeTime } = getTradingDayBounds(candle.t, kind);
  if (feedQuote.asOf < openTime) return openTime <= time;
  const hasMissedClose = feedQuote.asOf < closeTime && closeTime + feedQuote.delayMin * millisecondsInMinute <= time;
  return hasMissedClose && feedQuote.volume < candle.v && feedQuote.last !== candle.c;
}

function selectSource(listing: Listing, feedQuote: SourceQuote | undefined, time: number): SourceQuote | undefined {
  const { symbol, kind } = listing.asset;
  const [candle] = listing.recentCandles;
  if (candle === undefined) return feedQuote;
  const { openTime, closeTime } = getTradingDayBounds(candle.t, kind);
  if (feedQuote) {
    // `/quotes` has no date, so a discontinued index keeps repeating its last day.
    const isDiscontinued = kind !== 'stock' && feedQuote.asOf > closeTime && repeatsCandle(feedQuote, candle);
    if (!isDiscontinued && !isQuoteOutdated(feedQuote, candle, kind, time)) return feedQuote;
  }
  // An unfinished candle is of unknown age, so it counts from the open and is never presented as current.
  return { ...convertCandleToQuote(symbol, candle, null), asOf: closeTime <= time ? closeTime : openTime, delayMin: 0 };
}

/** Builds an asset's quote from `feedQuote`, or from its stored daily candles when there is none or they are newer. */
export function resolveQuote(listing: Listing, feedQuote: SourceQuote | undefined, time: number): Quote | undefined {
  const { asset, exchangeChangedAt, recentCandles, importedPrices } = listing;
  const source = selectSource(listing, feedQuote, time);
  if (source === undefined) return undefined;

  const day = getBucketStart(source.asOf, '1D', asset.kind);
  const previousClose = source.previousClose ?? recentCandles.find(({ t }) => t < day)?.c ?? null;
  const imported = importedPrices.find(({ date }) => date === getVietnamDate(day));
  // A quote from before the listing changed can be of either exchange, so no band is calculated for it.
  const exchange = source.asOf < (exchangeChangedAt?.getTime() ?? 0) ? null : asset.exchange;
  return buildQuote({ kind: asset.kind, exchange }, { ...source, previousClose }, imported);
}
