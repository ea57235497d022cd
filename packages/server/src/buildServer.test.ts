import { describe, expect, it, vi } from 'vitest';

import { executeStatement } from './testing/localPostgres';
import { createTestServer } from './testing/testServer';
import { createTestUser } from './testing/testUser';
import { createTestPurchase, testReceiptVerifier } from './testing/walletFixtures';

describe('closing the server', () => {
  it('lets a request finish although its client has gone', async () => {
    const abortController = new AbortController();
    const server = await createTestServer({
      receiptVerifier: {
        async verifyReceipt(receipt) {
          abortController.abort();
          // Leadership ends in the last step of the shutdown.
          await vi.waitUntil((): boolean => !server.context.leaderElection.isLeader(), { timeout: 20_000 });
          return testReceiptVerifier.verifyReceipt(receipt);
        },
      },
    });
    const { token } = await createTestUser(server);
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    await fetch(`${url}/purchases`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(createTestPurchase('coffee_50')),
      signal: abortController.signal,
    }).catch(() => undefined);

    await server.app.close();

    const { rows } = await executeStatement(server.context.databaseUrl, 'SELECT balance FROM wallets');
    expect(rows).toEqual([{ balance: 50 }]);
  });
});
