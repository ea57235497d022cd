import type { PhinServer } from '@phin/server/buildServer';

import { seedCommunity } from './seedCommunity';
import { seedInvestor } from './seedInvestor';

/** Creates the test logins and what they own. Running it again changes nothing. */
export async function seedAccounts(server: PhinServer): Promise<void> {
  await seedInvestor(server.context);
  await seedCommunity(server.context);
}
