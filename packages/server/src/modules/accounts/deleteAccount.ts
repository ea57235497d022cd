import type { ServerContext } from '../../context';
import { deleteUserAlerts } from '../alerts/deleteUserAlerts';
import { deleteUserRuns } from '../analysis/deleteUserRuns';
import { deleteUserReportActivity } from '../reports/deleteUserReportActivity';
import { deleteUserSyncData } from '../sync/deleteUserSyncData';
import { deleteUserSessions } from './sessions';
import { deleteSignInCodes } from './signInCodes';
import { lockActiveUser } from './users';

/** Erases the user's personal data in one transaction. The `users` row remains for the ledger and sold reports. */
export async function deleteAccount(
  { authSecret, clock, database }: Pick<ServerContext, 'authSecret' | 'clock' | 'database'>,
  userId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { email } = await lockActiveUser(transaction, userId);
    await deleteUserSyncData(transaction, userId);
    await deleteUserAlerts(transaction, userId);
    await deleteUserRuns(transaction, userId);
    await deleteUserReportActivity(transaction, userId);
    await deleteUserSessions(transaction, userId);
    await deleteSignInCodes(transaction, authSecret, email);
    await transaction
      .updateTable('users')
      .set({ email: null, alias: null, chartDefaults: null, isModerator: false, deletedAt: new Date(clock.getTime()) })
      .where('id', '=', userId)
      .execute();
  });
}
