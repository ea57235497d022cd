import { Registry } from 'prom-client';
import { expect, it } from 'vitest';

import { createRunRequest, createRunServer, createTestModel } from '../../testing/runFixtures';
import { createFundedUser, listLedgerDeltas } from '../../testing/walletFixtures';
import { createRun } from './createRun';
import { createPendingRuns } from './pendingRuns';

/** The server has no model and so no worker, which leaves the run pending. */
async function createPendingRun() {
  const server = await createRunServer(null);
  const user = await createFundedUser(server, 5);
  const context = { ...server.context, chatModel: createTestModel(), metrics: new Registry() };
  const run = await createRun(context, user.id, createRunRequest({ kind: 'council' }));
  return { clock: server.clock, user, run, pendingRuns: createPendingRuns(context) };
}

it('refunds once when 20 callers fail a run concurrently', async () => {
  const { user, run, pendingRuns } = await createPendingRun();

  await Promise.all(Array.from({ length: 20 }, () => pendingRuns.failRun(run, 'timeout')));

  expect(await listLedgerDeltas(user)).toEqual([5, -5, 5]);
});

it.each([
  [179_999, [5, -5]],
  [180_000, [5, -5, 5]],
])('a sweep %i ms into a run of at most 180 s leaves the ledger at %j', async (elapsedMs, expectedDeltas) => {
  const { clock, user, pendingRuns } = await createPendingRun();
  clock.advanceTime(elapsedMs);

  await pendingRuns.failOverdueRuns();

  expect(await listLedgerDeltas(user)).toEqual(expectedDeltas);
});
