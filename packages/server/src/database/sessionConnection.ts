import type pg from 'pg';

import { startPeriodicTask, type BackgroundTask } from '../background/periodicTask';
import type { Logger } from '../logger';
import { createSessionClient } from './connection';

const CHECK_INTERVAL_MS = 1_000;

interface SessionConnectionOptions {
  name: string;
  databaseUrl: string;
  logger: Logger;
  /** Runs after each connection and then once a second. It must query, so that a dead connection is noticed. */
  onCheck: (client: pg.Client, isNewConnection: boolean) => Promise<void>;
  onDisconnect?: () => void;
}

/** Keeps one connection open outside the pool, and reconnects after a failure. Rejects if the first attempt fails. */
export async function openSessionConnection(options: SessionConnectionOptions): Promise<BackgroundTask> {
  const { name, databaseUrl, logger, onCheck, onDisconnect } = options;
  let client: pg.Client | null = null;

  async function closeClient(): Promise<void> {
    const previousClient = client;
    client = null;
    onDisconnect?.();
    await previousClient?.end();
  }

  async function checkConnection(): Promise<void> {
    const isNewConnection = client === null;
    try {
      if (client === null) {
        client = createSessionClient(databaseUrl);
        client.on('error', () => onDisconnect?.());
        await client.connect();
      }
      await onCheck(client, isNewConnection);
    } catch (error) {
      await closeClient();
      throw error;
    }
  }

  await checkConnection();
  const task = startPeriodicTask({ name, intervalMs: CHECK_INTERVAL_MS, logger, run: checkConnection });
  return {
    async stop() {
      await task.stop();
      await closeClient();
    },
  };
}
