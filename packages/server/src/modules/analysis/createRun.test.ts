import { describe, expect, it } from 'vitest';

import { createRunRoute, deleteAccountRoute, listRunsRoute, type RunRequest } from '@phin/core';

import { addTestAssets, createDailyCandles } from '../../testing/marketFixtures';
import { createRunRequest, createRunServer, finishTestRun } from '../../testing/runFixtures';
import type { TestServer } from '../../testing/testServer';
import { createTestUser, type TestUser } from '../../testing/testUser';
import { createFundedUser, getBalance, grantTestVip, listLedgerDeltas } from '../../testing/walletFixtures';
import { createRun } from './createRun';

function sendRun(user: TestUser, overrides: Partial<RunRequest> = {}) {
  return user.sendRequest(createRunRoute, { body: createRunRequest(overrides) });
}

/** Skips the route's queue, so the calls race in the database as requests to different instances do. */
function createConcurrentRuns(
  { context }: TestServer,
  user: TestUser,
  callCount: number,
  overrides: Partial<RunRequest> = {},
) {
  return Promise.all(Array.from({ length: callCount }, () => createRun(context, user.id, createRunRequest(overrides))));
}

async function createVip(server: TestServer, balance: number) {
  const user = await createFundedUser(server, balance);
  await grantTestVip(server, user);
  return user;
}

describe('charging', () => {
  it.each([
    ['quick_scan', 1, 9],
    ['council', 5, 5],
  ] as const)('returns a pending %s and charges %i Coffee', async (kind, cost, expectedBalance) => {
    const user = await createFundedUser(await createRunServer(), 10);

    const response = await sendRun(user, { kind });

    expect(response.statusCode).toBe(202);
    expect(response.json()).toMatchObject({ symbol: 'HPG', kind, status: 'pending', cost, result: null });
    expect(await getBalance(user)).toBe(expectedBalance);
  });

  it('returns 402 and creates no run when the balance is less than the cost', async () => {
    const user = await createFundedUser(await createRunServer(), 4);

    const response = await sendRun(user, { kind: 'council' });

    expect(response.statusCode).toBe(402);
    expect(await user.callRoute(listRunsRoute)).toEqual({ items: [], nextCursor: null });
  });

  it('creates 50 runs from 200 concurrent scans on a balance of 50', async () => {
    const user = await createFundedUser(await createRunServer(), 50);

    const responses = await Promise.all(Array.from({ length: 200 }, () => sendRun(user)));

    expect(responses.filter(({ statusCode }) => statusCode === 202)).toHaveLength(50);
    expect(responses.filter(({ statusCode }) => statusCode === 402)).toHaveLength(150);
    expect(await getBalance(user)).toBe(0);
  });

  it('returns cost_changed without a charge when the cost is above expectedCost', async () => {
    const user = await createFundedUser(await createRunServer(), 10);

    const response = await sendRun(user, { kind: 'council', expectedCost: 4 });

    expect(response.json()).toMatchObject({ code: 'cost_changed' });
    expect(await getBalance(user)).toBe(10);
  });
});

describe('run ids', () => {
  it('charges once for 50 concurrent requests with one id', async () => {
    const server = await createRunServer();
    const user = await createFundedUser(server, 50);

    await createConcurrentRuns(server, user, 50, createRunRequest());

    expect(await listLedgerDeltas(user)).toEqual([50, -1]);
  });

  it('returns the finished run to a repeated request, even at balance 0', async () => {
    const user = await createFundedUser(await createRunServer(), 1);
    const run = await finishTestRun(user);

    const response = await sendRun(user, { id: run.id });

    expect(response.json()).toEqual(run);
  });

  it('returns run_id_conflict when the id was used for another request', async () => {
    const user = await createFundedUser(await createRunServer(), 10);
    const { id } = await finishTestRun(user);

    const response = await sendRun(user, { id, kind: 'council' });

    expect(response.json()).toMatchObject({ code: 'run_id_conflict' });
  });

  it("returns run_id_conflict without a charge for the id of another user's run", async () => {
    const server = await createRunServer();
    const { id } = await finishTestRun(await createFundedUser(server, 1));
    const user = await createFundedUser(server, 1);

    const response = await sendRun(user, { id });

    expect(response.json()).toMatchObject({ code: 'run_id_conflict' });
    expect(await getBalance(user)).toBe(1);
  });

  it("returns run_id_conflict for the id of a deleted account's run", async () => {
    const server = await createRunServer();
    const deletedUser = await createFundedUser(server, 1);
    const { id } = await finishTestRun(deletedUser);
    await deletedUser.callRoute(deleteAccountRoute);

    const response = await sendRun(await createFundedUser(server, 1), { id });

    expect(response.json()).toMatchObject({ code: 'run_id_conflict' });
  });
});

describe('VIP', () => {
  it('makes three of 20 concurrent scans free', async () => {
    const server = await createRunServer();
    const user = await createVip(server, 20);

    await createConcurrentRuns(server, user, 20);

    expect(await getBalance(user)).toBe(3);
  });

  it('runs a free scan at balance 0 without a ledger entry', async () => {
    const server = await createRunServer();
    const user = await createTestUser(server);
    await grantTestVip(server, user);

    const run = await finishTestRun(user, { expectedCost: 0 });

    expect(run).toMatchObject({ status: 'done', cost: 0 });
    expect(await listLedgerDeltas(user)).toEqual([]);
  });

  it.each([
    ['2026-03-02T23:59:59+07:00', 1],
    ['2026-03-03T00:00:00+07:00', 0],
  ])('after three free scans on 2026-03-02, a scan at %s costs %i', async (timestamp, expectedCost) => {
    const server = await createRunServer();
    const user = await createVip(server, 1);
    await Promise.all([finishTestRun(user), finishTestRun(user), finishTestRun(user)]);
    server.clock.setTime(timestamp);

    const response = await sendRun(user);

    expect(response.json()).toMatchObject({ cost: expectedCost });
  });

  it('charges 4 Coffee for a Council', async () => {
    const user = await createVip(await createRunServer(), 5);

    await sendRun(user, { kind: 'council' });

    expect(await listLedgerDeltas(user)).toEqual([5, -4]);
  });
});

describe('refusals before the charge', () => {
  it('returns model_unavailable when no model is configured', async () => {
    const user = await createFundedUser(await createRunServer(null), 5);

    const response = await sendRun(user);

    expect(response.json()).toMatchObject({ code: 'model_unavailable' });
    expect(await listLedgerDeltas(user)).toEqual([5]);
  });

  it.each([
    ['insufficient_history', '49 daily candles', { symbol: 'NEW' }],
    ['unknown_symbol', 'an unknown symbol', { symbol: 'ZZZ' }],
    ['invalid_request', 'a question of 301 characters', { question: 'ế'.repeat(301) }],
  ])('returns %s for %s', async (code, _description, overrides) => {
    const server = await createRunServer();
    await addTestAssets(server, [{ symbol: 'NEW', dailyCandles: createDailyCandles(Array<number>(49).fill(10_000)) }]);
    const user = await createFundedUser(server, 5);

    const response = await sendRun(user, { kind: 'council', ...overrides });

    expect(response.json()).toMatchObject({ code });
    expect(await listLedgerDeltas(user)).toEqual([5]);
  });
});
