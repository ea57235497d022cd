import { inject, onTestFinished } from 'vitest';

import { connectDatabase, type DatabaseConnection } from '../database/connection';
import { createLogger } from '../logger';

import type {} from './globalSetup';

import {
  createTemporaryDatabase,
  executeStatement,
  terminateConnections,
  type TemporaryDatabase,
} from './localPostgres';

interface ReusableDatabase extends TemporaryDatabase {
  /** Restores the rows that the migrations leave: the holidays, and nothing else. */
  resetScript: string;
}

/** Resetting a database is much faster than copying the template and dropping the copy. */
const idleDatabases: ReusableDatabase[] = [];

async function createReusableDatabase(): Promise<ReusableDatabase> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const { rows } = await executeStatement(
    database.url,
    `SELECT array_agg(tablename::text) AS tables, (SELECT array_agg(date)::text FROM holidays) AS holidays
     FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'`,
  );
  const { tables, holidays } = rows[0] as { tables: string[]; holidays: string };
  // Within one statement, foreign keys are checked after every deletion.
  const deletions = tables.map((table) => `deleted_${table} AS (DELETE FROM ${table})`);
  const resetScript = `
    WITH ${deletions.join(', ')} DELETE FROM graphile_worker._private_jobs;
    INSERT INTO holidays SELECT unnest('${holidays}'::date[]);`;
  return { ...database, resetScript };
}

/** Returns the address of an empty, migrated database that belongs to the current test until it ends. */
export async function createTestDatabase(): Promise<string> {
  const database = idleDatabases.pop() ?? (await createReusableDatabase());
  onTestFinished(async () => {
    await terminateConnections(database.name);
    await executeStatement(database.url, database.resetScript);
    idleDatabases.push(database);
  });
  return database.url;
}

/** Connects to a new test database, for a test that needs no server. */
export async function connectTestDatabase(): Promise<DatabaseConnection & { databaseUrl: string }> {
  const databaseUrl = await createTestDatabase();
  const connection = connectDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(() => connection.close());
  return { ...connection, databaseUrl };
}
