import { describe, expect, it, vi } from 'vitest';

import { deleteAccountRoute, getWalletRoute, redeemReceiptRoute } from '@phin/core';

import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createTestPurchase, getBalance, listLedgerDeltas, testReceiptVerifier } from '../../testing/walletFixtures';

async function createAccounts(receiptVerifier = testReceiptVerifier) {
  const server = await createTestServer({ receiptVerifier });
  return { server, buyer: await createTestUser(server), otherUser: await createTestUser(server) };
}

describe('POST /purchases with a Coffee pack', () => {
  it('credits the Coffee of each pack', async () => {
    const { buyer } = await createAccounts();

    await buyer.callRoute(redeemReceiptRoute, { body: createTestPurchase('coffee_10') });
    await buyer.callRoute(redeemReceiptRoute, { body: createTestPurchase('coffee_50') });
    await buyer.callRoute(redeemReceiptRoute, { body: createTestPurchase('coffee_120') });

    expect(await listLedgerDeltas(buyer)).toEqual([10, 50, 120]);
  });

  it('credits once when one receipt is sent 20 times concurrently', async () => {
    const { buyer } = await createAccounts();
    const body = createTestPurchase('coffee_50');

    await Promise.all(Array.from({ length: 20 }, () => buyer.callRoute(redeemReceiptRoute, { body })));

    expect(await listLedgerDeltas(buyer)).toEqual([50]);
  });

  it('credits once when two accounts send one receipt concurrently', async () => {
    const { buyer, otherUser } = await createAccounts();
    const body = createTestPurchase('coffee_50');

    const responses = await Promise.all(
      [buyer, otherUser].map((user) => user.sendRequest(redeemReceiptRoute, { body })),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
    expect((await getBalance(buyer)) + (await getBalance(otherUser))).toBe(50);
  });

  it('does not credit the pack of a deleted account again', async () => {
    const { buyer, otherUser } = await createAccounts();
    const body = createTestPurchase('coffee_50');
    await buyer.callRoute(redeemReceiptRoute, { body });
    await buyer.callRoute(deleteAccountRoute);

    const response = await otherUser.sendRequest(redeemReceiptRoute, { body });

    expect(response.json()).toMatchObject({ code: 'receipt_already_used' });
  });

  it('keeps a pack for the next account when its buyer is deleted during the verification', async () => {
    const verifyReceipt = vi.fn((receipt: string) => testReceiptVerifier.verifyReceipt(receipt));
    const { buyer, otherUser } = await createAccounts({ verifyReceipt });
    verifyReceipt.mockImplementationOnce(async (receipt) => {
      await buyer.callRoute(deleteAccountRoute);
      return testReceiptVerifier.verifyReceipt(receipt);
    });
    const body = createTestPurchase('coffee_50');
    await buyer.sendRequest(redeemReceiptRoute, { body });

    await otherUser.sendRequest(redeemReceiptRoute, { body });

    expect(await getBalance(otherUser)).toBe(50);
  });

  it('rejects a receipt that is sent with the productId of a larger pack', async () => {
    const { buyer } = await createAccounts();
    const { receipt } = createTestPurchase('coffee_10');

    const response = await buyer.sendRequest(redeemReceiptRoute, { body: { productId: 'coffee_120', receipt } });

    expect(response.json()).toMatchObject({ code: 'invalid_receipt' });
  });
});

describe('POST /purchases with VIP', () => {
  const marchTerm = createTestPurchase('vip', { transactionId: 'subscription', expiresAt: '2026-04-02T03:00:00Z' });
  const aprilTerm = createTestPurchase('vip', { transactionId: 'subscription', expiresAt: '2026-05-02T03:00:00Z' });

  async function createSubscriber() {
    const accounts = await createAccounts();
    await accounts.buyer.callRoute(redeemReceiptRoute, { body: marchTerm });
    return accounts;
  }

  it('grants the VIP costs and no Coffee', async () => {
    const { buyer } = await createAccounts();

    expect(await buyer.callRoute(redeemReceiptRoute, { body: marchTerm })).toMatchObject({
      balance: 0,
      entitlement: { vip: true, expiresAt: '2026-04-02T03:00:00.000Z', source: 'test_store' },
      costs: { quick_scan: 0, council: 4 },
      freeScansLeft: 3,
    });
  });

  it.each([
    ['2026-04-02T02:59:59.999Z', true],
    ['2026-04-02T03:00:00.000Z', false],
  ])('at %s reports vip as %s', async (timestamp, expectedVip) => {
    const { server, buyer } = await createSubscriber();

    server.clock.setTime(timestamp);

    expect(await buyer.callRoute(getWalletRoute)).toMatchObject({ entitlement: { vip: expectedVip } });
  });

  it('keeps the term of a renewal when the older receipt arrives again', async () => {
    const { buyer } = await createSubscriber();
    await buyer.callRoute(redeemReceiptRoute, { body: aprilTerm });

    const { entitlement } = await buyer.callRoute(redeemReceiptRoute, { body: marchTerm });

    expect(entitlement.expiresAt).toBe('2026-05-02T03:00:00.000Z');
  });

  it("rejects the renewal of another account's subscription", async () => {
    const { otherUser } = await createSubscriber();

    const response = await otherUser.sendRequest(redeemReceiptRoute, { body: aprilTerm });

    expect(response.json()).toMatchObject({ code: 'receipt_already_used' });
  });

  it("extends the owner's term when another account sends the renewal", async () => {
    const { buyer, otherUser } = await createSubscriber();

    await otherUser.sendRequest(redeemReceiptRoute, { body: aprilTerm });

    expect(await buyer.callRoute(getWalletRoute)).toMatchObject({
      entitlement: { expiresAt: '2026-05-02T03:00:00.000Z' },
    });
  });

  it('moves the active subscription of a deleted account', async () => {
    const { buyer, otherUser } = await createSubscriber();
    await buyer.callRoute(deleteAccountRoute);

    const { entitlement } = await otherUser.callRoute(redeemReceiptRoute, { body: marchTerm });

    expect(entitlement.vip).toBe(true);
  });

  it('moves that subscription to only one of two concurrent accounts', async () => {
    const { server, buyer, otherUser } = await createSubscriber();
    const users = [otherUser, await createTestUser(server)];
    await buyer.callRoute(deleteAccountRoute);

    const responses = await Promise.all(users.map((user) => user.sendRequest(redeemReceiptRoute, { body: marchTerm })));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });
});
