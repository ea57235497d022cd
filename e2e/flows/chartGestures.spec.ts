import type { Page } from '@playwright/test';

import { getPlot, moveFingers, openChart, showCrosshair, tapButton } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { findPlotPixels } from '../support/plotPixels';

const UP_COLOR = '#0ecb81';

/** Returns the vertical extent of the rising candles, in points. */
async function measureCandlesHeight(page: Page) {
  const positions = (await findPlotPixels(page, UP_COLOR)).filter(({ x }) => x > 160).map(({ y }) => y);
  return Math.max(...positions) - Math.min(...positions);
}

test.beforeEach(async ({ page, backend, t }) => {
  // A new high or low would rescale the plot.
  backend.feed?.setFrozen(true);
  await openChart({ page, t }, 'FPT');
  await expect.poll(() => measureCandlesHeight(page)).toBeGreaterThan(0);
});

test('the button that appears after a pan returns to the latest candle', async ({ page, t }) => {
  const button = page.getByRole('button', { name: t('chart:plot.scrollToLatest') });
  await moveFingers(page, [
    [
      { x: 60, y: 300 },
      { x: 300, y: 300 },
    ],
  ]);

  // Chromium can discard a tap that closely follows a swipe.
  await button.click();

  await expect(button).toBeHidden();
});

test("the crosshair's alert button asks a guest to sign in", async ({ page, t }) => {
  await showCrosshair({ page, t }, { x: 100, y: 300 });

  await tapButton(page, t('chart:plot.createAlert'));

  await expect(page.getByRole('button', { name: t('account:prompt.confirm'), exact: true })).toBeVisible();
});

test('a double tap on the price axis resets a dragged scale', async ({ page }) => {
  const initialHeight = await measureCandlesHeight(page);
  await moveFingers(page, [
    [
      { x: 360, y: 150 },
      { x: 360, y: 450 },
    ],
  ]);
  await expect.poll(() => measureCandlesHeight(page)).toBeLessThan(initialHeight / 2);

  await getPlot(page).dblclick({ position: { x: 360, y: 300 } });

  await expect.poll(() => measureCandlesHeight(page)).toBeGreaterThan(initialHeight * 0.9);
});
