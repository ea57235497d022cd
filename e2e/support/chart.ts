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

interface TouchOptions {
  /** How long the fingers rest before they move. */
  holdMs?: number;
}

/** Moves each finger from its first position to its second. One finger drags, and two pinch. */
export async function moveFingers(
  page: Page,
  paths: [PlotPosition, PlotPosition][],
  { holdMs = 0 }: TouchOptions = {},
): Promise<void> {
  const origin = (await getPlot(page).boundingBox()) ?? { x: 0, y: 0 };
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number): PlotPosition[] =>
    paths
      .map(([start, end]) => interpolatePosition(start, end, progress))
      .map(({ x, y }) => ({ x: origin.x + x, y: origin.y + y }));

  // Not awaited, or a slow machine would turn every drag into a long press.
  void session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMs);
  for (const progress of [0.1, 0.2, 0.4, 0.6, 0.8, 1]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(progress) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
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
