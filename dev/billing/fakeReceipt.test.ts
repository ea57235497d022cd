import { describe, expect, it, onTestFinished } from 'vitest';

import { connectDatabase } from '@phin/server/database/connection';
import { createLogger } from '@phin/server/logger';
import { createSession } from '@phin/server/modules/accounts/sessions';
import { upsertUser } from '@phin/server/modules/accounts/users';
import { createTemporaryDatabase } from '@phin/server/testing/localPostgres';
import { startServerProcess } from '@phin/server/testing/serverProcess';

import { createFakePurchase, parseFakeReceipt } from './fakeReceipt';

async function signInToProductionServer() {
  const temporaryDatabase = await createTemporaryDatabase();
  onTestFinished(() => temporaryDatabase.drop());
  const serverProcess = await startServerProcess({ DATABASE_URL: temporaryDatabase.url });
  onTestFinished(async () => {
    await serverProcess.stop();
  });
  const connection = connectDatabase(temporaryDatabase.url, createLogger('silent'));
  onTestFinished(() => connection.close());

  const user = await upsertUser(connection.database, 'lan@example.com', 'vi', Date.now());
  return { url: serverProcess.url, token: await createSession(connection.database, user.id, Date.now()) };
}

describe('parseFakeReceipt', () => {
  it.each(['', 'store:coffee_10:1', 'fake:coffee_11:1', 'fake:coffee_10:', 'fake:vip:1', 'fake:vip:1:1e99'])(
    'returns null for %j',
    (receipt) => {
      expect(parseFakeReceipt(receipt)).toBeNull();
    },
  );
});

describe('the production entry point', () => {
  it('rejects a FakeBilling receipt', { timeout: 60_000 }, async () => {
    const { url, token } = await signInToProductionServer();

    const response = await fetch(`${url}/purchases`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(createFakePurchase('coffee_50', 'transaction-1', Date.now())),
    });

    expect(await response.json()).toMatchObject({ code: 'invalid_receipt' });
  });
});
