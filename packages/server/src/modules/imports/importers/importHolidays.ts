import type { Importer, ImportOptions, ImportSummary } from '../importer';
import { createCellError } from '../ImportError';
import { runImport, type ImportConnection } from '../runImport';
import { CANDLE_COLUMNS } from './candleRow';
import { DATE_COLUMN, SYMBOL_COLUMN } from './commonColumns';

const IMPORTER: Importer<'date' | 'symbol' | 'close', 'holidays'> = {
  columns: {
    date: { names: [...DATE_COLUMN.names, 'ngày nghỉ', 'holiday'] },
    symbol: { ...SYMBOL_COLUMN, isOptional: true },
    close: { ...CANDLE_COLUMNS.c, isOptional: true },
  },
  table: { name: 'holidays', columnTypes: { date: 'date' }, primaryKey: ['date'] },
  hasFutureDates: true,
  readRow(row) {
    // A price file has a date column too, and importing it by mistake would close the market on every trading day.
    const priceCell = [row.getCell('symbol'), row.getCell('close')].find((cell) => cell.text !== '');
    if (priceCell) throw createCellError(priceCell, 'does not belong in a list of holidays');
    return { date: row.readDate('date') };
  },
};

export function importHolidays(
  connection: ImportConnection,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  return runImport(connection, filePath, IMPORTER, options);
}
