import { build, mergeConfig } from 'vite';

import { createAdjustableClock } from '@phin/dev/adjustableClock';
import { getDataDirectory, loadMarket } from '@phin/dev/database/loadMarket';
import { createPreviewConfig } from '@phin/dev/preview/viteConfig';
import { seedAccounts } from '@phin/dev/seed/seedAccounts';
import { startDevServer } from '@phin/dev/server';
import { createLogger } from '@phin/server/logger';
import { createTemporaryDatabase, getTestServerUrl, requirePostgres } from '@phin/server/testing/localPostgres';

import { PREVIEW_DIRECTORY, START_TIME } from './backend';

async function fillDatabase(databaseUrl: string): Promise<void> {
  const logger = createLogger('warn');
  const simulatedMarket = await loadMarket({
    databaseUrl,
    logger,
    time: START_TIME,
    dataDirectory: getDataDirectory(),
  });
  // Seeded an hour early, so that no seeded row is newer than a test's first edit.
  const clock = createAdjustableClock(START_TIME - 3_600_000);
  const server = await startDevServer({ databaseUrl, logger, clock, simulatedMarket });
  await seedAccounts(server);
  // Completes the first fetch of every history, which each test's server would otherwise repeat.
  const { market } = server.context;
  for (const { symbol } of market.listAssets()) await market.getCandles(symbol, { timeframe: '1D', limit: 1 });
  await server.context.pool.query('VACUUM ANALYZE candles, foreign_flows');
  await server.close();
}

/** Builds the preview, and the database of which each test gets a copy. */
export default async function prepareTestRun(): Promise<() => Promise<void>> {
  await requirePostgres(getTestServerUrl(), 'TEST_DATABASE_URL');
  await build(
    mergeConfig(createPreviewConfig({ apiUrl: '' }), { build: { outDir: PREVIEW_DIRECTORY, emptyOutDir: true } }),
  );
  const template = await createTemporaryDatabase();
  await fillDatabase(template.url);
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return () => template.drop();
}
