import { millisecondsInDay } from 'date-fns/constants';

import { systemClock } from '../../clock';
import type { Tables } from '../../database/tables';
import type { AssetLookup } from './AssetLookup';
import type { CsvFile } from './csv/csvFile';
import type { CsvRecord } from './csv/records';
import { CsvRow, type RowContext } from './CsvRow';
import { createDetectors, type FileFormat, type FormatDetectors } from './format/fileFormat';
import type { Importer, ImportOptions, SkipReason } from './importer';
import { CopyWriter } from './storage/CopyWriter';
import { listColumnTypes } from './storage/targetTable';

const MAX_FUTURE_MS = 366 * millisecondsInDay;

export interface ImportJob<Column extends string, Table extends keyof Tables> {
  importer: Importer<Column, Table>;
  file: CsvFile<Column>;
  assets: AssetLookup;
  options: ImportOptions;
}

/** Converts the records of one pass over a file to the input of COPY, and counts them. */
export class RowConverter<Column extends string, Table extends keyof Tables> {
  rowCount = 0;
  convertedCount = 0;
  readonly skippedCounts: Record<SkipReason, number> = { unknownSymbol: 0, otherSymbol: 0, noPrice: 0 };
  readonly detectors: FormatDetectors;
  private readonly context: RowContext<Column>;
  private readonly writer = new CopyWriter();

  constructor(
    private readonly job: ImportJob<Column, Table>,
    readonly format: FileFormat,
  ) {
    this.detectors = createDetectors(job.options);
    const maxTime = job.importer.hasFutureDates ? Infinity : systemClock.getTime() + MAX_FUTURE_MS;
    this.context = { header: job.file.header, format, detectors: this.detectors, dateCache: new Map(), maxTime };
  }

  convertRecords(records: readonly CsvRecord[]): Buffer {
    const { importer, assets } = this.job;
    const columnTypes = listColumnTypes(importer.table);
    for (const record of records) {
      const tableRow = importer.readRow(new CsvRow(record, this.context), assets);
      if (typeof tableRow === 'string') {
        this.skippedCounts[tableRow]++;
        continue;
      }
      this.writer.startRow(columnTypes.length);
      for (const { column, type } of columnTypes) this.writer.writeField(type, tableRow[column]);
      this.convertedCount++;
    }
    this.rowCount += records.length;
    return this.writer.takeBytes();
  }

  async *convertFile(): AsyncGenerator<Buffer, void> {
    const { file, options } = this.job;
    for await (const { records, byteOffset } of file.readBatches()) {
      yield this.convertRecords(records);
      options.onProgress?.({ stage: 'reading', byteOffset, byteCount: file.byteCount });
    }
  }
}
