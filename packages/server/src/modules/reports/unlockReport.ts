import { calculateAuthorEarning } from '@phin/core';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';
import { changeBalance, lockWallets } from '../wallet/ledger';
import { createReportNotFoundError, IS_LISTED } from './reportQueries';

/** Charges the buyer and pays the author in one transaction. Does nothing when `userId` already has the report. */
export async function unlockReport(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  userId: string,
  reportId: string,
): Promise<void> {
  // Neither column ever changes, so reading them needs no lock.
  const { authorId, price } = await database
    .selectFrom('reports')
    .select(['authorId', 'price'])
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => createReportNotFoundError(reportId));
  if (authorId === userId) throw new ApiError('own_report', 'An author cannot unlock their own report');

  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    await lockWallets(transaction, [userId, authorId]);
    const time = clock.getTime();
    const unlock = await transaction
      .insertInto('reportUnlocks')
      .values({ userId, reportId, createdAt: new Date(time) })
      .onConflict((conflict) => conflict.columns(['userId', 'reportId']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (unlock === undefined) return;

    // The row lock of this update orders the sale against a concurrent hide or withdrawal.
    await transaction
      .updateTable('reports')
      .set((builder) => ({ unlockCount: builder('unlockCount', '+', 1) }))
      .where('id', '=', reportId)
      .where(IS_LISTED)
      .returning('id')
      .executeTakeFirstOrThrow(() => createReportNotFoundError(reportId));

    const refId = unlock.id;
    const earning = calculateAuthorEarning(price);
    await changeBalance(transaction, { userId, delta: -price, reason: 'report_unlock', refId, time });
    await changeBalance(transaction, { userId: authorId, delta: earning, reason: 'report_earning', refId, time });
  });
}
