import {
  aggregateCandles,
  getBucketEnd,
  getBucketStart,
  getStoredTimeframe,
  isIntradayTimeframe,
  TIMEFRAME_DURATION_MS,
  type Asset,
  type Candle,
  type StoredTimeframe,
  type Timeframe,
} from '@phin/core';

import type { Database } from '../../database/connection';

export interface Series {
  asset: Pick<Asset, 'symbol' | 'kind'>;
  timeframe: StoredTimeframe;
}

export interface CandleQuery {
  timeframe: Timeframe;
  limit: number;
  /** An exclusive bound on `t`. */
  endTime?: number;
}

export interface CandleHistory {
  /** The newest `limit` candles, ascending. */
  candles: Candle[];
  hasMore: boolean;
  historyVersion: number;
  adjustmentFactor: number;
}

export interface CandleRowQuery {
  symbol: string;
  timeframe: StoredTimeframe;
  startTime?: number;
  endTime?: number;
  limit?: number;
}

/** Returns the newest `limit` stored candles with `startTime <= t < endTime`, ascending. */
export async function readCandleRows(database: Database, rowQuery: CandleRowQuery): Promise<Candle[]> {
  const { symbol, timeframe, startTime, endTime, limit } = rowQuery;
  let query = database
    .selectFrom('candles')
    .select(['t', 'o', 'h', 'l', 'c', 'v'])
    .where('symbol', '=', symbol)
    .where('timeframe', '=', timeframe)
    .orderBy('t', 'desc');
  if (startTime !== undefined) query = query.where('t', '>=', startTime);
  if (endTime !== undefined) query = query.where('t', '<', endTime);
  if (limit !== undefined) query = query.limit(limit);
  return (await query.execute()).reverse();
}

/** Returns more than `limit` buckets when older ones exist. Only the buckets past `limit` can be incomplete. */
async function readBuckets(database: Database, asset: Asset, query: CandleQuery): Promise<Candle[]> {
  const { symbol, kind } = asset;
  const { timeframe, limit, endTime } = query;
  const series = { symbol, timeframe: getStoredTimeframe(timeframe) };
  if (timeframe === series.timeframe) return readCandleRows(database, { ...series, endTime, limit: limit + 1 });

  let rows: Candle[] = [];
  if (endTime !== undefined) {
    // A bucket that starts before `endTime` is returned whole, with its rows after `endTime`.
    const period = isIntradayTimeframe(timeframe) ? '1D' : timeframe;
    const periodEnd = getBucketEnd(getBucketStart(endTime, period, kind), period, kind);
    rows = await readCandleRows(database, { ...series, startTime: endTime, endTime: periodEnd });
  }

  const rowLimit = (limit * TIMEFRAME_DURATION_MS[timeframe]) / TIMEFRAME_DURATION_MS[series.timeframe] + 1;
  for (;;) {
    const olderRows = await readCandleRows(database, { ...series, endTime: rows[0]?.t ?? endTime, limit: rowLimit });
    rows = olderRows.concat(rows);
    const buckets = aggregateCandles(rows, timeframe, kind).filter(({ t }) => t < (endTime ?? Infinity));
    if (buckets.length > limit || olderRows.length < rowLimit) return buckets;
  }
}

/** Reads from one snapshot, so that `historyVersion` and `adjustmentFactor` describe exactly these candles. */
export function readCandleHistory(database: Database, asset: Asset, query: CandleQuery): Promise<CandleHistory> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const version = await transaction
        .selectFrom('assets')
        .select(['historyVersion', 'adjustmentFactor'])
        .where('symbol', '=', asset.symbol)
        .executeTakeFirstOrThrow();
      const buckets = await readBuckets(transaction, asset, query);
      return { candles: buckets.slice(-query.limit), hasMore: buckets.length > query.limit, ...version };
    });
}
