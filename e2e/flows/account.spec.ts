import { TEST_LOGINS } from '@phin/dev/seed/testLogins';
import { findUserByEmail } from '@phin/server/modules/accounts/users';

import { expect, test } from '../support/fixtures';
import { getStockRow } from '../support/markets';
import { signIn } from '../support/signIn';
import { openWatchlist } from '../support/watchlist';

const { email } = TEST_LOGINS.investor;

test("the next user of a phone sees none of the previous user's lists", async ({ page, backend, t }) => {
  await openWatchlist({ page, t });
  await signIn({ page, backend, t }, email);
  await expect(getStockRow(page, 'FPT')).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await signIn({ page, backend, t });

  await expect(page.getByText('Add assets from Markets or Search')).toBeVisible();
});

test('deleting the account erases it and returns to Settings as a guest', async ({ page, backend, t }) => {
  await signIn({ page, backend, t }, email);
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText(/^You will lose \d+ Coffee$/)).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('button', { name: 'Delete permanently' }).tap();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await findUserByEmail(backend.context.database, email)).toBeNull();
});
