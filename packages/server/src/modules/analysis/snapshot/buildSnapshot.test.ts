import { describe, expect, it } from 'vitest';

import { addTestAssets, createDailyCandles, publishTestQuotes, type TestAsset } from '../../../testing/marketFixtures';
import { insertTestNews } from '../../../testing/newsFixtures';
import { createTestServer, type TestServer } from '../../../testing/testServer';
import { buildSnapshot } from './buildSnapshot';

/** Sixty closes: `firstClose` repeated, then `lastCloses`. */
function createHistory(firstClose: number, ...lastCloses: number[]) {
  return createDailyCandles([...Array<number>(60 - lastCloses.length).fill(firstClose), ...lastCloses]);
}

async function createMarket(...otherAssets: TestAsset[]) {
  const server = await createTestServer();
  await addTestAssets(server, [
    { symbol: 'HPG', sector: 'Thép', dailyCandles: createHistory(25_000, 20_000) },
    ...otherAssets,
  ]);
  return server;
}

async function readFigures({ context }: TestServer, symbol = 'HPG') {
  const { figures } = await buildSnapshot(context, symbol, 'council');
  return Object.fromEntries(figures.map(({ id, value, date }) => [id, [Number(value.toFixed(2)), date]]));
}

describe('buildSnapshot', () => {
  it('computes the price and risk figures from the candles', async () => {
    expect(await readFigures(await createMarket())).toMatchObject({
      close: [20_000, '2026-02-27'],
      change20d: [-20, '2026-02-27'],
      ma20: [24_750, '2026-02-27'],
      high52wDistance: [-20, '2026-02-27'],
      volatility: [1, '2026-02-27'],
      maxDrawdown: [20, '2026-02-27'],
      averageTradedValue: [24_750_000_000, '2026-02-27'],
    });
  });

  it('takes the price from the live quote, and its change against the reference price', async () => {
    const server = await createMarket();
    await publishTestQuotes(server, [{ symbol: 'HPG', last: 19_950, referencePrice: 19_000 }]);

    expect(await readFigures(server)).toMatchObject({ close: [19_950, '2026-03-02'], change1d: [5, '2026-03-02'] });
  });

  it('leaves the partial volume of a session in progress out of the volume figures', async () => {
    const server = await createMarket();
    await publishTestQuotes(server, [{ symbol: 'HPG', last: 20_100, volume: 100 }]);

    expect(await readFigures(server)).toMatchObject({ volumeRatio: [1, '2026-02-27'] });
  });

  it('has no percentage that is based on a negative price', async () => {
    const server = await createMarket({
      symbol: 'WTI-USD',
      kind: 'commodity',
      dailyCandles: createHistory(20, -37.63, 10),
    });

    expect(await readFigures(server, 'WTI-USD')).not.toHaveProperty('change1d');
  });

  it('dates reported figures by their period and leaves out the missing ones', async () => {
    const server = await createMarket();
    const row = { symbol: 'HPG', periodEnd: '2025-12-31', epsTtm: 2_000, roe: 0.125 };
    await server.context.database.insertInto('fundamentals').values(row).execute();

    const { pe, roe, pb, roa } = await readFigures(server);

    expect({ pe, roe, pb, roa }).toEqual({ pe: [10, '2026-02-27'], roe: [12.5, '2025-12-31'] });
  });

  it('summarizes the other stocks of the sector', async () => {
    const server = await createMarket(
      { symbol: 'HSG', sector: 'Thép', dailyCandles: createDailyCandles([10_000, 10_500]) },
      { symbol: 'NKG', sector: 'Thép', dailyCandles: createDailyCandles([10_000, 9_900]) },
      { symbol: 'VCB', sector: 'Ngân hàng', dailyCandles: createDailyCandles([10_000, 10_100]) },
    );

    expect(await readFigures(server)).toMatchObject({
      sectorChange1d: [2, '2026-02-27'],
      sectorGainerCount: [1, '2026-02-27'],
      sectorLoserCount: [1, '2026-02-27'],
    });
  });

  it('sums the foreign flow only over periods that the data covers', async () => {
    const server = await createMarket();
    const flow = { symbol: 'HPG', buyVolume: 1, sellVolume: 3, buyValue: 1e9, sellValue: 3e9 };
    const rows = [19, 20, 21, 22, 23].map((day) => ({ ...flow, date: `2026-01-${day}` }));
    await server.context.database.insertInto('foreignFlows').values(rows).execute();

    const { foreignNet5d, foreignNet20d } = await readFigures(server);

    expect({ foreignNet5d, foreignNet20d }).toEqual({ foreignNet5d: [-10e9, '2026-01-23'] });
  });

  it('does not count a fund that is absent from the latest month as a seller', async () => {
    const server = await createMarket();
    const holdings = [
      { fund: 'A', month: '2025-12-01', weightPct: 4 },
      { fund: 'B', month: '2025-12-01', weightPct: 4 },
      { fund: 'A', month: '2026-01-01', weightPct: 5 },
    ];
    const rows = holdings.map((holding) => ({ ...holding, symbol: 'HPG', fundName: holding.fund }));
    await server.context.database.insertInto('fundHoldings').values(rows).execute();

    expect(await readFigures(server)).toMatchObject({
      fundCount: [1, '2026-01-31'],
      fundIncreaseCount: [1, '2026-01-31'],
      fundDecreaseCount: [0, '2026-01-31'],
    });
  });

  it('gives a stock the 20-day change of the VN-Index', async () => {
    const server = await createMarket({ symbol: 'VNINDEX', kind: 'index', dailyCandles: createHistory(1_200, 1_260) });

    expect(await readFigures(server)).toMatchObject({ vnindexChange20d: [5, '2026-02-27'] });
  });

  it("includes the asset's headlines of the last 14 days", async () => {
    const { context } = await createMarket();
    await insertTestNews(context.database, [
      { headline: 'Tin mới', symbols: ['HPG'], publishedAt: '2026-02-20T03:00:00Z' },
      { headline: 'Tin cũ', symbols: ['HPG'], publishedAt: '2026-02-10T03:00:00Z' },
      { headline: 'Tin khác', symbols: ['FPT'], publishedAt: '2026-02-20T03:00:00Z' },
    ]);

    const { headlines } = await buildSnapshot(context, 'HPG', 'council');

    expect(headlines).toMatchObject([{ headline: 'Tin mới' }]);
  });
});
