import { upsertUser } from '@phin/server/modules/accounts/users';
import { mergeWatchlists } from '@phin/server/modules/sync/watchlists';
import { createTestWatchlist } from '@phin/server/testing/syncFixtures';

import { expect, test } from '../support/fixtures';
import { getStockRow } from '../support/markets';
import { disconnectNetwork, reconnectNetwork } from '../support/network';
import { completeSignIn, NEW_USER_EMAIL, signIn, type SignInFixtures } from '../support/signIn';
import { getStoredLists, openWatchlist, startDrag, tapStarInSearch } from '../support/watchlist';

const ONE_DAY_MS = 86_400_000;
const BANKS = createTestWatchlist({ name: 'Banks', symbols: ['VCB', 'BID', 'CTG'] });

/** Signs in to an account that has `BANKS` and shows it. Returns the function that reads the server's lists. */
async function openBanks(fixtures: SignInFixtures) {
  const { backend, page } = fixtures;
  const { id } = await upsertUser(backend.context.database, NEW_USER_EMAIL, 'en', backend.clock.getTime());
  await mergeWatchlists(backend.context, id, [BANKS]);
  await openWatchlist(fixtures);
  await signIn(fixtures);
  await expect(getStockRow(page)).toHaveCount(3);
  return () => getStoredLists(backend, id);
}

async function swipeRowAway(page: SignInFixtures['page'], symbol: string) {
  const endDrag = await startDrag(getStockRow(page, symbol), { x: -170, y: 0 });
  await endDrag();
  await expect(page.getByRole('status').filter({ hasText: `Removed ${symbol}` })).toBeVisible();
}

test('the list picker opens after the sign-in that interrupted it', async ({ page, backend, t }) => {
  await tapStarInSearch({ page, t }, 'VCB');
  await page.getByRole('button', { name: 'Sign in with email' }).tap();
  const user = await completeSignIn({ page, backend, t });

  await page.getByRole('button', { name: 'Create and add' }).tap();

  await expect.poll(() => getStoredLists(backend, user.id)).toEqual({ 'My watchlist': ['VCB'] });
});

test('Undo restores a row that was swiped away', async ({ page, backend, t }) => {
  await openBanks({ page, backend, t });
  const originalBox = await getStockRow(page, 'VCB').boundingBox();
  await swipeRowAway(page, 'VCB');

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect.poll(() => getStockRow(page, 'VCB').boundingBox()).toEqual(originalBox);
});

test('dragging a handle reorders the list', async ({ page, backend, t }) => {
  const getLists = await openBanks({ page, backend, t });
  await page.getByRole('button', { name: 'Edit' }).tap();

  const endDrag = await startDrag(page.getByRole('button', { name: 'Reorder VCB' }).locator('svg'), { x: 0, y: 125 });
  await endDrag();

  await expect.poll(getLists).toEqual({ Banks: ['BID', 'CTG', 'VCB'] });
});

test('an edit made offline survives a restart and then syncs', async ({ page, backend, t, warnings }) => {
  // Chromium refuses a loopback WebSocket to a page that was loaded offline.
  warnings.allow(/WebSocket connection to .* failed/);
  const getLists = await openBanks({ page, backend, t });
  await disconnectNetwork(page);
  await swipeRowAway(page, 'BID');

  await page.reload();
  await openWatchlist({ page, t });
  await expect(getStockRow(page)).toHaveText([/^VCB/, /^CTG/]);
  await reconnectNetwork(page);

  await expect.poll(getLists).toEqual({ Banks: ['VCB', 'CTG'] });
});

test('a phone whose clock is a day ahead loses to a later edit and says so', async ({
  page,
  backend,
  t,
  openSecondPhone,
}) => {
  await page.clock.setSystemTime(backend.clock.getTime() + ONE_DAY_MS);
  const getLists = await openBanks({ page, backend, t });
  await disconnectNetwork(page);
  await swipeRowAway(page, 'BID');
  const secondPhone = await openSecondPhone();
  await openBanks({ page: secondPhone, backend, t });
  await swipeRowAway(secondPhone, 'CTG');
  await expect.poll(getLists).toEqual({ Banks: ['VCB', 'BID'] });

  await reconnectNetwork(page);

  await expect(page.getByRole('dialog', { name: 'Some changes were not saved' })).toContainText('List “Banks”');
  expect(await getLists()).toEqual({ Banks: ['VCB', 'BID'] });
});
