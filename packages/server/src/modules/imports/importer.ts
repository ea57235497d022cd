import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { AssetLookup } from './AssetLookup';
import type { ColumnDefinitions } from './csv/header';
import type { CsvRow } from './CsvRow';
import type { FileFormat } from './format/fileFormat';
import type { ChangeCounts } from './storage/merge';
import type { TableRow, TargetTable } from './storage/targetTable';

export type SkipReason = 'unknownSymbol' | 'otherSymbol' | 'noPrice';

/** What is particular to one kind of import file. `runImport` does everything else. */
export interface Importer<Column extends string, Table extends keyof Tables> {
  /** When the file lacks an optional column, the table's column of the same name keeps its stored values. */
  columns: ColumnDefinitions<Column>;
  table: TargetTable<Table>;
  /** Otherwise a date more than a year ahead fails, since a mistyped year would stay the latest row for decades. */
  hasFutureDates?: boolean;
  readRow(row: CsvRow<Column>, assets: AssetLookup): TableRow<Table> | SkipReason;
  /** Can read `staged_rows` and `changed_rows` while `table` is still unchanged. An empty table needs no merge. */
  beforeMerge?(transaction: Database): Promise<void>;
}

export type ImportProgress = { stage: 'reading'; byteOffset: number; byteCount: number } | { stage: 'writing' };

/** A property of `FileFormat` that is left out is detected from the file. */
export interface ImportOptions extends Partial<FileFormat> {
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportSummary extends ChangeCounts {
  /** The data rows of the file: those inserted, updated, unchanged and skipped. */
  rowCount: number;
  /** Rows that equal the stored row, or that a later row of the file replaces. */
  unchangedCount: number;
  skippedCounts: Record<SkipReason, number>;
  unknownSymbolExamples: string[];
  ignoredColumnNames: string[];
  format: FileFormat;
}
