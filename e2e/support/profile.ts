import { expect, type Page } from '@playwright/test';

import { getDisplaySymbol } from '@phin/core';

import type { Translate } from './translate';

/** Opens an asset's profile through Search. It starts on a tab. */
export async function openProfile({ page, t }: { page: Page; t: Translate }, symbol: string): Promise<void> {
  const displaySymbol = getDisplaySymbol(symbol);
  await page.getByRole('button', { name: t('search'), exact: true }).tap();
  await page.getByRole('searchbox').fill(displaySymbol);
  await page
    .getByRole('button', { name: new RegExp(`^${displaySymbol} `) })
    .first()
    .tap();
  await expect(page.getByRole('button', { name: t('profile:openChart') })).toBeVisible();
}
