import { sql, type RawBuilder } from 'kysely';

import { convertToColumns, type Candle, type StoredTimeframe } from '@phin/core';

import type { FeedAsset } from '../../adapters/market/marketFeed';
import { publishEvent } from '../../background/eventBus';
import type { Database } from '../../database/connection';
import { candlesChangedEvent } from '../market/events';
import { readCandleRows } from '../market/storedCandles';
import { rescaleDrawings } from '../sync/drawings';
import { findPriceAdjustment, isHistoryRewritten, type PriceAdjustment } from './historyComparison';

export interface Series {
  asset: FeedAsset;
  timeframe: StoredTimeframe;
}

/** The series holds every candle that the feed had from `startTime` on, as of `fetchTime`. */
export interface FetchedRange {
  startTime: number;
  fetchTime: number;
}

export interface FetchedHistory extends Series {
  candles: readonly Candle[];
  /** The range to record with `candles`. */
  range: FetchedRange;
  /** Returns true for a stored candle that was final when it was stored. Only those are compared. */
  isFinal: (candle: Candle) => boolean;
}

export async function readFetchedRange(database: Database, series: Series): Promise<FetchedRange | undefined> {
  return database
    .selectFrom('fetchedRanges')
    .select(['startTime', 'fetchTime'])
    .where('symbol', '=', series.asset.symbol)
    .where('timeframe', '=', series.timeframe)
    .executeTakeFirst();
}

/** Serializes the symbol's writers across instances, so that only the first one sees a rewrite and rescales. */
async function lockFinalCandles(transaction: Database, history: FetchedHistory): Promise<Candle[]> {
  const { asset, timeframe, candles, isFinal } = history;
  await sql`SELECT pg_advisory_xact_lock(hashtext('phin_history'), hashtext(${asset.symbol}))`.execute(transaction);
  const bounds = { startTime: candles[0]?.t ?? 0, endTime: (candles.at(-1)?.t ?? 0) + 1 };
  return (await readCandleRows(transaction, { symbol: asset.symbol, timeframe, ...bounds })).filter(isFinal);
}

async function saveHistory(transaction: Database, { asset, timeframe, candles, range }: FetchedHistory): Promise<void> {
  const { symbol } = asset;
  const { t, o, h, l, c, v } = convertToColumns(candles);
  const { numAffectedRows } = await sql`
    INSERT INTO candles AS stored (symbol, timeframe, t, o, h, l, c, v)
    SELECT ${symbol}, ${timeframe}, *
    FROM unnest(${t}::bigint[], ${o}::float8[], ${h}::float8[], ${l}::float8[], ${c}::float8[], ${v}::float8[])
    ON CONFLICT (symbol, timeframe, t) DO UPDATE
    SET o = excluded.o, h = excluded.h, l = excluded.l, c = excluded.c, v = excluded.v
    WHERE stored IS DISTINCT FROM excluded
  `.execute(transaction);
  await transaction
    .insertInto('fetchedRanges')
    .values({ symbol, timeframe, ...range })
    .onConflict((conflict) => conflict.columns(['symbol', 'timeframe']).doUpdateSet(range))
    .execute();
  if (numAffectedRows) await publishEvent(transaction, candlesChangedEvent, { symbol });
}

async function rescaleCandles(transaction: Database, series: Series, adjustment: PriceAdjustment): Promise<void> {
  const { ratio, endTime = Number.MAX_SAFE_INTEGER } = adjustment;
  function scalePrice(column: keyof Candle): RawBuilder<number> {
    const price = sql<number>`${sql.ref(column)} * ${ratio}`;
    return series.asset.kind === 'stock' ? sql`greatest(round(${price}), 1)` : price;
  }
  await transaction
    .updateTable('candles')
    .set({ o: scalePrice('o'), h: scalePrice('h'), l: scalePrice('l'), c: scalePrice('c') })
    .where('symbol', '=', series.asset.symbol)
    .where('timeframe', '=', series.timeframe)
    .where('t', '<', endTime)
    .execute();
}

/** Stores part of a series. Stores nothing and returns false when the feed has rewritten candles that were final. */
export function mergeHistory(database: Database, history: FetchedHistory): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    if (isHistoryRewritten(await lockFinalCandles(transaction, history), history.candles)) return false;
    await saveHistory(transaction, history);
    return true;
  });
}

/** Replaces the range of `history.candles`, which must be all that the feed has. Older candles are never deleted. */
export function rewriteHistory(database: Database, history: FetchedHistory): Promise<void> {
  const { asset, timeframe, candles } = history;
  const startTime = candles[0]?.t ?? 0;
  return database.transaction().execute(async (transaction) => {
    const storedCandles = await lockFinalCandles(transaction, history);
    if (!isHistoryRewritten(storedCandles, candles)) return saveHistory(transaction, history);

    const adjustment = findPriceAdjustment(storedCandles, candles, asset.kind);
    if (adjustment) await rescaleCandles(transaction, history, { ...adjustment, endTime: startTime });
    // One corporate action shows in both timeframes, so only the daily series rescales what lies outside itself.
    if (adjustment && timeframe === '1D') {
      await rescaleCandles(transaction, { asset, timeframe: '1m' }, adjustment);
      await rescaleDrawings(transaction, asset.symbol, adjustment.ratio);
    }

    await transaction
      .deleteFrom('candles')
      .where('symbol', '=', asset.symbol)
      .where('timeframe', '=', timeframe)
      .where((builder) => builder.between('t', startTime, candles.at(-1)?.t ?? startTime))
      .execute();
    await saveHistory(transaction, history);
    await transaction
      .updateTable('assets')
      .set((builder) => ({ historyVersion: builder('historyVersion', '+', 1) }))
      .where('symbol', '=', asset.symbol)
      .execute();
  });
}
