import type { Page } from '@playwright/test';

import { addComparison, closeSheet, openChart, tapButton } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { findPlotPixels } from '../support/plotPixels';

const FIRST_COMPARISON_COLOR = '#ff8a4c';
const SECOND_COMPARISON_COLOR = '#3fe3f5';

async function measureLineWidth(page: Page, color: string) {
  const line = await findPlotPixels(page, color);
  return (line.at(-1)?.x ?? 0) - (line[0]?.x ?? 0);
}

test.use({ deviceScaleFactor: 2 });

test.describe('5. Chart of HPG compared with BTC', () => {
  test.beforeEach(async ({ page, t }) => {
    await openChart({ page, t }, 'HPG');
    await tapButton(page, t('chart:compare.title'));
    await addComparison({ page, t }, 'BTC');
    await tapButton(page, 'VNINDEX');
  });

  test('draws BTC as a % line, which starts from the same 0% as an index', async ({ page, t }) => {
    await closeSheet({ page, t });

    await expect.poll(() => measureLineWidth(page, FIRST_COMPARISON_COLOR)).toBeGreaterThan(290);
    await expect.poll(() => measureLineWidth(page, SECOND_COMPARISON_COLOR)).toBeGreaterThan(290);
    const [coinStart] = await findPlotPixels(page, FIRST_COMPARISON_COLOR);
    const [indexStart] = await findPlotPixels(page, SECOND_COMPARISON_COLOR);
    expect(Math.abs(coinStart!.y - indexStart!.y)).toBeLessThan(6);
  });

  test('blocks a fourth symbol with a message', async ({ page, t }) => {
    await tapButton(page, 'GOLD');

    await tapButton(page, t('chart:compare.add'));

    await expect(page.getByRole('alert')).toHaveText('You can compare up to 3 symbols. Remove one first.');
  });
});
