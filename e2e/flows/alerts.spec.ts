import { createAlert } from '@phin/server/modules/alerts/alerts';

import { pressPanelButton } from '../support/devPanel';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test('an alert created in Settings notifies the open app, and the notification opens the asset', async ({
  page,
  backend,
  t,
}) => {
  await signIn({ page, backend, t });
  await page.getByRole('button', { name: t('settings'), exact: true }).tap();
  await page.getByRole('button', { name: t('alerts:settings.allow') }).tap();
  await page.getByRole('button', { name: t('alerts:settings.list') }).tap();
  await page.getByRole('button', { name: t('alerts:create') }).tap();
  const sheet = page.getByRole('dialog');
  await sheet.getByPlaceholder(t('search:placeholder')).fill('VNM');
  await sheet.getByRole('button', { name: /^VNM/ }).tap();
  await sheet.getByRole('textbox', { name: t('alerts:form.price') }).fill('1000');
  await sheet.getByRole('tab', { name: t('alerts:operators.above') }).tap();
  await sheet.getByRole('button', { name: t('alerts:create') }).tap();

  await pressPanelButton(page, 'Notifications', 'VNM has risen to 1,000');

  await expect(page.getByRole('heading', { name: 'VNM', exact: true })).toBeVisible();
});

test('an alert that fires while the app is closed arrives by email and at the next launch', async ({
  page,
  backend,
  t,
}) => {
  const user = await signIn({ page, backend, t });
  await page.goto('about:blank');

  await createAlert(backend.context, user.id, { symbol: 'BTC-USD', op: 'above', price: 1 });

  const title = 'BTC has risen to 1.00';
  await expect.poll(() => backend.mail.listMessages().map((message) => message.subject)).toContain(title);
  await page.goto('/');
  await expect(page.getByText(title)).toBeVisible();
});
