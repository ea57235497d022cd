import type { ColumnDefinitions } from '../csv/header';
import { NUMBER_TYPES } from '../format/numberTypes';
import type { Importer, ImportOptions, ImportSummary } from '../importer';
import { runImport, type ImportConnection } from '../runImport';
import { SYMBOL_COLUMN } from './commonColumns';

const COLUMNS = {
  symbol: SYMBOL_COLUMN,
  periodEnd: { names: ['period_end'], isOptional: true },
  epsTtm: { names: ['eps_ttm', 'eps'] },
  bvps: { names: ['bvps'] },
  roe: { names: ['roe'], isOptional: true },
  roa: { names: ['roa'], isOptional: true },
  debtToEquity: { names: ['debt_to_equity'], isOptional: true },
  dividendYield: { names: ['dividend_yield'], isOptional: true },
  revenueGrowthYoy: { names: ['revenue_growth_yoy'], isOptional: true },
  profitGrowthYoy: { names: ['profit_growth_yoy'], isOptional: true },
} satisfies ColumnDefinitions<string>;

const IMPORTER: Importer<keyof typeof COLUMNS, 'fundamentals'> = {
  columns: COLUMNS,
  table: {
    name: 'fundamentals',
    columnTypes: {
      symbol: 'text',
      periodEnd: 'date',
      epsTtm: 'double precision',
      bvps: 'double precision',
      roe: 'double precision',
      roa: 'double precision',
      debtToEquity: 'double precision',
      dividendYield: 'double precision',
      revenueGrowthYoy: 'double precision',
      profitGrowthYoy: 'double precision',
    },
    primaryKey: ['symbol'],
    recencyColumn: 'periodEnd',
  },
  readRow(row, assets) {
    const asset = assets.readAsset(row.getCell('symbol'));
    if (!asset) return 'unknownSymbol';
    return {
      symbol: asset.symbol,
      periodEnd: row.hasValue('periodEnd') ? row.readDate('periodEnd') : null,
      epsTtm: row.readOptionalNumber('epsTtm', NUMBER_TYPES.price),
      bvps: row.readOptionalNumber('bvps', NUMBER_TYPES.price),
      roe: row.readOptionalNumber('roe', NUMBER_TYPES.fraction),
      roa: row.readOptionalNumber('roa', NUMBER_TYPES.fraction),
      debtToEquity: row.readOptionalNumber('debtToEquity', NUMBER_TYPES.fraction),
      dividendYield: row.readOptionalNumber('dividendYield', NUMBER_TYPES.fraction),
      revenueGrowthYoy: row.readOptionalNumber('revenueGrowthYoy', NUMBER_TYPES.fraction),
      profitGrowthYoy: row.readOptionalNumber('profitGrowthYoy', NUMBER_TYPES.fraction),
    };
  },
};

export function importFundamentals(
  connection: ImportConnection,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  return runImport(connection, filePath, IMPORTER, options);
}
