import { LRUCache } from 'lru-cache';

import { convertToColumns, type CandlePage } from '@phin/core';

import type { ServerContext } from '../../context';
import { candlesChangedEvent } from './events';
import { createSnapshot, type Snapshot } from './snapshot';
import type { CandleQuery } from './storedCandles';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MAX_CACHE_ENTRIES = 10_000;

/** Only a cache miss reaches the feed, so a snapshot must also expire while nothing is known to have changed. */
const SNAPSHOT_LIFETIME_MS = 5_000;

interface CandleSnapshotCache {
  findSnapshot(symbol: string, query: CandleQuery): Snapshot | undefined;
  loadSnapshot(symbol: string, query: CandleQuery): Promise<Snapshot>;
}

/** Caches pages of candles. Concurrent requests for one page share one read. */
export function createCandleSnapshotCache(
  context: Pick<ServerContext, 'market' | 'events' | 'clock'>,
): CandleSnapshotCache {
  const { market, events, clock } = context;
  // Revisions are part of the key, so a read that was in flight during a change cannot be served after it.
  const symbolRevisions = new Map<string, number>();
  let marketRevision = 0;
  events.subscribe(candlesChangedEvent, ({ symbol }) => {
    symbolRevisions.set(symbol, (symbolRevisions.get(symbol) ?? 0) + 1);
  });
  market.onReload(() => {
    marketRevision++;
  });

  const cache = new LRUCache<string, Snapshot, { symbol: string; query: CandleQuery }>({
    max: MAX_CACHE_ENTRIES,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body, gzipBody }) => body.length + gzipBody.buffer.byteLength,
    // An entry that is evicted while it loads still answers the requests that wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context: { symbol, query } }) {
      const { candles, ...paging } = await market.getCandles(symbol, query);
      return createSnapshot({ ...convertToColumns(candles), ...paging } satisfies CandlePage);
    },
  });

  function buildKey(symbol: string, query: CandleQuery): string {
    const period = Math.floor(clock.getTime() / SNAPSHOT_LIFETIME_MS);
    const revision = `${marketRevision} ${symbolRevisions.get(symbol) ?? 0} ${period}`;
    return `${symbol} ${query.timeframe} ${query.limit} ${query.endTime ?? ''} ${revision}`;
  }

  return {
    findSnapshot: (symbol, query) => cache.get(buildKey(symbol, query)),
    loadSnapshot: (symbol, query) => cache.forceFetch(buildKey(symbol, query), { context: { symbol, query } }),
  };
}
