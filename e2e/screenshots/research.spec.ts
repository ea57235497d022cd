import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '@phin/dev/seed/testLogins';

import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { openProfile } from '../support/profile';
import { signIn } from '../support/signIn';

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((element) => element.parentElement?.scrollIntoView());
}

test('Today', async ({ page, backend, t, saveScreenshot }) => {
  await signIn({ page, backend, t }, TEST_LOGINS.investor.email);
  await expect(page.getByText(t('today:watchlistMovers'))).toBeVisible();
  await saveScreenshot('today');
  await scrollToHeading(page, t('today:watchlistMovers'));
  await saveScreenshot('today-headlines');
  await scrollToHeading(page, t('today:sectors.title'));
  await saveScreenshot('today-sectors');
  await scrollToHeading(page, t('today:foreignFlow.title'));
  await saveScreenshot('today-foreign-flow');
  await page.getByRole('button', { name: /^(Ngân hàng|Banks) / }).tap();
  await saveScreenshot('today-sector-sheet');

  await disconnectNetwork(page);
  await page.reload();
  await expect(page.getByText(t('today:breadth.title'))).toBeVisible();
  await saveScreenshot('today-offline');
});

for (const symbol of ['FPT', 'PEPE-USD']) {
  test(`Profile of ${symbol}`, async ({ page, t, saveScreenshot }) => {
    await openProfile({ page, t }, symbol);
    await expect(page.getByText(t('profile:ranges.year'))).toBeVisible();
    await saveScreenshot(`profile-${symbol}`);
    await scrollToHeading(page, t('profile:ranges.title'));
    await saveScreenshot(`profile-${symbol}-figures`);
  });
}
