import { onTestFinished } from 'vitest';

import { rejectingReceiptVerifier } from '../adapters/billing/receiptVerifier';
import type { MailMessage } from '../adapters/mail/mailer';
import { buildServer, type PhinServer } from '../buildServer';
import type { ServerDependencies } from '../context';
import { createLogger } from '../logger';
import { createTestClient, type TestClient } from './testClient';
import { createTestClock, type TestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

export interface TestServer extends PhinServer {
  clock: TestClock;
  guest: TestClient;
  sentMessages: MailMessage[];
  logLines: string[];
}

/** Starts the real server for the current test. Pass `databaseUrl` for prepared data or for a second instance. */
export async function createTestServer(
  overrides: Partial<ServerDependencies> & { clock?: TestClock } = {},
): Promise<TestServer> {
  const clock = overrides.clock ?? createTestClock();
  const sentMessages: MailMessage[] = [];
  const logLines: string[] = [];
  const server = await buildServer({
    databaseUrl: overrides.databaseUrl ?? (await createTestDatabase()),
    authSecret: 'test-secret-of-at-least-32-characters',
    trustProxy: false,
    rateLimitPerMinute: 1_000_000,
    runTimeoutMs: 180_000,
    clock,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: {
      sendMail(message) {
        sentMessages.push(message);
        return Promise.resolve();
      },
    },
    marketFeeds: [],
    newsFeeds: [],
    chatModel: null,
    receiptVerifier: rejectingReceiptVerifier,
    ...overrides,
  });
  onTestFinished(() => server.app.close());
  await server.app.ready();
  return { ...server, clock, guest: createTestClient(server.app), sentMessages, logLines };
}
