import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRunRoute, redeemReceiptRoute, unlockReportRoute, type Report, type RunKind } from '@phin/core';

import { ChatModelError } from '../../adapters/model/chatModel';
import { addTestAssets } from '../../testing/marketFixtures';
import { publishTestReport } from '../../testing/reportFixtures';
import { ANALYZABLE_ASSET, createRunRequest, createTestModel, waitForRunEnd } from '../../testing/runFixtures';
import { createTestClient, type TestClient } from '../../testing/testClient';
import { createTestServer, type TestServer } from '../../testing/testServer';
import type { TestUser } from '../../testing/testUser';
import {
  createFundedUser,
  createTestPurchase,
  getBalance,
  grantTestVip,
  testReceiptVerifier,
} from '../../testing/walletFixtures';
import { verifyLedger } from './verifyLedger';

const USER_COUNT = 4;
const INITIAL_BALANCE = 25;
const FAILING_SYMBOL = 'FAILS';
const REPORT_PRICE = 15;
const AUTHOR_EARNING = 10;

/** `key` selects the receipt, the run id or the report. Its range is small, so operations often repeat one another. */
const operationArbitrary = fc.record({
  type: fc.constantFrom('purchase', 'unlock', 'quick_scan', 'council'),
  key: fc.nat(USER_COUNT - 1),
  userIndex: fc.nat(USER_COUNT - 1),
  instanceIndex: fc.nat(1),
});

/** A balance change that a response has confirmed. Changes with one `id` are one change, however often confirmed. */
interface ConfirmedChange {
  id: string;
  userId: string;
  delta: number;
}

function isAccepted({ statusCode, body }: { statusCode: number; body: string }) {
  expect([200, 202, 402, 409], body).toContain(statusCode);
  return statusCode < 400;
}

async function buyPack(client: TestClient, userId: string, transactionId: string): Promise<ConfirmedChange[]> {
  const response = await client.sendRequest(redeemReceiptRoute, {
    body: createTestPurchase('coffee_10', { transactionId }),
  });
  return isAccepted(response) ? [{ id: transactionId, userId, delta: 10 }] : [];
}

async function buyReport(client: TestClient, userId: string, { id, authorId }: Report): Promise<ConfirmedChange[]> {
  if (!isAccepted(await client.sendRequest(unlockReportRoute, { params: { id } }))) return [];
  return [
    { id: `unlock ${id} ${userId}`, userId, delta: -REPORT_PRICE },
    { id: `earning ${id} ${userId}`, userId: authorId, delta: AUTHOR_EARNING },
  ];
}

/** A run with an odd `key` fails. */
async function finishRun(client: TestClient, userId: string, kind: RunKind, key: number): Promise<ConfirmedChange[]> {
  const id = `${kind === 'council' ? 'c' : 'a'}${key}${userId.slice(2)}`;
  const body = createRunRequest({ id, kind, symbol: key % 2 === 1 ? FAILING_SYMBOL : ANALYZABLE_ASSET.symbol });
  if (!isAccepted(await client.sendRequest(createRunRoute, { body }))) return [];
  const run = await waitForRunEnd(client, id);
  return run.status === 'done' ? [{ id, userId, delta: -run.cost }] : [];
}

async function startTwoInstances() {
  const chatModel = createTestModel(({ userPrompt }) =>
    userPrompt.includes(FAILING_SYMBOL) ? Promise.reject(new ChatModelError('The model is down')) : {},
  );
  const dependencies = { chatModel, receiptVerifier: testReceiptVerifier };
  const server = await createTestServer(dependencies);
  await addTestAssets(server, [ANALYZABLE_ASSET, { ...ANALYZABLE_ASSET, symbol: FAILING_SYMBOL }]);
  return [server, await createTestServer({ ...dependencies, databaseUrl: server.context.databaseUrl })] as const;
}

/** Every user has one report, and the first user is VIP. */
async function createCommunity(server: TestServer) {
  const users = await Promise.all(Array.from({ length: USER_COUNT }, () => createFundedUser(server, INITIAL_BALANCE)));
  await grantTestVip(server, users[0]!);
  const reports = await Promise.all(users.map((user) => publishTestReport(server, user, REPORT_PRICE)));
  return { users, reports, transactionIds: users.map(() => randomUUID()) };
}

function calculateExpectedBalance(user: TestUser, changes: ConfirmedChange[]) {
  const distinctChanges = [...new Map(changes.map((change) => [change.id, change])).values()];
  const userChanges = distinctChanges.filter((change) => change.userId === user.id);
  return userChanges.reduce((balance, change) => balance + change.delta, INITIAL_BALANCE);
}

describe('random concurrent purchases, runs, failures and unlocks on two instances', () => {
  it('leave each balance equal to its ledger sum and to the changes that the responses confirmed', async () => {
    const servers = await startTwoInstances();
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 80, maxLength: 80 });

    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { users, reports, transactionIds } = await createCommunity(servers[0]);

      const changes = await Promise.all(
        operations.map(({ type, key, userIndex, instanceIndex }) => {
          const user = users[userIndex]!;
          const client = createTestClient(servers[instanceIndex]!.app, user.token);
          if (type === 'purchase') return buyPack(client, user.id, transactionIds[key]!);
          if (type === 'unlock') return buyReport(client, user.id, reports[key]!);
          return finishRun(client, user.id, type, key);
        }),
      );

      const balances = await Promise.all(users.map(getBalance));
      expect(balances).toEqual(users.map((user) => calculateExpectedBalance(user, changes.flat())));
      expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
      expect(await verifyLedger(servers[0].context.database)).toEqual([]);
    });

    await fc.assert(property, { seed: 20260302, numRuns: 4, endOnFailure: true });
  });
});
