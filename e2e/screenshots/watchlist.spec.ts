import { TEST_LOGINS } from '@phin/dev/seed/testLogins';
import { listWatchlists, mergeWatchlists } from '@phin/server/modules/sync/watchlists';

import { expect, test } from '../support/fixtures';
import { getStockRow } from '../support/markets';
import { disconnectNetwork, reconnectNetwork } from '../support/network';
import { signIn } from '../support/signIn';
import { openWatchlist, startDrag, tapStarInSearch } from '../support/watchlist';

test('a guest and a new user', async ({ page, backend, t, saveScreenshot }) => {
  await openWatchlist({ page, t });
  await saveScreenshot('watchlist-guest');
  await page.getByRole('button', { name: t('watchlist:addSymbol') }).tap();
  await saveScreenshot('sign-in-prompt');
  await page.getByRole('button', { name: t('close') }).tap();

  await signIn({ page, backend, t });
  await saveScreenshot('watchlist-empty');
  await tapStarInSearch({ page, t }, 'VCB');
  await saveScreenshot('watchlist-picker-first-list');
});

test('lists and their sheets', async ({ page, backend, t, saveScreenshot }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await openWatchlist({ page, t });
  await signIn({ page, backend, t }, TEST_LOGINS.investor.email);
  await saveScreenshot('watchlist');

  await tapButton(t('watchlist:edit'));
  await saveScreenshot('watchlist-edit');
  await tapButton(t('done'));

  await tapButton(t('watchlist:addSymbol'));
  await saveScreenshot('watchlist-add');
  await tapButton(t('close'));

  await tapButton('Ngân hàng');
  await tapButton(t('watchlist:menu.label'));
  await saveScreenshot('watchlist-menu');
  await tapButton(t('watchlist:menu.delete'));
  await saveScreenshot('watchlist-delete');
  await tapButton(t('close'));

  await tapButton(t('watchlist:newList'));
  await tapButton(t('watchlist:create'));
  await saveScreenshot('watchlist-name-invalid');
  await tapButton(t('close'));

  await tapStarInSearch({ page, t }, 'STB');
  await page.getByRole('checkbox', { name: 'Ngân hàng' }).tap();
  await saveScreenshot('watchlist-picker');
});

test('an offline edit that loses a conflict', async ({ page, backend, t, saveScreenshot }) => {
  await openWatchlist({ page, t });
  const { id } = await signIn({ page, backend, t }, TEST_LOGINS.investor.email);
  await expect(getStockRow(page, 'VNM')).toBeVisible();
  await disconnectNetwork(page);

  const endDrag = await startDrag(getStockRow(page, 'VNM'), { x: -140, y: 0 });
  await saveScreenshot('watchlist-swipe');
  await endDrag();
  await expect(page.getByRole('button', { name: t('undo') })).toBeVisible();
  await saveScreenshot('watchlist-undo');

  backend.clock.setTime(backend.clock.getTime() + 10_000);
  const changes = {
    symbols: ['FPT', 'ROS', 'VNINDEX', 'BTC-USD', 'GOLD-USD'],
    updatedAt: new Date(backend.clock.getTime()).toISOString(),
  };
  const [watchlist] = await listWatchlists(backend.context.database, id);
  await mergeWatchlists(backend.context, id, [{ ...watchlist!, ...changes }]);
  await reconnectNetwork(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot('watchlist-conflict');

  await page.getByRole('button', { name: t('account:sync.acknowledge') }).tap();
  await saveScreenshot('watchlist-unknown-symbol');
});
