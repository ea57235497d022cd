import { createFakePurchase } from '@phin/dev/billing/fakeReceipt';
import { listRuns } from '@phin/server/modules/analysis/runQueries';
import { redeemReceipt } from '@phin/server/modules/wallet/purchases';
import { getWallet } from '@phin/server/modules/wallet/wallet';

import { createUserWithBalance, getRunButton } from '../support/analysis';
import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/profile';
import { signIn } from '../support/signIn';

test("11. A VIP's first three Quick Scans of a day cost 0 and the fourth costs 1", async ({ page, backend, t }) => {
  const fixtures = { page, backend, t };
  const { clock, context } = backend;
  const user = await createUserWithBalance(fixtures, 5);
  await redeemReceipt(context, user.id, createFakePurchase('vip', 'acceptance-11', clock.getTime()));
  await signIn(fixtures);
  await openProfile(fixtures, 'FPT');

  for (const expectedPrice of ['Free · 3 left', 'Free · 2 left', 'Free · 1 left', '1 Coffee']) {
    await getRunButton(fixtures, 'quick_scan').filter({ hasText: expectedPrice }).tap();
    await expect(page.getByRole('heading', { name: t('analysis:scan.summary') })).toBeVisible();
    await page.getByRole('button', { name: t('back'), exact: true }).tap();
  }

  const { items: runs } = await listRuns(context.database, user.id);
  expect(runs.map((run) => run.cost).reverse()).toEqual([0, 0, 0, 1]);
  expect(await getWallet(context.database, user.id, clock.getTime())).toMatchObject({ balance: 4 });
});
