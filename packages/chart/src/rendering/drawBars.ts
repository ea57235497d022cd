import type { Direction, Frame, PaneFrame } from '../layout/frame';
import { convertValueToY } from '../viewport/valueScale';
import { preparePaint, type Painter } from './painter';

// A bar is one wide `drawLine`. On Hermes that records faster than rectangles or points, which allocate per bar.

const DIRECTIONS: Direction[] = ['up', 'down'];
const BODY_WIDTH_RATIO = 0.7;
const WICK_WIDTH = 1;
/** Closer candles have no room for a body, and are drawn as one line from high to low. */
const MIN_BODY_SPACING = 2;
const MIN_BAR_HEIGHT = 1;
const HISTOGRAM_OPACITY = 0.55;

/** Both widths are whole device pixels and differ by an even number, so the wick is exactly centred. */
function calculateBarWidths(barSpacing: number, pixelRatio: number): { wickWidth: number; bodyWidth: number } {
  'worklet';
  const bodyPixels = barSpacing * BODY_WIDTH_RATIO * pixelRatio;
  const maxWickPixels = barSpacing < MIN_BODY_SPACING ? bodyPixels : Math.min(WICK_WIDTH * pixelRatio, bodyPixels / 3);
  const wickPixels = Math.max(1, Math.round(maxWickPixels));
  const sidePixels = Math.max(0, Math.round((bodyPixels - wickPixels) / 2));
  return { wickWidth: wickPixels / pixelRatio, bodyWidth: (wickPixels + 2 * sidePixels) / pixelRatio };
}

export function drawCandles(painter: Painter, { bars, barSpacing, pricePane }: Frame): void {
  'worklet';
  const { canvas, theme } = painter;
  const { scale } = pricePane;
  const { wickWidth, bodyWidth } = calculateBarWidths(barSpacing, painter.pixelRatio);

  DIRECTIONS.forEach((direction) => {
    const directionBars = bars.filter((bar) => bar.direction === direction);
    const paint = preparePaint(painter, 'bar', theme.colors[direction], wickWidth);
    const drawSpan = (x: number, fromPrice: number, toPrice: number): void => {
      const fromY = convertValueToY(scale, fromPrice);
      const toY = convertValueToY(scale, toPrice);
      if (toY - fromY >= MIN_BAR_HEIGHT || fromY - toY >= MIN_BAR_HEIGHT) canvas.drawLine(x, fromY, x, toY, paint);
      else canvas.drawLine(x, toY - MIN_BAR_HEIGHT / 2, x, toY + MIN_BAR_HEIGHT / 2, paint);
    };

    for (const bar of directionBars) drawSpan(bar.x, bar.high, bar.low);
    if (bodyWidth === wickWidth) return;
    paint.setStrokeWidth(bodyWidth);
    for (const bar of directionBars) drawSpan(bar.x, bar.open, bar.close);
  });
}

export function drawHistograms(painter: Painter, { bars, barSpacing }: Frame, { histograms, scale }: PaneFrame): void {
  'worklet';
  const { canvas, theme } = painter;
  const { bodyWidth } = calculateBarWidths(barSpacing, painter.pixelRatio);
  const zeroY = convertValueToY(scale, 0);

  for (const { values, directions } of histograms) {
    for (const direction of DIRECTIONS) {
      const paint = preparePaint(painter, 'bar', theme.colors[direction], bodyWidth);
      paint.setAlphaf(HISTOGRAM_OPACITY);
      for (let index = 0; index < bars.length; index++) {
        const value = values[index];
        if (directions[index] !== direction || !value) continue;
        const x = bars[index]?.x ?? NaN;
        canvas.drawLine(x, zeroY, x, convertValueToY(scale, value), paint);
      }
    }
  }
}
