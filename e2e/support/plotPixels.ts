import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getPlot, interpolatePosition, type PlotPosition } from './chart';

/** Per channel. It admits the anti-aliased pixels of a thin line. */
const COLOR_TOLERANCE = 16;

/** At 390 × 844, the legend ends above this line, and the price axis starts right of this one. */
const LEGEND_BOTTOM = 90;
const PRICE_AXIS_LEFT = 322;

/** Returns where the plot shows the `#rrggbb` `color`, from left to right. The legend and the price axis are skipped. */
export async function findPlotPixels(page: Page, color: string, tolerance = COLOR_TOLERANCE): Promise<PlotPosition[]> {
  const { data, width, height } = PNG.sync.read(await getPlot(page).screenshot());
  const pixelRatio = width / (page.viewportSize()?.width ?? width);
  const channels = Buffer.from(color.slice(1), 'hex');

  const positions: PlotPosition[] = [];
  for (let x = 0; x < PRICE_AXIS_LEFT * pixelRatio; x++) {
    for (let y = LEGEND_BOTTOM * pixelRatio; y < height; y++) {
      const offset = (y * width + x) * 4;
      const isMatch = channels.every((value, index) => Math.abs(value - data.readUInt8(offset + index)) <= tolerance);
      if (isMatch) positions.push({ x: x / pixelRatio, y: y / pixelRatio });
    }
  }
  return positions;
}

/** A point snaps to the centre of its candle, so a line passes near the tapped positions and not through them. */
const MAX_SNAP_DISTANCE = 5;
const DEFAULT_DRAWING_COLOR = '#2f7bf5';

/** Returns true when a drawing passes along the segment. Its very ends are not checked, because handles may cover them. */
export async function isLineDrawn(page: Page, [start, end]: readonly [PlotPosition, PlotPosition]): Promise<boolean> {
  const pixels = await findPlotPixels(page, DEFAULT_DRAWING_COLOR);
  const targets = [0.1, 0.5, 0.9].map((progress) => interpolatePosition(start, end, progress));
  return targets.every((target) =>
    pixels.some(({ x, y }) => Math.hypot(x - target.x, y - target.y) <= MAX_SNAP_DISTANCE),
  );
}

/** Waits for exactly `color` to be drawn, and taps its leftmost pixel. */
export async function tapPlotColor(page: Page, color: string): Promise<void> {
  await expect.poll(() => findPlotPixels(page, color, 0)).not.toHaveLength(0);
  const [position] = await findPlotPixels(page, color, 0);
  await getPlot(page).tap({ position });
}
