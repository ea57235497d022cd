import { getBalanceButton, getMediumPackButton, listLedgerDeltas } from '../support/coffee';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test('a pack is credited once after a kill before verification, two relaunches and Restore', async ({
  page,
  backend,
  t,
  warnings,
}) => {
  warnings.allow(/status of 503/);
  const user = await signIn({ page, backend, t });
  await getBalanceButton({ page, t }).tap();
  const outage = { status: 503, json: { code: 'service_unavailable', message: 'The database is unavailable' } };
  await page.route('**/purchases', (route) => route.fulfill(outage), { times: 1 });
  await getMediumPackButton({ page, t }).tap();
  await expect(page.getByText(t('wallet:store.unconfirmed'))).toBeVisible();

  await page.reload();
  await expect(getBalanceButton({ page, t })).toHaveText('50');
  await page.reload();
  await getBalanceButton({ page, t }).tap();
  await page.getByRole('button', { name: t('wallet:store.restore') }).tap();
  await expect(page.getByText(t('wallet:restore.confirmed'))).toBeVisible();

  expect(await listLedgerDeltas(backend, user.id)).toEqual([50]);
});

test('subscribing to VIP gives three free scans', async ({ page, backend, t }) => {
  await signIn({ page, backend, t });
  await getBalanceButton({ page, t }).tap();

  await page.getByRole('button', { name: t('wallet:vip.subscribe') }).tap();

  await expect(page.getByText(t('wallet:freeScansLeft', { count: 3 }))).toBeVisible();
});
