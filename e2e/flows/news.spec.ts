import { TEST_LOGINS } from '@phin/dev/seed/testLogins';
import { insertTestNews } from '@phin/server/testing/newsFixtures';

import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { getLatestNews, getNewsRow, openNews } from '../support/news';
import { signIn } from '../support/signIn';

test('a guest goes from a category to the source article', async ({ page, backend, t }) => {
  const item = await getLatestNews(backend, { category: 'commodities' });
  await openNews({ page, t });

  await page.getByRole('button', { name: t('news:filters.commodities'), exact: true }).tap();
  await getNewsRow(page, item).tap();
  await page.getByRole('button', { name: t('news:detail.openSource') }).tap();

  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText(item.headline);
});

test('the Watchlist filter lists only news about watched symbols', async ({ page, backend, t }) => {
  await signIn({ page, backend, t }, TEST_LOGINS.investor.email);
  const publishedAt = new Date(backend.clock.getTime()).toISOString();
  await insertTestNews(backend.context.database, [
    { headline: 'Tin về mã đang theo dõi', symbols: ['VCB'], publishedAt },
    { headline: 'Tin về mã khác', symbols: ['DHT'], publishedAt },
  ]);
  await openNews({ page, t });

  await page.getByRole('button', { name: t('news:filters.watchlist'), exact: true }).tap();

  await expect(page.getByRole('button', { name: 'Tin về mã' })).toHaveText([/^Tin về mã đang theo dõi/]);
});

test('a listed item opens without a connection', async ({ page, backend, t }) => {
  const item = await getLatestNews(backend);
  await openNews({ page, t });
  await getNewsRow(page, item).waitFor();

  await disconnectNetwork(page);
  await getNewsRow(page, item).tap();

  await expect(page.getByText(item.summary)).toBeVisible();
});
