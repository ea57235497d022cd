import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { redeemReceiptRoute, unlockReportRoute } from '@phin/core';

import type { Database } from '../../database/connection';
import { publishTestReport } from '../../testing/reportFixtures';
import { startServerProcess } from '../../testing/serverProcess';
import { createTestClock } from '../../testing/testClock';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestUser, type TestUser } from '../../testing/testUser';
import {
  createFundedUser,
  createTestPurchase,
  listLedgerDeltas,
  testReceiptVerifier,
} from '../../testing/walletFixtures';
import { verifyLedger } from './verifyLedger';

const ENTRY_POINT = new URL('../../testing/storeServerMain.ts', import.meta.url);

/** The other process has the system clock, under which a session of the default test time has expired. */
function createSurvivingServer() {
  return createTestServer({ clock: createTestClock(new Date().toISOString()), receiptVerifier: testReceiptVerifier });
}

async function isLedgerWriteBlocked(database: Database) {
  const query = sql`SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
  const { rows } = await query.execute(database);
  return rows.length > 0;
}

/** Kills a second server after the request has changed a balance, and before it has written the ledger entry. */
async function crashDuringRequest({ context }: TestServer, user: TestUser, path: string, body: object) {
  const serverProcess = await startServerProcess({ DATABASE_URL: context.databaseUrl }, ENTRY_POINT);
  onTestFinished(async () => {
    await serverProcess.stop();
  });
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };

  await context.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE ledger_entries IN SHARE MODE`.execute(transaction);
    const response = fetch(serverProcess.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    await expect.poll(() => isLedgerWriteBlocked(transaction)).toBe(true);
    await Promise.all([expect(response).rejects.toThrow('fetch failed'), serverProcess.stop('SIGKILL')]);
  });
}

describe('a server process that is killed inside a transaction', () => {
  it('leaves a purchase to be credited once by its retry', async () => {
    const server = await createSurvivingServer();
    const buyer = await createTestUser(server);
    const purchase = createTestPurchase('coffee_50');
    await crashDuringRequest(server, buyer, '/purchases', purchase);

    await buyer.callRoute(redeemReceiptRoute, { body: purchase });

    expect(await listLedgerDeltas(buyer)).toEqual([50]);
    expect(await verifyLedger(server.context.database)).toEqual([]);
  });

  it('leaves an unlock to be charged and paid once by its retry', async () => {
    const server = await createSurvivingServer();
    const author = await createTestUser(server);
    const buyer = await createFundedUser(server, 12);
    const { id } = await publishTestReport(server, author);
    await crashDuringRequest(server, buyer, `/reports/${id}/unlock`, {});

    await buyer.callRoute(unlockReportRoute, { params: { id } });

    expect([await listLedgerDeltas(buyer), await listLedgerDeltas(author)]).toEqual([[12, -10], [7]]);
    expect(await verifyLedger(server.context.database)).toEqual([]);
  });
});
