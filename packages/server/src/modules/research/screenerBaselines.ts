import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { YEAR_RANGE_MS } from './yearRange';

const VOLUME_AVERAGE_DAY_COUNT = 20;
/** After 150 closes, the seed's weight in RSI 14 is below 0.01%. */
const RSI_CLOSE_COUNT = 150;

/** What a stock's daily candles before a session contribute to the screeners. */
export interface ScreenerBaseline {
  /** Ascending by time. */
  closes: number[];
  averageVolume: number;
  yearHigh: number;
}

export type ScreenerBaselines = ReadonlyMap<string, ScreenerBaseline>;

async function readBaselines(database: Database, sessionDate: string): Promise<ScreenerBaselines> {
  const sessionStart = Date.parse(sessionDate);
  const { rows } = await sql<ScreenerBaseline & { symbol: string }>`
    SELECT assets.symbol, baseline.*
    FROM assets, LATERAL (
      SELECT
        json_agg(c ORDER BY age DESC) FILTER (WHERE age <= ${RSI_CLOSE_COUNT}) AS closes,
        avg(v) FILTER (WHERE age <= ${VOLUME_AVERAGE_DAY_COUNT}) AS average_volume,
        max(h) AS year_high
      FROM (
        SELECT c, h, v, row_number() OVER (ORDER BY t DESC) AS age
        FROM candles
        WHERE candles.symbol = assets.symbol AND timeframe = '1D'
          AND t > ${sessionStart - YEAR_RANGE_MS} AND t < ${sessionStart}
      ) AS history
      HAVING count(*) >= ${VOLUME_AVERAGE_DAY_COUNT}
    ) AS baseline
    WHERE kind = 'stock' AND delisted_at IS NULL
  `.execute(database);
  return new Map(rows.map(({ symbol, ...baseline }) => [symbol, baseline]));
}

/** Returns a function that reads the baselines once per session date, and again after the stored candles change. */
export function createBaselineCache({
  database,
  market,
}: Pick<ServerContext, 'database' | 'market'>): (sessionDate: string) => Promise<ScreenerBaselines> {
  let entry: { sessionDate: string; baselines: Promise<ScreenerBaselines> } | undefined;
  function clearEntry(): void {
    entry = undefined;
  }

  market.onReload(clearEntry);
  return (sessionDate) => {
    if (entry?.sessionDate !== sessionDate) {
      entry = { sessionDate, baselines: readBaselines(database, sessionDate) };
      entry.baselines.catch(clearEntry);
    }
    return entry.baselines;
  };
}
