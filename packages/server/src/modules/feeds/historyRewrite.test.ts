import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createOnDemandServer, readCloses } from '../../testing/feedFixtures';
import { createDailyCandles, createMinuteCandles } from '../../testing/marketFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createTestUdfServer } from '../../testing/udfFixtures';
import { listDrawings, mergeDrawings } from '../sync/drawings';

const OLD_MINUTE = '2025-01-06T10:00+07:00';
const RECENT_MINUTE = '2026-02-27T10:00+07:00';

/** The database holds one daily and one minute candle that are older than the feed's. The feed then rewrites its own. */
async function createRewrittenHistory(dailyCloses: number[], minuteClose = 30_000) {
  const recentMinutes = createMinuteCandles([30_000], RECENT_MINUTE);
  const udfServer = await createTestUdfServer({
    dailyBars: { FPT: createDailyCandles([20_000, 24_000, 30_000]) },
    minuteBars: { FPT: recentMinutes },
  });
  const server = await createOnDemandServer(udfServer, {
    symbol: 'FPT',
    dailyCandles: createDailyCandles([10_000, 20_000, 24_000, 30_000]),
    minuteCandles: [...createMinuteCandles([8_000], OLD_MINUTE), ...recentMinutes],
  });
  await readCloses(server, '1D');

  udfServer.dailyBars.FPT = createDailyCandles(dailyCloses);
  udfServer.minuteBars.FPT = createMinuteCandles([minuteClose], RECENT_MINUTE);
  server.clock.advanceTime(60_000);
  return server;
}

const createSplitHistory = () => createRewrittenHistory([10_000, 12_000, 15_000], 15_000);

/** Draws a line at 30,000, and returns a function that reads its price. */
async function drawHorizontalLine(server: TestServer) {
  const chartKey = { userId: (await createTestUser(server)).id, symbol: 'FPT' };
  const t = '2026-02-27T00:00:00Z';
  await mergeDrawings(server.context, chartKey, [
    { id: randomUUID(), type: 'hline', points: [{ t, price: 30_000 }], color: '#529eff', updatedAt: t },
  ]);
  return async () => (await listDrawings(server.context.database, chartKey))[0]?.points[0]?.price;
}

describe('a two-for-one split', () => {
  it('overwrites the overlap and rescales the older candles', async () => {
    expect(await readCloses(await createSplitHistory(), '1D')).toEqual([5_000, 10_000, 12_000, 15_000]);
  });

  it('raises historyVersion', async () => {
    const { context } = await createSplitHistory();

    expect(await context.market.getCandles('FPT', { timeframe: '1D', limit: 1 })).toMatchObject({ historyVersion: 2 });
  });

  it('rescales the minute candles once', async () => {
    expect(await readCloses(await createSplitHistory(), '1m')).toEqual([4_000, 15_000]);
  });

  it('rescales drawings once when two instances detect it in both timeframes', async () => {
    const server = await createSplitHistory();
    const { databaseUrl, marketFeeds } = server.context;
    const secondServer = await createTestServer({ databaseUrl, marketFeeds, clock: server.clock });
    const readLinePrice = await drawHorizontalLine(server);

    await Promise.all([readCloses(server, '1D'), readCloses(secondServer, '1D'), readCloses(secondServer, '1m')]);

    expect(await readLinePrice()).toBe(15_000);
  });
});

describe('a corrected candle', () => {
  it('is overwritten without rescaling the older candles', async () => {
    const server = await createRewrittenHistory([20_000, 25_000, 30_000]);

    expect(await readCloses(server, '1D')).toEqual([10_000, 20_000, 25_000, 30_000]);
  });
});

describe('a feed in thousands without priceMultiplier', () => {
  it('leaves the stored candles unchanged', async () => {
    const server = await createRewrittenHistory([20, 24, 30]);

    expect(await readCloses(server, '1D')).toEqual([10_000, 20_000, 24_000, 30_000]);
  });
});
