import { truncate } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';

import { writeTestFile } from '../../../testing/importFixtures';
import { MAX_FILE_BYTES, openCsvFile } from './csvFile';

const COLUMNS = { symbol: { names: ['symbol', 'mã'] }, name: { names: ['short_name'] } } as const;

/** Returns [line number, symbol, name] per record. */
async function readRecords(content: string | Buffer) {
  const file = await openCsvFile(await writeTestFile(content), COLUMNS);
  const indexes = [...file.header.columnIndexes.values()];
  const rows = [];
  for await (const { records } of file.readBatches()) {
    rows.push(
      ...records.map(({ lineNumber, fields }) => [lineNumber, ...indexes.map((index) => fields[index]?.trim())]),
    );
  }
  return rows;
}

describe('openCsvFile', () => {
  it.each([
    ['no final line end', 'symbol,short_name\nDSN,"Đầm Sen, TP.HCM"'],
    ['a UTF-8 BOM and CRLF', '\uFEFF"symbol","short_name"\r\n"DSN","Đầm Sen, TP.HCM"\r\n'],
    ['CR line ends', 'symbol,short_name\rDSN,"Đầm Sen, TP.HCM"\r'],
    ['UTF-16 with tabs', Buffer.from('\uFEFFsymbol\tshort_name\r\nDSN\tĐầm Sen, TP.HCM\r\n', 'utf16le')],
    ['semicolons and rows of bare separators', 'symbol;short_name;\nDSN;Đầm Sen, TP.HCM;\n;;\n  \n'],
    ['a space after each separator', 'symbol, short_name\nDSN, "Đầm Sen, TP.HCM"\n'],
    ['other spellings and an extra column', 'Short Name,Note,<MÃ>\n"Đầm Sen, TP.HCM",x,DSN\n'],
  ])('reads a file with %s', async (_form, content) => {
    expect(await readRecords(content)).toEqual([[2, 'DSN', 'Đầm Sen, TP.HCM']]);
  });

  it('finds the header below a separator hint and a title', async () => {
    expect(await readRecords('sep=;\nDanh sách mã, 2026\n\nsymbol;short_name\nFPT;FPT\n')).toEqual([[5, 'FPT', 'FPT']]);
  });

  it('counts blank lines and line breaks inside quotes in line numbers', async () => {
    const rows = await readRecords('symbol,short_name\nAAA,"two\nlines"\n\nBBB,one\n');

    expect(rows.map(([lineNumber]) => lineNumber)).toEqual([2, 5]);
  });

  it('keeps characters, line ends and quoted values whole across chunks', async () => {
    const rows = await readRecords(`symbol,short_name\r\n${'A,"ệệệ\r\nĐ"\r\n'.repeat(70_000)}`);

    expect(new Set(rows.map(([, , name]) => name))).toEqual(new Set(['ệệệ\nĐ']));
    expect(rows.at(-1)?.[0]).toBe(140_000);
  });

  it.each([
    ['', 'The file is empty.'],
    ['FPT,FPT Corp\n', 'The file has no header line. Expected columns: "symbol", "short_name".'],
    ['symbol,price\n', 'Line 1: the header has no column "short_name".'],
    ['symbol,short_name,Symbol\n', 'Line 1: the header has column "symbol" twice.'],
    ['symbol,short_name\nFPT\n', 'Line 2, column "short_name": the header has 2 fields and this row has 1.'],
    ['symbol,short_name\nFPT,a,b\n', 'Line 2, column 3: the header has 2 fields and this row has 3.'],
    ['symbol,short_name\nFPT,"a\nVCB,b\n', 'Line 2 has a quoted value that does not end with a closing quote.'],
    ['symbol,short_name\nFPT,"a"b\nVCB,"c"\n', 'Line 2 has a quoted value that does not end with a closing quote.'],
  ])('refuses %j', async (content, expectedMessage) => {
    await expect(readRecords(content)).rejects.toThrow(expectedMessage);
  });

  it.each([0, 20_000])('names the line of bytes that are not UTF-8 after %i rows', async (rowCount) => {
    const content = Buffer.from(`symbol,short_name\n${'FPT,FPT\n'.repeat(rowCount)}HPG,Hòa Phát\n`, 'latin1');

    await expect(readRecords(content)).rejects.toThrow(`Line ${rowCount + 2} has bytes that are not UTF-8.`);
  });

  it('refuses an endless line', async () => {
    await expect(readRecords(`symbol,short_name\n${'x'.repeat(500_000)}`)).rejects.toThrow(
      'Line 2 is longer than 100000 characters.',
    );
  });

  it('refuses a file above 1 GB', async () => {
    const filePath = await writeTestFile('symbol,short_name\n');
    await truncate(filePath, MAX_FILE_BYTES + 1);

    await expect(openCsvFile(filePath, COLUMNS)).rejects.toThrow('has 1073741825 bytes, above the limit of 1 GB');
  });

  it('refuses a missing file', async () => {
    await expect(openCsvFile('missing.csv', COLUMNS)).rejects.toThrow('missing.csv does not exist');
  });
});
