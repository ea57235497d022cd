import { access, constants, stat } from 'node:fs/promises';

import { ImportError } from '../ImportError';
import { findHeader, type ColumnDefinitions, type CsvHeader } from './header';
import { readRecordBatches, type CsvRecord, type RecordBatch } from './records';
import { readTextChunks } from './textChunks';

export const MAX_FILE_BYTES = 1024 ** 3;

export interface CsvFile<Column extends string> {
  header: CsvHeader<Column>;
  byteCount: number;
  /** Streams the records below the header. Each call starts from the beginning of the file. */
  readBatches(): AsyncGenerator<RecordBatch, void>;
}

async function getFileSize(filePath: string): Promise<number> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new ImportError(`${filePath} does not exist or is not a regular file.`);
  await access(filePath, constants.R_OK).catch(() => {
    throw new ImportError(`${filePath} is not readable by this user.`);
  });
  if (stats.size > MAX_FILE_BYTES) {
    throw new ImportError(`The file has ${stats.size} bytes, above the limit of 1 GB. Split it into smaller files.`);
  }
  return stats.size;
}

async function readLeadingText(filePath: string): Promise<string> {
  for await (const { text } of readTextChunks(filePath)) return text;
  return '';
}

/** A missing or surplus field would shift the values after it into the wrong columns. */
function assertFieldCount({ lineNumber, fields }: CsvRecord, names: readonly string[]): void {
  if (fields.length === names.length) return;
  const isTooShort = fields.length < names.length;
  if (!isTooShort && fields.slice(names.length).join('').trim() === '') return;
  const column = isTooShort ? JSON.stringify(names[fields.length]) : names.length + 1;
  throw new ImportError(
    `Line ${lineNumber}, column ${column}: the header has ${names.length} fields and this row has ${fields.length}.`,
  );
}

export async function openCsvFile<Column extends string>(
  filePath: string,
  definitions: ColumnDefinitions<Column>,
): Promise<CsvFile<Column>> {
  const byteCount = await getFileSize(filePath);
  const header = findHeader(await readLeadingText(filePath), definitions);
  return {
    header,
    byteCount,
    async *readBatches() {
      for await (const batch of readRecordBatches(filePath, header.delimiter)) {
        const records = batch.records.filter((record) => record.lineNumber > header.lineNumber);
        for (const record of records) assertFieldCount(record, header.names);
        if (records.length > 0) yield { ...batch, records };
      }
    },
  };
}
