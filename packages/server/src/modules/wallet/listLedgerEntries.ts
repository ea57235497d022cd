import { sql } from 'kysely';

import type { LedgerEntry, Page } from '@phin/core';

import type { Database } from '../../database/connection';
import { buildPage, PAGE_SIZE, parseCursor } from '../../http/paging';

/** The CASE also guards the casts: the `ref_id` of a purchase is not a UUID. */
const REFERENCED_SYMBOL = sql<string | null>`
  CASE
    WHEN reason IN ('quick_scan', 'council', 'refund') THEN (SELECT symbol FROM runs WHERE runs.id = ref_id::uuid)
    WHEN reason IN ('report_unlock', 'report_earning') THEN (
      SELECT symbol FROM report_unlocks JOIN reports ON reports.id = report_id WHERE report_unlocks.id = ref_id::uuid
    )
  END
`;

export async function listLedgerEntries(
  database: Database,
  userId: string,
  cursorText?: string,
): Promise<Page<LedgerEntry>> {
  const cursor = parseCursor(cursorText);
  const userEntries = database.selectFrom('ledgerEntries').where('userId', '=', userId);
  const pageEntries =
    cursor === null
      ? userEntries
      : userEntries.where('sequenceNumber', '<', userEntries.select('sequenceNumber').where('id', '=', cursor.id));
  const rows = await pageEntries
    .select(['id', 'userId', 'delta', 'balanceAfter', 'reason', 'refId', 'createdAt', REFERENCED_SYMBOL.as('symbol')])
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const entries = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(entries, (entry) => entry.createdAt);
}
