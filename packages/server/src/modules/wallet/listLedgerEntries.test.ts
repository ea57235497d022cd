import { describe, expect, it } from 'vitest';

import { listLedgerEntriesRoute, unlockReportRoute } from '@phin/core';

import { publishTestReport } from '../../testing/reportFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createFundedUser } from '../../testing/walletFixtures';
import { grantCoffee } from './grantCoffee';

describe('GET /wallet/ledger', () => {
  it("lists the user's own entries, newest first, with their symbol and running balance", async () => {
    const server = await createTestServer();
    const buyer = await createFundedUser(server, 12);
    const { id } = await publishTestReport(server, await createTestUser(server));
    await buyer.callRoute(unlockReportRoute, { params: { id } });

    const { items } = await buyer.callRoute(listLedgerEntriesRoute);

    expect(items).toMatchObject([
      { reason: 'report_unlock', delta: -10, balanceAfter: 2, symbol: 'FPT' },
      { reason: 'adjustment', delta: 12, balanceAfter: 12, symbol: null },
    ]);
  });

  it('continues after the cursor when all entries have one timestamp', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    const grant = { email: user.email, amount: 1, time: server.clock.getTime() };
    await Promise.all(Array.from({ length: 32 }, () => grantCoffee(server.context.database, grant)));
    const { nextCursor } = await user.callRoute(listLedgerEntriesRoute);

    const secondPage = await user.callRoute(listLedgerEntriesRoute, { query: { cursor: nextCursor! } });

    expect(secondPage).toMatchObject({ items: [{ balanceAfter: 2 }, { balanceAfter: 1 }], nextCursor: null });
  });
});
