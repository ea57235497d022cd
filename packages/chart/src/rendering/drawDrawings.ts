import { formatPrice } from '@phin/core';

import { isInsideBox } from '../geometry';
import type { DrawingFrame, Frame } from '../layout/frame';
import { drawPriceTag } from './drawAxes';
import { drawLineCaption, drawRoundedBox } from './drawLabels';
import { drawClipped, preparePaint, type Painter } from './painter';

const LINE_WIDTH = 1.5;
const OUTLINE_WIDTH = 1;
const FILL_OPACITY = 0.1;
/** Closer labels would hide the candles between the levels. */
const MIN_LEVEL_LABEL_SPACING = 18;
const TEXT_BOX_RADIUS = 4;
const HANDLE_RADIUS = 5;
const HANDLE_BORDER_WIDTH = 2;

export function drawDrawingFills(painter: Painter, { drawings }: Frame): void {
  'worklet';
  for (const { drawing, shape } of drawings) {
    if (!shape.fill) continue;
    const paint = preparePaint(painter, 'area', drawing.color);
    paint.setAlphaf(FILL_OPACITY);
    painter.canvas.drawRect(shape.fill, paint);
  }
}

export function drawDrawingSegments(painter: Painter, { drawings }: Frame): void {
  'worklet';
  const { canvas } = painter;
  for (const { drawing, shape } of drawings) {
    if (shape.segments.length === 0) continue;
    const paint = preparePaint(painter, 'line', drawing.color, shape.fill ? OUTLINE_WIDTH : LINE_WIDTH);
    for (const { start, end } of shape.segments) canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
}

function drawTextBox(painter: Painter, { drawing, shape }: DrawingFrame): void {
  'worklet';
  const { textBox } = shape;
  const { textLayout, color } = drawing;
  if (!textBox || !textLayout) return;
  const fillColor = painter.theme.colors.background;
  painter.labelBoxes.push(textBox);
  drawRoundedBox(painter, textBox, { fillColor, borderColor: color, radius: TEXT_BOX_RADIUS });
  const x = textBox.x + (textBox.width - textLayout.width) / 2;
  textLayout.paragraph.paint(painter.canvas, x, textBox.y + (textBox.height - textLayout.height) / 2);
}

export function drawTextBoxes(painter: Painter, { drawings, pricePane }: Frame): void {
  'worklet';
  if (drawings.length === 0) return;
  drawClipped(painter, pricePane.content, () => {
    for (const drawingFrame of drawings) drawTextBox(painter, drawingFrame);
  });
}

export function drawHandles(painter: Painter, frame: Frame): void {
  'worklet';
  const { canvas } = painter;
  const { background, accent } = painter.theme.colors;
  for (const { drawing, handles } of frame.drawings) {
    for (const handle of handles) {
      drawPriceTag(painter, frame, handle.price, drawing.color);
      if (!isInsideBox(handle, frame.pricePane.content)) continue;
      canvas.drawCircle(handle.x, handle.y, HANDLE_RADIUS, preparePaint(painter, 'fill', background));
      canvas.drawCircle(handle.x, handle.y, HANDLE_RADIUS, preparePaint(painter, 'line', accent, HANDLE_BORDER_WIDTH));
    }
  }
}

export function drawDrawingLabels(painter: Painter, frame: Frame): void {
  'worklet';
  const { state, pricePane } = frame;
  for (const { drawing, shape } of frame.drawings) {
    if (shape.axisPrice !== undefined) drawPriceTag(painter, frame, shape.axisPrice, drawing.color);
    if (!shape.labels) continue;
    let previousY = Infinity;
    for (const { x, y, caption, price } of shape.labels) {
      if (Math.abs(y - previousY) < MIN_LEVEL_LABEL_SPACING) continue;
      previousY = y;
      const text = `${caption} (${formatPrice(price, state.data.asset, painter.locale)})`;
      drawLineCaption(painter, pricePane.content, { text, color: drawing.color, x, y });
    }
  }
}
