import { describe, expect, it } from 'vitest';

import { getAssetProfileRoute } from '@phin/core';

import { addTestAssets, createDailyCandles, publishTestQuotes } from '../../testing/marketFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';

function getProfile({ guest }: TestServer, symbol: string) {
  return guest.callRoute(getAssetProfileRoute, { params: { symbol } });
}

/** Creates one sector of stocks at 20,000 đồng with the given earnings per share. */
async function createSector(epsBySymbol: Record<string, number>) {
  const server = await createTestServer();
  const entries = Object.entries(epsBySymbol);
  await addTestAssets(
    server,
    entries.map(([symbol]) => ({ symbol, sector: 'Ngân hàng', dailyCandles: createDailyCandles([20_000]) })),
  );
  const rows = entries.map(([symbol, epsTtm]) => ({
    symbol,
    periodEnd: '2025-12-31',
    epsTtm,
    bvps: 16_000,
    roe: 0.15,
  }));
  await server.context.database.insertInto('fundamentals').values(rows).execute();
  return server;
}

describe('GET /profiles/:symbol', () => {
  it('leaves candles older than 52 weeks out of the range', async () => {
    const server = await createTestServer();
    const dailyCandles = [...createDailyCandles([90_000, 30_000], '2025-03-03'), ...createDailyCandles([20_000])];
    await addTestAssets(server, [{ symbol: 'AAA', dailyCandles }]);

    expect((await getProfile(server, 'AAA')).yearRange).toEqual({ low: 20_000, high: 30_000 });
  });

  it("extends the range by the live quote's high", async () => {
    const server = await createSector({ AAA: 2_000 });
    await publishTestQuotes(server, [{ symbol: 'AAA', last: 20_500, high: 21_000, low: 20_100 }]);

    expect((await getProfile(server, 'AAA')).yearRange).toEqual({ low: 20_000, high: 21_000 });
  });

  it('calculates P/E and P/B at the current price', async () => {
    const server = await createSector({ AAA: 2_000 });

    expect((await getProfile(server, 'AAA')).valuation?.ratios).toEqual({ pe: 10, pb: 1.25, eps: 2_000, roe: 0.15 });
  });

  it('has no P/E for a loss', async () => {
    const server = await createSector({ AAA: -500 });

    expect((await getProfile(server, 'AAA')).valuation?.ratios).toMatchObject({ pe: null, eps: -500 });
  });

  it("takes the sector's median P/E over its profitable companies", async () => {
    const server = await createSector({ AAA: 4_000, BBB: 2_500, CCC: 1_000, DDD: -500 });

    expect((await getProfile(server, 'AAA')).valuation?.sectorMedians.pe).toBe(8);
  });

  it('has no median for a sector of two companies', async () => {
    const server = await createSector({ AAA: 4_000, BBB: 2_500 });

    expect((await getProfile(server, 'AAA')).valuation?.sectorMedians.pe).toBeNull();
  });

  it('has neither range nor valuation without data', async () => {
    const server = await createTestServer();
    await addTestAssets(server, [{ symbol: 'AAA' }]);

    expect(await getProfile(server, 'AAA')).toEqual({ yearRange: null, valuation: null });
  });

  it('returns unknown_symbol for an unlisted symbol', async () => {
    await expect(getProfile(await createTestServer(), 'ZZZ')).rejects.toThrow('unknown_symbol');
  });
});
