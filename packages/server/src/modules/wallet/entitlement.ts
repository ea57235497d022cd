import type { NotNull } from 'kysely';

import type { Entitlement } from '@phin/core';

import type { Database } from '../../database/connection';

/** A user is VIP while `time` is before the latest `expiresAt` of their subscriptions. */
export async function getEntitlement(database: Database, userId: string, time: number): Promise<Entitlement> {
  const subscription = await database
    .selectFrom('purchases')
    .select(['expiresAt', 'source'])
    .where('userId', '=', userId)
    .where('expiresAt', 'is not', null)
    .$narrowType<{ expiresAt: NotNull }>()
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (subscription === undefined) return { vip: false, expiresAt: null, source: null };

  const { expiresAt, source } = subscription;
  return { vip: time < expiresAt.getTime(), expiresAt: expiresAt.toISOString(), source };
}
