import type { Frame } from '../layout/frame';
import { drawFullWidthLine, preparePaint, type Painter } from './painter';

const GRID_LINE_WIDTH = 0.6;
const GUIDE_OPACITY = 0.5;

export function drawGridLines(painter: Painter, { plot, panes, timeTicks }: Frame): void {
  'worklet';
  const { canvas, theme, size, pixelRatio } = painter;
  const lineWidth = Math.max(1, Math.round(GRID_LINE_WIDTH * pixelRatio)) / pixelRatio;
  const gridPaint = preparePaint(painter, 'bar', theme.colors.grid, lineWidth);
  const guidePaint = preparePaint(painter, 'dashed', theme.colors.textSecondary);
  guidePaint.setAlphaf(GUIDE_OPACITY);

  for (const { position } of timeTicks) canvas.drawLine(position, plot.y, position, plot.height, gridPaint);
  for (const { ticks, hasGuides } of panes) {
    for (const { position, isMajor } of ticks) {
      drawFullWidthLine(painter, plot, position, hasGuides || isMajor ? guidePaint : gridPaint);
    }
  }

  const dividerPaint = preparePaint(painter, 'bar', theme.colors.selectedFill, lineWidth);
  for (const { content } of panes) {
    const bottom = content.y + content.height;
    canvas.drawLine(0, bottom, size.width, bottom, dividerPaint);
  }
}
