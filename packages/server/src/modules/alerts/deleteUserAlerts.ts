import type { Database } from '../../database/connection';

export async function deleteUserAlerts(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('priceAlerts').where('userId', '=', userId).execute();
}
