import { sql } from 'kysely';

import { COFFEE_BY_PACK_ID, type CoffeePackId, type StorePurchase } from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';
import { changeBalance, lockWallets } from './ledger';

interface NewPurchase {
  transactionId: string;
  userId: string;
  source: string;
  createdAt: Date;
}

async function creditPack(transaction: Database, purchase: NewPurchase, productId: CoffeePackId): Promise<void> {
  const insertedRow = await transaction
    .insertInto('purchases')
    .values({ ...purchase, productId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('transactionId')
    .executeTakeFirst();
  if (insertedRow === undefined) return;

  await changeBalance(transaction, {
    userId: purchase.userId,
    delta: COFFEE_BY_PACK_ID[productId],
    reason: 'purchase',
    refId: purchase.transactionId,
    time: purchase.createdAt.getTime(),
  });
}

/**
 * Starts a subscription, or extends it for its owner whoever sent the renewal.
 * An active subscription moves to the sender when its owner has deleted their account.
 */
async function saveSubscription(transaction: Database, purchase: NewPurchase, expiresAt: Date): Promise<void> {
  const { transactionId, userId, createdAt } = purchase;
  await transaction
    .insertInto('purchases')
    .values({ ...purchase, productId: 'vip', expiresAt })
    .onConflict((conflict) =>
      conflict.column('transactionId').doUpdateSet({ expiresAt: sql`greatest(purchases.expires_at, ${expiresAt})` }),
    )
    .execute();
  await transaction
    .updateTable('purchases')
    .from('users as owner')
    .set({ userId })
    .whereRef('owner.id', '=', 'purchases.userId')
    .where('owner.deletedAt', 'is not', null)
    .where('transactionId', '=', transactionId)
    .where('expiresAt', '>', createdAt)
    .execute();
}

/** Credits a receipt to the first account that sends it. That account can send it again without effect. */
export async function redeemReceipt(
  { database, clock, receiptVerifier }: Pick<ServerContext, 'database' | 'clock' | 'receiptVerifier'>,
  userId: string,
  { productId, receipt }: Pick<StorePurchase, 'productId' | 'receipt'>,
): Promise<void> {
  const verifiedReceipt = await receiptVerifier.verifyReceipt(receipt);
  if (verifiedReceipt?.productId !== productId) {
    throw new ApiError('invalid_receipt', `receipt is not a valid purchase of ${productId}`);
  }
  const { transactionId, source } = verifiedReceipt;
  const purchase = { transactionId, userId, source, createdAt: new Date(clock.getTime()) };

  const owner = await database.transaction().execute(async (transaction) => {
    // The account can be deleted while the store is asked. The receipt must then stay uncredited, for Restore.
    await lockActiveUser(transaction, userId);
    await lockWallets(transaction, [userId]);
    if (verifiedReceipt.productId === 'vip') {
      await saveSubscription(transaction, purchase, new Date(verifiedReceipt.expiresAt));
    } else {
      await creditPack(transaction, purchase, verifiedReceipt.productId);
    }

    return transaction
      .selectFrom('purchases')
      .select('userId')
      .where('transactionId', '=', transactionId)
      .executeTakeFirstOrThrow();
  });
  if (owner.userId !== userId) throw new ApiError('receipt_already_used', 'receipt belongs to another account');
}
