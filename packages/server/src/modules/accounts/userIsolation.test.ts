import { describe, expect, it } from 'vitest';

import * as core from '@phin/core';
import type { ApiRoute } from '@phin/core';

import { createPopulatedUser, type PopulatedUser } from '../../testing/accountFixtures';
import type { TestClient } from '../../testing/testClient';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';

const ROUTES = Object.values<unknown>(core).filter(
  (value): value is Omit<ApiRoute, 'query' | 'body'> => value instanceof Object && 'access' in value,
);

/** Calls every GET route with the ids of `owner`, and returns those of `owner.privateTexts` that a response contains. */
async function findVisibleTexts(client: TestClient, owner: PopulatedUser) {
  const requests = ROUTES.filter(({ method }) => method === 'GET').flatMap((route) =>
    [owner.runId, owner.publishedReport.id].map((id) => client.sendRequest(route, { params: { id, symbol: 'FPT' } })),
  );
  const responseText = (await Promise.all(requests)).map(({ body }) => body).join();
  return owner.privateTexts.filter((text) => responseText.includes(text));
}

describe('user isolation', () => {
  it("returns a user's private data to that user", async () => {
    const owner = await createPopulatedUser(await createTestServer());

    expect(await findVisibleTexts(owner, owner)).toEqual(owner.privateTexts);
  });

  it.each([
    ['another user', false],
    ['a moderator', true],
  ])('returns none of it to %s', async (_title, isModerator) => {
    const server = await createTestServer();
    const owner = await createPopulatedUser(server);

    expect(await findVisibleTexts(await createTestUser(server, { isModerator }), owner)).toEqual([]);
  });

  it('returns 401 to a guest from every route that needs a user', async () => {
    const { guest } = await createTestServer();
    const userRoutes = ROUTES.filter(({ access }) => access === 'user');

    const responses = await Promise.all(
      userRoutes.map((route) => guest.sendRequest(route, { params: { id: '1', symbol: 'FPT' } })),
    );

    expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([401]));
  });
});
