import { describe, expect, it } from 'vitest';

import { listMarkersRoute } from '@phin/core';

import { addTestAssets } from '../../testing/marketFixtures';
import { insertTestNews } from '../../testing/newsFixtures';
import { createTestServer } from '../../testing/testServer';

async function createMarket() {
  const server = await createTestServer();
  await addTestAssets(server, [{ symbol: 'AAA' }, { symbol: 'BBB' }]);
  return server;
}

describe('GET /markers', () => {
  it("lists only the symbol's news", async () => {
    const { guest, context } = await createMarket();
    await insertTestNews(context.database, [
      { headline: 'AAA chia cổ tức', symbols: ['AAA'], publishedAt: '2026-02-25T03:20:00Z' },
      { headline: 'BBB báo lãi', symbols: ['BBB'], publishedAt: '2026-02-26T03:20:00Z' },
    ]);

    const { markers } = await guest.callRoute(listMarkersRoute, { query: { symbol: 'AAA' } });

    expect(markers).toMatchObject([{ kind: 'news', label: 'AAA chia cổ tức', t: '2026-02-25T03:20:00.000Z' }]);
  });

  it("compares a fund's weight with its previous disclosure across a missing month", async () => {
    const { guest, context } = await createMarket();
    const holding = { symbol: 'AAA', fund: 'SEN', fundName: 'Quỹ Sen' };
    await context.database
      .insertInto('fundHoldings')
      .values([
        { ...holding, month: '2025-10-01', weightPct: 4.1 },
        { ...holding, month: '2025-12-01', weightPct: 5.3 },
      ])
      .execute();

    const { markers } = await guest.callRoute(listMarkersRoute, { query: { symbol: 'AAA' } });

    expect(markers).toMatchObject([
      { t: '2025-10-31T00:00:00.000Z', weightPct: 4.1, weightChange: null },
      {
        t: '2025-12-31T00:00:00.000Z',
        weightPct: 5.3,
        weightChange: { points: 1.2, since: '2025-10-31T00:00:00.000Z' },
      },
    ]);
  });
});
