import { describe, expect, it } from 'vitest';

import { createDailyCandles } from '../../testing/marketFixtures';
import { createTestFeed, createTestUdfServer, type TestFeedConfig } from '../../testing/udfFixtures';
import type { CandleRequest } from './marketFeed';

const MONDAY = Date.parse('2026-03-02');
const MONDAY_SECONDS = MONDAY / 1000;
const MONDAY_CANDLE = { t: MONDAY, o: 100, h: 120, l: 90, c: 110, v: 500 };
const MONDAY_COLUMNS = { t: [MONDAY_SECONDS], o: [100], h: [120], l: [90], c: [110], v: [500] };

const REQUEST: CandleRequest = {
  asset: { symbol: 'FPT', kind: 'stock' },
  timeframe: '1D',
  startTime: Date.parse('2010-01-01'),
  endTime: Date.parse('2026-03-03'),
  priority: 'interactive',
};

/** Fetches from a server that answers every request with `body`, as `text/plain`. */
async function fetchFromBody(body: object | string, config: TestFeedConfig = {}, request: Partial<CandleRequest> = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const server = await createTestUdfServer({
    handler: (response) => response.setHeader('content-type', 'text/plain').end(text),
  });
  return createTestFeed(server, config).fetchCandles({ ...REQUEST, ...request });
}

describe('UDF history responses', () => {
  it.each([
    ['text/plain', { s: 'ok', ...MONDAY_COLUMNS }],
    ['no status', MONDAY_COLUMNS],
    ['a byte order mark', `\ufeff${JSON.stringify(MONDAY_COLUMNS)}`],
    ['numbers as strings', { t: [`${MONDAY_SECONDS}`], o: ['100'], h: ['120'], l: ['90'], c: ['110'], v: ['500'] }],
  ])('accepts %s', async (_title, body) => {
    expect(await fetchFromBody(body)).toEqual([MONDAY_CANDLE]);
  });

  it('reads a body nested under responseDataKey', async () => {
    expect(await fetchFromBody({ data: MONDAY_COLUMNS }, { responseDataKey: 'data' })).toEqual([MONDAY_CANDLE]);
  });

  it('requires only t and c', async () => {
    const candles = await fetchFromBody({ t: [MONDAY_SECONDS], c: [110] });

    expect(candles).toEqual([{ t: MONDAY, o: 110, h: 110, l: 110, c: 110, v: 0 }]);
  });

  it.each([{ s: 'no_data' }, { s: 'ok', t: [], c: [] }, { t: null, c: null }, ''])(
    'reads %j as no data',
    async (body) => {
      expect(await fetchFromBody(body)).toEqual([]);
    },
  );

  it('reads status 400 as no data', async () => {
    const server = await createTestUdfServer({ handler: (response) => response.writeHead(400).end('Bad symbol') });

    expect(await createTestFeed(server).fetchCandles(REQUEST)).toEqual([]);
  });

  it('does not back off from a feed that returns 404 for unknown symbols', async () => {
    const server = await createTestUdfServer({ handler: (response) => response.writeHead(404).end() });
    const feed = createTestFeed(server);

    for (let attempt = 0; attempt < 5; attempt++) await feed.fetchCandles(REQUEST).catch(() => undefined);

    expect(server.requests).toHaveLength(5);
  });

  it.each([
    [{ s: 'error', errmsg: 'unknown_symbol' }, 'unknown_symbol'],
    [{ t: [1, 2], c: [1] }, 'same length'],
    ['<html>Maintenance</html>', 'JSON'],
  ])('rejects %j', async (body, expectedText) => {
    await expect(fetchFromBody(body)).rejects.toThrow(expectedText);
  });

  it.each([
    ['stock', 26.55, [26_550]],
    ['stock', 0.9, [900]],
    ['index', 1250.45, [1250.45]],
    ['commodity', -37.63, [-37.63]],
    ['crypto', -1, []],
    ['stock', 0, []],
    ['stock', null, []],
  ] as const)('with priceMultiplier 1000 reads a %s close of %s as %j', async (kind, close, expectedCloses) => {
    const body = { t: [MONDAY_SECONDS], c: [close] };

    const candles = await fetchFromBody(body, { priceMultiplier: 1000 }, { asset: { symbol: 'X', kind } });

    expect(candles.map(({ c }) => c)).toEqual(expectedCloses);
  });

  it.each([
    ['stock', '2026-03-02T00:00Z', '2026-03-02'],
    ['stock', '2026-03-02T02:00Z', '2026-03-02'],
    ['index', '2026-03-01T17:00Z', '2026-03-02'],
    ['crypto', '2026-03-01T17:00Z', '2026-03-01'],
  ] as const)('dates a %s bar stamped %s as %s', async (kind, stamp, expectedDate) => {
    const candles = await fetchFromBody(
      { t: [Date.parse(stamp) / 1000], c: [1] },
      {},
      { asset: { symbol: 'X', kind } },
    );

    expect(candles).toMatchObject([{ t: Date.parse(expectedDate) }]);
  });

  it('drops a bar at endTime from a server that treats `to` as inclusive', async () => {
    expect(await fetchFromBody(MONDAY_COLUMNS, {}, { endTime: MONDAY })).toEqual([]);
  });
});

describe('UDF history requests', () => {
  it.each([
    [{}, { path: '/history', query: { symbol: 'FPT', resolution: '1D' } }],
    [{ historyPath: '/v2/bars' }, { path: '/v2/bars' }],
    [{ headers: { 'X-Key': 'secret' } }, { headers: { 'x-key': 'secret' } }],
    [{ resolutions: { '1D': 'D' } }, { query: { resolution: 'D' } }],
    [{ symbolAliases: { FPT: 'HOSE:Fpt' } }, { query: { symbol: 'HOSE:Fpt' } }],
  ])('with %j sends %j', async (config, expectedRequest) => {
    const server = await createTestUdfServer();

    await createTestFeed(server, config).fetchCandles(REQUEST);

    expect(server.requests).toMatchObject([expectedRequest]);
  });

  it('keeps the path and query of url', async () => {
    const server = await createTestUdfServer();

    await createTestFeed(server, { url: `${server.url}/udf/?key=secret` }).fetchCandles(REQUEST);

    expect(server.requests).toMatchObject([{ path: '/udf/history', query: { key: 'secret' } }]);
  });

  it.each([0, 2, -7])('pages through 2,500 bars stamped %d hours from midnight UTC', async (offsetHours) => {
    const candles = createDailyCandles(Array<number>(2_500).fill(100));
    const bars = candles.map((candle) => ({ ...candle, t: candle.t + offsetHours * 3_600_000 }));
    const server = await createTestUdfServer({ dailyBars: { FPT: bars } });

    expect(await createTestFeed(server).fetchCandles(REQUEST)).toEqual(candles);
  });

  it('ends paging when the server refuses the range before its first bar', async () => {
    const bodies = [MONDAY_COLUMNS, { s: 'error', errmsg: 'out of range' }];
    const server = await createTestUdfServer({ handler: (response) => response.end(JSON.stringify(bodies.shift())) });

    expect(await createTestFeed(server).fetchCandles(REQUEST)).toEqual([MONDAY_CANDLE]);
  });

  it('splits a long minute range into windows of minuteWindowDays', async () => {
    const server = await createTestUdfServer();
    const request = { ...REQUEST, timeframe: '1m', startTime: Date.parse('2026-02-26') } as const;

    await createTestFeed(server, { minuteWindowDays: 2 }).fetchCandles(request);

    expect(server.requests.map(({ query }) => (Number(query.to) - Number(query.from)) / 86_400)).toEqual([2, 2, 1]);
  });

  it('past maxRequestsPerSecond sends an interactive request before a queued background one', async () => {
    const server = await createTestUdfServer();
    const feed = createTestFeed(server, { maxRequestsPerSecond: 1 });

    await Promise.all([
      feed.fetchCandles({ ...REQUEST, asset: { symbol: 'AAA', kind: 'stock' }, priority: 'background' }),
      feed.fetchCandles({ ...REQUEST, asset: { symbol: 'BBB', kind: 'stock' }, priority: 'background' }),
      feed.fetchCandles(REQUEST),
    ]);

    expect(server.requests.map(({ query }) => query.symbol)).toEqual(['AAA', 'FPT', 'BBB']);
  });
});
