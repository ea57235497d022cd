import { calculateRunPricing, type Wallet } from '@phin/core';

import type { Database } from '../../database/connection';
import { countFreeScans } from '../analysis/countFreeScans';
import { getEntitlement } from './entitlement';

/** After `lockWallets`, the result holds until the transaction ends, so a run can be charged at its `costs`. */
export async function getWallet(database: Database, userId: string, time: number): Promise<Wallet> {
  const row = await database.selectFrom('wallets').selectAll().where('userId', '=', userId).executeTakeFirst();
  const entitlement = await getEntitlement(database, userId, time);
  const usedFreeScanCount = entitlement.vip ? await countFreeScans(database, userId, time) : 0;
  return {
    userId,
    balance: row?.balance ?? 0,
    updatedAt: row?.updatedAt?.toISOString() ?? null,
    entitlement,
    ...calculateRunPricing(entitlement.vip, usedFreeScanCount),
  };
}
