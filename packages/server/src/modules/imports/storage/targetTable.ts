import { sql, type Insertable, type RawBuilder } from 'kysely';

import type { Tables } from '../../../database/tables';
import type { ColumnType } from './CopyWriter';

export type TableRow<Table extends keyof Tables> = Insertable<Tables[Table]>;
export type TableColumn<Table extends keyof Tables> = keyof TableRow<Table> & string;

export interface TargetTable<Table extends keyof Tables> {
  name: Table;
  /** The columns that the import writes. */
  columnTypes: Partial<Record<TableColumn<Table>, ColumnType>>;
  primaryKey: readonly TableColumn<Table>[];
  /** Of a file's rows with one key, the one with the highest value here is stored. Otherwise the last one is. */
  recencyColumn?: TableColumn<Table>;
}

export function listColumnTypes<Table extends keyof Tables>(
  table: TargetTable<Table>,
): { column: TableColumn<Table>; type: ColumnType }[] {
  const entries = Object.entries(table.columnTypes) as [TableColumn<Table>, ColumnType][];
  return entries.map(([column, type]) => ({ column, type }));
}

/** Returns `a, b`, or `alias.a, alias.b`. */
export function buildColumnList(columns: readonly string[], tableAlias?: string): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(tableAlias === undefined ? column : `${tableAlias}.${column}`)));
}
