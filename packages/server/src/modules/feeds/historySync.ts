import { millisecondsInDay } from 'date-fns/constants';

import { getBucketEnd, getBucketStart, type Candle } from '@phin/core';

import type { FeedAsset, MarketFeed, RequestPriority } from '../../adapters/market/marketFeed';
import type { ServerContext } from '../../context';
import { readCandleRows, type Series } from '../market/storedCandles';
import { isCandleFinal } from './feedSchedule';
import { mergeHistory, readFetchedRange, rewriteHistory, type FetchedRange } from './historyStore';

const EARLIEST_DAILY_TIME = Date.UTC(1990, 0, 1);

/** A refresh fetches this many stored candles again, to detect rewritten history. */
const OVERLAP_CANDLE_COUNT = 10;

/** Minute history grows backward by whole days, so that its edge never splits an aggregated candle. */
const MINUTE_STEP_MS = 4 * millisecondsInDay;

/** Copies a feed's candles into the database. Concurrent calls for one series share one fetch. */
export interface HistorySync {
  /** Returns the time back to which the series is fetched. */
  getEarliestTime(series: Series): number;
  /** Fetches the whole history the first time, and then only its newest candles. */
  refreshDailyCandles(asset: FeedAsset, priority: RequestPriority): Promise<void>;
  refreshMinuteCandles(asset: FeedAsset): Promise<void>;
  /** Fetches the days before the range that `refreshMinuteCandles` has covered. */
  extendMinuteCandles(asset: FeedAsset): Promise<void>;
}

interface SyncPlan extends Series {
  priority: RequestPriority;
  startTime: number;
  /** Defaults to the end of the current candle. */
  endTime?: number;
  previousRange: FetchedRange | undefined;
  range: FetchedRange;
}

export function createHistorySync(
  { database, clock, market }: Pick<ServerContext, 'database' | 'clock' | 'market'>,
  feed: MarketFeed,
  signal: AbortSignal,
): HistorySync {
  const pendingSyncs = new Map<string, Promise<void>>();

  function deduplicateSync({ asset, timeframe }: Series, runSync: () => Promise<void>): Promise<void> {
    const key = `${asset.symbol} ${timeframe}`;
    const sync = pendingSyncs.get(key) ?? runSync().finally(() => pendingSyncs.delete(key));
    pendingSyncs.set(key, sync);
    return sync;
  }

  function getEarliestTime({ asset, timeframe }: Series): number {
    if (timeframe === '1D') return EARLIEST_DAILY_TIME;
    return getBucketStart(clock.getTime(), '1D', asset.kind) - feed.minuteHistoryDays * millisecondsInDay;
  }

  async function readOverlapStart({ asset, timeframe }: Series, endTime: number): Promise<number | undefined> {
    const query = { symbol: asset.symbol, timeframe, endTime, limit: OVERLAP_CANDLE_COUNT };
    return (await readCandleRows(database, query))[0]?.t;
  }

  async function executePlan(plan: SyncPlan): Promise<void> {
    const { asset, timeframe, priority, previousRange, range } = plan;
    const fetchTime = clock.getTime();
    const previousFetch = {
      time: previousRange?.fetchTime ?? fetchTime,
      delayMin: feed.delayMin,
      holidays: market.getHolidays(),
    };
    const isFinal = ({ t }: Candle): boolean => isCandleFinal(t, timeframe, asset.kind, previousFetch);
    const latestTime = getBucketEnd(getBucketStart(fetchTime, timeframe, asset.kind), timeframe, asset.kind);
    const fetchCandles = (startTime: number, endTime = latestTime): Promise<Candle[]> =>
      feed.fetchCandles({ asset, timeframe, priority, startTime, endTime }, signal);

    const candles = await fetchCandles(plan.startTime, plan.endTime);
    if (await mergeHistory(database, { asset, timeframe, candles, range, isFinal })) return;

    const startTime = getEarliestTime(plan);
    const isComplete = plan.startTime <= startTime && plan.endTime === undefined;
    const allCandles = isComplete ? candles : await fetchCandles(startTime);
    if (allCandles.length === 0) throw new Error(`The feed rewrote its ${timeframe} history and then returned none`);
    await rewriteHistory(database, { asset, timeframe, candles: allCandles, range: { startTime, fetchTime }, isFinal });
  }

  function refreshDailyCandles(asset: FeedAsset, priority: RequestPriority): Promise<void> {
    const series = { asset, timeframe: '1D' } as const;
    return deduplicateSync(series, async () => {
      const range = { startTime: EARLIEST_DAILY_TIME, fetchTime: clock.getTime() };
      const previousRange = await readFetchedRange(database, series);
      const overlapStart = previousRange && (await readOverlapStart(series, previousRange.fetchTime));
      await executePlan({ ...series, priority, startTime: overlapStart ?? range.startTime, previousRange, range });
    });
  }

  function refreshMinuteCandles(asset: FeedAsset): Promise<void> {
    const series = { asset, timeframe: '1m' } as const;
    return deduplicateSync(series, async () => {
      // A daily rewrite rescales every stored minute candle, so it must precede the storing of adjusted ones.
      await refreshDailyCandles(asset, 'interactive');
      const fetchTime = clock.getTime();
      const stepStart = getBucketStart(fetchTime, '1D', asset.kind) - MINUTE_STEP_MS;
      const previousRange = await readFetchedRange(database, series);
      // After a longer gap the range starts again, and the gap is filled when a user scrolls back to it.
      const isContinued = previousRange && previousRange.fetchTime >= stepStart && previousRange.fetchTime <= fetchTime;
      const overlapStart = isContinued ? await readOverlapStart(series, previousRange.fetchTime) : undefined;
      const startTime = Math.max(overlapStart ?? stepStart, stepStart);
      const range = { startTime: isContinued ? previousRange.startTime : stepStart, fetchTime };
      await executePlan({ ...series, priority: 'interactive', startTime, previousRange, range });
    });
  }

  function extendMinuteCandles(asset: FeedAsset): Promise<void> {
    const series = { asset, timeframe: '1m' } as const;
    return deduplicateSync(series, async () => {
      const previousRange = await readFetchedRange(database, series);
      if (previousRange === undefined) return;
      const endTime = previousRange.startTime;
      const startTime = endTime - MINUTE_STEP_MS;
      const range = { ...previousRange, startTime };
      await executePlan({ ...series, priority: 'interactive', startTime, endTime, previousRange, range });
    });
  }

  return { getEarliestTime, refreshDailyCandles, refreshMinuteCandles, extendMinuteCandles };
}
