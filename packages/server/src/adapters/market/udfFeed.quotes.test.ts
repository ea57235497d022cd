import { describe, expect, it } from 'vitest';

import { createTestFeed, createTestUdfServer } from '../../testing/udfFixtures';

const FPT = { symbol: 'FPT', kind: 'stock' } as const;
const VCB = { symbol: 'VCB', kind: 'stock' } as const;

async function fetchStockQuotes(values: Record<string, unknown>) {
  const server = await createTestUdfServer({ quotes: { FPT: values } });
  return createTestFeed(server, { priceMultiplier: 1000 }).fetchQuotes([FPT]);
}

describe('UDF quotes', () => {
  it("scales a stock's prices to đồng, but not its volume", async () => {
    const values = {
      lp: '26.55',
      open_price: 26,
      high_price: 26.7,
      low_price: 25.9,
      prev_close_price: 26.1,
      volume: 9,
    };

    expect(await fetchStockQuotes(values)).toMatchObject([
      { symbol: 'FPT', last: 26_550, open: 26_000, high: 26_700, low: 25_900, previousClose: 26_100, volume: 9 },
    ]);
  });

  it.each([
    [{ lp: 26.55, ch: 0.35 }, { referencePrice: 26_200 }],
    [{ lp: 26.55, ch: 0.35, reference_price: 25 }, { referencePrice: 25_000 }],
    [{ lp: 0, ch: -26.2 }, { referencePrice: null }],
    [{ lp: 0, high_price: 0 }, { high: null }],
    [{ lp: 26.55, ceiling_price: 28 }, { ceilingPrice: 28_000 }],
    [{ lp: 26.55, floor_price: 24.4 }, { floorPrice: 24_400 }],
  ])('reads %j as %j', async (values, expectedFields) => {
    expect(await fetchStockQuotes(values)).toMatchObject([expectedFields]);
  });

  it.each([{}, { lp: 'n/a' }, { lp: -5 }, { lp: 1e300 }])('drops a quote of %j', async (values) => {
    expect(await fetchStockQuotes(values)).toEqual([]);
  });

  it('drops only the symbol whose own status is an error', async () => {
    const server = await createTestUdfServer({ quotes: { VCB: { lp: 60_000 } } });

    expect(await createTestFeed(server).fetchQuotes([FPT, VCB])).toMatchObject([{ symbol: 'VCB' }]);
  });

  it("maps an alias back to Phin's symbol", async () => {
    const server = await createTestUdfServer({ quotes: { BTCUSDT: { lp: 64_200.5 } } });
    const feed = createTestFeed(server, { symbolAliases: { 'BTC-USD': 'BTCUSDT' } });

    const quotes = await feed.fetchQuotes([{ symbol: 'BTC-USD', kind: 'crypto' }]);

    expect(quotes).toMatchObject([{ symbol: 'BTC-USD', last: 64_200.5 }]);
  });
});
