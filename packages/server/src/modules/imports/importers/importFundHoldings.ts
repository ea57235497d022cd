import type { ColumnDefinitions } from '../csv/header';
import { NUMBER_TYPES } from '../format/numberTypes';
import type { Importer, ImportOptions, ImportSummary } from '../importer';
import { createCellError } from '../ImportError';
import { runImport, type ImportConnection } from '../runImport';
import { SYMBOL_COLUMN } from './commonColumns';

const COLUMNS = {
  fund: { names: ['fund', 'fund_code', 'quỹ', 'mã quỹ'] },
  fundName: { names: ['fund_name', 'tên quỹ'], isOptional: true },
  month: { names: ['month', 'tháng', 'date', 'ngày'] },
  symbol: SYMBOL_COLUMN,
  weightPct: { names: ['weight_pct', 'tỷ trọng'] },
  value: { names: ['value', 'giá trị'], isOptional: true },
  quantity: { names: ['quantity', 'số lượng'], isOptional: true },
} satisfies ColumnDefinitions<string>;

const IMPORTER: Importer<keyof typeof COLUMNS, 'fundHoldings'> = {
  columns: COLUMNS,
  table: {
    name: 'fundHoldings',
    columnTypes: {
      symbol: 'text',
      fund: 'text',
      month: 'date',
      fundName: 'text',
      weightPct: 'double precision',
      value: 'double precision',
      quantity: 'double precision',
    },
    primaryKey: ['symbol', 'fund', 'month'],
  },
  readRow(row, assets) {
    const asset = assets.readAsset(row.getCell('symbol'));
    if (!asset) return 'unknownSymbol';
    const fund = row.readCode('fund');
    const weightPct = row.readNumber('weightPct', NUMBER_TYPES.percent);
    if (weightPct > 100) throw createCellError(row.getCell('weightPct'), 'is more than 100 percent');
    return {
      symbol: asset.symbol,
      fund,
      month: row.readMonth('month'),
      fundName: row.readOptionalText('fundName') ?? fund,
      weightPct,
      value: row.readOptionalNumber('value', NUMBER_TYPES.amount),
      quantity: row.readOptionalNumber('quantity', NUMBER_TYPES.amount),
    };
  },
};

export function importFundHoldings(
  connection: ImportConnection,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  return runImport(connection, filePath, IMPORTER, options);
}
