import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import type { Tables } from '../../../database/tables';
import { attemptInsert } from './attemptInsert';
import { buildColumnList, type TargetTable } from './targetTable';

export interface Merge<Table extends keyof Tables> {
  table: TargetTable<Table>;
  /** The columns in which a stored row takes the file's value. */
  updatedColumns: readonly string[];
}

export interface ChangeCounts {
  insertedCount: number;
  updatedCount: number;
}

/** Creates `staged_rows`: the written columns of `table`, and a `row_index` that records the order of the file. */
export async function createStagingTable<Table extends keyof Tables>(
  transaction: Database,
  table: TargetTable<Table>,
): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE staged_rows ON COMMIT DROP AS
    SELECT ${buildColumnList(Object.keys(table.columnTypes))} FROM ${sql.table(table.name)} WITH NO DATA;

    ALTER TABLE staged_rows ADD row_index integer GENERATED ALWAYS AS IDENTITY (CACHE 10000)
  `.execute(transaction);
}

/** Creates `changed_rows`: the latest staged row of each key, unless it equals the stored row, with `is_new`. */
export async function findChangedRows<Table extends keyof Tables>(
  transaction: Database,
  { table, updatedColumns }: Merge<Table>,
): Promise<void> {
  const key = buildColumnList(table.primaryKey);
  const recencyOrder = table.recencyColumn ? sql`${sql.ref(table.recencyColumn)} DESC NULLS LAST,` : sql``;
  const comparedColumns = [...table.primaryKey, ...updatedColumns];
  await sql`
    CREATE TEMPORARY TABLE changed_rows ON COMMIT DROP AS
    SELECT staged.*, stored.ctid IS NULL AS is_new
    FROM (
      SELECT DISTINCT ON (${key}) ${buildColumnList(Object.keys(table.columnTypes))}
      FROM staged_rows
      ORDER BY ${key}, ${recencyOrder} row_index DESC
    ) AS staged
    LEFT JOIN ${sql.table(table.name)} AS stored USING (${key})
    WHERE (${buildColumnList(comparedColumns, 'staged')}) IS DISTINCT FROM (${buildColumnList(comparedColumns, 'stored')})
  `.execute(transaction);
}

async function updateStoredRows<Table extends keyof Tables>(
  transaction: Database,
  { table, updatedColumns }: Merge<Table>,
): Promise<number> {
  if (updatedColumns.length === 0) return 0;
  const result = await sql`
    UPDATE ${sql.table(table.name)} AS stored
    SET (${buildColumnList(updatedColumns)}) = ROW (${buildColumnList(updatedColumns, 'changed')})
    FROM changed_rows AS changed
    WHERE NOT is_new
      AND (${buildColumnList(table.primaryKey, 'stored')}) = (${buildColumnList(table.primaryKey, 'changed')})
  `.execute(transaction);
  return Number(result.numAffectedRows);
}

/** ON CONFLICT doubles the time of an insert, so it is used only after a feed has stored one of the rows meanwhile. */
async function insertNewRows<Table extends keyof Tables>(
  transaction: Database,
  table: TargetTable<Table>,
): Promise<number> {
  const columns = buildColumnList(Object.keys(table.columnTypes));
  const insert = sql`INSERT INTO ${sql.table(table.name)} (${columns}) SELECT ${columns} FROM changed_rows WHERE is_new`;
  const result =
    (await attemptInsert(transaction, () => insert.execute(transaction))) ??
    (await sql`${insert} ON CONFLICT DO NOTHING`.execute(transaction));
  return Number(result.numAffectedRows);
}

export async function writeChangedRows<Table extends keyof Tables>(
  transaction: Database,
  merge: Merge<Table>,
): Promise<ChangeCounts> {
  const insertedCount = await insertNewRows(transaction, merge.table);
  return { insertedCount, updatedCount: await updateStoredRows(transaction, merge) };
}
