import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

import { connectAndMigrate } from '../database/migrate';
import { createLogger } from '../logger';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Prefers Debian's socket, where a local user needs no password. PGHOST, PGPORT and PGUSER apply as in psql. */
export function getLocalServerUrl(): string {
  const isSocketUsed = process.env.PGHOST === undefined && existsSync(DEBIAN_SOCKET_DIRECTORY);
  return isSocketUsed ? `postgresql:///postgres?host=${DEBIAN_SOCKET_DIRECTORY}` : 'postgresql:///postgres';
}

export function getTestServerUrl(): string {
  return process.env.TEST_DATABASE_URL ?? getLocalServerUrl();
}

export function replaceDatabaseName(serverUrl: string, name: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function executeStatement(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Prints one line about what to start or set, and exits, unless PostgreSQL answers at `databaseUrl`. */
export async function requirePostgres(databaseUrl: string, variableName: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot connect to PostgreSQL (${message || String(code)}). Start it, or set ${variableName} to its address.`,
    );
    process.exit(1);
  }
}

/** Leaves autovacuum alone, which only a superuser may terminate. */
export async function terminateConnections(name: string): Promise<void> {
  await executeStatement(
    getTestServerUrl(),
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await terminateConnections(name);
  await executeStatement(getTestServerUrl(), `DROP DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates a migrated database on the test server: a copy of `templateName`, if given, which is faster. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const serverUrl = getTestServerUrl();
  const name = `${templateName ?? 'phin_test'}_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  const template = pg.escapeIdentifier(templateName ?? 'template0');
  await executeStatement(serverUrl, `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);

  if (templateName === undefined) await connectAndMigrate(url, createLogger('warn'));
  return { name, url, drop: () => dropDatabase(name) };
}
