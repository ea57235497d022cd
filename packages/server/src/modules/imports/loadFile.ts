import { sql } from 'kysely';

import type { Tables } from '../../database/tables';
import { assertFormatCertain, readUntilConsistent, type FileFormat } from './format/fileFormat';
import { RowConverter, type ImportJob } from './RowConverter';
import { attemptInsert } from './storage/attemptInsert';
import { copyRows } from './storage/copyRows';
import type { ImportTransaction } from './storage/importTransaction';
import { createStagingTable, findChangedRows, writeChangedRows, type ChangeCounts, type Merge } from './storage/merge';

interface FileLoad<Column extends string, Table extends keyof Tables> extends ImportTransaction {
  job: ImportJob<Column, Table>;
  predictedFormat: FileFormat;
}

export interface LoadResult<Column extends string, Table extends keyof Tables> extends ChangeCounts {
  converter: RowConverter<Column, Table>;
}

async function copyFile<Column extends string, Table extends keyof Tables>(
  load: FileLoad<Column, Table>,
  tableName: string,
): Promise<RowConverter<Column, Table>> {
  const { transaction, job, predictedFormat } = load;
  await sql`SAVEPOINT before_copy`.execute(transaction);
  const converter = await readUntilConsistent(predictedFormat, async (format) => {
    await sql`ROLLBACK TO SAVEPOINT before_copy`.execute(transaction);
    const passConverter = new RowConverter(job, format);
    await copyRows(load, tableName, Object.keys(job.importer.table.columnTypes), passConverter.convertFile());
    return passConverter;
  });
  assertFormatCertain(converter.detectors);
  return converter;
}

/** A first load has nothing to compare with. Returns null if the table has rows or the file repeats a key. */
async function fillEmptyTable<Column extends string, Table extends keyof Tables>(
  load: FileLoad<Column, Table>,
): Promise<LoadResult<Column, Table> | null> {
  const { name } = load.job.importer.table;
  const { rows } = await sql`SELECT 1 FROM ${sql.table(name)} LIMIT 1`.execute(load.transaction);
  if (rows.length > 0) return null;
  const converter = await attemptInsert(load.transaction, () => copyFile(load, name));
  return converter && { converter, insertedCount: converter.convertedCount, updatedCount: 0 };
}

function planMerge<Column extends string, Table extends keyof Tables>(job: ImportJob<Column, Table>): Merge<Table> {
  const { table, columns } = job.importer;
  const absentColumns = Object.keys(columns).filter((column) => !job.file.header.columnIndexes.has(column as Column));
  const fixedColumns = [...table.primaryKey, ...absentColumns];
  return { table, updatedColumns: Object.keys(table.columnTypes).filter((column) => !fixedColumns.includes(column)) };
}

async function mergeIntoTable<Column extends string, Table extends keyof Tables>(
  load: FileLoad<Column, Table>,
): Promise<LoadResult<Column, Table>> {
  const { transaction, job } = load;
  const merge = planMerge(job);
  await createStagingTable(transaction, merge.table);
  const converter = await copyFile(load, 'stagedRows');
  job.options.onProgress?.({ stage: 'writing' });
  await findChangedRows(transaction, merge);
  await job.importer.beforeMerge?.(transaction);
  return { converter, ...(await writeChangedRows(transaction, merge)) };
}

export async function loadFile<Column extends string, Table extends keyof Tables>(
  load: FileLoad<Column, Table>,
): Promise<LoadResult<Column, Table>> {
  return (await fillEmptyTable(load)) ?? mergeIntoTable(load);
}
