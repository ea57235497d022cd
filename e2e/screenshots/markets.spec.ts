import { expect, test } from '../support/fixtures';
import { getStockRow, openMarkets } from '../support/markets';
import { disconnectNetwork } from '../support/network';

test('Markets', async ({ page, t, saveScreenshot }) => {
  await openMarkets({ page, t });
  await saveScreenshot('markets-stocks');
  await page.getByRole('button', { name: t('markets:columns.change.action') }).tap();
  await saveScreenshot('markets-sorted');
  await page.getByRole('button', { name: t('markets:screeners.rsiOverbought.label') }).tap();
  await saveScreenshot('markets-screener');
  await page.getByRole('button', { name: 'HNX', exact: true }).tap();
  await page.getByRole('button', { name: t('markets:screeners.floor.label') }).tap();
  await saveScreenshot('markets-floor');
  await page.getByRole('tab', { name: t('markets:segments.crypto') }).tap();
  await saveScreenshot('markets-crypto');
  await page.getByRole('tab', { name: t('markets:segments.commodity') }).tap();
  await disconnectNetwork(page);
  await saveScreenshot('markets-offline');
});

test('Markets without data', async ({ page, t, saveScreenshot }) => {
  await openMarkets({ page, t });
  await page.route('**/api/screeners', () => undefined);
  await page.getByRole('button', { name: t('markets:screeners.ceiling.label') }).tap();
  await saveScreenshot('markets-loading');
  await disconnectNetwork(page);
  await expect(page.getByRole('button', { name: t('retry') })).toBeVisible();
  await saveScreenshot('markets-error');
});

test('Search', async ({ page, t, saveScreenshot }) => {
  await page.getByRole('button', { name: t('search') }).tap();
  await page.getByRole('searchbox').fill('hoa');
  await expect(getStockRow(page, 'HPG')).toBeVisible();
  await saveScreenshot('search-results');
  await getStockRow(page, 'HPG').tap();
  await page.getByRole('button', { name: t('back') }).tap();
  await page.getByRole('searchbox').fill('xyzw');
  await saveScreenshot('search-no-results');
  await page.getByRole('button', { name: t('clear'), exact: true }).tap();
  await saveScreenshot('search-recent');
});

test('Asset picker', async ({ page, t, saveScreenshot }) => {
  await page.getByRole('button', { name: t('search') }).tap();
  await page.getByRole('searchbox').fill('fpt');
  await page.getByRole('button', { name: t('market:openChart', { symbol: 'FPT' }) }).tap();
  await page.getByRole('button', { name: /FPT/ }).first().tap();
  await page.getByRole('dialog').getByRole('searchbox').fill('gas');
  await saveScreenshot('search-picker');
});
