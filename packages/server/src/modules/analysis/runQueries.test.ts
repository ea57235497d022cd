import { describe, expect, it } from 'vitest';

import { createRunRoute, getRunRoute, listRunsRoute } from '@phin/core';

import { createRunRequest, createRunServer, finishTestRun } from '../../testing/runFixtures';
import { createTestUser } from '../../testing/testUser';
import { createFundedUser } from '../../testing/walletFixtures';

describe('GET /runs', () => {
  it('lists runs newest first, each with its conclusion', async () => {
    const server = await createRunServer();
    const user = await createFundedUser(server, 6);
    await finishTestRun(user);
    server.clock.advanceTime(1_000);
    await finishTestRun(user, { kind: 'council', question: 'Rủi ro là gì?' });

    const { items } = await user.callRoute(listRunsRoute);

    expect(items).toMatchObject([
      { kind: 'council', question: 'Rủi ro là gì?', riskLevel: 'low', trend: null },
      { kind: 'quick_scan', question: null, riskLevel: null, trend: 'up' },
    ]);
  });

  it('returns each of 31 runs with one creation time once across two pages', async () => {
    const user = await createFundedUser(await createRunServer(), 31);
    await Promise.all(Array.from({ length: 31 }, () => user.callRoute(createRunRoute, { body: createRunRequest() })));

    const firstPage = await user.callRoute(listRunsRoute);
    const secondPage = await user.callRoute(listRunsRoute, { query: { cursor: firstPage.nextCursor! } });

    expect(secondPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(31);
  });

  it("leaves out another user's runs", async () => {
    const server = await createRunServer();
    await finishTestRun(await createFundedUser(server, 1));
    const otherUser = await createTestUser(server);

    expect(await otherUser.callRoute(listRunsRoute)).toEqual({ items: [], nextCursor: null });
  });
});

describe('GET /runs/:id', () => {
  it("returns 404 for another user's run", async () => {
    const server = await createRunServer();
    const { id } = await finishTestRun(await createFundedUser(server, 1));
    const otherUser = await createTestUser(server);

    const response = await otherUser.sendRequest(getRunRoute, { params: { id } });

    expect(response.statusCode).toBe(404);
  });
});
