import { expect, test } from '../support/fixtures';
import { getStockRow, openMarkets } from '../support/markets';

test('a row on Markets follows the stream', async ({ page, t }) => {
  await openMarkets({ page, t });
  await page.getByRole('tab', { name: 'Crypto' }).tap();
  const row = page.getByRole('button', { name: /^BTC USD/ });

  const initialText = await row.textContent();

  await expect(row).not.toHaveText(initialText!);
});

test('a guest finds a stock by its name without accents and opens its profile', async ({ page }) => {
  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByRole('searchbox').pressSequentially('hoa phat');

  await getStockRow(page, 'HPG').tap();

  await expect(page.getByRole('heading', { name: 'HPG' })).toBeVisible();
});

test('a request that times out leaves the rows under the offline banner', async ({ page, t }) => {
  await openMarkets({ page, t });
  await page.route('**/api/**', () => undefined);

  await page.getByRole('button', { name: 'Sort by price' }).tap();

  await expect(page.getByRole('alert')).toHaveText(/^Offline – as of/);
  await expect(getStockRow(page).first()).toBeVisible();
});
