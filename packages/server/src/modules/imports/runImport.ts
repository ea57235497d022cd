import type { DatabaseConnection } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { publishMarketDataChange } from '../market/events';
import { AssetLookup } from './AssetLookup';
import { openCsvFile } from './csv/csvFile';
import type { Importer, ImportOptions, ImportSummary } from './importer';
import { loadFile, type LoadResult } from './loadFile';
import { predictFormat } from './predictFormat';
import type { ImportJob } from './RowConverter';
import { runImportTransaction } from './storage/importTransaction';

export type ImportConnection = Pick<DatabaseConnection, 'database' | 'pool'>;

function buildSummary<Column extends string, Table extends keyof Tables>(
  { file, assets }: ImportJob<Column, Table>,
  { converter, insertedCount, updatedCount }: LoadResult<Column, Table>,
): ImportSummary {
  const readIndexes = new Set(file.header.columnIndexes.values());
  return {
    rowCount: converter.rowCount,
    insertedCount,
    updatedCount,
    unchangedCount: converter.convertedCount - insertedCount - updatedCount,
    skippedCounts: converter.skippedCounts,
    unknownSymbolExamples: [...assets.unknownSymbolExamples],
    ignoredColumnNames: file.header.names.filter((name, index) => name !== '' && !readIndexes.has(index)),
    format: converter.format,
  };
}

/** Streams a CSV file into its table in one transaction. Throws `ImportError`, and changes nothing, for a bad file. */
export async function runImport<Column extends string, Table extends keyof Tables>(
  { database, pool }: ImportConnection,
  filePath: string,
  importer: Importer<Column, Table>,
  options: ImportOptions,
): Promise<ImportSummary> {
  const file = await openCsvFile(filePath, importer.columns);
  const assets = new AssetLookup(await database.selectFrom('assets').select(['symbol', 'kind']).execute());
  const job = { importer, file, assets, options };
  const predictedFormat = await predictFormat(job);

  return runImportTransaction(pool, async (importTransaction) => {
    const result = await loadFile({ ...importTransaction, job, predictedFormat });
    await publishMarketDataChange(importTransaction.transaction);
    return buildSummary(job, result);
  });
}
