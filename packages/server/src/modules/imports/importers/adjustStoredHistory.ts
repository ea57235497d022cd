import { sql, type SqlBool } from 'kysely';

import type { AssetKind, Candle, StoredTimeframe } from '@phin/core';

import type { Database } from '../../../database/connection';
import {
  findPriceAdjustment,
  isUnitMismatch,
  MIN_ADJUSTED_CANDLE_COUNT,
  type PriceAdjustment,
} from '../../market/historyComparison';
import { applyPriceAdjustment } from '../../market/priceAdjustment';
import { readCandleRows, type Series } from '../../market/storedCandles';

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

async function listRewrittenSeries(transaction: Database): Promise<Series[]> {
  const { rows } = await sql<{ symbol: string; kind: AssetKind; timeframe: StoredTimeframe }>`
    SELECT DISTINCT symbol, kind, timeframe FROM rewritten_rows JOIN assets USING (symbol)
  `.execute(transaction);
  return rows.map(({ timeframe, ...asset }) => ({ asset, timeframe }));
}

async function findImportedAdjustment(transaction: Database, series: Series): Promise<PriceAdjustment | null> {
  const { asset, timeframe } = series;
  const { symbol, kind } = asset;
  const storedCandles = await readCandleRows(transaction, { symbol, timeframe, limit: MAX_COMPARED_CANDLE_COUNT });
  const newestStoredTime = storedCandles.at(-1)?.t;
  const { rows: importedCandles } = await sql<Candle>`
    SELECT t, o, h, l, c, v FROM rewritten_rows
    WHERE symbol = ${symbol} AND timeframe = ${timeframe} AND t <= ${newestStoredTime}
    ORDER BY t DESC LIMIT ${MAX_COMPARED_CANDLE_COUNT}
  `.execute(transaction);

  const adjustment = findPriceAdjustment(storedCandles, importedCandles, kind);
  if (adjustment === null || isUnitMismatch(adjustment, kind)) return null;
  // A file that ends inside the adjusted range does not show which of the later stored candles the ratio applies to.
  const isEndKnown = adjustment.endTime !== undefined || importedCandles[0]?.t === newestStoredTime;
  return isEndKnown ? adjustment : null;
}

/** Applies the splits and dividends that the staged candles show, and returns the number of adjusted series. */
export async function adjustStoredHistory(transaction: Database): Promise<number> {
  await createRewrittenRows(transaction);
  let adjustedCount = 0;
  for (const series of await listRewrittenSeries(transaction)) {
    const adjustment = await findImportedAdjustment(transaction, series);
    if (adjustment === null) continue;

    const retainedFilter = sql<SqlBool>`t NOT IN (
      SELECT t FROM rewritten_rows WHERE symbol = ${series.asset.symbol} AND timeframe = ${series.timeframe}
    )`;
    await applyPriceAdjustment(transaction, series, adjustment, retainedFilter);
    adjustedCount++;
  }
  return adjustedCount;
}
