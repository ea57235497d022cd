import { randomUUID } from 'node:crypto';

import { getWalletRoute, listLedgerEntriesRoute, type ProductId, type StorePurchase } from '@phin/core';

import type { ReceiptVerifier, VerifiedReceipt } from '../adapters/billing/receiptVerifier';
import { grantCoffee } from '../modules/wallet/grantCoffee';
import { redeemReceipt } from '../modules/wallet/purchases';
import type { TestServer } from './testServer';
import { createTestUser, type TestUser } from './testUser';

/** A month after the test clock's default time. */
const DEFAULT_VIP_EXPIRY = '2026-04-02T10:00:00+07:00';

/** Accepts the receipts of `createTestPurchase`, which are the JSON of the verifier's result. */
export const testReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: (receipt) => Promise.resolve(JSON.parse(receipt) as VerifiedReceipt),
};

export function createTestPurchase(
  productId: ProductId,
  options: { transactionId?: string; expiresAt?: string } = {},
): StorePurchase {
  const { transactionId = `GPA.${randomUUID()}`, expiresAt = DEFAULT_VIP_EXPIRY } = options;
  const receipt = JSON.stringify({ productId, transactionId, source: 'test_store', expiresAt: Date.parse(expiresAt) });
  return { productId, transactionId, receipt };
}

export async function createFundedUser(server: TestServer, balance: number): Promise<TestUser> {
  const user = await createTestUser(server);
  await grantCoffee(server.context.database, { email: user.email, amount: balance, time: server.clock.getTime() });
  return user;
}

export async function grantTestVip(server: TestServer, user: TestUser): Promise<void> {
  await redeemReceipt({ ...server.context, receiptVerifier: testReceiptVerifier }, user.id, createTestPurchase('vip'));
}

export async function getBalance(user: TestUser): Promise<number> {
  const { balance } = await user.callRoute(getWalletRoute);
  return balance;
}

/** Returns the deltas of the newest ledger page, oldest first. */
export async function listLedgerDeltas(user: TestUser): Promise<number[]> {
  const { items } = await user.callRoute(listLedgerEntriesRoute);
  return items.map((entry) => entry.delta).reverse();
}
