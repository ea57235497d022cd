import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';

import { createWorkerLogger } from '../background/jobQueue';
import type { Logger } from '../logger';
import { connectDatabase, type DatabaseConnection } from './connection';
import * as market from './migrations/001-market';
import * as research from './migrations/002-research';
import * as news from './migrations/003-news';
import * as accounts from './migrations/004-accounts';
import * as sync from './migrations/005-sync';
import * as alerts from './migrations/006-alerts';
import * as wallet from './migrations/007-wallet';
import * as analysis from './migrations/008-analysis';
import * as reports from './migrations/009-reports';

/** A released migration never changes. Append a new one instead. */
const MIGRATIONS = {
  '001-market': market,
  '002-research': research,
  '003-news': news,
  '004-accounts': accounts,
  '005-sync': sync,
  '006-alerts': alerts,
  '007-wallet': wallet,
  '008-analysis': analysis,
  '009-reports': reports,
};

/** Applies the pending migrations of Phin and of the job queue. Several instances may call it at once. */
export async function migrateDatabase({ database, pool }: DatabaseConnection, logger: Logger): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("SELECT pg_advisory_lock(hashtext('phin_migration'))");
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Destroying the connection releases the advisory lock.
    lockClient.release(true);
  }
}

/** Migrates through a connection of its own. */
export async function connectAndMigrate(databaseUrl: string, logger: Logger): Promise<void> {
  const connection = connectDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(connection, logger);
  } finally {
    await connection.close();
  }
}
