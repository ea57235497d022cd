import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export interface LedgerMismatch {
  userId: string;
  balance: number;
  ledgerSum: number;
}

/**
 * Returns the wallets whose balance differs from the sum of their ledger entries.
 * One statement reads one snapshot, so it is exact while the server is running.
 */
export async function verifyLedger(database: Database): Promise<LedgerMismatch[]> {
  const ledgerSum = sql<number>`coalesce(sum(delta), 0)`;
  return database
    .selectFrom('wallets')
    .leftJoin('ledgerEntries', 'ledgerEntries.userId', 'wallets.userId')
    .select(['wallets.userId', 'wallets.balance', ledgerSum.as('ledgerSum')])
    .groupBy('wallets.userId')
    .having('wallets.balance', '<>', ledgerSum)
    .orderBy('wallets.userId')
    .execute();
}
