import { createAlert } from '@phin/server/modules/alerts/alerts';

import { pressPanelButton } from '../support/devPanel';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test('price alerts', async ({ page, backend, t, saveScreenshot }) => {
  const sheet = page.getByRole('dialog');
  const createButton = sheet.getByRole('button', { name: t('alerts:create') });

  async function openAlertSheet() {
    await expect(sheet).toBeHidden();
    await page.getByRole('button', { name: t('alerts:create') }).tap();
    await sheet.getByPlaceholder(t('search:placeholder')).fill('VNM');
    await sheet.getByRole('button', { name: /^VNM/ }).tap();
  }

  const user = await signIn({ page, backend, t });
  await page.getByRole('button', { name: t('settings'), exact: true }).tap();
  await page.getByRole('button', { name: t('alerts:settings.list') }).tap();
  await saveScreenshot('alerts-empty');

  await openAlertSheet();
  await saveScreenshot('alerts-sheet');
  await sheet.getByRole('textbox', { name: t('alerts:form.price') }).fill('26,5');
  await createButton.tap();
  await saveScreenshot('alerts-sheet-invalid');
  await createAlert(backend.context, user.id, { symbol: 'BTC-USD', op: 'below', price: 10_000 });
  await sheet.getByRole('button', { name: '+5%' }).tap();
  await createButton.tap();

  await pressPanelButton(page, 'Notification permission', 'denied');
  await openAlertSheet();
  await sheet.getByRole('button', { name: '-5%' }).tap();
  await sheet.getByRole('tab', { name: t('alerts:operators.above') }).tap();
  await saveScreenshot('alerts-sheet-denied');
  await createButton.tap();
  await expect(sheet).toBeHidden();
  await saveScreenshot('alerts-list');

  await page.getByRole('button', { name: t('back') }).tap();
  await page.getByText(t('alerts:settings.emailDetail')).scrollIntoViewIfNeeded();
  await saveScreenshot('alerts-settings-denied');
});
