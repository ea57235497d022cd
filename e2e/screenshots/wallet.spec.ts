import { TEST_LOGINS } from '@phin/dev/seed/testLogins';

import { getBalanceButton, getMediumPackButton } from '../support/coffee';
import { pressPanelButton } from '../support/devPanel';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { signIn } from '../support/signIn';

test('wallet of a new account', async ({ page, backend, t, warnings, saveScreenshot }) => {
  warnings.allow(/status of 503/);
  await signIn({ page, backend, t });
  await getBalanceButton({ page, t }).tap();
  await expect(getMediumPackButton({ page, t })).toBeVisible();
  await saveScreenshot('wallet-new');
  await page.getByText(t('wallet:ledger.emptyMessage')).scrollIntoViewIfNeeded();
  await saveScreenshot('wallet-ledger-empty');

  await page.route('**/purchases', (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } }),
  );
  await getMediumPackButton({ page, t }).tap();
  await page.getByText(t('wallet:store.unconfirmed')).scrollIntoViewIfNeeded();
  await saveScreenshot('wallet-unconfirmed');

  await disconnectNetwork(page);
  await saveScreenshot('wallet-offline');
});

test('wallet of a VIP', async ({ page, backend, t, saveScreenshot }) => {
  await signIn({ page, backend, t }, TEST_LOGINS.vip.email);
  await getBalanceButton({ page, t }).tap();
  await expect(getMediumPackButton({ page, t })).toBeVisible();
  await saveScreenshot('wallet-vip');

  backend.clock.setTime(Date.parse('2027-01-07T09:15:00+07:00'));
  await getMediumPackButton({ page, t }).tap();
  await expect(page.getByText('+50')).toBeAttached();
  await page.getByText('+120').scrollIntoViewIfNeeded();
  await saveScreenshot('wallet-ledger');
});

test('wallet without a store', async ({ page, backend, t, saveScreenshot }) => {
  await signIn({ page, backend, t }, TEST_LOGINS.author.email);
  await pressPanelButton(page, 'Purchases', 'unavailable');
  await getBalanceButton({ page, t }).tap();
  await expect(page.getByText(t('wallet:store.unavailableTitle'))).toBeVisible();
  await saveScreenshot('wallet-unavailable');
});
