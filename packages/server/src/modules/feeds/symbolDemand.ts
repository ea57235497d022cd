import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { listWatchedSymbols } from '../sync/watchlists';

const OPEN_SYMBOL_LIFETIME_MS = 30_000;

/** Tells the leader which symbols this instance's clients have on screen. */
export async function reportOpenSymbols(database: Database, symbols: readonly string[], time: number): Promise<void> {
  // Sorted, so that concurrent reports lock their rows in the same order.
  await sql`
    INSERT INTO open_symbols SELECT symbol, ${time} FROM unnest(${symbols}::text[]) AS symbol ORDER BY symbol
    ON CONFLICT (symbol) DO UPDATE SET report_time = excluded.report_time
  `.execute(database);
}

export async function readOpenSymbols(database: Database, time: number): Promise<Set<string>> {
  const rows = await database
    .selectFrom('openSymbols')
    .select('symbol')
    .where('reportTime', '>', time - OPEN_SYMBOL_LIFETIME_MS)
    .execute();
  return new Set(rows.map((row) => row.symbol));
}

/** Returns the symbols that are in a watchlist or have an active alert. It reads every list, so call it rarely. */
export async function readFollowedSymbols(database: Database): Promise<Set<string>> {
  const alertRows = await database
    .selectFrom('priceAlerts')
    .select('symbol')
    .distinct()
    .where('firedAt', 'is', null)
    .execute();
  return new Set([...(await listWatchedSymbols(database)), ...alertRows.map((row) => row.symbol)]);
}
