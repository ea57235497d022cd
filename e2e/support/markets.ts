import { expect, type Locator, type Page } from '@playwright/test';

import type { Translate } from './translate';

/** The row of a stock. Without `symbol`, every stock row. */
export function getStockRow(page: Page, symbol = '\\w{3}'): Locator {
  return page.getByRole('button', { name: new RegExp(`^${symbol} (HOSE|HNX|UPCoM) `) });
}

export async function openMarkets({ page, t }: { page: Page; t: Translate }): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Markets') }).tap();
  await expect(page.getByText(t('markets:defaultOrder'))).toBeVisible();
}
