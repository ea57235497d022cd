import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';

import type { Logger } from '../logger';
import type { Tables } from './tables';

/** A query builder on the pool or inside a transaction. Columns are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
  close(): Promise<void>;
}

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 8_000;

// pg falls back to $USER, which a service manager may leave unset. psql uses the operating system's user.
pg.defaults.user ??= userInfo().username;
// Every bigint and numeric in the schema is below 2^53. A date stays `YYYY-MM-DD` instead of local midnight.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function createQueryBuilder(pool: PostgresPool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool repeats an idle client's event, so only one logs.
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      if (!pool.ending) logger.warn({ err: error }, 'Database connection lost');
    });
  });
  pool.on('error', () => undefined);

  return { database: createQueryBuilder(pool), pool, close: () => pool.end() };
}

/** Creates an unconnected client outside the pool, for session state such as LISTEN or an advisory lock. */
export function createSessionClient(databaseUrl: string): pg.Client {
  return new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
}
