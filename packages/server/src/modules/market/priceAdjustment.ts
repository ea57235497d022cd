import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

import type { Candle } from '@phin/core';

import type { Database } from '../../database/connection';
import { RATIO_TOLERANCE, type PriceAdjustment } from './historyComparison';
import type { Series } from './storedCandles';

/** Returns 1 for an unknown symbol. */
export async function readAdjustmentFactor(database: Database, symbol: string): Promise<number> {
  const row = await database
    .selectFrom('assets')
    .select('adjustmentFactor')
    .where('symbol', '=', symbol)
    .executeTakeFirst();
  return row?.adjustmentFactor ?? 1;
}

/** Keeps a later adjustment by the same `ratio` from moving the candles of `range` a second time. */
export async function recordAdjustedRange(
  transaction: Database,
  { asset, timeframe }: Series,
  range: { startTime: number; endTime: number; ratio: number },
): Promise<void> {
  await transaction
    .insertInto('adjustedRanges')
    .values({ symbol: asset.symbol, timeframe, ...range })
    .execute();
}

async function rescaleCandles(
  transaction: Database,
  { asset, timeframe }: Series,
  { ratio, endTime = Number.MAX_SAFE_INTEGER }: PriceAdjustment,
  filter: Expression<SqlBool> = sql`TRUE`,
): Promise<void> {
  function scalePrice(column: keyof Candle): RawBuilder<number> {
    const price = sql<number>`${sql.ref(column)} * ${ratio}`;
    return asset.kind === 'stock' ? sql`greatest(round(${price}), 1)` : price;
  }

  const isNotAdjusted = sql<SqlBool>`NOT EXISTS (
    SELECT FROM adjusted_ranges
    WHERE symbol = ${asset.symbol} AND timeframe = ${timeframe} AND t >= start_time AND t < end_time
      AND abs(ratio / ${ratio} - 1) <= ${RATIO_TOLERANCE}
  )`;
  await transaction
    .updateTable('candles')
    .set({ o: scalePrice('o'), h: scalePrice('h'), l: scalePrice('l'), c: scalePrice('c') })
    .where('symbol', '=', asset.symbol)
    .where('timeframe', '=', timeframe)
    .where('t', '<', endTime)
    .where(isNotAdjusted)
    .where(filter)
    .execute();
}

/**
 * Rescales what a feed or an import does not replace. `retainedFilter` selects those candles of `series`.
 * The caller must lock the asset's row before it compares candles, so that one adjustment is applied once.
 */
export async function applyPriceAdjustment(
  transaction: Database,
  series: Series,
  adjustment: PriceAdjustment,
  retainedFilter: Expression<SqlBool>,
): Promise<void> {
  const { asset, timeframe } = series;
  await rescaleCandles(transaction, series, adjustment, retainedFilter);
  // One corporate action shows in both timeframes, so only the daily series rescales what lies outside itself.
  if (timeframe !== '1D') return;

  await rescaleCandles(transaction, { asset, timeframe: '1m' }, adjustment);
  await transaction.deleteFrom('adjustedRanges').where('symbol', '=', asset.symbol).execute();
  await transaction
    .updateTable('assets')
    .set((builder) => ({ adjustmentFactor: builder('adjustmentFactor', '*', adjustment.ratio) }))
    .where('symbol', '=', asset.symbol)
    .execute();
}
