import { sql } from 'kysely';

import { convertToColumns, type Candle } from '@phin/core';

import { publishEvent } from '../../background/eventBus';
import type { Database } from '../../database/connection';
import { candlesChangedEvent } from '../market/events';
import { findPriceAdjustment, isHistoryRewritten, isUnitMismatch } from '../market/historyComparison';
import { applyPriceAdjustment } from '../market/priceAdjustment';
import { readCandleRows, type Series } from '../market/storedCandles';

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
    // Waits for an import that is rewriting the same history.
    await transaction
      .selectFrom('assets')
      .select('symbol')
      .where('symbol', '=', asset.symbol)
      .forNoKeyUpdate()
      .execute();
    const storedCandles = await lockFinalCandles(transaction, history);
    if (!isHistoryRewritten(storedCandles, candles)) return saveHistory(transaction, history);

    const adjustment = findPriceAdjustment(storedCandles, candles, asset.kind);
    if (adjustment && isUnitMismatch(adjustment, asset.kind)) {
      const ratio = adjustment.ratio.toPrecision(2);
      throw new Error(`The feed's prices are ${ratio} times the stored ones; check priceMultiplier`);
    }
    if (adjustment) await applyPriceAdjustment(transaction, history, adjustment, sql`t < ${startTime}`);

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
