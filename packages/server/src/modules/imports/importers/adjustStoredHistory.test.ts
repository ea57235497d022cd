import { describe, expect, it } from 'vitest';

import { getVietnamDate, type Candle, type StoredTimeframe } from '@phin/core';

import { CANDLE_HEADER, countBlockedConnections, writeCsvFile } from '../../../testing/importFixtures';
import { createDailyCandles, createMinuteCandles, insertTestAssets } from '../../../testing/marketFixtures';
import { connectTestDatabase } from '../../../testing/testDatabase';
import { rewriteHistory } from '../../feeds/historyStore';
import { readAdjustmentFactor } from '../../market/priceAdjustment';
import { readCandleRows } from '../../market/storedCandles';
import type { ImportConnection } from '../runImport';
import { importCandles } from './importCandles';

const SPLIT_CANDLES = createDailyCandles([12_000, 13_000, 15_000]);

/** The daily candles end on Friday 2026-02-27. The minute candles are of Thursday and Friday. */
async function connectWithHistory() {
  const connection = await connectTestDatabase();
  const dailyCandles = createDailyCandles([20_000, 22_000, 24_000, 26_000, 30_000]);
  const minuteCandles = [
    ...createMinuteCandles([26_000], '2026-02-26T10:00+07:00'),
    ...createMinuteCandles([30_000], '2026-02-27T10:00+07:00'),
  ];
  await insertTestAssets(connection.database, [
    { symbol: 'FPT', dailyCandles, minuteCandles },
    { symbol: 'VCB', dailyCandles },
  ]);
  return connection;
}

async function importDailyCandles(connection: ImportConnection, candles: readonly Candle[]) {
  const rows = candles.map(({ t, o, h, l, c, v }) => ['FPT', getVietnamDate(t), o, h, l, c, v].join());
  return importCandles(connection, await writeCsvFile(CANDLE_HEADER, ...rows), { priceUnit: 'vnd' });
}

async function connectAfterImport(candles: readonly Candle[]) {
  const connection = await connectWithHistory();
  await importDailyCandles(connection, candles);
  return connection;
}

async function readCloses({ database }: ImportConnection, timeframe: StoredTimeframe = '1D', symbol = 'FPT') {
  return (await readCandleRows(database, { symbol, timeframe })).map(({ c }) => c);
}

describe('importing history after a two-for-one split', () => {
  it('rescales the older candles', async () => {
    expect(await readCloses(await connectAfterImport(SPLIT_CANDLES))).toEqual([10_000, 11_000, 12_000, 13_000, 15_000]);
  });

  it('rescales a stored candle that the file skips', async () => {
    const connection = await connectAfterImport(createDailyCandles([11_000, 12_000, 13_000, 15_000]).toSpliced(1, 1));
    expect(await readCloses(connection)).toEqual([10_000, 11_000, 12_000, 13_000, 15_000]);
  });

  it('rescales only the minute candles before the first unchanged day', async () => {
    const connection = await connectAfterImport(createDailyCandles([11_000, 12_000, 13_000, 30_000]));
    expect(await readCloses(connection, '1m')).toEqual([13_000, 30_000]);
  });

  it('halves the adjustmentFactor that drawings follow', async () => {
    const { database } = await connectAfterImport(SPLIT_CANDLES);
    expect(await readAdjustmentFactor(database, 'FPT')).toBe(0.5);
  });

  it('does not rescale another symbol', async () => {
    const connection = await connectAfterImport(SPLIT_CANDLES);
    expect(await readCloses(connection, '1D', 'VCB')).toEqual([20_000, 22_000, 24_000, 26_000, 30_000]);
  });

  it('adjusts once when the file is imported twice', async () => {
    const connection = await connectWithHistory();

    const summaries = [
      await importDailyCandles(connection, SPLIT_CANDLES),
      await importDailyCandles(connection, SPLIT_CANDLES),
    ];

    expect(summaries).toMatchObject([{ adjustedCount: 1 }, { adjustedCount: 0 }]);
  });

  it('adjusts once when a feed reports the split during the import', async () => {
    const connection = await connectWithHistory();
    const blockingTransaction = await connection.database.startTransaction().execute();
    await blockingTransaction.selectFrom('candles').selectAll().forUpdate().execute();
    const pendingImport = importDailyCandles(connection, SPLIT_CANDLES);
    await expect.poll(() => countBlockedConnections(connection)).toBe(1);

    const pendingRewrite = rewriteHistory(connection.database, {
      asset: { symbol: 'FPT', kind: 'stock' },
      timeframe: '1D',
      candles: SPLIT_CANDLES,
      range: { startTime: 0, fetchTime: 0 },
      isFinal: () => true,
    });
    await expect.poll(() => countBlockedConnections(connection)).toBe(2);
    await blockingTransaction.rollback().execute();
    await Promise.all([pendingImport, pendingRewrite]);

    expect(await readAdjustmentFactor(connection.database, 'FPT')).toBe(0.5);
  });
});

describe('importing other changes to stored history', () => {
  it.each([
    ['two corrected candles', createDailyCandles([13_000, 15_000])],
    ['prices without a common ratio', createDailyCandles([12_000, 20_000, 29_000])],
    ['prices in another unit', createDailyCandles([24, 26, 30])],
    ['adjusted prices that end before the stored ones', createDailyCandles([11_000, 12_000, 13_000], '2026-02-26')],
  ])('does not rescale the oldest candle for %s', async (_title, candles) => {
    const [oldestClose] = await readCloses(await connectAfterImport(candles));
    expect(oldestClose).toBe(20_000);
  });
});
