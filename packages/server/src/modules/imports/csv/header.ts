import { ImportError, quoteText } from '../ImportError';
import { assertDecodable, parseCsvText } from './records';

const DELIMITERS = [',', ';', '\t', '|'];

/** Titles and export details may precede the header. */
const MAX_HEADER_LINE_NUMBER = 30;

export interface ColumnDefinition {
  /** Accepted header names, in order of preference. Case, spaces and punctuation are ignored. */
  names: readonly [string, ...string[]];
  isOptional?: boolean;
}

export type ColumnDefinitions<Column extends string> = Readonly<Record<Column, ColumnDefinition>>;

export interface CsvHeader<Column extends string> {
  lineNumber: number;
  delimiter: string;
  /** As written, without the unnamed columns at the end. */
  names: string[];
  columnIndexes: ReadonlyMap<Column, number>;
}

function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function listColumns<Column extends string>(definitions: ColumnDefinitions<Column>): Column[] {
  return Object.keys(definitions) as Column[];
}

/** A header name goes to the first column of `definitions` that accepts it. */
function matchColumns<Column extends string>(
  names: readonly string[],
  definitions: ColumnDefinitions<Column>,
): Map<Column, number> {
  const availableNames = names.map(normalizeName);
  const columnIndexes = new Map<Column, number>();
  for (const column of listColumns(definitions)) {
    const indexes = definitions[column].names.map((name) => availableNames.indexOf(normalizeName(name)));
    const columnIndex = indexes.find((index) => index !== -1);
    if (columnIndex === undefined) continue;
    columnIndexes.set(column, columnIndex);
    availableNames[columnIndex] = '';
  }
  return columnIndexes;
}

function validateHeader<Column extends string>(
  { lineNumber, names, columnIndexes }: CsvHeader<Column>,
  definitions: ColumnDefinitions<Column>,
): void {
  const missingNames = listColumns(definitions)
    .filter((column) => !definitions[column].isOptional && !columnIndexes.has(column))
    .map((column) => quoteText(definitions[column].names[0]))
    .join(', ');
  if (columnIndexes.size === 0) {
    throw new ImportError(`The file has no header line. Expected columns: ${missingNames}.`);
  }
  if (missingNames !== '') throw new ImportError(`Line ${lineNumber}: the header has no column ${missingNames}.`);

  const normalizedNames = names.map(normalizeName);
  for (const index of columnIndexes.values()) {
    if (normalizedNames.includes(normalizedNames[index] ?? '', index + 1)) {
      throw new ImportError(`Line ${lineNumber}: the header has column ${quoteText(names[index] ?? '')} twice.`);
    }
  }
}

/** Finds the line and delimiter at the start of a file that name the most columns of `definitions`. */
export function findHeader<Column extends string>(
  leadingText: string,
  definitions: ColumnDefinitions<Column>,
): CsvHeader<Column> {
  if (leadingText.trim() === '') throw new ImportError('The file is empty.');
  assertDecodable(leadingText, 1);

  let header: CsvHeader<Column> = { lineNumber: 1, delimiter: ',', names: [], columnIndexes: new Map() };
  for (const [lineIndex, line] of leadingText.split('\n', MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const fields = (parseCsvText(line, delimiter).data[0] ?? []).map((field) => field.trim());
      const names = fields.slice(0, fields.findLastIndex((field) => field !== '') + 1);
      const columnIndexes = matchColumns(names, definitions);
      if (columnIndexes.size > header.columnIndexes.size) {
        header = { lineNumber: lineIndex + 1, delimiter, names, columnIndexes };
      }
    }
  }
  validateHeader(header, definitions);
  return header;
}
