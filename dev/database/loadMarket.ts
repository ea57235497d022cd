import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectDatabase, type DatabaseConnection } from '@phin/server/database/connection';
import type { Logger } from '@phin/server/logger';
import { importDirectory } from '@phin/server/modules/imports/importDirectory';
import { readHolidays } from '@phin/server/modules/market/holidays';

import { createSimulatedMarket, type SimulatedMarket } from '../market/simulatedMarket';
import { writeMarketFiles } from '../market/writeMarketFiles';

export interface LoadMarketOptions {
  databaseUrl: string;
  logger: Logger;
  time: number;
  dataDirectory: string | undefined;
}

/** Returns DATA_DIRECTORY as an absolute path. npm starts a script in the package's directory, not the caller's. */
export function getDataDirectory(): string | undefined {
  const { DATA_DIRECTORY, INIT_CWD = '' } = process.env;
  return DATA_DIRECTORY ? path.resolve(INIT_CWD, DATA_DIRECTORY) : undefined;
}

/** A database is marked when the simulation first fills it. Any other one with assets holds someone's data. */
async function hasImportedAssets({ pool }: DatabaseConnection): Promise<boolean> {
  const { rowCount } = await pool.query(
    "SELECT FROM assets WHERE obj_description('assets'::regclass, 'pg_class') IS DISTINCT FROM 'simulated' LIMIT 1",
  );
  return rowCount === 1;
}

/** Removes what an earlier start stored while its clock was set ahead of `time`. */
async function deleteFutureRows({ database }: DatabaseConnection, time: number): Promise<void> {
  await database.deleteFrom('candles').where('t', '>', time).execute();
  await database.deleteFrom('fetchedRanges').where('fetchTime', '>', time).execute();
  await database.deleteFrom('newsItems').where('publishedAt', '>', new Date(time)).execute();
  await database.deleteFrom('feedStates').execute();
}

async function loadSimulatedMarket(connection: DatabaseConnection, time: number): Promise<SimulatedMarket> {
  const market = createSimulatedMarket(await readHolidays(connection.database));
  await connection.pool.query("COMMENT ON TABLE assets IS 'simulated'");
  await deleteFutureRows(connection, time);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'phin-market-'));
  try {
    await writeMarketFiles(market, time, outputDirectory);
    await importDirectory(connection, outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
  return market;
}

/** Fills a migrated database from `dataDirectory` or the simulation. Returns the simulation if it is in use. */
export async function loadMarket({
  databaseUrl,
  logger,
  time,
  dataDirectory,
}: LoadMarketOptions): Promise<SimulatedMarket | null> {
  const connection = connectDatabase(databaseUrl, logger);
  try {
    if (dataDirectory !== undefined) {
      await importDirectory(connection, dataDirectory);
      await connection.pool.query('COMMENT ON TABLE assets IS NULL');
    }
    return (await hasImportedAssets(connection)) ? null : await loadSimulatedMarket(connection, time);
  } finally {
    await connection.close();
  }
}
