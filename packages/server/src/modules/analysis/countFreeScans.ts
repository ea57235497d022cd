import { millisecondsInDay } from 'date-fns/constants';

import { getVietnamDayStart } from '@phin/core';

import type { Database } from '../../database/connection';

/** Counts the free Quick Scans that a user started on the Vietnam day of `time`. A failed scan is given back. */
export async function countFreeScans(database: Database, userId: string, time: number): Promise<number> {
  const dayStart = getVietnamDayStart(time);
  const { scanCount } = await database
    .selectFrom('runs')
    .select((builder) => builder.fn.countAll<number>().as('scanCount'))
    .where('userId', '=', userId)
    .where('createdAt', '>=', new Date(dayStart))
    .where('createdAt', '<', new Date(dayStart + millisecondsInDay))
    .where('kind', '=', 'quick_scan')
    .where('cost', '=', 0)
    .where('status', '<>', 'failed')
    .executeTakeFirstOrThrow();
  return scanCount;
}
