import { millisecondsInMinute } from 'date-fns/constants';

import { hasSameFigures, type AssetKind } from '@phin/core';

import type { FeedQuote } from '../../adapters/market/marketFeed';
import type { SourceQuote } from '../market/buildQuote';
import type { FeedState } from '../market/feedStates';
import { indexBySymbol } from '../market/indexBySymbol';
import { getLatestTradingTime, type ScheduleInput } from './feedSchedule';

export interface PolledQuote {
  quote: FeedQuote;
  kind: AssetKind;
  /** For a quote derived from a daily bar, when that bar's trading ends. A `/quotes` response has no time. */
  closeTime?: number;
}

function stampQuote(polled: PolledQuote, changeTime: number, { delayMin, holidays }: ScheduleInput): SourceQuote {
  const { quote, kind, closeTime = Infinity } = polled;
  const asOf = getLatestTradingTime(kind, changeTime - delayMin * millisecondsInMinute, holidays);
  if (kind !== 'stock' || asOf <= closeTime) return { ...quote, asOf: Math.min(asOf, closeTime), delayMin };
  // The feed has reached a later day than this stock's newest bar, so the stock has not traded on that day.
  return { ...quote, last: 0, open: null, high: null, low: null, volume: 0, previousClose: quote.last, asOf, delayMin };
}

/**
 * Returns the feed's state after a successful poll. `asOf` follows the last change of any price on the feed: an
 * illiquid stock stays fresh, while a frozen feed, or a symbol that is no longer returned, becomes stale.
 */
export function mergePoll(
  state: FeedState,
  polledQuotes: readonly PolledQuote[],
  scheduleInput: ScheduleInput,
): FeedState {
  const quotes = indexBySymbol(state.quotes);
  let { changeTime } = state;
  for (const { quote, closeTime = Infinity } of polledQuotes) {
    const previousQuote = quotes.get(quote.symbol);
    if (previousQuote && hasSameFigures(previousQuote, quote)) continue;
    changeTime = Math.max(changeTime, closeTime + scheduleInput.delayMin * millisecondsInMinute);
  }
  changeTime = Math.min(changeTime, scheduleInput.time);

  for (const polled of polledQuotes) quotes.set(polled.quote.symbol, stampQuote(polled, changeTime, scheduleInput));
  return { feedName: state.feedName, changeTime, quotes: [...quotes.values()] };
}
