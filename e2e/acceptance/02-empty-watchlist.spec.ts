import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { openWatchlist } from '../support/watchlist';

test('2. a new user sees the empty watchlist with two buttons', async ({ page, backend, t }) => {
  await signIn({ page, backend, t });

  await openWatchlist({ page, t });

  const emptyState = page.getByText('Add assets from Markets or Search').locator('..');
  await expect(emptyState.getByRole('button')).toHaveText(['Open Markets', 'Open Search']);
});
