import { describe, expect, it } from 'vitest';

import { getForeignFlowRoute } from '@phin/core';

import { addTestAssets } from '../../testing/marketFixtures';
import { createTestServer } from '../../testing/testServer';

describe('GET /foreign-flow', () => {
  it('returns ascending columns stamped like daily candles', async () => {
    const server = await createTestServer();
    await addTestAssets(server, [{ symbol: 'AAA' }]);
    const flow = { symbol: 'AAA', buyValue: 0, sellValue: 0 };
    await server.context.database
      .insertInto('foreignFlows')
      .values([
        { ...flow, date: '2026-02-27', buyVolume: 300, sellVolume: 400 },
        { ...flow, date: '2026-02-26', buyVolume: 100, sellVolume: 200 },
      ])
      .execute();

    const columns = await server.guest.callRoute(getForeignFlowRoute, { query: { symbol: 'AAA' } });

    expect(columns).toEqual({
      t: [Date.UTC(2026, 1, 26), Date.UTC(2026, 1, 27)],
      buyVolume: [100, 300],
      sellVolume: [200, 400],
    });
  });
});
