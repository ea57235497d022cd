import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { COUNCIL_COST, type ProductId, type User } from '@phin/core';
import type { ServerContext } from '@phin/server/context';
import { ApiError } from '@phin/server/http/ApiError';
import { createRun } from '@phin/server/modules/analysis/createRun';
import { getRun } from '@phin/server/modules/analysis/runQueries';
import { publishReport } from '@phin/server/modules/reports/publishing';
import { listReports } from '@phin/server/modules/reports/reportQueries';
import { unlockReport } from '@phin/server/modules/reports/unlockReport';
import { getEntitlement } from '@phin/server/modules/wallet/entitlement';
import { redeemReceipt } from '@phin/server/modules/wallet/purchases';

import { createFakePurchase } from '../billing/fakeReceipt';
import { seedTestLogins } from './testLogins';

const RUN_POLL_INTERVAL_MS = 25;

export const SEEDED_REPORTS = {
  'BTC-USD': { title: 'Bitcoin: đo lại rủi ro trước nhịp biến động mới', price: 25 },
  MWG: { title: 'MWG: định giá đã phản ánh đà phục hồi bán lẻ chưa?', price: 12 },
  VCB: { title: 'VCB so với nhóm ngân hàng: đắt có xắt ra miếng?', price: 20 },
  HPG: { title: 'HPG giữa chu kỳ thép: dòng tiền nói gì?', price: 15 },
  FPT: { title: 'FPT: tăng trưởng, định giá và những rủi ro cần theo dõi', price: 10 },
};

const VIP_UNLOCKED_SYMBOLS = ['HPG', 'VCB'];

/** The transaction id is fixed, so a repeated call credits a pack once and renews a subscription. */
async function purchaseProduct(context: ServerContext, user: User, productId: ProductId): Promise<void> {
  const purchase = createFakePurchase(productId, `seed-${productId}-${user.id}`, context.clock.getTime());
  await redeemReceipt(context, user.id, purchase);
}

/** Pays for a Council and returns its id once it has ended. */
export async function finishCouncil(context: ServerContext, userId: string, symbol: string): Promise<string> {
  let run = await createRun(context, userId, { id: randomUUID(), symbol, kind: 'council', expectedCost: COUNCIL_COST });
  while (run.status === 'pending') {
    await setTimeout(RUN_POLL_INTERVAL_MS);
    run = await getRun(context.database, userId, run.id);
  }
  return run.id;
}

async function seedReports(context: ServerContext, author: User, buyer: User): Promise<void> {
  const { items: publishedReports } = await listReports(context.database, author, { filter: 'authored' });
  if (publishedReports.length > 0) return;

  for (const [symbol, listing] of Object.entries(SEEDED_REPORTS)) {
    try {
      const runId = await finishCouncil(context, author.id, symbol);
      const reportId = await publishReport(context, author.id, { runId, ...listing });
      if (VIP_UNLOCKED_SYMBOLS.includes(symbol)) await unlockReport(context, buyer.id, reportId);
    } catch (error) {
      // Imported data can lack the asset or its history.
      if (!(error instanceof ApiError)) throw error;
      context.logger.warn(`No report on ${symbol} was seeded: ${error.message}`);
    }
  }
}

/** Gives the test logins Coffee, a VIP plan and reports through the real services. The server must be running. */
export async function seedCommunity(context: ServerContext): Promise<void> {
  const { investor, vip, author } = await seedTestLogins(context);
  await purchaseProduct(context, investor, 'coffee_50');
  await purchaseProduct(context, author, 'coffee_50');
  await purchaseProduct(context, vip, 'coffee_120');
  const entitlement = await getEntitlement(context.database, vip.id, context.clock.getTime());
  if (!entitlement.vip) await purchaseProduct(context, vip, 'vip');
  await seedReports(context, author, vip);
}
