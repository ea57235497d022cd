import { describe, expect, it } from 'vitest';

import {
  deleteAccountRoute,
  getReportDraftRoute,
  listReportsRoute,
  publishReportRoute,
  withdrawReportRoute,
} from '@phin/core';

import { insertTestCouncil, publishTestReport } from '../../testing/reportFixtures';
import { createRunServer, createTestModel, finishTestRun } from '../../testing/runFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createFundedUser } from '../../testing/walletFixtures';

async function createAuthor(runOverrides?: Parameters<typeof insertTestCouncil>[2]) {
  const server = await createTestServer();
  const author = await createTestUser(server);
  const runId = await insertTestCouncil(server, author, runOverrides);
  return { server, author, body: { runId, title: 'FPT after earnings', price: 10 } };
}

describe('POST /reports', () => {
  it('stores exactly the text of the draft', async () => {
    const { author, body } = await createAuthor();
    const draft = await author.callRoute(getReportDraftRoute, { params: { id: body.runId } });

    const report = await author.callRoute(publishReportRoute, { body });

    expect(report).toMatchObject({ symbol: 'FPT', body: draft.body, preview: draft.preview });
  });

  it('leaves out the question, although the model paraphrases it in every output whose prompt has it', async () => {
    const paraphrase = 'A large holding bought with borrowed money is exposed.';
    const fields = { argument: paraphrase, keyRisks: [paraphrase], answer: paraphrase };
    const model = createTestModel((request) => (/on margin|borrowed/.test(JSON.stringify(request)) ? fields : {}));
    const author = await createFundedUser(await createRunServer(model), 5);
    const run = await finishTestRun(author, { kind: 'council', question: 'I hold 500 million đồng of HPG on margin' });

    const report = await author.callRoute(publishReportRoute, { body: { runId: run.id, title: 'HPG now', price: 10 } });

    expect(run.result).toMatchObject({ answer: { text: paraphrase } });
    expect(JSON.stringify(report)).not.toMatch(/on margin|borrowed/);
  });

  it('publishes a run once when two requests race', async () => {
    const { author, body } = await createAuthor();

    const responses = await Promise.all([1, 2].map(() => author.sendRequest(publishReportRoute, { body })));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it("returns 404 for another user's run", async () => {
    const { server, body } = await createAuthor();
    const otherUser = await createTestUser(server);

    const response = await otherUser.sendRequest(publishReportRoute, { body });

    expect(response.statusCode).toBe(404);
  });

  it.each([{ status: 'pending' }, { status: 'failed', result: null }, { kind: 'quick_scan' }] as const)(
    'rejects a run with %j',
    async (runOverrides) => {
      const { author, body } = await createAuthor(runOverrides);

      const response = await author.sendRequest(publishReportRoute, { body });

      expect(response.json()).toMatchObject({ code: 'run_not_publishable' });
    },
  );

  it('keeps the report on sale without an alias after its author deletes the account', async () => {
    const { server, author, body } = await createAuthor();
    await author.callRoute(publishReportRoute, { body });

    await author.callRoute(deleteAccountRoute);

    const { items } = await server.guest.callRoute(listReportsRoute);
    expect(items).toMatchObject([{ title: 'FPT after earnings', authorAlias: null }]);
  });
});

describe('POST /reports/:id/withdraw', () => {
  it("returns 404 for another author's report", async () => {
    const server = await createTestServer();
    const { id } = await publishTestReport(server, await createTestUser(server));
    const otherUser = await createTestUser(server);

    const response = await otherUser.sendRequest(withdrawReportRoute, { params: { id } });

    expect(response.statusCode).toBe(404);
  });
});
