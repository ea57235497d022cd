import { EventEmitter, once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';

import { startTestChatServer } from '../../testing/chatServer';
import { addTestAssets } from '../../testing/marketFixtures';
import { ANALYZABLE_ASSET, createRunRequest, waitForRunEnd } from '../../testing/runFixtures';
import { startServerProcess } from '../../testing/serverProcess';
import { createTestClock } from '../../testing/testClock';
import { createTestServer } from '../../testing/testServer';
import { createFundedUser, listLedgerDeltas } from '../../testing/walletFixtures';
import { verifyLedger } from '../wallet/verifyLedger';

async function startTestProcess(environment: Parameters<typeof startServerProcess>[0]) {
  const serverProcess = await startServerProcess(environment);
  onTestFinished(async () => {
    await serverProcess.stop();
  });
  return serverProcess;
}

it('refunds a run exactly once when the server is killed during it and restarted', async () => {
  // The clock of this instance stands still before the deadline, so it never refunds the run itself.
  const observer = await createTestServer({ clock: createTestClock(new Date().toISOString()) });
  await addTestAssets(observer, [ANALYZABLE_ASSET]);
  const user = await createFundedUser(observer, 5);
  const modelEvents = new EventEmitter();
  const environment = {
    DATABASE_URL: observer.context.databaseUrl,
    AI_BASE_URL: await startTestChatServer((_request, reply) => void modelEvents.emit('request', reply.hijack())),
    AI_MODEL: 'test',
  };
  const firstProcess = await startTestProcess(environment);
  const request = createRunRequest({ kind: 'council' });
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  await Promise.all([
    once(modelEvents, 'request'),
    fetch(`${firstProcess.url}/runs`, { method: 'POST', headers, body: JSON.stringify(request) }),
  ]);

  await firstProcess.stop('SIGKILL');
  const deltasAfterKill = await listLedgerDeltas(user);
  await observer.context.database.updateTable('runs').set({ deadlineAt: new Date() }).execute();
  await startTestProcess(environment);
  const run = await waitForRunEnd(user, request.id);

  expect(deltasAfterKill).toEqual([5, -5]);
  expect(run).toMatchObject({ status: 'failed', failureReason: 'timeout', result: null });
  expect(await listLedgerDeltas(user)).toEqual([5, -5, 5]);
  expect(await verifyLedger(observer.context.database)).toEqual([]);
});
