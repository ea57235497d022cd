import { describe, expect, it } from 'vitest';

import { deleteAccountRoute, getReportRoute, hideReportRoute, unlockReportRoute } from '@phin/core';

import { LOCKED_SENTENCE, publishTestReport } from '../../testing/reportFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createFundedUser, getBalance, listLedgerDeltas } from '../../testing/walletFixtures';
import { unlockReport } from './unlockReport';

async function createSale({ price = 10, balance = 100 } = {}) {
  const server = await createTestServer();
  const author = await createTestUser(server);
  const { id } = await publishTestReport(server, author, price);
  return { server, author, buyer: await createFundedUser(server, balance), params: { id } };
}

describe('POST /reports/:id/unlock', () => {
  it('returns the report with its body', async () => {
    const { buyer, params } = await createSale();

    const report = await buyer.callRoute(unlockReportRoute, { params });

    expect(report).toMatchObject({ isUnlocked: true, unlockCount: 1, body: expect.stringContaining(LOCKED_SENTENCE) });
  });

  it.each([
    { price: 10, expectedBalances: [90, 7] },
    { price: 15, expectedBalances: [85, 10] },
    { price: 90, expectedBalances: [10, 63] },
  ])('at $price Coffee leaves the buyer and the author with $expectedBalances', async ({ price, expectedBalances }) => {
    const { author, buyer, params } = await createSale({ price });

    await buyer.callRoute(unlockReportRoute, { params });

    expect([await getBalance(buyer), await getBalance(author)]).toEqual(expectedBalances);
  });

  it('pays the author for each of two buyers', async () => {
    const { server, author, buyer, params } = await createSale();
    const buyers = [buyer, await createFundedUser(server, 10)];

    await Promise.all(buyers.map((user) => user.callRoute(unlockReportRoute, { params })));

    expect(await getBalance(author)).toBe(14);
  });

  it('charges once for 20 concurrent requests', async () => {
    const { buyer, params } = await createSale({ balance: 12 });

    await Promise.all(Array.from({ length: 20 }, () => buyer.callRoute(unlockReportRoute, { params })));

    expect(await listLedgerDeltas(buyer)).toEqual([12, -10]);
  });

  it("does not deadlock when two users unlock each other's reports at once", async () => {
    const server = await createTestServer();
    const users = [await createFundedUser(server, 100), await createFundedUser(server, 100)];
    const reports = await Promise.all(
      Array.from({ length: 20 }, (_, index) => publishTestReport(server, users[index % 2]!)),
    );

    await Promise.all(
      reports.map(({ id }, index) => users[1 - (index % 2)]!.callRoute(unlockReportRoute, { params: { id } })),
    );

    expect(await Promise.all(users.map(getBalance))).toEqual([70, 70]);
  });

  it('returns 402 and keeps the report locked when the balance is less than the price', async () => {
    const { buyer, params } = await createSale({ balance: 9 });

    const response = await buyer.sendRequest(unlockReportRoute, { params });

    expect(response.statusCode).toBe(402);
    expect(await buyer.callRoute(getReportRoute, { params })).toMatchObject({ isUnlocked: false, unlockCount: 0 });
  });

  it('rejects a buyer whose account was deleted after the request was authenticated', async () => {
    const { server, buyer, params } = await createSale();
    await buyer.callRoute(deleteAccountRoute);

    await expect(unlockReport(server.context, buyer.id, params.id)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('rejects the author', async () => {
    const { author, params } = await createSale();

    const response = await author.sendRequest(unlockReportRoute, { params });

    expect(response.json()).toMatchObject({ code: 'own_report' });
  });

  it('returns 404 without a charge for a hidden report', async () => {
    const { server, buyer, params } = await createSale();
    const moderator = await createTestUser(server, { isModerator: true });
    await moderator.callRoute(hideReportRoute, { params });

    const response = await buyer.sendRequest(unlockReportRoute, { params });

    expect(response.statusCode).toBe(404);
    expect(await getBalance(buyer)).toBe(100);
  });
});
