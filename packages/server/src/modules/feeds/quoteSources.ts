import { millisecondsInDay } from 'date-fns/constants';

import { getBucketEnd, getBucketStart, type Asset } from '@phin/core';

import { FeedRefusalError, type MarketFeed } from '../../adapters/market/marketFeed';
import type { ServerContext } from '../../context';
import { convertCandleToQuote } from '../market/buildQuote';
import { indexBySymbol } from '../market/indexBySymbol';
import { getTradingDayBounds } from '../market/tradingDayBounds';
import type { PolledQuote } from './mergePoll';
import { createPollRotation } from './pollRotation';

/** An illiquid stock's last two bars can be months old. */
const BAR_WINDOW_MS = 90 * millisecondsInDay;

/** The feed's response for one asset. `polled` is undefined when the feed has no data for it. */
export interface PollResult {
  symbol: string;
  polled?: PolledQuote;
}

export interface PollOutcome {
  results: PollResult[];
  /** One per failed request. The assets of that request have no result. */
  errors: unknown[];
}

/** Polls some or all of `assets`. */
export type QuoteSource = (assets: readonly Asset[], signal: AbortSignal) => Promise<PollOutcome>;

async function settleRequests(requests: readonly Promise<PollResult | PollResult[]>[]): Promise<PollOutcome> {
  const outcomes = await Promise.allSettled(requests);
  return {
    results: outcomes.filter((outcome) => outcome.status === 'fulfilled').flatMap(({ value }) => value),
    errors: outcomes.filter((outcome) => outcome.status === 'rejected').map(({ reason }): unknown => reason),
  };
}

function createEndpointSource(feed: MarketFeed): QuoteSource {
  async function pollChunk(assets: readonly Asset[], signal: AbortSignal): Promise<PollResult[]> {
    const quotes = indexBySymbol(await feed.fetchQuotes(assets, signal));
    return assets.map(({ symbol, kind }) => {
      const quote = quotes.get(symbol);
      return { symbol, polled: quote && { quote, kind } };
    });
  }

  return async (assets, signal) => {
    const requests: Promise<PollResult[]>[] = [];
    for (let index = 0; index < assets.length; index += feed.symbolsPerRequest) {
      requests.push(pollChunk(assets.slice(index, index + feed.symbolsPerRequest), signal));
    }
    const outcome = await settleRequests(requests);
    if (outcome.errors.length > 0 || outcome.results.some(({ polled }) => polled)) return outcome;
    return { results: [], errors: [new Error(`The feed returned no valid quote for ${assets.length} symbols`)] };
  };
}

function createBarSource(context: Pick<ServerContext, 'database' | 'clock'>, feed: MarketFeed): QuoteSource {
  const selectBatch = createPollRotation(context, feed);

  async function pollAsset(asset: Asset, signal: AbortSignal): Promise<PollResult> {
    const { symbol, kind } = asset;
    const endTime = getBucketEnd(getBucketStart(context.clock.getTime(), '1D', kind), '1D', kind);
    const range = { startTime: endTime - BAR_WINDOW_MS, endTime, limit: 2 };
    try {
      // Behind the history that a user is waiting for, because a batch can fill the rate limit for seconds.
      const bars = await feed.fetchCandles({ asset, timeframe: '1D', ...range, priority: 'background' }, signal);
      const bar = bars.at(-1);
      if (bar === undefined) return { symbol };
      const quote = convertCandleToQuote(symbol, bar, bars.at(-2)?.c ?? null);
      return { symbol, polled: { quote, kind, closeTime: getTradingDayBounds(bar.t, kind).closeTime } };
    } catch (error) {
      if (error instanceof FeedRefusalError) return { symbol };
      throw error;
    }
  }

  return async (assets, signal) => settleRequests((await selectBatch(assets)).map((asset) => pollAsset(asset, signal)));
}

export function createQuoteSource(context: Pick<ServerContext, 'database' | 'clock'>, feed: MarketFeed): QuoteSource {
  return feed.hasQuotes ? createEndpointSource(feed) : createBarSource(context, feed);
}
