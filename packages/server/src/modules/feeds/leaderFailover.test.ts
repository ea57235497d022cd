import { describe, expect, it, onTestFinished } from 'vitest';

import { startFeedServerProcess } from '../../testing/feedServerProcess';
import { insertTestAssets } from '../../testing/marketFixtures';
import type { ServerProcess } from '../../testing/serverProcess';
import { connectTestDatabase } from '../../testing/testDatabase';
import { createTestUdfServer } from '../../testing/udfFixtures';

/** Crypto, because a server process uses the system clock and crypto is polled at any hour. */
async function startInstance(databaseUrl: string, url: string) {
  const config = { url, kinds: ['crypto' as const], hasQuotes: true, pollIntervalSeconds: 0.1 };
  const instance = await startFeedServerProcess(databaseUrl, config);
  onTestFinished(async () => {
    await instance.stop();
  });
  return instance;
}

async function fetchQuotes(instance: ServerProcess): Promise<unknown> {
  return (await fetch(`${instance.url}/quotes`)).json();
}

describe('two server processes with a FEEDS_FILE', () => {
  it('keeps quotes live after the polling instance is killed', async () => {
    const { database, databaseUrl } = await connectTestDatabase();
    await insertTestAssets(database, [{ symbol: 'BTC-USD', kind: 'crypto' }]);
    const udfServer = await createTestUdfServer({ quotes: { 'BTC-USD': { lp: 64_000 } } });
    const leader = await startInstance(databaseUrl, udfServer.url);
    const follower = await startInstance(databaseUrl, udfServer.url);
    await expect.poll(() => fetchQuotes(follower)).toMatchObject({ quotes: [{ last: 64_000 }] });

    await leader.stop('SIGKILL');
    udfServer.quotes['BTC-USD'] = { lp: 65_000 };

    await expect.poll(() => fetchQuotes(follower)).toMatchObject({ quotes: [{ last: 65_000 }] });
  });
});
