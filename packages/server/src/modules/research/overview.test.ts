import { describe, expect, it } from 'vitest';

import { getOverviewRoute } from '@phin/core';

import { addTestAssets, createDailyCandles, publishTestQuotes, type TestAsset } from '../../testing/marketFixtures';
import { createTestServer } from '../../testing/testServer';

function createStock(symbol: string, last: number, fields: Partial<TestAsset> = {}): TestAsset {
  return { symbol, dailyCandles: createDailyCandles([10_000, last]), ...fields };
}

async function createMarket(assets: TestAsset[]) {
  const server = await createTestServer();
  await addTestAssets(server, assets);
  return server;
}

describe('GET /overview', () => {
  it('has no figures without data', async () => {
    const { guest } = await createTestServer();

    expect(await guest.callRoute(getOverviewRoute)).toEqual({
      sessionDate: null,
      breadth: null,
      gainers: [],
      losers: [],
      sectors: [],
      foreignFlow: null,
    });
  });

  it('counts each stock in one breadth group', async () => {
    const { guest } = await createMarket([
      createStock('AAA', 10_700),
      createStock('BBB', 10_100),
      createStock('CCC', 10_200),
      createStock('DDD', 10_000),
      createStock('EEE', 9_900),
      createStock('FFF', 9_300),
      createStock('VNINDEX', 10_100, { kind: 'index' }),
    ]);

    const { breadth } = await guest.callRoute(getOverviewRoute);

    expect(breadth).toEqual({ ceiling: 1, up: 2, reference: 1, down: 1, floor: 1 });
  });

  it('ranks gainers and losers by percentage change', async () => {
    const { guest } = await createMarket([
      createStock('AAA', 10_100),
      createStock('BBB', 10_500),
      createStock('CCC', 9_900),
      createStock('DDD', 9_500),
    ]);

    expect(await guest.callRoute(getOverviewRoute)).toMatchObject({ gainers: ['BBB', 'AAA'], losers: ['DDD', 'CCC'] });
  });

  it('requires 1 billion đồng traded of a mover', async () => {
    const server = await createMarket([createStock('AAA', 9_500), createStock('BBB', 9_500)]);
    await publishTestQuotes(server, [
      { symbol: 'AAA', last: 10_000, volume: 100_000 },
      { symbol: 'BBB', last: 10_000, volume: 99_900 },
    ]);

    expect((await server.guest.callRoute(getOverviewRoute)).gainers).toEqual(['AAA']);
  });

  it('leaves out a stock whose last price is 0', async () => {
    const server = await createMarket([createStock('AAA', 10_000), createStock('BBB', 10_000)]);
    await publishTestQuotes(server, [
      { symbol: 'AAA', last: 0 },
      { symbol: 'BBB', last: 9_900 },
    ]);

    expect(await server.guest.callRoute(getOverviewRoute)).toMatchObject({
      losers: ['BBB'],
      breadth: { reference: 0, down: 1 },
    });
  });

  it('leaves out a stock that last traded in an earlier session', async () => {
    const { guest } = await createMarket([
      { symbol: 'AAA', dailyCandles: createDailyCandles([10_000, 10_600], '2026-01-15') },
      createStock('BBB', 10_100),
    ]);

    expect(await guest.callRoute(getOverviewRoute)).toMatchObject({ sessionDate: '2026-02-27', gainers: ['BBB'] });
  });

  it("weights a sector's change by market capitalization", async () => {
    const { guest } = await createMarket([
      createStock('AAA', 10_400, { sector: 'Ngân hàng', sectorEn: 'Banks', sharesOutstanding: 300 }),
      createStock('BBB', 9_600, { sector: 'Ngân hàng', sectorEn: 'Banks', sharesOutstanding: 100 }),
    ]);

    const { sectors } = await guest.callRoute(getOverviewRoute);

    expect(sectors).toEqual([{ sector: 'Ngân hàng', sectorEn: 'Banks', marketCap: 4_080_000, changePct: 2 }]);
  });

  it("summarizes the stocks' foreign flow for its latest date", async () => {
    const assets = [{ symbol: 'AAA' }, { symbol: 'BBB' }, { symbol: 'VNINDEX', kind: 'index' as const }];
    const { guest, context } = await createMarket(assets);
    const volumes = { buyVolume: 0, sellVolume: 0 };
    await context.database
      .insertInto('foreignFlows')
      .values([
        { symbol: 'AAA', date: '2026-02-25', buyValue: 9_000, sellValue: 0, ...volumes },
        { symbol: 'AAA', date: '2026-02-26', buyValue: 500, sellValue: 200, ...volumes },
        { symbol: 'BBB', date: '2026-02-26', buyValue: 100, sellValue: 800, ...volumes },
        { symbol: 'VNINDEX', date: '2026-02-26', buyValue: 600, sellValue: 1_000, ...volumes },
      ])
      .execute();

    expect((await guest.callRoute(getOverviewRoute)).foreignFlow).toEqual({
      date: '2026-02-26',
      buyValue: 600,
      sellValue: 1_000,
      topNetBuys: [{ symbol: 'AAA', netValue: 300 }],
      topNetSells: [{ symbol: 'BBB', netValue: -700 }],
    });
  });
});
