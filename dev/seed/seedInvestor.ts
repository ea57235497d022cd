import { randomUUID } from 'node:crypto';

import { listWatchlists, mergeWatchlists } from '@phin/server/modules/sync/watchlists';

import { seedTestLogins, type SeedContext } from './testLogins';

const WATCHLISTS = [
  { name: 'Danh mục chính', symbols: ['FPT', 'HPG', 'VNM', 'MWG', 'VCB', 'SSI', 'VHM', 'GAS', 'PNJ', 'ACV'] },
  { name: 'Ngân hàng', symbols: ['VCB', 'BID', 'CTG', 'TCB', 'MBB', 'ACB', 'VPB'] },
  { name: 'Vàng và coin', symbols: ['GOLD-USD', 'BTC-USD', 'ETH-USD'] },
];

/** Creates the test logins, and gives the investor watchlists if the account has none. */
export async function seedInvestor(context: SeedContext): Promise<void> {
  const { investor } = await seedTestLogins(context);
  const storedWatchlists = await listWatchlists(context.database, investor.id);
  if (storedWatchlists.length > 0) return;
  const updatedAt = new Date(context.clock.getTime()).toISOString();
  const watchlists = WATCHLISTS.map((watchlist, order) => ({ ...watchlist, id: randomUUID(), order, updatedAt }));
  await mergeWatchlists(context, investor.id, watchlists);
}
