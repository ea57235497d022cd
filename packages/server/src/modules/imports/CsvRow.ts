import { stripVTControlCharacters } from 'node:util';

import { symbolSchema } from '@phin/core';

import { parseMonth } from '../../dates/parseDate';
import { parseDateTime, type ParsedDateTime } from '../../dates/parseDateTime';
import type { CsvHeader } from './csv/header';
import type { CsvRecord } from './csv/records';
import type { FileFormat, FormatDetectors } from './format/fileFormat';
import { getTradingDayStart } from './format/marketTime';
import { NUMBER_TYPES, type NumberType } from './format/numberTypes';
import { parseNumber } from './format/parseNumber';
import { convertToDong } from './format/PriceUnitDetector';
import { createCellError, type Cell } from './ImportError';

const MAX_TEXT_LENGTH = 300;
const MAX_MAGNITUDE = 1e30;
const MISSING_VALUE_PATTERN = /^(?:-{0,2}|[–—]|null|nan|none|#?n\/a)$/i;

export interface RowContext<Column extends string> {
  header: CsvHeader<Column>;
  format: FileFormat;
  detectors: FormatDetectors;
  /** Dates without a time, by their text. A daily file repeats each one for every symbol. */
  dateCache: Map<string, ParsedDateTime>;
  /** The latest accepted date, in epoch milliseconds. */
  maxTime: number;
}

function formatIsoDate(dayStart: number): string {
  return new Date(dayStart).toISOString().slice(0, 10);
}

/** Reads typed values from one record in the assumed format, and reports what each value proves to the detectors. */
export class CsvRow<Column extends string> {
  constructor(
    private readonly record: CsvRecord,
    readonly context: RowContext<Column>,
  ) {}

  /** A column that the file lacks has an empty text. */
  getCell(column: Column): Cell {
    const { lineNumber, fields } = this.record;
    const { columnIndexes, names } = this.context.header;
    const index = columnIndexes.get(column);
    if (index === undefined) return { lineNumber, columnName: column, text: '' };
    return { lineNumber, columnName: names[index] ?? column, text: fields[index]?.trim() ?? '' };
  }

  /** Returns false for an empty cell and for placeholders such as "-", "null" and "N/A". */
  hasValue(column: Column): boolean {
    return !MISSING_VALUE_PATTERN.test(this.getCell(column).text);
  }

  /** Returns NFC text on one line. */
  readText(column: Column): string {
    const cell = this.getCell(column);
    const text = stripVTControlCharacters(cell.text)
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (text === '') throw createCellError(cell, 'is not allowed');
    if (text.length > MAX_TEXT_LENGTH) throw createCellError(cell, `is longer than ${MAX_TEXT_LENGTH} characters`);
    return text;
  }

  /** Returns an identifier that the file defines, such as a new asset's symbol or a fund's code, in upper case. */
  readCode(column: Column): string {
    const result = symbolSchema.safeParse(this.readText(column).normalize('NFKC').replace(/\.$/, ''));
    if (result.success) return result.data;
    throw createCellError(this.getCell(column), result.error.issues.map((issue) => issue.message).join(' and '));
  }

  readOptionalText(column: Column): string | null {
    return this.hasValue(column) ? this.readText(column) : null;
  }

  readNumber(column: Column, type: NumberType): number {
    return this.parseNumberCell(this.getCell(column), type);
  }

  readOptionalNumber(column: Column, type: NumberType): number | null {
    return this.hasValue(column) ? this.readNumber(column, type) : null;
  }

  /** Returns whole đồng, whichever unit the file uses. */
  readStockPrice(column: Column): number {
    const cell = this.getCell(column);
    const price = this.parseNumberCell(cell, NUMBER_TYPES.stockPrice);
    if (price > 0) this.context.detectors.priceUnit.observePrice(cell, price);
    return convertToDong(price, this.context.format.priceUnit);
  }

  /** `timeColumn` holds the time of day in a file that separates it from the date. */
  readDateTime(column: Column, timeColumn?: Column): ParsedDateTime {
    const cell = this.getCell(column);
    const timeText = timeColumn === undefined ? '' : this.getCell(timeColumn).text;
    // A spreadsheet drops the leading zeros of HHmmss.
    if (timeText !== '') cell.text += ` ${timeText === '0' ? '00:00' : timeText}`;
    const { format, detectors, dateCache } = this.context;
    const cachedDate = dateCache.get(cell.text);
    if (cachedDate) return cachedDate;

    const parsed = parseDateTime(cell.text, format.dateOrder);
    if (parsed === null) throw createCellError(cell, 'is not a date');
    this.assertPlausibleDate(cell, parsed.dayStart);
    detectors.dateOrder.observeCell(cell, parsed.dateOrder);
    if (parsed.timeOfDayMs === null) dateCache.set(cell.text, parsed);
    return parsed;
  }

  /** Returns the date in Vietnam, as `YYYY-MM-DD`. */
  readDate(column: Column): string {
    return formatIsoDate(getTradingDayStart(this.readDateTime(column), 'stock'));
  }

  /** Returns the first day of the month, as `YYYY-MM-DD`. The cell may hold any date in that month. */
  readMonth(column: Column): string {
    const cell = this.getCell(column);
    const month = parseMonth(cell.text);
    if (month === null) return `${this.readDate(column).slice(0, 8)}01`;
    this.assertPlausibleDate(cell, month.dayStart);
    return formatIsoDate(month.dayStart);
  }

  private assertPlausibleDate(cell: Cell, dayStart: number): void {
    if (dayStart > this.context.maxTime) throw createCellError(cell, 'is more than a year in the future');
  }

  private parseNumberCell(cell: Cell, type: NumberType): number {
    const { header, format, detectors } = this.context;
    const parsed = parseNumber(cell.text, format.decimalMark, type.suffixes);
    if (parsed === null) throw createCellError(cell, 'is not a number');
    if (Math.abs(parsed.value) > MAX_MAGNITUDE) throw createCellError(cell, 'is too large');
    if (parsed.value < 0 && !type.isSigned) throw createCellError(cell, 'is negative');

    // Commas between fields suggest a decimal point, which resolves "1,234" shares and a ratio of "1.234".
    const isResolvedByDelimiter =
      parsed.decimalMark === 'ambiguous' && header.delimiter === ',' && cell.text.includes(type.isWhole ? ',' : '.');
    if (!isResolvedByDelimiter) detectors.decimalMark.observeCell(cell, parsed.decimalMark);
    return parsed.value;
  }
}
