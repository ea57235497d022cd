import { expect, test } from '../support/fixtures';

test('a fresh install opens with the five tabs in order', async ({ page }) => {
  await expect(page.getByRole('tablist').last().getByRole('tab')).toHaveText([
    'Today',
    'News',
    'AI Council',
    'Markets',
    'Watchlist',
  ]);
});
