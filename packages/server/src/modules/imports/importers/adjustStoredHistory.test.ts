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

async function importFile(connection: ImportConnection, candles: readonly Candle[], formatTime: (t: number) => string) {
  const rows = candles.map(({ t, o, h, l, c, v }) => ['FPT', formatTime(t), o, h, l, c, v].join());
  return importCandles(connection, await writeCsvFile(CANDLE_HEADER, ...rows), { priceUnit: 'vnd' });
}

function importDailyCandles(connection: ImportConnection, candles: readonly Candle[]) {
  return importFile(connection, candles, getVietnamDate);
}

function importMinuteCandles(connection: ImportConnection, candles: readonly Candle[]) {
  return importFile(connection, candles, (t) => new Date(t).toISOString());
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

describe('importing a split history in several files', () => {
  const storedCloses = [20_000, 22_000, 24_000, 26_000, 28_000, 30_000, 32_000, 34_000, 36_000];
  const splitCloses = [10_000, 11_000, 12_000, 13_000, 14_000, 15_000, 16_000, 17_000, 18_000];
  const splitCandles = createDailyCandles(splitCloses);
  const files = { oldest: splitCandles.slice(0, 3), middle: splitCandles.slice(3, 6), newest: splitCandles.slice(6) };

  async function connectAfterImports(...candleFiles: Candle[][]) {
    const connection = await connectTestDatabase();
    await insertTestAssets(connection.database, [{ symbol: 'FPT', dailyCandles: createDailyCandles(storedCloses) }]);
    for (const candles of candleFiles) await importDailyCandles(connection, candles);
    return connection;
  }

  it.each([
    ['oldest', 'middle', 'newest'],
    ['middle', 'newest', 'oldest'],
    ['oldest', 'newest', 'middle'],
    ['newest', 'middle', 'oldest'],
  ] as const)('adjusts each candle once in the order %s, %s, %s', async (...fileNames) => {
    const connection = await connectAfterImports(...fileNames.map((fileName) => files[fileName]));
    expect(await readCloses(connection)).toEqual(splitCloses);
  });

  it('rescales the candles of every file at the next split', async () => {
    const nextSplitFile = createDailyCandles([8_000, 8_500, 9_000]);
    const connection = await connectAfterImports(files.oldest, files.newest, nextSplitFile);
    expect(await readCloses(connection)).toEqual([5_000, 5_500, 6_000, 6_500, 7_000, 7_500, 8_000, 8_500, 9_000]);
  });

  it('adjusts minute candles once when their file precedes the daily one', async () => {
    const connection = await connectTestDatabase();
    const dailyCandles = createDailyCandles(storedCloses);
    const minuteCandles = createMinuteCandles([35_400, 35_600, 35_800, 36_000], '2026-02-27T10:00+07:00');
    await insertTestAssets(connection.database, [{ symbol: 'FPT', dailyCandles, minuteCandles }]);

    await importMinuteCandles(connection, createMinuteCandles([17_800, 17_900, 18_000], '2026-02-27T10:01+07:00'));
    await importDailyCandles(connection, files.newest);

    expect(await readCloses(connection, '1m')).toEqual([17_700, 17_800, 17_900, 18_000]);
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
