import { setTimeout } from 'node:timers/promises';

import { getStoredTimeframe, type Asset } from '@phin/core';

import { FeedRefusalError, type MarketFeed } from '../../adapters/market/marketFeed';
import type { ServerContext } from '../../context';
import type { CandleLoader } from '../market/marketService';
import { readCandleHistory, type CandleHistory, type CandleQuery, type Series } from '../market/storedCandles';
import { getIdleStartTime, getScheduleInput } from './feedSchedule';
import { readFetchedRange } from './historyStore';
import type { HistorySync } from './historySync';
import { reportOpenSymbols } from './symbolDemand';

/** How long fetched candles are served without querying the feed. Feeds also rewrite history between sessions. */
const TRADING_MAX_AGE_MS = 5_000;
const IDLE_MAX_AGE_MS = 60_000;

/** Returns a loader that first fetches what a query lacks. A slow fetch goes on while the stored candles are served. */
export function createCandleLoader(
  context: ServerContext,
  feed: MarketFeed,
  sync: HistorySync,
  signal: AbortSignal,
): CandleLoader {
  const { database, clock, logger } = context;

  async function isRefreshDue(series: Series): Promise<boolean> {
    const range = await readFetchedRange(database, series);
    if (range === undefined) return true;
    const scheduleInput = getScheduleInput(context, feed);
    const isIdle = range.fetchTime >= getIdleStartTime(series.asset.kind, scheduleInput);
    return Math.abs(scheduleInput.time - range.fetchTime) >= (isIdle ? IDLE_MAX_AGE_MS : TRADING_MAX_AGE_MS);
  }

  async function isFullyFetched(series: Series): Promise<boolean> {
    const range = await readFetchedRange(database, series);
    return range !== undefined && range.startTime <= sync.getEarliestTime(series);
  }

  async function fetchMinuteHistory(asset: Asset, query: CandleQuery): Promise<CandleHistory> {
    const series = { asset, timeframe: '1m' } as const;
    for (;;) {
      const startTime = (await readFetchedRange(database, series))?.startTime ?? 0;
      const history = await readCandleHistory(database, asset, query);
      const isCovered = history.hasMore && history.candles.every(({ t }) => t >= startTime);
      if (isCovered || Math.min(startTime, query.endTime ?? Infinity) <= sync.getEarliestTime(series)) return history;
      await sync.extendMinuteCandles(asset);
    }
  }

  async function fetchHistory(asset: Asset, query: CandleQuery): Promise<CandleHistory | 'refused' | 'failed'> {
    const timeframe = getStoredTimeframe(query.timeframe);
    try {
      const isDue = await isRefreshDue({ asset, timeframe });
      if (timeframe === '1m') {
        if (isDue) await sync.refreshMinuteCandles(asset);
        return await fetchMinuteHistory(asset, query);
      }
      if (isDue) await sync.refreshDailyCandles(asset, 'interactive');
      return await readCandleHistory(database, asset, query);
    } catch (error) {
      if (!signal.aborted) logger.warn({ err: error, feed: feed.name, symbol: asset.symbol }, 'History fetch failed');
      return error instanceof FeedRefusalError ? 'refused' : 'failed';
    }
  }

  return async (asset, query) => {
    if (!feed.hasQuotes) await reportOpenSymbols(database, [asset.symbol], clock.getTime());
    const timeout = setTimeout(feed.historyWaitMs, 'pending' as const, { ref: false });
    const outcome = await Promise.race([fetchHistory(asset, query), timeout]);
    if (typeof outcome === 'object') return outcome;

    const history = await readCandleHistory(database, asset, query);
    const isInconclusive = outcome === 'pending' || (outcome === 'failed' && history.candles.length === 0);
    if (history.hasMore || !isInconclusive) return history;
    // A later fetch may add candles, so the app must not conclude that the history ends here or is empty.
    return { ...history, hasMore: !(await isFullyFetched({ asset, timeframe: getStoredTimeframe(query.timeframe) })) };
  };
}
