import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import type { ImportConnection } from '../modules/imports';
import { insertTestAssets } from './marketFixtures';
import { connectTestDatabase } from './testDatabase';

export const CANDLE_HEADER = 'symbol,date,open,high,low,close,volume';

/** Writes files by name into a directory that is removed after the current test, and returns its path. */
export async function writeTestDirectory(contentsByName: Record<string, string | Buffer>): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'phin-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(contentsByName)) await writeFile(join(directory, name), content);
  return directory;
}

export async function writeTestFile(content: string | Buffer): Promise<string> {
  return join(await writeTestDirectory({ 'data.csv': content }), 'data.csv');
}

export function writeCsvFile(...lines: readonly string[]): Promise<string> {
  return writeTestFile(`${lines.join('\n')}\n`);
}

/** Connects to a new database with the stocks FPT and VCB, two indices, a coin and a commodity. */
export async function connectImportDatabase(): ReturnType<typeof connectTestDatabase> {
  const connection = await connectTestDatabase();
  await insertTestAssets(connection.database, [
    { symbol: 'FPT' },
    { symbol: 'VCB' },
    { symbol: 'VNINDEX', kind: 'index' },
    { symbol: 'HNXINDEX', kind: 'index' },
    { symbol: 'PEPE-USD', kind: 'crypto' },
    { symbol: 'WTI-USD', kind: 'commodity' },
  ]);
  return connection;
}

/** Returns each stored candle as `FPT 1D 2026-03-02T00:00Z open/high/low/close/volume`. */
export async function describeStoredCandles({ database }: ImportConnection): Promise<string[]> {
  const rows = await database.selectFrom('candles').selectAll().orderBy('symbol').orderBy('t').execute();
  return rows.map(({ symbol, timeframe, t, o, h, l, c, v }) =>
    [symbol, timeframe, new Date(t).toISOString().replace(':00.000', ''), [o, h, l, c, v].join('/')].join(' '),
  );
}

/** Counts the connections to this database that are waiting for a lock. */
export async function countBlockedConnections({ pool }: ImportConnection): Promise<number | null> {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}
