import type { LedgerReason } from '@phin/core';

import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';

export interface BalanceChange {
  userId: string;
  delta: number;
  reason: LedgerReason;
  /** The run, the unlock or the store transaction. The database accepts each `(reason, refId)` once. */
  refId: string | null;
  time: number;
}

/**
 * Creates the missing wallets of `userIds` and locks all of them until `transaction` ends.
 *
 * Call it once, with every wallet that the transaction changes, before locking a run or a report. Check idempotency and
 * quotas in later statements: in READ COMMITTED, only those see what the previous holder of the lock committed.
 */
export async function lockWallets(transaction: Database, userIds: readonly string[]): Promise<void> {
  if (!transaction.isTransaction) throw new Error('transaction must be an open transaction, received the pool');
  await transaction
    .insertInto('wallets')
    .values([...userIds].sort().map((userId) => ({ userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // FOR UPDATE would also block the foreign key checks of other transactions.
  await transaction
    .selectFrom('wallets')
    .select('userId')
    .where('userId', 'in', userIds)
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();
}

/**
 * The only function that changes a balance. Requires `lockWallets` earlier in `transaction`.
 * Returns the new balance, and throws `insufficient_balance` when it would be negative.
 */
export async function changeBalance(transaction: Database, change: BalanceChange): Promise<number> {
  const { userId, delta, reason, refId } = change;
  const createdAt = new Date(change.time);
  const wallet = await transaction
    .updateTable('wallets')
    .set((builder) => ({ balance: builder('balance', '+', delta), updatedAt: createdAt }))
    .where('userId', '=', userId)
    .where('balance', '>=', -delta)
    .returning('balance')
    .executeTakeFirst();
  if (wallet === undefined) throw new ApiError('insufficient_balance', `The balance is less than ${-delta} Coffee`);

  await transaction
    .insertInto('ledgerEntries')
    .values({ userId, delta, balanceAfter: wallet.balance, reason, refId, createdAt })
    .execute();
  return wallet.balance;
}
