import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createRunRoute, deleteAccountRoute, DISCLAIMER, getRunRoute, getWalletRoute } from '@phin/core';

import { ChatModelError, type ChatRequest } from '../../adapters/model/chatModel';
import { executeStatement } from '../../testing/localPostgres';
import {
  createRunRequest,
  createRunServer,
  createTestModel,
  finishTestRun,
  waitForRunEnd,
} from '../../testing/runFixtures';
import type { TestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createFundedUser, grantTestVip, listLedgerDeltas } from '../../testing/walletFixtures';

function createFailingModel() {
  return createTestModel(() => Promise.reject(new ChatModelError('The model server is down')));
}

/** `role` responds only after `releaseResponse`, and rejects when its request is aborted. */
function createStalledModel(role: string) {
  const emitter = new EventEmitter();
  const model = createTestModel(async ({ outputSchema, signal }) => {
    if (outputSchema.name === role) await once(emitter, 'release', { signal });
    return {};
  });
  return { ...model, releaseResponse: () => emitter.emit('release') };
}

function findRequest(requests: ChatRequest[], role: string) {
  return requests.find(({ outputSchema }) => outputSchema.name === role);
}

async function startStalledCouncil(role: string, runTimeoutMs?: number) {
  const model = createStalledModel(role);
  const server = await createRunServer(model, runTimeoutMs);
  // The server would otherwise wait out its shutdown grace period for the stalled run.
  onTestFinished(() => void model.releaseResponse());
  const user = await createFundedUser(server, 5);
  const { id } = await user.callRoute(createRunRoute, { body: createRunRequest({ kind: 'council' }) });
  return { model, server, user, id };
}

async function waitForIdleWorkers({ context }: TestServer) {
  await expect.poll(async () => (await context.pool.query('SELECT FROM graphile_worker.jobs')).rowCount).toBe(0);
}

describe('a successful run', () => {
  it('gives a Quick Scan the computed figures, the summary and the disclaimer', async () => {
    const model = createTestModel(() => ({ trend: 'Giá 26.400.', momentum: 'RSI tốt.', levels: 'Hỗ trợ ở 24.900.' }));
    const user = await createFundedUser(await createRunServer(model), 1);

    const run = await finishTestRun(user);

    expect(run.result).toMatchObject({
      date: '2026-02-27',
      trend: 'up',
      close: 26_400,
      support: 24_900,
      resistance: 27_000,
      summary: 'Giá 26.400. RSI tốt. Hỗ trợ ở 24.900.',
      disclaimer: DISCLAIMER.vi,
    });
  });

  it("is written in the account's language", async () => {
    const model = createTestModel();
    const server = await createRunServer(model);
    const user = await createTestUser(server, { locale: 'en' });
    await grantTestVip(server, user);

    const run = await finishTestRun(user);

    expect(model.requests[0]?.systemPrompt).toContain('with its text in English');
    expect(run).toMatchObject({ locale: 'en', result: { disclaimer: DISCLAIMER.en } });
  });

  it('serves the finished cards of a pending Council', async () => {
    const { user, id } = await startStalledCouncil('bear');

    await expect
      .poll(() => user.callRoute(getRunRoute, { params: { id } }))
      .toMatchObject({ status: 'pending', result: { cards: { length: 10 }, riskFrame: null } });
  });

  it("sends the model nothing of the user's identity", async () => {
    const model = createTestModel();
    const user = await createFundedUser(await createRunServer(model), 5);

    const { id } = await finishTestRun(user, { kind: 'council' });

    expect(JSON.stringify(model.requests)).not.toMatch(
      new RegExp([user.id, user.email, 'Test Investor', id].join('|')),
    );
  });
});

describe('a failed run', () => {
  it('is refunded when the model fails', async () => {
    const user = await createFundedUser(await createRunServer(createFailingModel()), 5);

    const run = await finishTestRun(user);

    expect(run).toMatchObject({ status: 'failed', failureReason: 'model_error', result: null });
    expect(await listLedgerDeltas(user)).toEqual([5, -1, 1]);
  });

  it('is refunded and never shows 21,300 when the model twice gives it for a support of 24,900', async () => {
    const model = createTestModel(() => ({ levels: 'Hỗ trợ ở 21.300.' }));
    const user = await createFundedUser(await createRunServer(model), 5);

    const run = await finishTestRun(user);

    expect(model.requests).toHaveLength(2);
    expect(run).toMatchObject({ status: 'failed', failureReason: 'invalid_output', result: null });
    expect(await listLedgerDeltas(user)).toEqual([5, -1, 1]);
  });

  it('is refunded and keeps no card when one Council role never responds', async () => {
    const { user, id } = await startStalledCouncil('risk', 500);

    const run = await waitForRunEnd(user, id);

    expect(run).toMatchObject({ status: 'failed', failureReason: 'timeout', result: null });
    expect(await listLedgerDeltas(user)).toEqual([5, -5, 5]);
  });

  it('is not changed by a response that arrives after the deadline', async () => {
    const { model, server, user, id } = await startStalledCouncil('risk');
    await expect.poll(() => findRequest(model.requests, 'risk')).toBeDefined();
    server.clock.advanceTime(180_000);
    const failedRun = await waitForRunEnd(user, id);

    model.releaseResponse();
    await waitForIdleWorkers(server);

    expect(await user.callRoute(getRunRoute, { params: { id } })).toEqual(failedRun);
    expect(await listLedgerDeltas(user)).toEqual([5, -5, 5]);
  });

  it('is refunded before the server finishes shutting down', async () => {
    const { model, server } = await startStalledCouncil('risk');
    await expect.poll(() => findRequest(model.requests, 'risk')).toBeDefined();

    await server.app.close();

    const { rows } = await executeStatement(
      server.context.databaseUrl,
      'SELECT failure_reason, balance FROM runs, wallets',
    );
    expect(rows).toEqual([{ failure_reason: 'interrupted', balance: 5 }]);
  });

  it('cancels the requests of the other roles', async () => {
    const model = createTestModel(({ outputSchema }) => ({ ...(outputSchema.name === 'risk' && { argument: '' }) }));
    const user = await createFundedUser(await createRunServer(model), 5);

    await finishTestRun(user, { kind: 'council' });

    expect(findRequest(model.requests, 'technical')?.signal.aborted).toBe(true);
  });

  it('gives a free scan back', async () => {
    const server = await createRunServer(createFailingModel());
    const user = await createTestUser(server);
    await grantTestVip(server, user);

    await finishTestRun(user);

    expect(await user.callRoute(getWalletRoute)).toMatchObject({ balance: 0, freeScansLeft: 3 });
  });

  it('is counted in the outcome metric', async () => {
    const server = await createRunServer(createFailingModel());

    await finishTestRun(await createFundedUser(server, 1));

    await expect
      .poll(() => server.context.metrics.getSingleMetricAsString('phin_runs_total'))
      .toContain('phin_runs_total{kind="quick_scan",outcome="model_error"} 1');
  });
});

it('stores nothing of a run whose account is deleted while it is pending', async () => {
  const { model, server, user } = await startStalledCouncil('risk');
  await expect.poll(() => findRequest(model.requests, 'risk')).toBeDefined();

  await user.callRoute(deleteAccountRoute);
  model.releaseResponse();
  await waitForIdleWorkers(server);

  expect(await server.context.database.selectFrom('runs').select('id').execute()).toEqual([]);
});
