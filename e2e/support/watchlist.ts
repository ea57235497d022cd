import { expect, type Locator, type Page } from '@playwright/test';

import { listWatchlists } from '@phin/server/modules/sync/watchlists';

import type { Backend } from './backend';
import type { Translate } from './translate';

interface PageFixtures {
  page: Page;
  t: Translate;
}

export async function openWatchlist({ page, t }: PageFixtures): Promise<void> {
  await page
    .getByRole('tab', { name: t('tabs.Watchlist') })
    .last()
    .tap();
}

/** Starts and ends on the Watchlist tab. */
export async function createList({ page, t }: PageFixtures, name: string): Promise<void> {
  await page.getByRole('button', { name: t('watchlist:newList') }).tap();
  await page.getByRole('textbox', { name: t('watchlist:name.label') }).fill(name);
  await page.getByRole('button', { name: t('watchlist:create') }).tap();
  await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
}

/** Finds `symbol` in Search and taps its star. */
export async function tapStarInSearch({ page, t }: PageFixtures, symbol: string): Promise<void> {
  await page.getByRole('button', { name: t('search'), exact: true }).tap();
  await page.getByRole('searchbox').fill(symbol);
  await page.getByRole('button', { name: t('watchlist:addToWatchlist', { symbol }) }).tap();
}

/** Returns the symbols of each list on the server, by the list's name. */
export async function getStoredLists(backend: Backend, userId: string): Promise<Record<string, string[]>> {
  const watchlists = await listWatchlists(backend.context.database, userId);
  return Object.fromEntries(watchlists.map(({ name, symbols }) => [name, symbols]));
}

/** Drags from the centre of `element` without lifting the finger. Returns the function that lifts it. */
export async function startDrag(element: Locator, offset: { x: number; y: number }): Promise<() => Promise<unknown>> {
  const box = await element.boundingBox();
  if (!box) throw new Error('element is not visible');
  const page = element.page();
  const session = await page.context().newCDPSession(page);
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(300);
  for (let step = 1; step <= 10; step++) {
    const point = { x: start.x + (offset.x * step) / 10, y: start.y + (offset.y * step) / 10 };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(20);
  }
  // A finger that lifts while moving starts a fling, and Chromium discards the tap that follows one.
  await page.waitForTimeout(200);
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
