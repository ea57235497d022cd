import { createHash } from 'node:crypto';

import {
  executeStatement,
  getLocalServerUrl,
  replaceDatabaseName,
  requirePostgres,
} from '@phin/server/testing/localPostgres';

function getDatabaseName(dataDirectory: string | undefined): string {
  if (dataDirectory === undefined) return 'phin_dev';
  return `phin_dev_${createHash('sha256').update(dataDirectory).digest('hex').slice(0, 8)}`;
}

/** Returns DATABASE_URL, or else the address of a local database, created if missing. Each data directory has its own. */
export async function resolveDevDatabaseUrl(dataDirectory: string | undefined): Promise<string> {
  const configuredUrl = process.env.DATABASE_URL;
  const serverUrl = configuredUrl || getLocalServerUrl();
  await requirePostgres(serverUrl, 'DATABASE_URL');
  if (configuredUrl) return configuredUrl;

  const name = getDatabaseName(dataDirectory);
  const { rowCount } = await executeStatement(serverUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await executeStatement(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return replaceDatabaseName(serverUrl, name);
}
