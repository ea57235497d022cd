import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import type { SessionUser } from '../accounts/sessions';
import { lockActiveUser } from '../accounts/users';
import { getReport } from './reportQueries';

/** Records one flag per user, on a report that the user can see. */
export async function flagReport(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  user: SessionUser,
  reportId: string,
): Promise<void> {
  const report = await getReport(database, user, reportId);
  if (report.isAuthor) throw new ApiError('own_report', 'An author cannot flag their own report');
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, user.id);
    await transaction
      .insertInto('reportFlags')
      .values({ reportId, userId: user.id, createdAt: new Date(clock.getTime()) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function hideReport(database: Database, user: SessionUser, reportId: string): Promise<void> {
  if (!user.isModerator) throw new ApiError('forbidden', 'Only a moderator can hide a report');
  await database.updateTable('reports').set({ hidden: true }).where('id', '=', reportId).execute();
}
