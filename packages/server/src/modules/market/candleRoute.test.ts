import { describe, expect, it } from 'vitest';

import { aggregateCandles, getCandlesRoute, type Candle, type Timeframe } from '@phin/core';

import {
  addTestAssets,
  createDailyCandles,
  createMinuteCandles,
  insertTestCandles,
} from '../../testing/marketFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { publishMarketDataChange } from './events';

const createCloses = (count: number) => Array.from({ length: count }, (_, index) => 1_001 + index);

const DAILY_CANDLES = createDailyCandles(createCloses(120));

/** Every minute from 08:55 to 15:04, so that an hour can hold more than 60 rows. */
const MINUTE_CANDLES = createMinuteCandles(createCloses(370), '2026-02-27T08:55+07:00');

async function createCandleServer() {
  const server = await createTestServer();
  await addTestAssets(server, [{ symbol: 'FPT', dailyCandles: DAILY_CANDLES, minuteCandles: MINUTE_CANDLES }]);
  return server;
}

async function readAllPages(
  server: TestServer,
  timeframe: Timeframe,
  limit: number,
  endTime?: number,
): Promise<Candle[]> {
  const { candles, hasMore } = await server.context.market.getCandles('FPT', { timeframe, limit, endTime });
  return hasMore ? [...(await readAllPages(server, timeframe, limit, candles[0]?.t)), ...candles] : candles;
}

describe('GET /candles', () => {
  it('returns the newest candles as ascending columns', async () => {
    const { guest } = await createCandleServer();

    const page = await guest.callRoute(getCandlesRoute, { query: { symbol: 'fpt', tf: '1D', limit: 2 } });

    expect(page).toEqual({
      t: [Date.parse('2026-02-26'), Date.parse('2026-02-27')],
      o: [1_119, 1_120],
      h: [1_119, 1_120],
      l: [1_119, 1_120],
      c: [1_119, 1_120],
      v: [1_000_000, 1_000_000],
      historyVersion: 1,
      adjustmentFactor: 1,
      hasMore: true,
    });
  });

  it.each([
    ['1m', 185, MINUTE_CANDLES],
    ['5m', 7, aggregateCandles(MINUTE_CANDLES, '5m', 'stock')],
    ['15m', 3, aggregateCandles(MINUTE_CANDLES, '15m', 'stock')],
    ['1h', 1, aggregateCandles(MINUTE_CANDLES, '1h', 'stock')],
    ['1D', 50, DAILY_CANDLES],
    ['1W', 5, aggregateCandles(DAILY_CANDLES, '1W', 'stock')],
    ['1M', 1, aggregateCandles(DAILY_CANDLES, '1M', 'stock')],
  ] as const)('pages through %s by %d without splitting a bucket', async (timeframe, limit, expectedCandles) => {
    const server = await createCandleServer();

    expect(await readAllPages(server, timeframe, limit)).toEqual(expectedCandles);
  });

  it('returns the whole bucket that contains endTime', async () => {
    const { guest } = await createCandleServer();
    const query = { symbol: 'FPT', tf: '1W', limit: 1, endTime: Date.parse('2026-02-18') } as const;

    const page = await guest.callRoute(getCandlesRoute, { query });

    expect(page).toMatchObject({ t: [Date.parse('2026-02-16')], c: [1_115], v: [5_000_000] });
  });

  it('replaces a cached page after an import', async () => {
    const { context, guest } = await createCandleServer();
    const fetchPage = () => guest.callRoute(getCandlesRoute, { query: { symbol: 'FPT', tf: '1D', limit: 1 } });
    await fetchPage();

    await insertTestCandles(context.database, 'FPT', '1D', createDailyCandles([2_000], '2026-03-02'));
    await publishMarketDataChange(context.database);

    await expect.poll(fetchPage).toMatchObject({ c: [2_000] });
  });

  it.each([
    ['symbol=XYZ&tf=1D', 'unknown_symbol'],
    ['symbol=FPT&tf=1d', 'invalid_request'],
    ['symbol=FPT&tf=1D&limit=5001', 'invalid_request'],
    ['symbol=FPT&tf=1M&endTime=1e300', 'invalid_request'],
  ])('answers ?%s with %s', async (query, expectedCode) => {
    const { app } = await createTestServer();

    expect((await app.inject(`/candles?${query}`)).json()).toMatchObject({ code: expectedCode });
  });
});
