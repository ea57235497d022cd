import { describe, expect, it } from 'vitest';

import { createServerWithFeeds } from '../../testing/feedFixtures';
import { createDailyCandles } from '../../testing/marketFixtures';
import type { TestServer } from '../../testing/testServer';
import { createTestFeed, createTestUdfServer } from '../../testing/udfFixtures';
import { readCandleRows } from '../market/storedCandles';

async function readStoredCloses({ context }: TestServer, symbol: string) {
  return (await readCandleRows(context.database, { symbol, timeframe: '1D' })).map(({ c }) => c);
}

/** Starts a server on Monday at `time`, and waits until it has stored Friday's candle without any request. */
async function createRefreshedServer(time: string) {
  const udfServer = await createTestUdfServer({ dailyBars: { FPT: createDailyCandles([100]) } });
  const timestamp = `2026-03-02T${time}:00+07:00`;
  const server = await createServerWithFeeds([createTestFeed(udfServer)], [{ symbol: 'FPT' }], timestamp);
  await expect.poll(() => readStoredCloses(server, 'FPT')).toEqual([100]);
  return { server, udfServer };
}

describe('daily candle refresh', () => {
  it('fetches the new candle after the close', async () => {
    const { server, udfServer } = await createRefreshedServer('14:50');

    udfServer.dailyBars.FPT = createDailyCandles([100, 110], '2026-03-02');
    server.clock.setTime('2026-03-02T15:02:00+07:00');

    await expect.poll(() => readStoredCloses(server, 'FPT')).toEqual([100, 110]);
  });

  it('retries on the hour when the feed had not published the candle', async () => {
    const { server, udfServer } = await createRefreshedServer('15:30');

    udfServer.dailyBars.FPT = createDailyCandles([100, 110], '2026-03-02');
    server.clock.setTime('2026-03-02T16:00:00+07:00');

    await expect.poll(() => readStoredCloses(server, 'FPT')).toEqual([100, 110]);
  });

  it('goes on to the other assets when the feed refuses a symbol', async () => {
    const bodies = { AAA: { s: 'error' }, FPT: { t: [Date.parse('2026-02-27') / 1000], c: [100] } };
    const udfServer = await createTestUdfServer({
      handler: (response, { query }) => response.end(JSON.stringify(bodies[query.symbol as keyof typeof bodies])),
    });

    const server = await createServerWithFeeds([createTestFeed(udfServer)], [{ symbol: 'AAA' }, { symbol: 'FPT' }]);

    await expect.poll(() => server.context.market.listQuotes()).toMatchObject([{ symbol: 'FPT', last: 100 }]);
  });
});
