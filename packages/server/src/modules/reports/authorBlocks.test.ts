import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { blockAuthorRoute, listBlockedAuthorsRoute, listReportsRoute, unblockAuthorRoute } from '@phin/core';

import { publishTestReport } from '../../testing/reportFixtures';
import type { TestClient } from '../../testing/testClient';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';

async function createBlock() {
  const server = await createTestServer();
  const author = await createTestUser(server, { alias: 'Moka 1234' });
  const reader = await createTestUser(server);
  await publishTestReport(server, author);
  await reader.callRoute(blockAuthorRoute, { params: { id: author.id } });
  return { server, author, reader };
}

async function countListedReports(viewer: TestClient) {
  const { items } = await viewer.callRoute(listReportsRoute);
  return items.length;
}

describe('/blocked-authors', () => {
  it("removes the author's reports from the blocking user's list only", async () => {
    const { server, reader } = await createBlock();
    const otherReader = await createTestUser(server);

    expect([await countListedReports(reader), await countListedReports(otherReader)]).toEqual([0, 1]);
  });

  it('lists the blocked author', async () => {
    const { author, reader } = await createBlock();

    expect(await reader.callRoute(listBlockedAuthorsRoute)).toEqual({
      authors: [{ id: author.id, alias: 'Moka 1234' }],
    });
  });

  it('lists the reports again after an unblock', async () => {
    const { author, reader } = await createBlock();

    await reader.callRoute(unblockAuthorRoute, { params: { id: author.id } });

    expect(await countListedReports(reader)).toBe(1);
  });

  it('returns 404 for an id that has published nothing', async () => {
    const { reader } = await createBlock();

    const response = await reader.sendRequest(blockAuthorRoute, { params: { id: randomUUID() } });

    expect(response.statusCode).toBe(404);
  });
});
