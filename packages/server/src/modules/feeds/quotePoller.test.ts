import { describe, expect, it } from 'vitest';

import { listQuotesRoute } from '@phin/core';

import { createServerWithFeeds, getQuoteFreshness, waitForLastPrice } from '../../testing/feedFixtures';
import { addTestAssets, createDailyCandles } from '../../testing/marketFixtures';
import { createTestClock } from '../../testing/testClock';
import { createTestServer } from '../../testing/testServer';
import { createTestFeed, createTestUdfServer, type TestFeedConfig } from '../../testing/udfFixtures';
import type { UdfServer } from '../../testing/udfServer';
import { createQuotePoller } from './quotePoller';

const FAULTS: [string, UdfServer['handler'], TestFeedConfig][] = [
  ['hangs', () => undefined, { requestTimeoutSeconds: 2 }],
  ['fails', (response) => response.writeHead(503).end(), {}],
  ['drops connections', (response) => response.destroy(), {}],
  ['sends HTML', (response) => response.end('<html>\0'), {}],
  ['freezes', undefined, {}],
];

const listPolledSymbols = ({ requests }: UdfServer) => requests.flatMap(({ query }) => query.symbols ?? []);

/** Polls do not overlap, so a second request proves that the first poll has ended. */
async function waitForCompletePoll(udfServer: UdfServer) {
  udfServer.requests = [];
  await expect.poll(() => listPolledSymbols(udfServer).length).toBeGreaterThan(1);
}

async function createPollingServer(config?: TestFeedConfig) {
  const udfServer = await createTestUdfServer({ quotes: { FPT: { lp: 47_940, ch: 940 } } });
  const feed = createTestFeed(udfServer, config);
  const server = await createServerWithFeeds([feed], [{ symbol: 'FPT' }]);
  await waitForLastPrice(server, 'FPT', 47_940);
  return { server, udfServer };
}

/** Polls twice on a Saturday, with one request per symbol, of which FPT's fails. */
async function pollPartlyFailingFeed() {
  const udfServer = await createTestUdfServer({
    handler: (response, { query }) =>
      response.writeHead(query.symbols === 'FPT' ? 500 : 200).end('{"d":[{"n":"VCB","v":{"lp":60000}}]}'),
  });
  const server = await createTestServer({ clock: createTestClock('2026-03-07T10:00:00+07:00') });
  await addTestAssets(server, [{ symbol: 'FPT' }, { symbol: 'VCB' }]);
  const pollQuotes = createQuotePoller(server.context, createTestFeed(udfServer, { symbolsPerRequest: 1 }));
  await pollQuotes(new AbortController().signal);
  await pollQuotes(new AbortController().signal);
  return { server, udfServer };
}

describe('quote polling', () => {
  it("serves the feed's quote as of the poll", async () => {
    const { server } = await createPollingServer();

    expect(await server.guest.callRoute(listQuotesRoute)).toMatchObject({
      quotes: [{ symbol: 'FPT', changePct: 2, ceilingPrice: 50_200, asOf: '2026-03-02T03:00:00.000Z' }],
    });
  });

  it('derives quotes from daily bars when the feed has no /quotes', async () => {
    const udfServer = await createTestUdfServer({ dailyBars: { FPT: createDailyCandles([100, 110], '2026-03-02') } });

    const server = await createServerWithFeeds([createTestFeed(udfServer, { hasQuotes: false })], [{ symbol: 'FPT' }]);

    await expect
      .poll(() => server.context.market.findQuote('FPT'))
      .toMatchObject({ last: 110, change: 10, asOf: '2026-03-02T03:00:00.000Z' });
  });

  it('outside a session polls stocks once and crypto every time', async () => {
    const udfServer = await createTestUdfServer({ quotes: { 'BTC-USD': { lp: 64_000 } } });
    const server = await createTestServer({ clock: createTestClock('2026-03-07T10:00:00+07:00') });
    await addTestAssets(server, [{ symbol: 'FPT' }, { symbol: 'BTC-USD', kind: 'crypto' }]);
    const pollQuotes = createQuotePoller(server.context, createTestFeed(udfServer, { kinds: ['stock', 'crypto'] }));

    await pollQuotes(new AbortController().signal);
    await pollQuotes(new AbortController().signal);

    expect(listPolledSymbols(udfServer)).toEqual(['FPT,BTC-USD', 'BTC-USD']);
  });

  it("shares the leader's quotes with a second instance that does not poll", async () => {
    const { server, udfServer } = await createPollingServer();
    const marketFeeds = [createTestFeed(udfServer, { headers: { 'x-instance': 'second' } })];
    const secondServer = await createTestServer({ databaseUrl: server.context.databaseUrl, marketFeeds });

    udfServer.quotes.FPT = { lp: 48_000 };
    await waitForLastPrice(secondServer, 'FPT', 48_000);

    expect(udfServer.requests.filter(({ headers }) => headers['x-instance'])).toEqual([]);
  });

  it('reports the age of the last price change as a metric', async () => {
    const { server } = await createPollingServer();

    server.clock.advanceTime(90_000);

    expect(await server.context.metrics.metrics()).toMatch(/^phin_market_feed_age_seconds\{feed=".+"\} 90$/m);
  });
});

describe('a partly failed poll', () => {
  it('publishes the quotes of the requests that succeeded', async () => {
    const { server } = await pollPartlyFailingFeed();

    await expect.poll(() => server.context.market.findQuote('VCB')?.last).toBe(60_000);
  });

  it('repeats only the failed request outside a session', async () => {
    const { udfServer } = await pollPartlyFailingFeed();

    expect(listPolledSymbols(udfServer).sort()).toEqual(['FPT', 'FPT', 'VCB']);
  });

  it('is logged once', async () => {
    const { server } = await pollPartlyFailingFeed();

    expect(server.logLines.filter((line) => line.includes('Market feed failed'))).toHaveLength(1);
  });
});

describe('feed faults', () => {
  it.each(FAULTS)('labels the last quote Stale when the feed %s', async (_title, handler, config) => {
    const { server, udfServer } = await createPollingServer(config);

    udfServer.handler = handler;
    server.clock.setTime('2026-03-02T10:06:00+07:00');
    await waitForCompletePoll(udfServer);

    expect(getQuoteFreshness(server, 'FPT')).toBe('stale');
  });

  it.each(FAULTS)('returns to Live once the feed no longer %s', async (_title, handler, config) => {
    const { server, udfServer } = await createPollingServer(config);
    udfServer.handler = handler;
    server.clock.setTime('2026-03-02T10:06:00+07:00');
    await waitForCompletePoll(udfServer);

    udfServer.handler = undefined;
    udfServer.quotes.FPT = { lp: 48_000 };

    await expect.poll(() => getQuoteFreshness(server, 'FPT')).toBe('live');
  });

  it('keeps a frozen feed Stale across a restart', async () => {
    const { server, udfServer } = await createPollingServer();
    const { databaseUrl, marketFeeds } = server.context;
    await server.app.close();

    const clock = createTestClock('2026-03-02T10:06:00+07:00');
    const restartedServer = await createTestServer({ databaseUrl, marketFeeds, clock });
    await waitForCompletePoll(udfServer);

    expect(getQuoteFreshness(restartedServer, 'FPT')).toBe('stale');
  });

  it('keeps polling one feed while another hangs', async () => {
    const hangingServer = await createTestUdfServer({ handler: () => undefined });
    const cryptoServer = await createTestUdfServer({ quotes: { 'BTC-USD': { lp: 64_000 } } });
    const feeds = [createTestFeed(hangingServer), createTestFeed(cryptoServer, { kinds: ['crypto'] })];

    const server = await createServerWithFeeds(feeds, [{ symbol: 'FPT' }, { symbol: 'BTC-USD', kind: 'crypto' }]);

    await expect.poll(() => getQuoteFreshness(server, 'BTC-USD')).toBe('live');
  });
});
