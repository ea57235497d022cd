import type { Page } from '@playwright/test';

import { convertToColumns } from '@phin/core';
import { createDailyCandles } from '@phin/server/testing/marketFixtures';

import { closeSheet, getPlot, openChart, tapButton } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { findPlotPixels } from '../support/plotPixels';

const MA_COLOR = '#f5b83d';
const RSI_COLOR = '#b98cff';
const TIME_SCALE_HEIGHT = 26;

/** As many candles as the chart opens on: 30 unchanged, where RSI is 50, then 30 rising, where it is 100. */
const CLOSES = Array.from({ length: 60 }, (_, index) => 50_000 + 100 * Math.max(0, index - 29));

/** Returns the height of the RSI line's lowest point above the pane's bottom, divided by that of its last point. */
async function measureRsiHeightRatio(page: Page) {
  const paneBottom = (await getPlot(page).boundingBox())!.height - TIME_SCALE_HEIGHT;
  const heights = (await findPlotPixels(page, RSI_COLOR)).map(({ y }) => paneBottom - y);
  return Math.min(...heights) / (heights.at(-1) ?? NaN);
}

/** Counts from 1. The MA line ends at the centre of the last candle. */
async function findFirstMaCandleNumber(page: Page) {
  const line = await findPlotPixels(page, MA_COLOR);
  const slotWidth = (line.at(-1)?.x ?? NaN) / (CLOSES.length - 0.5);
  return Math.ceil((line[0]?.x ?? NaN) / slotWidth);
}

test.use({ deviceScaleFactor: 2 });

test.describe('4. Chart of FPT on 1D with RSI 14 and MA 20', () => {
  test.beforeEach(async ({ page, t }) => {
    // The last candle is dated after the quote, which therefore does not change it.
    const candles = convertToColumns(createDailyCandles(CLOSES, '2027-01-07'));
    await page.route('**/api/candles?symbol=FPT*', (route) =>
      route.fulfill({ json: { ...candles, historyVersion: 1, hasMore: false } }),
    );
    await openChart({ page, t }, 'FPT');

    await tapButton(page, t('chart:indicators.title'));
    await page.getByRole('switch', { name: /^RSI/ }).tap();
    await page.getByRole('textbox', { name: 'MA 2 period' }).clear();
    await page.getByRole('textbox', { name: 'MA 3 period' }).clear();
    await closeSheet({ page, t });
  });

  test('bounds the RSI pane at 0 and 100, so that 50 lies at half its height', async ({ page }) => {
    await expect.poll(() => measureRsiHeightRatio(page)).toBeCloseTo(0.5, 1);
  });

  test('draws the MA line from the 20th candle', async ({ page }) => {
    await expect.poll(() => findFirstMaCandleNumber(page)).toBe(20);
  });
});
