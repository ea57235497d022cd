import { millisecondsInDay } from 'date-fns/constants';

export type ColumnType = 'text' | 'date' | 'bigint' | 'double precision';

/** The signature, flags and extension length of COPY's binary format, and its end marker. */
export const COPY_HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
export const COPY_TRAILER = Buffer.from([0xff, 0xff]);

const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
const NULL_FIELD_LENGTH = -1;
/** Exceeds any row, since `CsvRow` limits the length of a text. */
const MAX_ROW_BYTES = 16 * 1024;

/** Encodes rows in COPY's binary format, which avoids formatting each number here and parsing it in PostgreSQL. */
export class CopyWriter {
  private buffer = Buffer.alloc(2 * MAX_ROW_BYTES);
  /** Writes a number several times faster than the methods of `buffer`. */
  private view = new DataView(this.buffer.buffer);
  private offset = 0;

  startRow(fieldCount: number): void {
    if (this.offset + MAX_ROW_BYTES > this.buffer.length) {
      this.buffer = Buffer.alloc(2 * this.buffer.length, this.buffer);
      this.view = new DataView(this.buffer.buffer);
    }
    this.view.setInt16(this.offset, fieldCount);
    this.offset += Int16Array.BYTES_PER_ELEMENT;
  }

  /** `value` is a string, a number or null. A `date` is written `YYYY-MM-DD`. */
  writeField(type: ColumnType, value: unknown): void {
    const valueOffset = this.offset + Int32Array.BYTES_PER_ELEMENT;
    const byteCount = value === null ? 0 : this.writeValue(type, value, valueOffset);
    this.view.setInt32(this.offset, value === null ? NULL_FIELD_LENGTH : byteCount);
    this.offset = valueOffset + byteCount;
  }

  /** Returns the bytes that were written since the previous call. */
  takeBytes(): Buffer {
    const bytes = Buffer.from(this.buffer.subarray(0, this.offset));
    this.offset = 0;
    return bytes;
  }

  /** Returns the number of bytes written. */
  private writeValue(type: ColumnType, value: unknown, offset: number): number {
    switch (type) {
      case 'double precision':
        this.view.setFloat64(offset, Number(value));
        return 8;
      case 'text':
        return this.buffer.write(String(value), offset);
      case 'bigint':
        this.view.setBigInt64(offset, BigInt(Number(value)));
        return 8;
      case 'date':
        this.view.setInt32(offset, (Date.parse(String(value)) - POSTGRES_EPOCH) / millisecondsInDay);
        return 4;
    }
  }
}
