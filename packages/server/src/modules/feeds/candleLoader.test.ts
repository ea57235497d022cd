import { describe, expect, it } from 'vitest';

import { getCandlesRoute, type Timeframe } from '@phin/core';

import { createOnDemandServer, readCloses } from '../../testing/feedFixtures';
import { createDailyCandles, createMinuteCandles, type TestAsset } from '../../testing/marketFixtures';
import type { TestServer } from '../../testing/testServer';
import { createTestUdfServer } from '../../testing/udfFixtures';
import type { UdfServer } from '../../testing/udfServer';

const STORED_ASSET = { symbol: 'FPT', dailyCandles: createDailyCandles([100, 110]) };

const MINUTE_BARS = [
  ...createMinuteCandles([80, 81], '2026-01-20T10:00+07:00'),
  ...createMinuteCandles([100, 101, 102], '2026-03-02T09:58+07:00'),
];

function fetchPage({ guest }: TestServer, tf: Timeframe) {
  return guest.callRoute(getCandlesRoute, { query: { symbol: 'FPT', tf } });
}

describe('daily history on demand', () => {
  it('fetches the history that is not stored yet', async () => {
    const udfServer = await createTestUdfServer({ dailyBars: { FPT: createDailyCandles([100, 110]) } });
    const server = await createOnDemandServer(udfServer, { symbol: 'FPT' });

    expect(await fetchPage(server, '1D')).toMatchObject({ c: [100, 110], hasMore: false });
  });

  it('sends one request for concurrent and repeated queries', async () => {
    const udfServer = await createTestUdfServer();
    const server = await createOnDemandServer(udfServer, STORED_ASSET);

    await Promise.all([readCloses(server, '1D'), readCloses(server, '1W'), readCloses(server, '1M')]);
    await readCloses(server, '1D');

    expect(udfServer.requests).toHaveLength(1);
  });

  it("updates today's unfinished candle without raising historyVersion", async () => {
    const udfServer = await createTestUdfServer({ dailyBars: { FPT: createDailyCandles([100, 110], '2026-03-02') } });
    const server = await createOnDemandServer(udfServer, { symbol: 'FPT' });
    await fetchPage(server, '1D');

    udfServer.dailyBars.FPT = createDailyCandles([100, 115, 120], '2026-03-03');
    server.clock.setTime('2026-03-03T10:00:00+07:00');

    expect(await fetchPage(server, '1D')).toMatchObject({ c: [100, 115, 120], historyVersion: 1 });
  });

  it.each<[string, UdfServer['handler']]>([
    ['has no data', undefined],
    ['fails', (response) => response.writeHead(500).end()],
    ['sends malformed JSON', (response) => response.end('{"t":')],
  ])('serves the stored candles when the feed %s', async (_title, handler) => {
    const server = await createOnDemandServer(await createTestUdfServer({ handler }), STORED_ASSET);

    expect(await fetchPage(server, '1D')).toMatchObject({ c: [100, 110] });
  });

  it.each<[boolean, string, UdfServer['handler']]>([
    [false, 'has no data', undefined],
    [false, 'does not know the symbol', (response) => response.end('{"s":"error"}')],
    [true, 'fails', (response) => response.writeHead(500).end()],
  ])('returns an empty page with hasMore %s when the feed %s', async (hasMore, _title, handler) => {
    const server = await createOnDemandServer(await createTestUdfServer({ handler }), { symbol: 'FPT' });

    expect(await fetchPage(server, '1D')).toMatchObject({ c: [], hasMore });
  });
});

describe('daily history while the feed hangs', () => {
  async function createServerWithHangingFeed(asset: TestAsset) {
    const historyWaitMs = 1;
    return createOnDemandServer(await createTestUdfServer({ handler: () => undefined }), asset, historyWaitMs);
  }

  it('serves the stored candles', async () => {
    expect(await fetchPage(await createServerWithHangingFeed(STORED_ASSET), '1D')).toMatchObject({ c: [100, 110] });
  });

  it('returns an empty page with hasMore when none are stored', async () => {
    const server = await createServerWithHangingFeed({ symbol: 'FPT' });
    expect(await fetchPage(server, '1D')).toMatchObject({ c: [], hasMore: true });
  });

  it('reports the end of a fully fetched history', async () => {
    const server = await createServerWithHangingFeed(STORED_ASSET);
    const range = { symbol: 'FPT', timeframe: '1D', startTime: 0, fetchTime: 0 } as const;
    await server.context.database.insertInto('fetchedRanges').values(range).execute();

    expect(await fetchPage(server, '1D')).toMatchObject({ hasMore: false });
  });
});

describe('minute history on demand', () => {
  it('fetches only the newest days when they satisfy the query', async () => {
    const udfServer = await createTestUdfServer({ minuteBars: { FPT: MINUTE_BARS } });
    const { context } = await createOnDemandServer(udfServer, { symbol: 'FPT' });

    await context.market.getCandles('FPT', { timeframe: '1m', limit: 2 });

    expect(await context.database.selectFrom('candles').select('c').execute()).toHaveLength(3);
  });

  it('goes back across days without bars', async () => {
    const udfServer = await createTestUdfServer({ minuteBars: { FPT: MINUTE_BARS } });
    const server = await createOnDemandServer(udfServer, { symbol: 'FPT' });

    expect(await fetchPage(server, '1h')).toMatchObject({ c: [81, 101, 102], hasMore: false });
  });

  it('fills the gap since the previous fetch', async () => {
    const udfServer = await createTestUdfServer({ minuteBars: { FPT: MINUTE_BARS } });
    const server = await createOnDemandServer(udfServer, { symbol: 'FPT' });
    await readCloses(server, '1m');

    udfServer.minuteBars.FPT = [
      ...MINUTE_BARS,
      ...createMinuteCandles([110], '2026-03-10T10:00+07:00'),
      ...createMinuteCandles([120], '2026-03-30T10:00+07:00'),
    ];
    server.clock.setTime('2026-03-30T11:00:00+07:00');

    expect(await readCloses(server, '1m', 3)).toEqual([102, 110, 120]);
  });
});
