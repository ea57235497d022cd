import type { ColumnDefinitions } from '../csv/header';
import type { CsvRow } from '../CsvRow';
import type { Importer, ImportOptions, ImportSummary } from '../importer';
import { createCellError } from '../ImportError';
import { runImport, type ImportConnection } from '../runImport';
import { DATE_COLUMN, SYMBOL_COLUMN } from './commonColumns';

const COLUMNS = {
  date: DATE_COLUMN,
  symbol: SYMBOL_COLUMN,
  referencePrice: { names: ['reference', 'reference_price', 'tham chiếu', 'giá tham chiếu', 'TC'] },
  ceilingPrice: { names: ['ceiling', 'ceiling_price', 'trần', 'giá trần'], isOptional: true },
  floorPrice: { names: ['floor', 'floor_price', 'giá sàn', 'sàn'], isOptional: true },
} satisfies ColumnDefinitions<string>;

type Column = keyof typeof COLUMNS;

/** Returns null for an empty cell and for 0, which a price board shows when there is no price. */
function readOptionalPrice(row: CsvRow<Column>, column: Column): number | null {
  const price = row.hasValue(column) ? row.readStockPrice(column) : 0;
  return price === 0 ? null : price;
}

const IMPORTER: Importer<Column, 'referencePrices'> = {
  columns: COLUMNS,
  table: {
    name: 'referencePrices',
    columnTypes: {
      symbol: 'text',
      date: 'date',
      referencePrice: 'double precision',
      ceilingPrice: 'double precision',
      floorPrice: 'double precision',
    },
    primaryKey: ['symbol', 'date'],
  },
  readRow(row, assets) {
    const asset = assets.readAsset(row.getCell('symbol'));
    if (!asset) return 'unknownSymbol';
    if (asset.kind !== 'stock') return 'otherSymbol';
    const date = row.readDate('date');
    const referencePrice = row.readStockPrice('referencePrice');
    const ceilingPrice = readOptionalPrice(row, 'ceilingPrice');
    const floorPrice = readOptionalPrice(row, 'floorPrice');
    if (referencePrice === 0) return 'noPrice';
    if (ceilingPrice !== null && ceilingPrice < referencePrice) {
      throw createCellError(row.getCell('ceilingPrice'), `is below the reference price of ${referencePrice}`);
    }
    if (floorPrice !== null && floorPrice > referencePrice) {
      throw createCellError(row.getCell('floorPrice'), `is above the reference price of ${referencePrice}`);
    }
    return { symbol: asset.symbol, date, referencePrice, ceilingPrice, floorPrice };
  },
};

export function importReferencePrices(
  connection: ImportConnection,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  return runImport(connection, filePath, IMPORTER, options);
}
