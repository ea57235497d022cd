import { describe, expect, it } from 'vitest';

import { getCandlesRoute } from '@phin/core';

import {
  CANDLE_HEADER,
  connectImportDatabase,
  countBlockedConnections,
  describeStoredCandles,
  writeCsvFile,
} from '../../../testing/importFixtures';
import { insertTestCandles } from '../../../testing/marketFixtures';
import { createTestServer } from '../../../testing/testServer';
import type { ImportConnection } from '../runImport';
import { importCandles } from './importCandles';

const STORED_ROW = 'FPT,2026-02-26,9000,9000,9000,9000,5';
const STORED_CANDLE = 'FPT 1D 2026-02-26T00:00Z 9000/9000/9000/9000/5';
const CORRECTED_ROW = 'FPT,2026-02-26,8000,8000,8000,8000,5';
const NEXT_ROW = 'FPT,2026-02-27,9100,9100,9100,9100,5';

async function importRows(connection: ImportConnection, ...rows: string[]) {
  return importCandles(connection, await writeCsvFile(CANDLE_HEADER, ...rows));
}

async function connectWithStoredRow() {
  const connection = await connectImportDatabase();
  await importRows(connection, STORED_ROW);
  return connection;
}

describe('importCandles', () => {
  it('counts inserted, updated and skipped rows', async () => {
    const connection = await connectWithStoredRow();
    const skippedRows = [
      'CFPT2609,2026-02-26,0.2,0.2,0.2,0.2,5',
      'VCB,2026-02-26,0,0,0,0,0',
      'VCB,2026-02-27,null,null,null,null,null',
    ];

    const summary = await importRows(connection, CORRECTED_ROW, NEXT_ROW, ...skippedRows);

    expect(summary).toMatchObject({
      rowCount: 5,
      insertedCount: 1,
      updatedCount: 1,
      unchangedCount: 0,
      skippedCounts: { unknownSymbol: 1, noPrice: 2 },
      unknownSymbolExamples: ['CFPT2609'],
    });
  });

  it('writes nothing when a file is imported twice', async () => {
    const connection = await connectWithStoredRow();

    expect(await importRows(connection, STORED_ROW)).toMatchObject({
      insertedCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
    });
  });

  it('lets a later row replace an earlier one', async () => {
    const connection = await connectImportDatabase();

    await importRows(connection, CORRECTED_ROW, STORED_ROW);

    expect(await describeStoredCandles(connection)).toEqual([STORED_CANDLE]);
  });

  it('imports a large first file that repeats its first row', async () => {
    const connection = await connectImportDatabase();
    const dates = Array.from({ length: 20_000 }, (_, index) => new Date(index * 86_400_000).toISOString().slice(0, 10));

    const summary = await importRows(connection, ...['1970-01-01', ...dates].map((date) => `FPT,${date},9,9,9,9,5`));

    expect(summary).toMatchObject({ insertedCount: 20_000, unchangedCount: 1 });
  });

  it('imports only the rows of --symbol from a file with a symbol column', async () => {
    const connection = await connectImportDatabase();
    const filePath = await writeCsvFile(CANDLE_HEADER, STORED_ROW, 'VCB,2026-02-26,60000,60000,60000,60000,5');

    await importCandles(connection, filePath, { symbol: 'FPT' });

    expect(await describeStoredCandles(connection)).toEqual([STORED_CANDLE]);
  });

  it('keeps the stored volume when the file has no volume column', async () => {
    const connection = await connectWithStoredRow();

    await importCandles(connection, await writeCsvFile('symbol,date,open,high,low,close', 'FPT,2026-02-26,8,8,8,8'));

    expect(await describeStoredCandles(connection)).toEqual(['FPT 1D 2026-02-26T00:00Z 8000/8000/8000/8000/5']);
  });

  it.each([
    ['the same candle', STORED_ROW, []],
    ['a newer candle', NEXT_ROW, []],
    ['a corrected candle', CORRECTED_ROW, [{ symbol: 'FPT', historyVersion: 2 }]],
    ['an older candle', 'FPT,2026-02-25,9000,9000,9000,9000,5', [{ symbol: 'FPT', historyVersion: 2 }]],
  ])('sets historyVersion after %s', async (_case, row, expectedRaisedAssets) => {
    const connection = await connectWithStoredRow();

    await importRows(connection, row);

    const query = connection.database.selectFrom('assets').select(['symbol', 'historyVersion']);
    expect(await query.where('historyVersion', '>', 1).execute()).toEqual(expectedRaisedAssets);
  });

  it('changes nothing when the last of many rows is unreadable', async () => {
    const connection = await connectWithStoredRow();
    const rows = [CORRECTED_ROW, ...Array<string>(5_000).fill(NEXT_ROW), 'FPT,2026-03-02,9000,9000,9000,#REF!,5'];

    await expect(importRows(connection, ...rows)).rejects.toThrow(
      'Line 5003, column "close": "#REF!" is not a number.',
    );
    expect(await describeStoredCandles(connection)).toEqual([STORED_CANDLE]);
  });

  it('runs two imports of one file one after the other', async () => {
    const connection = await connectImportDatabase();

    const summaries = await Promise.all([importRows(connection, STORED_ROW), importRows(connection, STORED_ROW)]);

    expect(summaries.map((summary) => summary.insertedCount).sort()).toEqual([0, 1]);
  });

  it('keeps a candle that a feed stores during the import, and imports the others', async () => {
    const connection = await connectImportDatabase();
    await importRows(connection, CORRECTED_ROW);
    const feedTransaction = await connection.database.startTransaction().execute();
    await insertTestCandles(feedTransaction, 'FPT', '1D', [
      { t: Date.parse('2026-02-27'), o: 1, h: 1, l: 1, c: 1, v: 1 },
    ]);

    const pendingImport = importRows(connection, STORED_ROW, NEXT_ROW);
    await expect.poll(() => countBlockedConnections(connection)).toBe(1);
    await feedTransaction.commit().execute();
    await pendingImport;

    expect(await describeStoredCandles(connection)).toEqual([STORED_CANDLE, 'FPT 1D 2026-02-27T00:00Z 1/1/1/1/1']);
  });

  it('makes a running server serve the new candles', async () => {
    const connection = await connectWithStoredRow();
    const { guest } = await createTestServer({ databaseUrl: connection.databaseUrl });
    const fetchCloses = async () => (await guest.callRoute(getCandlesRoute, { query: { symbol: 'FPT', tf: '1D' } })).c;
    await fetchCloses();

    await importRows(connection, NEXT_ROW);

    await expect.poll(fetchCloses).toEqual([9_000, 9_100]);
  });
});
