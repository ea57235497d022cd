import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';

import { listAssetsRoute, listHolidaysRoute, listQuotesRoute } from '@phin/core';

import { addTestAssets, createDailyCandles, insertTestAssets, publishTestQuotes } from '../../testing/marketFixtures';
import { createTestServer } from '../../testing/testServer';
import { publishMarketDataChange } from './events';

async function createMarketServer() {
  const server = await createTestServer();
  await addTestAssets(server, [
    { symbol: 'FPT', dailyCandles: createDailyCandles([46_000, 47_000, 47_940]) },
    { symbol: 'VCB', dailyCandles: createDailyCandles([60_000, 61_000]) },
    { symbol: 'OLD', dailyCandles: createDailyCandles([500, 400]), delistedAt: new Date(0) },
  ]);
  return server;
}

describe('GET /assets', () => {
  it('returns the listed assets with their reference prices', async () => {
    const { guest } = await createMarketServer();

    const { assets } = listAssetsRoute.response.parse(await guest.callRoute(listAssetsRoute));

    expect(assets).toMatchObject([
      { symbol: 'FPT', referencePrice: 47_000 },
      { symbol: 'VCB', referencePrice: 60_000 },
    ]);
  });

  it('serves imported assets without a restart', async () => {
    const { context, guest } = await createTestServer();
    await guest.callRoute(listAssetsRoute);

    await insertTestAssets(context.database, [{ symbol: 'HPG' }]);
    await publishMarketDataChange(context.database);

    await expect.poll(() => guest.callRoute(listAssetsRoute)).toMatchObject({ assets: [{ symbol: 'HPG' }] });
  });
});

describe('GET /quotes', () => {
  it('returns a quote per listed asset from its last two daily candles', async () => {
    const { guest } = await createMarketServer();

    const { quotes } = listQuotesRoute.response.parse(await guest.callRoute(listQuotesRoute));

    expect(quotes).toMatchObject([
      { symbol: 'FPT', last: 47_940, change: 940 },
      { symbol: 'VCB', last: 61_000, change: 1_000 },
    ]);
  });

  it('filters by symbols, ignoring case, spaces, repetitions and unknown symbols', async () => {
    const { guest } = await createMarketServer();

    const { quotes } = await guest.callRoute(listQuotesRoute, { query: { symbols: 'vcb, VCB,OLD,XYZ,' } });

    expect(quotes).toMatchObject([{ symbol: 'VCB' }]);
  });

  it('uses imported reference prices and limits', async () => {
    const { context, guest } = await createMarketServer();
    const prices = { referencePrice: 40_000, ceilingPrice: 48_000, floorPrice: 32_000 };
    const row = { symbol: 'FPT', date: '2026-02-27', ...prices };
    await context.database.insertInto('referencePrices').values(row).execute();
    await context.market.reload();

    const { quotes } = await guest.callRoute(listQuotesRoute, { query: { symbols: 'FPT' } });

    expect(quotes).toMatchObject([prices]);
  });

  it('sends the same JSON compressed to a client that accepts gzip', async () => {
    const { app } = await createMarketServer();

    const response = await app.inject({ url: '/quotes', headers: { 'accept-encoding': 'gzip, br' } });

    expect(gunzipSync(response.rawPayload).toString()).toBe((await app.inject('/quotes')).body);
  });

  it('returns 304 for the current ETag', async () => {
    const { app } = await createMarketServer();
    const { etag } = (await app.inject('/quotes')).headers;

    const response = await app.inject({ url: '/quotes', headers: { 'if-none-match': etag } });

    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  it('returns 200 for an ETag from before a quote changed', async () => {
    const server = await createMarketServer();
    const { etag } = (await server.app.inject('/quotes')).headers;
    await publishTestQuotes(server, [{ symbol: 'FPT', last: 48_000 }]);

    const response = await server.app.inject({ url: '/quotes', headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(200);
  });
});

describe('GET /holidays', () => {
  it('returns the built-in exchange holidays', async () => {
    const { guest } = await createTestServer();

    const { holidays } = await guest.callRoute(listHolidaysRoute);

    expect(holidays).toEqual(expect.arrayContaining(['2025-01-27', '2026-02-17', '2027-11-24']));
  });
});

describe('rate limit of market data', () => {
  async function fetchStatusCodes(urls: string[]) {
    const server = await createTestServer({ rateLimitPerMinute: 1 });
    await addTestAssets(server, [{ symbol: 'FPT' }]);
    const statusCodes = [];
    for (const url of urls) statusCodes.push((await server.app.inject(url)).statusCode);
    return statusCodes;
  }

  it.each(['/assets', '/quotes', '/candles?symbol=FPT&tf=1D'])('does not count %s from memory', async (url) => {
    expect(await fetchStatusCodes([url, url, '/news'])).toEqual([200, 200, 200]);
  });

  it('counts the candle pages that are not cached', async () => {
    expect(await fetchStatusCodes(['/candles?symbol=FPT&tf=1D', '/candles?symbol=FPT&tf=1W'])).toEqual([200, 429]);
  });
});
