import {
  addComparison,
  closeSheet,
  getPlot,
  openChart,
  pickAsset,
  placeDrawing,
  showCrosshair,
  tapButton,
  zoomOut,
} from '../support/chart';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { tapPlotColor } from '../support/plotPixels';
import { signIn } from '../support/signIn';

test('chart with its sheets and every layer', async ({ page, t, saveScreenshot }) => {
  await openChart({ page, t }, 'HPG');
  await saveScreenshot('chart');

  await tapButton(page, t('chart:indicators.title'));
  await page.getByRole('switch', { name: /^RSI/ }).tap();
  await saveScreenshot('chart-indicators');
  await closeSheet({ page, t });

  await tapButton(page, t('chart:scrollButtons.right'));
  await saveScreenshot('chart-bar-end');
  await tapButton(page, t('chart:layers.title'));
  for (const index of [0, 1, 2]) await page.getByRole('switch').nth(index).tap();
  await saveScreenshot('chart-layers');
  await closeSheet({ page, t });

  await tapButton(page, t('chart:compare.title'));
  await saveScreenshot('chart-compare-empty');
  for (const symbol of ['VNINDEX', 'FPT', 'GOLD']) await addComparison({ page, t }, symbol);
  await tapButton(page, t('chart:compare.add'));
  await saveScreenshot('chart-compare-full');
  await closeSheet({ page, t });

  await zoomOut(page);
  await placeDrawing({ page, t }, 'trend', [
    { x: 80, y: 300 },
    { x: 250, y: 200 },
  ]);
  await getPlot(page).tap({ position: { x: 250, y: 300 } });
  await saveScreenshot('chart-full');

  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await saveScreenshot('chart-full-landscape');
  await tapButton(page, t('chart:drawings.showTools'));
  await saveScreenshot('chart-tools-landscape');
  await tapButton(page, t('chart:indicators.title'));
  await saveScreenshot('chart-indicators-landscape');
});

test('chart drawings', async ({ page, t, saveScreenshot }) => {
  await openChart({ page, t }, 'FPT');
  await placeDrawing({ page, t }, 'fib', [
    { x: 120, y: 420 },
    { x: 260, y: 220 },
  ]);
  await tapButton(page, t('chart:drawings.changeColor'));
  await saveScreenshot('chart-drawing-colors');

  await tapButton(page, t('chart:drawings.showTools'));
  await tapButton(page, t('chart:drawings.tools.text.name'));
  await saveScreenshot('chart-tools');
  await getPlot(page).tap({ position: { x: 190, y: 160 } });
  await page.getByRole('textbox').fill('Vùng kháng cự mạnh');
  await saveScreenshot('chart-note');
  await tapButton(page, t('done'));
  await saveScreenshot('chart-drawing-selected');
  await tapButton(page, t('chart:drawings.clear'));
  await saveScreenshot('chart-clear');
});

test('chart crosshair and alert', async ({ page, backend, t, saveScreenshot }) => {
  await signIn({ page, backend, t });
  await openChart({ page, t }, 'FPT');
  await showCrosshair({ page, t }, { x: 170, y: 160 });
  await saveScreenshot('chart-crosshair');
  await tapButton(page, t('chart:plot.createAlert'));
  await tapButton(page, t('alerts:create'));
  await expect(page.getByText(t('alerts:created'))).toBeVisible();
  await saveScreenshot('chart-alert-line');
});

test('chart of unusual series', async ({ page, t, saveScreenshot }) => {
  await openChart({ page, t }, 'VCB');
  await tapButton(page, t('chart:scrollButtons.left'));
  await saveScreenshot('chart-bar-start');
  await tapButton(page, t('chart:timeframes.1m'));
  await expect(getPlot(page)).toHaveAccessibleName(new RegExp(t('chart:timeframes.1m')));
  await saveScreenshot('chart-minutes');

  await tapButton(page, t('chart:changeSymbolFrom', { symbol: 'VCB' }));
  await pickAsset(page, 'PEPE');
  await expect(getPlot(page)).toHaveAccessibleName(/PEPE/);
  await saveScreenshot('chart-tiny-prices');
  await tapButton(page, t('chart:layers.title'));
  await saveScreenshot('chart-layers-restricted');
});

for (const symbol of ['FPT', 'WTI']) {
  test(`chart of the whole history of ${symbol}`, async ({ page, t, saveScreenshot }) => {
    await openChart({ page, t }, symbol);
    for (let pinchIndex = 0; pinchIndex < 7; pinchIndex++) await zoomOut(page);
    await saveScreenshot(`chart-history-${symbol}`);
  });
}

test('chart offline', async ({ page, t, saveScreenshot }) => {
  await openChart({ page, t }, 'FPT');
  await disconnectNetwork(page);
  await saveScreenshot('chart-offline');
  await tapButton(page, t('chart:timeframes.1W'));
  await expect(page.getByText(t('loadFailed'))).toBeVisible();
  await saveScreenshot('chart-error');
});

test('chart marker card', async ({ page, t, colorScheme, saveScreenshot }) => {
  await openChart({ page, t }, 'HPG');
  // MA 20 has the colour of a fund badge.
  await tapButton(page, t('chart:indicators.title'));
  await page.getByRole('switch', { name: /^MA / }).tap();
  await closeSheet({ page, t });
  await tapButton(page, t('chart:layers.title'));
  await page.getByRole('switch', { name: t('chart:layers.fund.title') }).tap();
  await closeSheet({ page, t });
  await tapPlotColor(page, colorScheme === 'dark' ? '#f5b83d' : '#9a6700');
  await saveScreenshot('chart-marker-card');
});
