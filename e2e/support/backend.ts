import { fileURLToPath } from 'node:url';
import { mergeConfig, preview } from 'vite';

import { createAdjustableClock } from '@phin/dev/adjustableClock';
import { getDataDirectory } from '@phin/dev/database/loadMarket';
import { createSimulatedMarket, type SimulatedMarket } from '@phin/dev/market/simulatedMarket';
import { createPreviewConfig } from '@phin/dev/preview/viteConfig';
import { startDevServer, type DevServer } from '@phin/dev/server';
import { createLogger } from '@phin/server/logger';
import { createTemporaryDatabase, executeStatement } from '@phin/server/testing/localPostgres';

/** A Wednesday, during the morning session. */
export const START_TIME = Date.parse('2027-01-06T10:30:00+07:00');
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

export interface Backend extends DevServer {
  previewUrl: string;
}

/** Shared by the tests of one worker, because generating ten years takes a second. It has no state that a test changes. */
let sharedMarket: SimulatedMarket | undefined;

async function getSimulatedMarket(databaseUrl: string): Promise<SimulatedMarket | null> {
  if (getDataDirectory() !== undefined) return null;
  const { rows } = await executeStatement(databaseUrl, 'SELECT date FROM holidays');
  sharedMarket ??= createSimulatedMarket(rows.map((row: { date: string }) => row.date));
  // Generating the history inside the first poll would block the server, which shares this process.
  for (const series of sharedMarket.values()) series.getDailyCandles(START_TIME);
  return sharedMarket;
}

/** Starts the dev server on a fresh copy of the seeded database, and serves the built preview in front of it. */
export async function startBackend(onWarning: (logLine: string) => void): Promise<Backend> {
  const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const server = await startDevServer({
    databaseUrl: database.url,
    logger: createLogger('warn', { write: onWarning }),
    clock: createAdjustableClock(START_TIME),
    simulatedMarket: await getSimulatedMarket(database.url),
  });
  // The template's articles link to the news server that was running when it was seeded.
  const newsOrigin = new URL(server.news.feedConfigs[0]?.url ?? '').origin;
  await server.context.pool.query("UPDATE news_items SET url = regexp_replace(url, '^http://[^/]+', $1)", [newsOrigin]);

  const previewServer = await preview(
    mergeConfig(createPreviewConfig({ apiUrl: server.url }), {
      logLevel: 'silent',
      build: { outDir: PREVIEW_DIRECTORY },
      // Vite would otherwise compress 10 MB for every page load.
      preview: { host: '127.0.0.1', port: 0, headers: { 'Content-Encoding': 'identity' } },
    }),
  );
  return {
    ...server,
    previewUrl: previewServer.resolvedUrls?.local[0] ?? '',
    async close() {
      await previewServer.close();
      await server.close();
      await database.drop();
    },
  };
}
