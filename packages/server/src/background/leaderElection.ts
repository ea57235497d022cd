import { openSessionConnection } from '../database/sessionConnection';
import type { Logger } from '../logger';
import type { BackgroundTask } from './periodicTask';

export interface LeaderElection extends BackgroundTask {
  /** Returns true on the one instance that polls the feeds. */
  isLeader(): boolean;
}

/** Competes for an advisory lock. PostgreSQL releases it when the holder's connection ends, however it ends. */
export async function startLeaderElection(databaseUrl: string, logger: Logger): Promise<LeaderElection> {
  let hasLock = false;
  const connection = await openSessionConnection({
    name: 'leader-election',
    databaseUrl,
    logger,
    async onCheck(client) {
      if (hasLock) {
        await client.query('SELECT 1');
        return;
      }
      const { rows } = await client.query<{ acquired: boolean }>(
        "SELECT pg_try_advisory_lock(hashtext('phin_leader')) AS acquired",
      );
      hasLock = rows[0]?.acquired === true;
      if (hasLock) logger.info('This instance is now the leader');
    },
    onDisconnect() {
      hasLock = false;
    },
  });
  return { isLeader: () => hasLock, stop: () => connection.stop() };
}
