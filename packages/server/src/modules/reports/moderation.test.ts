import { describe, expect, it } from 'vitest';

import { flagReportRoute, getReportRoute, hideReportRoute } from '@phin/core';

import { publishTestReport } from '../../testing/reportFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';

async function createReader() {
  const server = await createTestServer();
  const { id } = await publishTestReport(server, await createTestUser(server));
  return { server, reader: await createTestUser(server), params: { id } };
}

describe('POST /reports/:id/flag', () => {
  it("counts each user once in a moderator's flagCount", async () => {
    const { server, reader, params } = await createReader();
    const flaggers = [reader, reader, await createTestUser(server)];
    const moderator = await createTestUser(server, { isModerator: true });

    await Promise.all(flaggers.map((user) => user.callRoute(flagReportRoute, { params })));

    expect(await moderator.callRoute(getReportRoute, { params })).toMatchObject({ flagCount: 2, isFlagged: false });
  });

  it('tells a reader about their own flag only', async () => {
    const { reader, params } = await createReader();

    const { isFlagged, flagCount } = await reader.callRoute(flagReportRoute, { params });

    expect({ isFlagged, flagCount }).toEqual({ isFlagged: true, flagCount: undefined });
  });
});

describe('POST /reports/:id/hide', () => {
  it('returns 403 for a user who is not a moderator', async () => {
    const { reader, params } = await createReader();

    const response = await reader.sendRequest(hideReportRoute, { params });

    expect(response.statusCode).toBe(403);
  });
});
