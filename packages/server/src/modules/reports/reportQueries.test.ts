import { describe, expect, it } from 'vitest';

import {
  deleteAccountRoute,
  flagReportRoute,
  getReportDraftRoute,
  getReportRoute,
  getRunRoute,
  hideReportRoute,
  listReportsRoute,
  unlockReportRoute,
  withdrawReportRoute,
} from '@phin/core';

import { LOCKED_SENTENCE, publishTestReport } from '../../testing/reportFixtures';
import type { TestClient } from '../../testing/testClient';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createFundedUser } from '../../testing/walletFixtures';

async function createSoldReport() {
  const server = await createTestServer();
  const viewers = {
    guest: server.guest,
    reader: await createTestUser(server),
    buyer: await createFundedUser(server, 10),
    author: await createTestUser(server),
    moderator: await createTestUser(server, { isModerator: true }),
  };
  const { id, runId } = await publishTestReport(server, viewers.author);
  await viewers.buyer.callRoute(unlockReportRoute, { params: { id } });
  return { server, viewers, runId, params: { id } };
}

async function getAccessByViewer(viewers: Record<string, TestClient>, params: { id: string }) {
  const accessByViewer: Record<string, string> = {};
  for (const [name, viewer] of Object.entries(viewers)) {
    const response = await viewer.sendRequest(getReportRoute, { params });
    const textAccess = response.body.includes(LOCKED_SENTENCE) ? 'body' : 'preview';
    accessByViewer[name] = response.statusCode === 200 ? textAccess : String(response.statusCode);
  }
  return accessByViewer;
}

describe('a report on sale', () => {
  it('gives its body only to the buyer, the author and a moderator', async () => {
    const { viewers, params } = await createSoldReport();

    expect(await getAccessByViewer(viewers, params)).toEqual({
      guest: 'preview',
      reader: 'preview',
      buyer: 'body',
      author: 'body',
      moderator: 'body',
    });
  });

  it('leaks its body to a reader through no route', async () => {
    const { viewers, runId, params } = await createSoldReport();
    const reportRoutes = [getReportRoute, unlockReportRoute, flagReportRoute, hideReportRoute, withdrawReportRoute];

    const responses = await Promise.all([
      viewers.reader.sendRequest(listReportsRoute),
      viewers.reader.sendRequest(getRunRoute, { params: { id: runId } }),
      viewers.reader.sendRequest(getReportDraftRoute, { params: { id: runId } }),
      ...reportRoutes.map((route) => viewers.reader.sendRequest(route, { params })),
    ]);

    expect(responses.map((response) => response.body).join()).not.toContain(LOCKED_SENTENCE);
  });

  it('stays readable for its buyer after the author deletes the account', async () => {
    const { viewers, params } = await createSoldReport();

    await viewers.author.callRoute(deleteAccountRoute);

    expect(await getAccessByViewer({ buyer: viewers.buyer }, params)).toEqual({ buyer: 'body' });
  });
});

describe.each([
  { state: 'hidden', actor: 'moderator', route: hideReportRoute },
  { state: 'withdrawn', actor: 'author', route: withdrawReportRoute },
] as const)('a $state report', ({ actor, route }) => {
  async function createUnlistedReport() {
    const soldReport = await createSoldReport();
    await soldReport.viewers[actor].callRoute(route, { params: soldReport.params });
    return soldReport;
  }

  it('exists only for the buyer, the author and a moderator', async () => {
    const { viewers, params } = await createUnlistedReport();

    expect(await getAccessByViewer(viewers, params)).toEqual({
      guest: '404',
      reader: '404',
      buyer: 'body',
      author: 'body',
      moderator: 'body',
    });
  });

  it("moves out of its buyer's community list but not out of the unlocked filter", async () => {
    const { viewers, params } = await createUnlistedReport();

    const allPage = await viewers.buyer.callRoute(listReportsRoute);
    const unlockedPage = await viewers.buyer.callRoute(listReportsRoute, { query: { filter: 'unlocked' } });

    expect([allPage.items, unlockedPage.items]).toMatchObject([[], [params]]);
  });
});

describe('GET /reports', () => {
  it.each(['unlocked', 'authored'] as const)("leaves other users' reports out of the %s filter", async (filter) => {
    const { viewers } = await createSoldReport();

    const { items } = await viewers.reader.callRoute(listReportsRoute, { query: { filter } });

    expect(items).toEqual([]);
  });

  it('returns each of 32 reports with one timestamp once across two pages', async () => {
    const server = await createTestServer();
    const author = await createTestUser(server);
    const reports = await Promise.all(Array.from({ length: 32 }, () => publishTestReport(server, author)));

    const firstPage = await server.guest.callRoute(listReportsRoute);
    const secondPage = await server.guest.callRoute(listReportsRoute, { query: { cursor: firstPage.nextCursor! } });

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(reports.map(({ id }) => id).sort());
  });
});
