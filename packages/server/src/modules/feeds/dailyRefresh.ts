import { millisecondsInHour } from 'date-fns/constants';
import PQueue from 'p-queue';

import type { Asset } from '@phin/core';

import type { MarketFeed } from '../../adapters/market/marketFeed';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { publishMarketDataChange } from '../market/events';
import { indexBySymbol } from '../market/indexBySymbol';
import { getLatestFinalDay, getScheduleInput, listHistoryKinds } from './feedSchedule';
import type { HistorySync } from './historySync';

/** Instances reload after each batch, so that a long first fetch shows its progress. */
const BATCH_SIZE = 400;
const CONCURRENCY = 4;

/** A symbol that fails is retried after 1, 2, 4… checks, up to this many. */
const MAX_SKIPPED_CHECKS = 128;

interface DailyProgress {
  symbol: string;
  fetchTime: number;
  newestTime: number | null;
}

function readDailyProgress(database: Database): Promise<DailyProgress[]> {
  return database
    .selectFrom('fetchedRanges')
    .select(['symbol', 'fetchTime'])
    .select((builder) =>
      builder
        .selectFrom('candles')
        .select(({ fn }) => fn.max('t').as('t'))
        .whereRef('candles.symbol', '=', 'fetchedRanges.symbol')
        .where('candles.timeframe', '=', '1D')
        .as('newestTime'),
    )
    .where('timeframe', '=', '1D')
    .execute();
}

/** Returns the function with which the leader fetches daily candles that are missing or predate the latest close. */
export function createDailyRefresh(
  context: ServerContext,
  feed: MarketFeed,
  sync: HistorySync,
): (signal: AbortSignal) => Promise<void> {
  const { database, leaderElection, logger, market, marketFeeds } = context;
  const kinds = listHistoryKinds(marketFeeds, feed);
  const retries = new Map<string, { checkIndex: number; skippedCount: number }>();
  let checkIndex = 0;

  async function listDueAssets(): Promise<Asset[]> {
    const progressBySymbol = indexBySymbol(await readDailyProgress(database));
    const scheduleInput = getScheduleInput(context, feed);
    // Missing candles are requested again on the hour, so that they share one batch and one reload.
    const hourStart = scheduleInput.time - (scheduleInput.time % millisecondsInHour);
    return kinds.flatMap((kind) => {
      const day = getLatestFinalDay(kind, scheduleInput);
      return market.listAssets().filter((asset) => {
        if (asset.kind !== kind || checkIndex < (retries.get(asset.symbol)?.checkIndex ?? 0)) return false;
        const progress = progressBySymbol.get(asset.symbol);
        if (progress === undefined || progress.fetchTime < day.finalTime) return true;
        return (progress.newestTime ?? 0) < day.t && progress.fetchTime < hourStart;
      });
    });
  }

  function scheduleRetry(symbol: string): void {
    const retry = retries.get(symbol);
    const skippedCount = retry ? Math.min(retry.skippedCount * 2, MAX_SKIPPED_CHECKS) : 1;
    retries.set(symbol, { checkIndex: checkIndex + skippedCount, skippedCount });
  }

  async function refreshBatch(assets: readonly Asset[], signal: AbortSignal): Promise<void> {
    const failures: { symbol: string; err: unknown }[] = [];
    async function refreshAsset(asset: Asset): Promise<void> {
      try {
        signal.throwIfAborted();
        await sync.refreshDailyCandles(asset, 'background');
        retries.delete(asset.symbol);
      } catch (error) {
        scheduleRetry(asset.symbol);
        failures.push({ symbol: asset.symbol, err: error });
      }
    }

    await new PQueue({ concurrency: CONCURRENCY }).addAll(assets.map((asset) => () => refreshAsset(asset)));
    if (failures.length < assets.length) await publishMarketDataChange(database);
    if (failures.length === 0 || signal.aborted) return;
    logger.warn({ ...failures[0], feed: feed.name, failureCount: failures.length }, 'Daily candle refresh failed');
  }

  return async (signal) => {
    checkIndex++;
    const assets = leaderElection.isLeader() ? await listDueAssets() : [];
    for (let index = 0; index < assets.length && leaderElection.isLeader(); index += BATCH_SIZE) {
      await refreshBatch(assets.slice(index, index + BATCH_SIZE), signal);
    }
  };
}
