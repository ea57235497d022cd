import type { Tables } from '../../database/tables';
import type { CsvRecord } from './csv/records';
import { createDetectors, inferFormat, readUntilConsistent, type FileFormat } from './format/fileFormat';
import { ImportError } from './ImportError';
import { RowConverter, type ImportJob } from './RowConverter';

function convertSample<Column extends string, Table extends keyof Tables>(
  converter: RowConverter<Column, Table>,
  records: readonly CsvRecord[],
): RowConverter<Column, Table> {
  for (const record of records) {
    try {
      converter.convertRecords([record]);
    } catch (error) {
      // A wrong assumption can make a valid row fail. The full pass reports the rows that are really invalid.
      if (!(error instanceof ImportError)) throw error;
    }
  }
  return converter;
}

/** Infers the format from the first batch of rows, so that nearly every file is read in one pass. */
export async function predictFormat<Column extends string, Table extends keyof Tables>(
  job: ImportJob<Column, Table>,
): Promise<FileFormat> {
  for await (const { records } of job.file.readBatches()) {
    const converter = await readUntilConsistent(inferFormat(createDetectors(job.options)), (format) =>
      convertSample(new RowConverter(job, format), records),
    );
    return converter.format;
  }
  throw new ImportError('The file has a header but no data rows.');
}
