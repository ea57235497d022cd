import Papa from 'papaparse';

import { ImportError } from '../ImportError';
import { readTextChunks } from './textChunks';

const MAX_RECORD_LENGTH = 100_000;

export interface CsvRecord {
  /** The line on which the record starts, counted from 1. */
  lineNumber: number;
  fields: string[];
}

export interface RecordBatch {
  records: CsvRecord[];
  byteOffset: number;
}

function countLineEnds(text: string): number {
  return text.includes('\n') ? text.split('\n').length - 1 : 0;
}

export function assertDecodable(text: string, firstLineNumber: number): void {
  const index = text.indexOf('\uFFFD');
  if (index === -1) return;
  const lineNumber = firstLineNumber + countLineEnds(text.slice(0, index));
  throw new ImportError(`Line ${lineNumber} has bytes that are not UTF-8. Save the file as "CSV UTF-8".`);
}

export function parseCsvText(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // Papa reads a quote after a space as text, which would split `a, "b, c"` into three fields.
  const paddedQuotePattern = new RegExp(`${delimiter} +"(?!"[^${delimiter}\n])`, 'g');
  return Papa.parse<string[]>(text.replace(paddedQuotePattern, `${delimiter}"`), { delimiter, newline: '\n' });
}

/** Streams the records of a file, without its blank rows. */
export async function* readRecordBatches(filePath: string, delimiter: string): AsyncGenerator<RecordBatch, void> {
  let lineNumber = 1;
  let pendingText = '';

  for await (const chunk of readTextChunks(filePath)) {
    const text = pendingText + chunk.text;
    assertDecodable(text, lineNumber);
    const { data: rows, errors } = parseCsvText(text, delimiter);
    const malformedRowIndex = errors.find((error) => error.code === 'InvalidQuotes')?.row;
    const hasQuotes = text.includes('"');

    const records: CsvRecord[] = [];
    let recordStart = 0;
    // The last row is incomplete or empty, so it is parsed again with the next chunk.
    for (const [rowIndex, fields] of rows.slice(0, -1).entries()) {
      if (rowIndex === malformedRowIndex) throw createQuoteError(lineNumber);
      if (fields.some((field) => field.trim() !== '')) records.push({ lineNumber, fields });
      const endLineNumber = lineNumber + 1 + (hasQuotes ? countLineEnds(fields.join('')) : 0);
      for (; lineNumber < endLineNumber; lineNumber++) recordStart = text.indexOf('\n', recordStart) + 1;
    }
    yield { records, byteOffset: chunk.byteOffset };

    pendingText = text.slice(recordStart);
    if (pendingText.length > MAX_RECORD_LENGTH) break;
  }

  if (pendingText.includes('\n')) throw createQuoteError(lineNumber);
  if (pendingText !== '') throw new ImportError(`Line ${lineNumber} is longer than ${MAX_RECORD_LENGTH} characters.`);
}

function createQuoteError(lineNumber: number): ImportError {
  return new ImportError(`Line ${lineNumber} has a quoted value that does not end with a closing quote.`);
}
