import type { Backend } from '../support/backend';
import { expect, test } from '../support/fixtures';

const SIX_MINUTES_MS = 6 * 60_000;

/** The first poll after a freeze still brings a change, from which the quotes' age counts. */
async function freezeFeed({ feed, context }: Backend) {
  feed!.setFrozen(true);
  const [frozenQuote] = await context.marketFeeds[0]!.fetchQuotes([context.market.getAsset('VNINDEX')]);
  await expect.poll(() => context.market.findQuote('VNINDEX')?.volume).toBe(frozenQuote!.volume);
}

test('a frozen feed is labelled Stale after five minutes', async ({ page, backend }) => {
  await freezeFeed(backend);

  backend.clock.setTime(backend.clock.getTime() + SIX_MINUTES_MS);
  await page.reload();

  await expect(page.getByText(/^Stale · 10:3\d$/)).toBeVisible();
});
