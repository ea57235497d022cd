import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import type { Importer, ImportOptions, ImportSummary } from '../importer';
import { runImport, type ImportConnection } from '../runImport';
import type { TargetTable } from '../storage/targetTable';
import { ASSET_COLUMNS, readAsset, type AssetColumn } from './assetRow';

export interface AssetImportOptions extends ImportOptions {
  /** Delists every asset that the file does not list. Its data stays, and a later file can list it again. */
  delistMissing?: boolean;
}

export interface AssetImportSummary extends ImportSummary {
  relistedCount: number;
  delistedCount: number;
}

const ASSET_TABLE: TargetTable<'assets'> = {
  name: 'assets',
  columnTypes: {
    symbol: 'text',
    kind: 'text',
    exchange: 'text',
    currency: 'text',
    name: 'text',
    nameEn: 'text',
    shortName: 'text',
    sector: 'text',
    sectorEn: 'text',
    sharesOutstanding: 'bigint',
  },
  primaryKey: ['symbol'],
};

async function relistStagedAssets(transaction: Database): Promise<number> {
  const result = await sql`
    UPDATE assets SET delisted_at = NULL, updated_at = now()
    WHERE delisted_at IS NOT NULL AND symbol IN (SELECT symbol FROM staged_rows)
  `.execute(transaction);
  return Number(result.numAffectedRows);
}

async function delistMissingAssets(transaction: Database): Promise<number> {
  const result = await sql`
    UPDATE assets SET delisted_at = now(), updated_at = now()
    WHERE delisted_at IS NULL AND NOT EXISTS (SELECT FROM staged_rows WHERE symbol = assets.symbol)
  `.execute(transaction);
  return Number(result.numAffectedRows);
}

async function updateChangeTimes(transaction: Database): Promise<void> {
  await sql`
    UPDATE assets SET
      updated_at = now(),
      exchange_changed_at = CASE WHEN changed.exchange <> assets.exchange THEN now() ELSE exchange_changed_at END
    FROM changed_rows AS changed
    WHERE changed.symbol = assets.symbol
  `.execute(transaction);
}

export async function importAssets(
  connection: ImportConnection,
  filePath: string,
  options: AssetImportOptions = {},
): Promise<AssetImportSummary> {
  const listingCounts = { relistedCount: 0, delistedCount: 0 };
  const importer: Importer<AssetColumn, 'assets'> = {
    columns: ASSET_COLUMNS,
    table: ASSET_TABLE,
    readRow: readAsset,
    async beforeMerge(transaction) {
      await updateChangeTimes(transaction);
      listingCounts.relistedCount = await relistStagedAssets(transaction);
      if (options.delistMissing) listingCounts.delistedCount = await delistMissingAssets(transaction);
    },
  };
  const summary = await runImport(connection, filePath, importer, options);
  return { ...summary, ...listingCounts };
}
