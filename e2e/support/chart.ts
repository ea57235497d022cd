import { expect, type Locator, type Page } from '@playwright/test';

import type { DrawingType } from '@phin/core';

import type { Translate } from './translate';

interface ChartFixtures {
  page: Page;
  t: Translate;
}

/** In points from the plot's top left corner. */
export interface PlotPosition {
  x: number;
  y: number;
}

export function interpolatePosition(start: PlotPosition, end: PlotPosition, progress: number): PlotPosition {
  return { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
}

/** The only image that is a canvas. */
export function getPlot(page: Page): Locator {
  return page.getByRole('img').filter({ has: page.locator('canvas') });
}

export function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

/** Starts on a tab. */
export async function openChart({ page, t }: ChartFixtures, symbol: string): Promise<void> {
  await tapButton(page, t('search'));
  await page.getByRole('searchbox').fill(symbol);
  await tapButton(page, t('market:openChart', { symbol }));
  await expect(getPlot(page)).toBeVisible();
}

export async function closeSheet({ page, t }: ChartFixtures): Promise<void> {
  await tapButton(page, t('close'));
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Chooses `symbol` in the open asset picker. */
export async function pickAsset(page: Page, symbol: string): Promise<void> {
  const picker = page.getByRole('dialog').filter({ has: page.getByRole('searchbox') });
  await picker.getByRole('searchbox').fill(symbol);
  await picker.getByRole('button', { name: new RegExp(`^${symbol} `) }).tap();
}

export async function addComparison({ page, t }: ChartFixtures, symbol: string): Promise<void> {
  await tapButton(page, t('chart:compare.add'));
  await pickAsset(page, symbol);
}

/** Leaves the tool rail collapsed and the new drawing selected. */
export async function placeDrawing(
  { page, t }: ChartFixtures,
  type: DrawingType,
  positions: readonly PlotPosition[],
): Promise<void> {
  await tapButton(page, t('chart:drawings.showTools'));
  await tapButton(page, t(`chart:drawings.tools.${type}.name`));
  await tapButton(page, t('chart:drawings.hideTools'));
  for (const position of positions) await getPlot(page).tap({ position });
  await expect(page.getByRole('button', { name: t('chart:drawings.delete') })).toBeVisible();
}

type SendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', positions: PlotPosition[]) => Promise<unknown>;

async function createTouchSender(page: Page): Promise<SendTouch> {
  const origin = (await getPlot(page).boundingBox()) ?? { x: 0, y: 0 };
  const session = await page.context().newCDPSession(page);
  return (type, positions) => {
    const touchPoints = positions.map(({ x, y }) => ({ x: origin.x + x, y: origin.y + y }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
}

/** Moves each finger from its first position to its second. One finger drags, and two pinch. */
export async function moveFingers(page: Page, paths: [PlotPosition, PlotPosition][]): Promise<void> {
  const sendTouch = await createTouchSender(page);
  const getPositions = (progress: number): PlotPosition[] =>
    paths.map(([start, end]) => interpolatePosition(start, end, progress));

  // Sent together, because a pause of 300 ms between them would make the drag a long press.
  await Promise.all([sendTouch('touchStart', getPositions(0)), sendTouch('touchMove', getPositions(0.1))]);
  for (const progress of [0.2, 0.4, 0.6, 0.8, 1]) await sendTouch('touchMove', getPositions(progress));
  await sendTouch('touchEnd', []);
}

/** Holds a finger at `position` until the crosshair appears with its alert button. */
export async function showCrosshair({ page, t }: ChartFixtures, position: PlotPosition): Promise<void> {
  const sendTouch = await createTouchSender(page);
  await sendTouch('touchStart', [position]);
  await expect(page.getByRole('button', { name: t('chart:plot.createAlert') })).toBeVisible();
  await sendTouch('touchEnd', []);
}

/** Pinches to about three times as many candles. */
export function zoomOut(page: Page): Promise<void> {
  const y = 200;
  return moveFingers(page, [
    [
      { x: 210, y },
      { x: 273, y },
    ],
    [
      { x: 352, y },
      { x: 297, y },
    ],
  ]);
}
