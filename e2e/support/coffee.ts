import { expect, type Locator } from '@playwright/test';

import { SEEDED_REPORTS } from '@phin/dev/seed/seedCommunity';
import { listLedgerEntries } from '@phin/server/modules/wallet/listLedgerEntries';

import type { Backend } from './backend';
import type { SignInFixtures } from './signIn';

type AppFixtures = Pick<SignInFixtures, 'page' | 't'>;

export function getBalanceButton({ page, t }: AppFixtures): Locator {
  return page.getByRole('button', { name: t('wallet:title') });
}

export function getMediumPackButton({ page, t }: AppFixtures): Locator {
  return page.getByRole('button', { name: t('wallet:packs.buy', { amount: 50, price: '129.000 ₫' }) });
}

export async function openCommunity({ page, t }: AppFixtures): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Council') }).tap();
  await page.getByRole('tab', { name: t('analysis:sections.community') }).tap();
}

/** Opens a seeded report from the community list. */
export async function openReport({ page }: AppFixtures, symbol: keyof typeof SEEDED_REPORTS): Promise<void> {
  const name = SEEDED_REPORTS[symbol].title;
  await page.getByRole('button', { name }).tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Oldest first. */
export async function listLedgerDeltas(backend: Backend, userId: string): Promise<number[]> {
  const { items } = await listLedgerEntries(backend.context.database, userId);
  return items.map((entry) => entry.delta).reverse();
}

/** Opens the Publish screen of the user's finished Council on `symbol`. */
export async function openPublishForm({ page, t }: AppFixtures, symbol: string): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Council') }).tap();
  await page.getByRole('button', { name: symbol }).tap();
  await page.getByRole('button', { name: t('analysis:council.publish') }).tap();
  await expect(page.getByText(t('community:publish.notice'))).toBeVisible();
}
