import type { ColumnDefinitions } from '../csv/header';
import { NUMBER_TYPES } from '../format/numberTypes';
import type { Importer, ImportOptions, ImportSummary } from '../importer';
import { runImport, type ImportConnection } from '../runImport';
import { DATE_COLUMN, SYMBOL_COLUMN } from './commonColumns';

const COLUMNS = {
  symbol: SYMBOL_COLUMN,
  date: DATE_COLUMN,
  buyVolume: { names: ['buy_volume', 'KL mua', 'khối lượng mua'] },
  sellVolume: { names: ['sell_volume', 'KL bán', 'khối lượng bán'] },
  buyValue: { names: ['buy_value', 'GT mua', 'giá trị mua'] },
  sellValue: { names: ['sell_value', 'GT bán', 'giá trị bán'] },
} satisfies ColumnDefinitions<string>;

const IMPORTER: Importer<keyof typeof COLUMNS, 'foreignFlows'> = {
  columns: COLUMNS,
  table: {
    name: 'foreignFlows',
    columnTypes: {
      symbol: 'text',
      date: 'date',
      buyVolume: 'double precision',
      sellVolume: 'double precision',
      buyValue: 'double precision',
      sellValue: 'double precision',
    },
    primaryKey: ['symbol', 'date'],
  },
  readRow(row, assets) {
    const asset = assets.readAsset(row.getCell('symbol'));
    if (!asset) return 'unknownSymbol';
    return {
      symbol: asset.symbol,
      date: row.readDate('date'),
      buyVolume: row.readNumber('buyVolume', NUMBER_TYPES.amount),
      sellVolume: row.readNumber('sellVolume', NUMBER_TYPES.amount),
      buyValue: row.readNumber('buyValue', NUMBER_TYPES.amount),
      sellValue: row.readNumber('sellValue', NUMBER_TYPES.amount),
    };
  },
};

export function importForeignFlow(
  connection: ImportConnection,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  return runImport(connection, filePath, IMPORTER, options);
}
