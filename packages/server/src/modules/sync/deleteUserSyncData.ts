import type { Database } from '../../database/connection';

export async function deleteUserSyncData(transaction: Database, userId: string): Promise<void> {
  for (const table of ['watchlists', 'chartSettings', 'drawings'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
