import { describe, expect, it, onTestFinished } from 'vitest';

import { createLogger } from '@phin/server/logger';
import { createTemporaryDatabase } from '@phin/server/testing/localPostgres';
import { addTestAssets } from '@phin/server/testing/marketFixtures';
import { ANALYZABLE_ASSET } from '@phin/server/testing/runFixtures';

import { createAdjustableClock } from '../adjustableClock';
import { startDevServer } from '../server';
import { seedCommunity } from './seedCommunity';

/** Of the seeded reports' assets, this market has only HPG. */
async function startServerWithOneAsset() {
  const logger = createLogger('silent');
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const clock = createAdjustableClock(Date.parse('2026-03-02T03:00:00Z'));
  const server = await startDevServer({ databaseUrl: database.url, logger, clock, simulatedMarket: null });
  onTestFinished(() => server.close());
  await addTestAssets(server, [ANALYZABLE_ASSET]);
  return server;
}

describe('seedCommunity', () => {
  it('writes each purchase, run and unlock once when it runs twice', async () => {
    const { context } = await startServerWithOneAsset();

    await seedCommunity(context);
    await seedCommunity(context);

    const entries = await context.database
      .selectFrom('ledgerEntries')
      .select('delta')
      .orderBy('sequenceNumber')
      .execute();
    expect(entries.map((entry) => entry.delta)).toEqual([50, 50, 120, -5, -15, 10]);
  });
});
