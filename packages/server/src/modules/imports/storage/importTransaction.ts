import { sql } from 'kysely';
import type pg from 'pg';

import { createQueryBuilder, type Database } from '../../../database/connection';

/** Two views of one connection. Kysely does not expose its client, which COPY needs. */
export interface ImportTransaction {
  transaction: Database;
  client: pg.ClientBase;
}

/** Runs `callback` in a transaction, after any other import has ended. */
export async function runImportTransaction<Result>(
  pool: pg.Pool,
  callback: (importTransaction: ImportTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // Kysely releases `client` to `pool` when the transaction ends.
  const singleClientPool = { connect: () => Promise.resolve(client), end: () => Promise.resolve() };
  const database = createQueryBuilder(singleClientPool);
  return database.transaction().execute(async (transaction) => {
    await sql`
      SELECT pg_advisory_xact_lock(hashtext('phin_import')),
        set_config('work_mem', '128MB', true),
        set_config('jit', 'off', true)
    `.execute(transaction);
    return callback({ transaction, client });
  });
}
