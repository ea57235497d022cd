import { finishCouncil } from '@phin/dev/seed/seedCommunity';
import { seedTestLogins } from '@phin/dev/seed/testLogins';

import { openCommunity, openPublishForm } from '../support/coffee';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test("a published Council session appears in a guest's community list", async ({
  page,
  backend,
  t,
  openSecondPhone,
}) => {
  const { investor: user } = await seedTestLogins(backend.context);
  await finishCouncil(backend.context, user.id, 'VNM');
  await signIn({ page, backend, t }, user.email);
  await openPublishForm({ page, t }, 'VNM');
  await page.getByRole('textbox', { name: t('community:publish.titleLabel') }).fill('VNM sau mùa cổ tức');

  await page.getByRole('button', { name: t('community:publish.submit', { alias: user.alias }) }).tap();
  await expect(page.getByRole('heading', { name: 'VNM sau mùa cổ tức' })).toBeVisible();

  const guestPage = await openSecondPhone();
  await openCommunity({ page: guestPage, t });
  await expect(guestPage.getByText('VNM sau mùa cổ tức')).toBeVisible();
});
