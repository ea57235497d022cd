import { listRuns } from '@phin/server/modules/analysis/runQueries';

import { getRunButton, signInWithBalance } from '../support/analysis';
import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/profile';

test('7. A Quick Scan fails with the AI service, is refunded and leaves the balance at 5', async ({
  page,
  backend,
  t,
  warnings,
}) => {
  const fixtures = { page, backend, t };
  warnings.allow(/Run failed/);
  const user = await signInWithBalance(fixtures, 5);
  await openProfile(fixtures, 'FPT');
  backend.model.setBehavior('fail');

  await getRunButton(fixtures, 'quick_scan').tap();

  await expect(page.getByText('1 Coffee has been refunded.')).toBeVisible();
  expect(await listRuns(backend.context.database, user.id)).toMatchObject({ items: [{ status: 'failed' }] });
  await page.reload();
  await page.getByRole('button', { name: t('wallet:openWallet', { balance: '5' }) }).tap();
  await expect(page.getByText(/^Refund/)).toHaveCount(1);
});
