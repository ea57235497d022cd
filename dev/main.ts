import createPrettyStream from 'pino-pretty';
import { createServer } from 'vite';

import { connectAndMigrate } from '@phin/server/database/migrate';
import { createLogger } from '@phin/server/logger';
import { ImportError } from '@phin/server/modules/imports/ImportError';

import { createAdjustableClock } from './adjustableClock';
import { resolveDevDatabaseUrl } from './database/devDatabase';
import { getDataDirectory, loadMarket } from './database/loadMarket';
import type { InboxMessage } from './mail/mailServer';
import { API_PORT, NEWS_PORT, PREVIEW_PORT } from './ports';
import { createPreviewConfig } from './preview/viteConfig';
import { seedAccounts } from './seed/seedAccounts';
import { TEST_LOGINS } from './seed/testLogins';
import { startDevServer } from './server';

/** Slow enough to watch the Council's cards arrive stage by stage. */
const MODEL_DELAY_MS = 1_500;

function printMail({ to, subject, code }: InboxMessage): void {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
}

async function startPreview(apiUrl: string, host: string, port: number): Promise<string | undefined> {
  const config = createPreviewConfig({ apiUrl });
  const preview = await createServer({ ...config, server: { ...config.server, host, port } });
  const { resolvedUrls } = await preview.listen();
  return resolvedUrls?.local[0] ?? resolvedUrls?.network[0];
}

async function startDevelopment(): Promise<void> {
  const host = process.env.HOST ?? '127.0.0.1';
  const logger = createLogger('warn', createPrettyStream({ ignore: 'pid,hostname' }));
  const clock = createAdjustableClock();
  const dataDirectory = getDataDirectory();
  const databaseUrl = await resolveDevDatabaseUrl(dataDirectory);
  await connectAndMigrate(databaseUrl, logger);

  console.log('Loading market data…');
  const simulatedMarket = await loadMarket({ databaseUrl, logger, time: clock.getTime(), dataDirectory });
  const server = await startDevServer({
    databaseUrl,
    logger,
    clock,
    simulatedMarket,
    host,
    port: API_PORT,
    newsPort: NEWS_PORT,
    onMail: printMail,
  });
  await seedAccounts(server);
  server.model.setDelay(MODEL_DELAY_MS);
  const previewUrl = await startPreview(server.url, host, PREVIEW_PORT);

  process.once('SIGINT', () => void server.close().then(() => process.exit(0)));
  console.log(`
  App     ${previewUrl ?? ''}
  API     ${server.url}
  Prices  ${simulatedMarket ? 'simulated' : 'imported, without a live feed'}

  Test logins (the code is printed here and shown beside the app):`);
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`    ${email.padEnd(21)} ${description}`);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof ImportError ? error.message : error);
  process.exit(1);
}
