import { expect, test } from '../support/fixtures';
import { openWatchlist } from '../support/watchlist';

test('1. a guest who adds to the watchlist gets the sign-in prompt', async ({ page, t }) => {
  await openWatchlist({ page, t });

  await page.getByRole('button', { name: 'Add asset' }).tap();

  const prompt = page.getByRole('dialog', { name: 'Sign in to continue' });
  await expect(prompt.getByRole('button', { name: 'Sign in with email' })).toBeInViewport();
});
