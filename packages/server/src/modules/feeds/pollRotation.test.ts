import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { addTestAssets } from '../../testing/marketFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { mergeWatchlists } from '../sync/watchlists';
import { createPollRotation } from './pollRotation';
import { reportOpenSymbols } from './symbolDemand';

/** ALT has an alert, OPN is on screen, WAT is in a watchlist, and AAA is in no demand. */
async function createServerWithDemand() {
  const server = await createTestServer();
  const { context, clock } = server;
  await addTestAssets(
    server,
    ['AAA', 'ALT', 'OPN', 'WAT'].map((symbol) => ({ symbol })),
  );
  const { id: userId } = await createTestUser(server);
  const createdAt = new Date(clock.getTime());
  const alert = { userId, symbol: 'ALT', op: 'above', price: 1, createdAt } as const;
  await context.database.insertInto('priceAlerts').values(alert).execute();
  await mergeWatchlists(context, userId, [
    { id: randomUUID(), name: 'Banks', order: 0, symbols: ['WAT'], updatedAt: createdAt.toISOString() },
  ]);
  await reportOpenSymbols(context.database, ['OPN'], clock.getTime());
  return server;
}

async function listPolledSymbols({ context }: TestServer, maxRequestsPerSecond: number, pollCount: number) {
  const selectBatch = createPollRotation(context, { maxRequestsPerSecond, pollIntervalMs: 1000 });
  const assets = [];
  for (let index = 0; index < pollCount; index++) assets.push(...(await selectBatch(context.market.listAssets())));
  return assets.map((asset) => asset.symbol);
}

describe('createPollRotation', () => {
  it('selects open, then alerted and watched symbols first', async () => {
    expect(await listPolledSymbols(await createServerWithDemand(), 4, 1)).toEqual(['OPN', 'ALT', 'WAT']);
  });

  it('does not starve a symbol without demand', async () => {
    expect(await listPolledSymbols(await createServerWithDemand(), 1, 40)).toContain('AAA');
  });
});
