import { finishCouncil } from '@phin/dev/seed/seedCommunity';
import { seedTestLogins, TEST_LOGINS } from '@phin/dev/seed/testLogins';

import { getMediumPackButton, openCommunity, openPublishForm, openReport } from '../support/coffee';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test('community as a reader', async ({ page, backend, t, saveScreenshot }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await signIn({ page, backend, t });
  await openCommunity({ page, t });
  await tapButton(t('community:filters.unlocked'));
  await saveScreenshot('community-empty');
  await tapButton(t('community:filters.all'));
  await saveScreenshot('community-list');

  await openReport({ page, t }, 'FPT');
  await saveScreenshot('report-locked');
  await page.getByText(t('community:report.lockedMessage')).scrollIntoViewIfNeeded();
  await saveScreenshot('report-locked-end');
  await tapButton(t('community:unlock.action', { price: 10 }));
  await saveScreenshot('wallet-pack-sheet');
  await getMediumPackButton({ page, t }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(t('community:unlock.action', { price: 10 }));
  await saveScreenshot('report-unlock-sheet');
  await tapButton(t('community:unlock.confirm', { price: 10 }));
  await page.getByRole('heading', { name: /^Rủi ro (thấp|trung bình|cao)/ }).scrollIntoViewIfNeeded();
  await saveScreenshot('report-unlocked-end');

  await tapButton(t('community:menu.title'));
  await saveScreenshot('report-menu');
  await tapButton(t('community:actions.block.label'));
  await saveScreenshot('report-block-sheet');
  await tapButton(t('community:actions.block.label'));
  await tapButton(t('back'));
  await tapButton(t('settings'));
  await tapButton(t('community:blocked.title'));
  await saveScreenshot('community-blocked-authors');
});

test('community as a moderator', async ({ page, backend, t, saveScreenshot }) => {
  const name = t('community:actions.hide.label');
  await signIn({ page, backend, t }, TEST_LOGINS.moderator.email);
  await openCommunity({ page, t });
  await openReport({ page, t }, 'HPG');
  await saveScreenshot('report-moderator');
  await page.getByRole('button', { name }).tap();
  await page.getByRole('dialog').getByRole('button', { name }).tap();
  await expect(page.getByText(t('community:report.hiddenNotice'))).toBeVisible();
  await saveScreenshot('report-hidden');
});

test('publishing a report', async ({ page, backend, t, saveScreenshot }) => {
  const { investor: user } = await seedTestLogins(backend.context);
  await finishCouncil(backend.context, user.id, 'VNM');
  await signIn({ page, backend, t }, user.email);
  await openPublishForm({ page, t }, 'VNM');
  await saveScreenshot('report-publish');
  await page.getByRole('textbox', { name: t('community:publish.titleLabel') }).fill('VNM');
  await page.getByRole('textbox', { name: t('community:publish.priceLabel') }).fill('5');
  await page.getByRole('button', { name: t('community:publish.submit', { alias: user.alias }) }).tap();
  await saveScreenshot('report-publish-invalid');
  await page.getByRole('button', { name: t('back') }).tap();
  await saveScreenshot('report-publish-discard');
});
