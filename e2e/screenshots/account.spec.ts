import { TEST_LOGINS } from '@phin/dev/seed/testLogins';

import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { openSignIn, requestCode, signIn } from '../support/signIn';

test('sign-in', async ({ page, backend, t, warnings, saveScreenshot }) => {
  warnings.allow(/status of 400/);
  await openSignIn({ page, backend, t });
  await saveScreenshot('sign-in-email');

  await page.getByRole('textbox').fill('lan@example');
  await page.getByRole('button', { name: t('account:email.submit') }).tap();
  await saveScreenshot('sign-in-email-invalid');

  await requestCode({ page, backend, t });
  await page.getByRole('textbox').fill('482');
  await saveScreenshot('sign-in-code');

  await page.getByRole('textbox').fill('000000');
  await expect(page.getByText(t('errors:invalid_code'))).toBeVisible();
  await saveScreenshot('sign-in-code-invalid');
});

test('Settings as a guest', async ({ page, t, saveScreenshot }) => {
  await page.getByRole('button', { name: t('settings') }).tap();
  await saveScreenshot('settings-guest');

  const sheetTitles = {
    language: t('settings:display.language'),
    theme: t('settings:display.theme'),
    disclaimer: t('settings:disclaimer.title'),
  };
  for (const [sheetName, title] of Object.entries(sheetTitles)) {
    await page.getByRole('button', { name: title }).tap();
    await saveScreenshot(`settings-${sheetName}`);
    await page.getByRole('button', { name: t('close') }).tap();
  }

  await page.getByRole('button', { name: t('settings:chartDefaults.title') }).tap();
  await saveScreenshot('settings-chart-defaults');
});

test('Settings and account deletion as a VIP', async ({ page, backend, t, saveScreenshot }) => {
  const deleteButton = page.getByRole('button', { name: t('account:deletion.title') });
  await signIn({ page, backend, t }, TEST_LOGINS.vip.email);
  await page.getByRole('button', { name: t('settings') }).tap();
  await saveScreenshot('settings');

  await deleteButton.tap();
  await expect(page.getByText(t('account:deletion.message'))).toBeVisible();
  await saveScreenshot('settings-delete-account');
  await deleteButton.tap();
  await saveScreenshot('settings-delete-account-confirmation');
  await page.getByRole('button', { name: t('close') }).tap();
  await page.getByRole('button', { name: t('back') }).tap();

  await disconnectNetwork(page);
  await page.getByRole('button', { name: t('settings:alias.title') }).tap();
  await saveScreenshot('settings-alias');
  await page.getByRole('button', { name: t('save'), exact: true }).tap();
  await page.getByRole('button', { name: t('settings:signOut.action') }).tap();
  await saveScreenshot('settings-sign-out-unsynced');
});
