import { containsBox, type Box } from '../geometry';
import type { TextRun } from '../layout/frame';
import { AXIS_FONT_SIZE, TEXT_LINE_HEIGHT } from '../layout/metrics';
import { preparePaint, reserveLabelBox, type Painter } from './painter';

export interface BoxStyle {
  fillColor?: string;
  borderColor?: string;
  radius: number;
}

/** From the vertical centre of a digit to its baseline. */
const BASELINE_OFFSET = AXIS_FONT_SIZE * 0.365;
const CAPTION_INDENT = 8;
const CAPTION_PADDING = 3;
const CAPTION_FILL_OPACITY = 0.9;

/** `x` is the left edge of the text and `y` its vertical centre. */
export function drawTextRun(painter: Painter, { text, color, x, y }: TextRun): void {
  'worklet';
  painter.canvas.drawText(text, x, y + BASELINE_OFFSET, preparePaint(painter, 'fill', color), painter.font);
}

/** Captions a horizontal line that starts at `x`, unless the caption would leave `bounds` or overlap a label. */
export function drawLineCaption(painter: Painter, bounds: Box, { text, color, x, y }: TextRun): void {
  'worklet';
  const width = text.length * painter.characterWidth + 2 * CAPTION_PADDING;
  const box = { x: x + CAPTION_INDENT, y: y - TEXT_LINE_HEIGHT / 2, width, height: TEXT_LINE_HEIGHT };
  if (!containsBox(bounds, box) || !reserveLabelBox(painter, box)) return;

  const paint = preparePaint(painter, 'area', painter.theme.colors.background);
  paint.setAlphaf(CAPTION_FILL_OPACITY);
  painter.canvas.drawRect(box, paint);
  drawTextRun(painter, { text, color, x: box.x + CAPTION_PADDING, y });
}

export function drawRoundedBox(painter: Painter, box: Box, { fillColor, borderColor, radius }: BoxStyle): void {
  'worklet';
  const roundedBox = { rect: box, rx: radius, ry: radius };
  if (fillColor !== undefined) painter.canvas.drawRRect(roundedBox, preparePaint(painter, 'fill', fillColor));
  if (borderColor !== undefined) painter.canvas.drawRRect(roundedBox, preparePaint(painter, 'line', borderColor, 1));
}
