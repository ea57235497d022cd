import type { Frame } from '../layout/frame';
import { drawAxisTag, drawTimeTag, isInsidePane } from './drawAxes';
import { drawFullWidthLine, preparePaint, type Painter } from './painter';

export function drawCrosshair(painter: Painter, frame: Frame): void {
  'worklet';
  const { crosshair, plot, panes, pricePane } = frame;
  if (!crosshair) return;
  const { colors } = painter.theme;
  const { x, y } = crosshair;

  const paint = preparePaint(painter, 'dashed', colors.textSecondary);
  painter.canvas.drawLine(x, pricePane.content.y, x, plot.height, paint);
  drawFullWidthLine(painter, plot, y, paint);

  const pane = panes.find((candidate) => isInsidePane(candidate, y)) ?? pricePane;
  drawAxisTag(painter, pane, { y, color: colors.text, lines: [crosshair.valueLabel], isFilled: true });
  drawTimeTag(painter, frame, crosshair.timeLabel, x);
}
