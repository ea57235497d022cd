import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { getLatestNews, getNewsRow, openNews } from '../support/news';
import { signIn } from '../support/signIn';

test('News', async ({ page, backend, t, saveScreenshot }) => {
  await openNews({ page, t });
  await expect(getNewsRow(page, await getLatestNews(backend))).toBeVisible();
  await saveScreenshot('news-all');
  await page.getByRole('button', { name: t('news:filters.commodities'), exact: true }).tap();
  const row = getNewsRow(page, await getLatestNews(backend, { category: 'commodities' }));
  await expect(row).toBeVisible();
  await saveScreenshot('news-commodities');
  await row.tap();
  await saveScreenshot('news-detail');
  await page.getByRole('button', { name: t('news:detail.openSource') }).tap();
  await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible();
  await saveScreenshot('news-source');
});

test('News without data', async ({ page, backend, t, saveScreenshot }) => {
  const selectFilter = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await openNews({ page, t });
  await selectFilter(t('news:filters.watchlist'));
  await saveScreenshot('news-guest');
  await signIn({ page, backend, t });
  await expect(page.getByText(t('news:noWatchedSymbols.title'))).toBeVisible();
  await saveScreenshot('news-no-watched-symbols');

  await page.route(/category=crypto/, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await selectFilter(t('news:filters.crypto'));
  await expect(page.getByText(t('news:empty.title'))).toBeVisible();
  await saveScreenshot('news-empty');

  await page.route(/category=stocks/, () => undefined);
  await selectFilter(t('news:filters.stocks'));
  await saveScreenshot('news-loading');
  await disconnectNetwork(page);
  await expect(page.getByRole('button', { name: t('retry') })).toBeVisible();
  await saveScreenshot('news-error');
  await selectFilter(t('news:filters.all'));
  await saveScreenshot('news-offline');
});
