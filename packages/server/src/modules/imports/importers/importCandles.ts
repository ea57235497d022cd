import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import type { AssetLookup, KnownAsset } from '../AssetLookup';
import type { CsvRow } from '../CsvRow';
import type { Importer, ImportOptions, ImportSummary, SkipReason } from '../importer';
import { ImportError, quoteText } from '../ImportError';
import { runImport, type ImportConnection } from '../runImport';
import type { TargetTable } from '../storage/targetTable';
import { adjustStoredHistory } from './adjustStoredHistory';
import { CANDLE_COLUMNS, readCandle, type CandleColumn } from './candleRow';

export interface CandleImportOptions extends ImportOptions {
  /** Names the asset of a file without a symbol column. In a file with one, selects that asset's rows. */
  symbol?: string;
}

export interface CandleImportSummary extends ImportSummary {
  /** The series whose prices moved by one ratio, as after a split or dividend. */
  adjustedCount: number;
}

const CANDLE_TABLE: TargetTable<'candles'> = {
  name: 'candles',
  columnTypes: {
    t: 'bigint',
    o: 'double precision',
    h: 'double precision',
    l: 'double precision',
    c: 'double precision',
    v: 'double precision',
    symbol: 'text',
    timeframe: 'text',
  },
  // The merge sorts in this order, which compares fewer texts than the index's order.
  primaryKey: ['symbol', 't', 'timeframe'],
};

function selectAsset(row: CsvRow<CandleColumn>, assets: AssetLookup, symbol?: string): KnownAsset | SkipReason {
  const { columnIndexes, lineNumber } = row.context.header;
  if (symbol === undefined) {
    if (columnIndexes.has('symbol')) return assets.readAsset(row.getCell('symbol')) ?? 'unknownSymbol';
    throw new ImportError(`Line ${lineNumber}: the header has no column "symbol". Name the asset with --symbol.`);
  }
  const asset = assets.findAsset(symbol);
  if (!asset) throw new ImportError(`--symbol ${quoteText(symbol)} is not a known asset. Add it with import-assets.`);
  return !columnIndexes.has('symbol') || assets.readAsset(row.getCell('symbol')) === asset ? asset : 'otherSymbol';
}

/**
 * Makes apps drop their cached pages, unless the file only extends a series past its end.
 * Returns the number of updated assets, whose rows stay locked until the import ends.
 */
async function incrementHistoryVersions(transaction: Database): Promise<number> {
  const result = await sql`
    UPDATE assets SET history_version = history_version + 1
    WHERE symbol IN (
      SELECT symbol FROM changed_rows AS changed
      GROUP BY symbol, timeframe
      HAVING min(t) <= (SELECT max(t) FROM candles WHERE symbol = changed.symbol AND timeframe = changed.timeframe)
    )
  `.execute(transaction);
  return Number(result.numAffectedRows);
}

export async function importCandles(
  connection: ImportConnection,
  filePath: string,
  options: CandleImportOptions = {},
): Promise<CandleImportSummary> {
  let adjustedCount = 0;
  const importer: Importer<CandleColumn, 'candles'> = {
    columns: CANDLE_COLUMNS,
    table: CANDLE_TABLE,
    readRow(row, assets) {
      const asset = selectAsset(row, assets, options.symbol);
      return typeof asset === 'string' ? asset : readCandle(row, asset);
    },
    async beforeMerge(transaction) {
      const rewrittenAssetCount = await incrementHistoryVersions(transaction);
      if (rewrittenAssetCount > 0) adjustedCount = await adjustStoredHistory(transaction);
    },
  };
  const summary = await runImport(connection, filePath, importer, options);
  return { ...summary, adjustedCount };
}
