import { expect, test } from '../support/fixtures';
import { getStockRow, openMarkets } from '../support/markets';
import { disconnectNetwork, reconnectNetwork } from '../support/network';

const OFFLINE_BANNER = /^Offline – as of 10:3\d$/;

test.describe('9. Airplane mode on Markets after a prior load', () => {
  test.beforeEach(async ({ page, t }) => {
    await openMarkets({ page, t });
    await disconnectNetwork(page);
    await expect(page.getByRole('alert')).toHaveText(OFFLINE_BANNER);
  });

  test('shows the cached rows under the offline banner, also after a restart', async ({ page, t }) => {
    await page.reload();
    await openMarkets({ page, t });

    await expect(getStockRow(page).first()).toContainText(/\d,\d{3}.*%/);
    await expect(page.getByRole('alert')).toHaveText(OFFLINE_BANNER);
  });

  test('becomes live again by itself when the connection returns', async ({ page }) => {
    await reconnectNetwork(page);

    await expect(page.getByRole('alert')).toBeHidden();
    await expect(page.getByText('Live', { exact: true }).last()).toBeVisible();
  });
});
