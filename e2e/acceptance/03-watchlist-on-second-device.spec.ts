import { expect, test } from '../support/fixtures';
import { getStockRow } from '../support/markets';
import { signIn } from '../support/signIn';
import { createList, getStoredLists, openWatchlist, tapStarInSearch } from '../support/watchlist';

test('3. the list "Banks" with VCB appears on a second device', async ({ page, backend, t, openSecondPhone }) => {
  const user = await signIn({ page, backend, t });
  await openWatchlist({ page, t });
  await createList({ page, t }, 'Banks');
  await tapStarInSearch({ page, t }, 'VCB');
  await page.getByRole('checkbox', { name: 'Banks' }).tap();
  await expect.poll(() => getStoredLists(backend, user.id)).toEqual({ Banks: ['VCB'] });

  const secondPhone = await openSecondPhone();
  await signIn({ page: secondPhone, backend, t });
  await openWatchlist({ page: secondPhone, t });

  await expect(secondPhone.getByRole('button', { name: 'Banks', exact: true })).toBeVisible();
  await expect(getStockRow(secondPhone)).toHaveText([/^VCB/]);
});
