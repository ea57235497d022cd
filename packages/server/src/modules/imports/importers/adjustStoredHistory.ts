import { sql } from 'kysely';

import type { Candle } from '@phin/core';

import type { Database } from '../../../database/connection';
import { findPriceAdjustment, isUnitMismatch, MIN_ADJUSTED_CANDLE_COUNT } from '../../market/historyComparison';
import { applyPriceAdjustment, recordAdjustedRange } from '../../market/priceAdjustment';
import { readCandleRows, type Series } from '../../market/storedCandles';

/** `firstTime` and `lastTime` are those of the series' candles in the file. */
interface RewrittenSeries extends Series {
  firstTime: number;
  lastTime: number;
}

/** Bounds memory for a long minute series. It covers 40 years of a stock's daily candles. */
const MAX_COMPARED_CANDLE_COUNT = 10_000;

/** Creates `rewritten_rows`: the file's candles of each series that has more changes than a correction. */
async function createRewrittenRows(transaction: Database): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE rewritten_rows ON COMMIT DROP AS
    SELECT DISTINCT ON (symbol, timeframe, t) staged_rows.*
    FROM staged_rows
    JOIN (
      SELECT symbol, timeframe FROM changed_rows WHERE NOT is_new
      GROUP BY symbol, timeframe HAVING count(*) >= ${sql.lit(MIN_ADJUSTED_CANDLE_COUNT)}
    ) AS rewritten_series USING (symbol, timeframe)
    ORDER BY symbol, timeframe, t, row_index DESC;
    CREATE INDEX ON rewritten_rows (symbol, timeframe, t)
  `.execute(transaction);
}

async function listRewrittenSeries(transaction: Database): Promise<RewrittenSeries[]> {
  const { rows } = await sql<RewrittenSeries>`
    SELECT json_build_object('symbol', symbol, 'kind', kind) AS asset, timeframe, min(t) AS first_time, max(t) AS last_time
    FROM rewritten_rows JOIN assets USING (symbol)
    GROUP BY symbol, kind, timeframe
  `.execute(transaction);
  return rows;
}

/** Returns true when it rescaled stored candles of `series`. */
async function adjustSeries(transaction: Database, series: RewrittenSeries): Promise<boolean> {
  const { asset, timeframe, firstTime, lastTime } = series;
  const { symbol, kind } = asset;
  const seriesRows = sql`rewritten_rows WHERE symbol = ${symbol} AND timeframe = ${timeframe}`;
  const storedCandles = await readCandleRows(transaction, { symbol, timeframe, limit: MAX_COMPARED_CANDLE_COUNT });
  const newestStoredTime = storedCandles.at(-1)?.t ?? 0;
  const { rows: importedCandles } = await sql<Candle>`
    SELECT t, o, h, l, c, v FROM ${seriesRows} AND t <= ${newestStoredTime}
    ORDER BY t DESC LIMIT ${MAX_COMPARED_CANDLE_COUNT}
  `.execute(transaction);
  const adjustment = findPriceAdjustment(storedCandles, importedCandles, kind);
  if (adjustment === null || isUnitMismatch(adjustment, kind)) return false;

  const { ratio, endTime = lastTime + 1 } = adjustment;
  // A file that ends inside the adjusted range does not show which of the later stored candles the ratio applies to.
  if (adjustment.endTime === undefined && lastTime < newestStoredTime) {
    await recordAdjustedRange(transaction, series, { startTime: firstTime, endTime, ratio });
    return false;
  }

  await applyPriceAdjustment(transaction, series, adjustment, sql`t NOT IN (SELECT t FROM ${seriesRows})`);
  if (timeframe === '1m') await recordAdjustedRange(transaction, series, { startTime: 0, endTime, ratio });
  return true;
}

/** Applies the splits and dividends that the staged candles show, and returns the number of adjusted series. */
export async function adjustStoredHistory(transaction: Database): Promise<number> {
  await createRewrittenRows(transaction);
  let adjustedCount = 0;
  for (const series of await listRewrittenSeries(transaction)) {
    if (await adjustSeries(transaction, series)) adjustedCount++;
  }
  return adjustedCount;
}
