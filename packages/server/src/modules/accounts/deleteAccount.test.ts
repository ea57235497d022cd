import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { deleteAccountRoute, getAccountRoute, getReportRoute, getWalletRoute, unlockReportRoute } from '@phin/core';

import { createPopulatedUser } from '../../testing/accountFixtures';
import { LOCKED_SENTENCE, publishTestReport } from '../../testing/reportFixtures';
import { signInWithCode } from '../../testing/signInFixtures';
import { createTestWatchlist } from '../../testing/syncFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createFundedUser } from '../../testing/walletFixtures';
import { mergeWatchlists } from '../sync/watchlists';

/** Scans every table of every schema, and returns the names of those with a row that contains one of `texts`. */
async function findTablesContaining({ context: { database } }: TestServer, texts: string[]) {
  const tables = await sql<{ schemaname: string; tablename: string }>`
    SELECT schemaname, tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
  `.execute(database);
  const tableNames: string[] = [];
  for (const { schemaname, tablename } of tables.rows) {
    const { rows } = await sql`SELECT * FROM ${sql.id(schemaname, tablename)}`.execute(database.withoutPlugins());
    if (texts.some((text) => JSON.stringify(rows).includes(text))) tableNames.push(tablename);
  }
  return tableNames.sort();
}

describe('DELETE /account', () => {
  it('leaves no personal data in any table', async () => {
    const server = await createTestServer();
    const user = await createPopulatedUser(server);
    const { emailHash } = await server.context.database.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();
    const personalTexts = [...user.privateTexts, user.alias, emailHash];
    const previousTables = await findTablesContaining(server, personalTexts);

    await user.callRoute(deleteAccountRoute);

    expect(previousTables).toEqual([
      'chart_settings',
      'drawings',
      'price_alerts',
      'runs',
      'sign_in_codes',
      'users',
      'watchlists',
    ]);
    expect(await findTablesContaining(server, personalTexts)).toEqual([]);
  });

  it('keeps the user id only in financial records and published reports', async () => {
    const server = await createTestServer();
    const user = await createPopulatedUser(server);

    await user.callRoute(deleteAccountRoute);

    expect(await findTablesContaining(server, [user.id])).toEqual([
      'ledger_entries',
      'purchases',
      'reports',
      'users',
      'wallets',
    ]);
  });

  it('revokes the token of another device', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    const otherDevice = await signInWithCode(server, user.email);

    await user.callRoute(deleteAccountRoute);

    expect((await otherDevice.sendRequest(getAccountRoute)).statusCode).toBe(401);
  });

  it("leaves a buyer the report, without its author's alias", async () => {
    const server = await createTestServer();
    const [author, buyer] = [await createTestUser(server), await createFundedUser(server, 10)];
    const params = { id: (await publishTestReport(server, author)).id };
    await buyer.callRoute(unlockReportRoute, { params });

    await author.callRoute(deleteAccountRoute);

    expect(await buyer.callRoute(getReportRoute, { params })).toMatchObject({
      authorAlias: null,
      body: expect.stringContaining(LOCKED_SENTENCE),
    });
  });

  it('gives the same email a new account with 0 Coffee', async () => {
    const server = await createTestServer();
    const user = await createFundedUser(server, 50);
    await user.callRoute(deleteAccountRoute);

    const newAccount = await signInWithCode(server, user.email);

    expect(await newAccount.callRoute(getWalletRoute)).toMatchObject({ balance: 0 });
  });

  it('rejects a write that was authenticated before the deletion', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    await user.callRoute(deleteAccountRoute);

    const write = mergeWatchlists(server.context, user.id, [createTestWatchlist()]);

    await expect(write).rejects.toMatchObject({ code: 'unauthorized' });
  });
});
