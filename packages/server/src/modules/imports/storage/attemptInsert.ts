import { sql } from 'kysely';
import pg from 'pg';

import type { Database } from '../../../database/connection';

const UNIQUE_VIOLATION = '23505';

/** Runs `insertRows`. On a duplicate key, undoes it and returns null, and the transaction stays usable. */
export async function attemptInsert<Result>(
  transaction: Database,
  insertRows: () => Promise<Result>,
): Promise<Result | null> {
  await sql`SAVEPOINT before_insert`.execute(transaction);
  try {
    return await insertRows();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION)) throw error;
    await sql`ROLLBACK TO SAVEPOINT before_insert`.execute(transaction);
    return null;
  }
}
