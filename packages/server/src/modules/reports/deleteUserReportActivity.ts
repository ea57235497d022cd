import type { Database } from '../../database/connection';

/** Deletes the user's unlocks, flags and blocks. Their published reports remain, without an alias. */
export async function deleteUserReportActivity(transaction: Database, userId: string): Promise<void> {
  for (const table of ['reportUnlocks', 'reportFlags', 'authorBlocks'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
