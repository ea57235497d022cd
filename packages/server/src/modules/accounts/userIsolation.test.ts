import { describe, expect, it } from 'vitest';

import { createPopulatedUser, type PopulatedUser } from '../../testing/accountFixtures';
import { API_ROUTES } from '../../testing/apiRoutes';
import type { TestClient } from '../../testing/testClient';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';

/** Calls every GET route with the ids of `owner`, and returns those of `owner.privateTexts` that a response contains. */
async function findVisibleTexts(client: TestClient, owner: PopulatedUser) {
  const requests = API_ROUTES.filter(({ method }) => method === 'GET').flatMap((route) =>
    [owner.runId, owner.publishedReport.id].map((id) =>
      client.sendRequest(route, { params: { id, symbol: 'FPT' } } as never),
    ),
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
});
