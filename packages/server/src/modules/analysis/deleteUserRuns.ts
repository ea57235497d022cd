import type { Database } from '../../database/connection';

/** Deletes a user's runs with their questions. The result of a run in progress is discarded. */
export async function deleteUserRuns(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('runs').where('userId', '=', userId).execute();
}
