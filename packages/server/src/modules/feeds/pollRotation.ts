import type { Asset } from '@phin/core';

import type { MarketFeed } from '../../adapters/market/marketFeed';
import type { ServerContext } from '../../context';
import { readFollowedSymbols, readOpenSymbols } from './symbolDemand';

/** How many times as often as the rest of the market a symbol is polled. */
const OPEN_SYMBOL_WEIGHT = 30;
const FOLLOWED_SYMBOL_WEIGHT = 5;

/** The rest of the feed's rate limit is left for history. */
const RATE_LIMIT_SHARE = 0.75;
const FOLLOWED_SYMBOLS_LIFETIME_MS = 60_000;

export type PollRotation = (assets: readonly Asset[]) => Promise<Asset[]>;

/**
 * A feed without `/quotes` costs one request per symbol, so each poll covers part of the market. The returned function
 * selects the assets that have waited for the most polls, weighted by demand, so that none is starved.
 */
export function createPollRotation(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  feed: Pick<MarketFeed, 'maxRequestsPerSecond' | 'pollIntervalMs'>,
): PollRotation {
  const batchSize = Math.ceil((RATE_LIMIT_SHARE * feed.maxRequestsPerSecond * feed.pollIntervalMs) / 1000);
  const lastPollIndices = new Map<string, number>();
  let pollIndex = 0;
  let followed = { symbols: new Set<string>(), readTime: -Infinity };

  return async (assets) => {
    const time = clock.getTime();
    if (Math.abs(time - followed.readTime) > FOLLOWED_SYMBOLS_LIFETIME_MS) {
      followed = { symbols: await readFollowedSymbols(database), readTime: time };
    }
    const openSymbols = await readOpenSymbols(database, time);
    pollIndex++;

    function calculatePriority({ symbol }: Asset): number {
      const skippedCount = pollIndex - (lastPollIndices.get(symbol) ?? 0);
      if (openSymbols.has(symbol)) return skippedCount * OPEN_SYMBOL_WEIGHT;
      return followed.symbols.has(symbol) ? skippedCount * FOLLOWED_SYMBOL_WEIGHT : skippedCount;
    }

    const batch = assets
      .map((asset) => ({ asset, priority: calculatePriority(asset) }))
      .sort((first, second) => second.priority - first.priority)
      .slice(0, batchSize)
      .map(({ asset }) => asset);
    for (const { symbol } of batch) lastPollIndices.set(symbol, pollIndex);
    return batch;
  };
}
