import type { Page } from '@playwright/test';

import { closeSheet, getPlot, moveFingers, openChart, placeDrawing, tapButton, zoomOut } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork, reconnectNetwork } from '../support/network';
import { findPlotPixels, isLineDrawn, tapPlotColor } from '../support/plotPixels';
import { signIn } from '../support/signIn';

const UPPER_LINE = [
  { x: 80, y: 260 },
  { x: 260, y: 160 },
] as const;
const LOWER_LINE = [
  { x: 80, y: 560 },
  { x: 260, y: 460 },
] as const;
const UPPER_LINE_MIDDLE = { x: 170, y: 210 };
const LOWER_LINE_MIDDLE = { x: 170, y: 510 };

const AMBER_DRAWING_COLOR = '#c96a05';
const NEWS_BADGE_COLOR = '#529eff';

function waitForDrawingsUpload(page: Page) {
  return page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/drawings/'),
  );
}

test.use({ deviceScaleFactor: 2 });

// A new high or low would rescale the plot.
test.beforeEach(({ backend }) => backend.feed?.setFrozen(true));

test('a pinch that zooms out loads older candles', async ({ page, t }) => {
  await openChart({ page, t }, 'FPT');
  const olderPageResponse = page.waitForResponse(/\/candles\?.*endTime/);

  for (let pinchIndex = 0; pinchIndex < 3; pinchIndex++) await zoomOut(page);

  expect((await olderPageResponse).status()).toBe(200);
});

test('dragging a selected line moves it', async ({ page, t }) => {
  await openChart({ page, t }, 'FPT');
  await placeDrawing({ page, t }, 'trend', UPPER_LINE);

  await moveFingers(page, [[UPPER_LINE_MIDDLE, LOWER_LINE_MIDDLE]]);

  await expect.poll(() => isLineDrawn(page, LOWER_LINE)).toBe(true);
});

test('a news marker opens a card that leads to the article', async ({ page, t }) => {
  await openChart({ page, t }, 'FPT');
  await tapButton(page, t('chart:layers.title'));
  await page.getByRole('switch', { name: /^News/ }).tap();
  await closeSheet({ page, t });

  await tapPlotColor(page, NEWS_BADGE_COLOR);
  await page.getByRole('dialog').getByRole('button', { name: / · / }).first().tap();

  await expect(page.getByRole('button', { name: t('news:detail.openSource') })).toBeVisible();
});

test.describe('drawings on two phones', () => {
  let secondPage: Page;

  test.beforeEach(async ({ page, backend, t, openSecondPhone }) => {
    await signIn({ page, backend, t });
    secondPage = await openSecondPhone();
    await signIn({ page: secondPage, backend, t });
    await openChart({ page, t }, 'VNM');
  });

  test('both survive the sync', async ({ page, t }) => {
    await openChart({ page: secondPage, t }, 'VNM');

    await Promise.all([waitForDrawingsUpload(page), placeDrawing({ page, t }, 'trend', UPPER_LINE)]);
    await placeDrawing({ page: secondPage, t }, 'trend', LOWER_LINE);

    await expect.poll(() => isLineDrawn(secondPage, UPPER_LINE)).toBe(true);
    expect(await isLineDrawn(secondPage, LOWER_LINE)).toBe(true);
  });

  test('a deleted one stays deleted when the other phone uploads an older edit', async ({ page, t }) => {
    await Promise.all([waitForDrawingsUpload(page), placeDrawing({ page, t }, 'trend', UPPER_LINE)]);
    await disconnectNetwork(page);
    await tapButton(page, t('chart:drawings.changeColor'));
    await tapButton(page, t('chart:drawings.colors.amber'));
    await openChart({ page: secondPage, t }, 'VNM');
    await expect.poll(() => isLineDrawn(secondPage, UPPER_LINE)).toBe(true);
    await getPlot(secondPage).tap({ position: UPPER_LINE_MIDDLE });
    await Promise.all([waitForDrawingsUpload(secondPage), tapButton(secondPage, t('chart:drawings.delete'))]);

    await Promise.all([waitForDrawingsUpload(page), reconnectNetwork(page)]);

    await expect.poll(() => findPlotPixels(page, AMBER_DRAWING_COLOR)).toEqual([]);
  });
});
