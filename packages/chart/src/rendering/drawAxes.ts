import { formatPrice } from '@phin/core';

import { clampValue } from '../geometry';
import type { Frame, PaneFrame } from '../layout/frame';
import { AXIS_FONT_SIZE, AXIS_PADDING, TEXT_LINE_HEIGHT, TIME_SCALE_HEIGHT } from '../layout/metrics';
import { convertValueToY } from '../viewport/valueScale';
import { drawRoundedBox, drawTextRun } from './drawLabels';
import { reserveLabelBox, type Painter } from './painter';

export interface AxisTag {
  y: number;
  lines: string[];
  color: string;
  /** Filled with `color` instead of outlined in it. */
  isFilled?: boolean;
}

const TAG_RADIUS = 2;
const TAG_PADDING_X = 4;
const TAG_PADDING_Y = 2;
/** A compared symbol's tag takes the first of these vertical offsets that is free. */
const SERIES_TAG_OFFSETS = [0, -6, 6, -12, 12, -18, 18, -24, 24];

export function isInsidePane({ content }: PaneFrame, y: number): boolean {
  'worklet';
  return y >= content.y && y <= content.y + content.height;
}

/** Returns false, and draws nothing, when the tag overlaps an earlier label. A tag wider than the axis extends over the plot. */
export function drawAxisTag(painter: Painter, { content }: PaneFrame, { y, lines, color, isFilled }: AxisTag): boolean {
  'worklet';
  const { size, characterWidth } = painter;
  const { background } = painter.theme.colors;
  const textWidth = Math.max(...lines.map(({ length }) => length)) * characterWidth;
  const right = size.width - AXIS_PADDING + TAG_PADDING_X;
  const textX = Math.min(content.width + AXIS_PADDING, size.width - AXIS_PADDING - textWidth);
  const height = lines.length * TEXT_LINE_HEIGHT + 2 * TAG_PADDING_Y;
  const top = clampValue(y - height / 2, content.y, content.y + content.height - height);
  const box = { x: textX - TAG_PADDING_X, y: top, width: right - textX + TAG_PADDING_X, height };
  if (!reserveLabelBox(painter, box)) return false;

  const backdropColor = box.x < content.width ? background : undefined;
  drawRoundedBox(painter, box, { fillColor: isFilled ? color : backdropColor, borderColor: color, radius: TAG_RADIUS });
  lines.forEach((text, index) => {
    const lineY = top + TAG_PADDING_Y + (index + 0.5) * TEXT_LINE_HEIGHT;
    drawTextRun(painter, { text, color: isFilled ? background : color, x: textX, y: lineY });
  });
  return true;
}

/** Tags a visible `price` as a price, also when the axis reads in percent. */
export function drawPriceTag(painter: Painter, { state, pricePane }: Frame, price: number, color: string): void {
  'worklet';
  const y = convertValueToY(pricePane.scale, price);
  if (!isInsidePane(pricePane, y)) return;
  drawAxisTag(painter, pricePane, { y, color, lines: [formatPrice(price, state.data.asset, painter.locale)] });
}

/** Draws a filled tag on the time axis, as near to `centerX` as fits. */
export function drawTimeTag(painter: Painter, { plot }: Frame, text: string, centerX: number): void {
  'worklet';
  const { colors } = painter.theme;
  const width = text.length * painter.characterWidth + 2 * AXIS_PADDING;
  const height = TEXT_LINE_HEIGHT + 2 * TAG_PADDING_Y + 1;
  const x = clampValue(centerX - width / 2, 0, painter.size.width - width);
  const box = { x, y: plot.height + (TIME_SCALE_HEIGHT - height) / 2, width, height };
  painter.labelBoxes.push(box);
  drawRoundedBox(painter, box, { fillColor: colors.text, radius: TAG_RADIUS });
  drawTextRun(painter, { text, color: colors.background, x: x + AXIS_PADDING, y: box.y + height / 2 });
}

export function drawSeriesTags(painter: Painter, pane: PaneFrame): void {
  'worklet';
  for (const { value, color } of pane.tags) {
    const y = convertValueToY(pane.scale, value);
    if (!isInsidePane(pane, y)) continue;
    const lines = [pane.formatValue(value)];
    for (const offset of SERIES_TAG_OFFSETS) {
      if (drawAxisTag(painter, pane, { y: y + offset, color, lines })) break;
    }
  }
}

export function drawValueAxis(painter: Painter, { content, ticks, hasGuides }: PaneFrame): void {
  'worklet';
  const x = content.width + AXIS_PADDING;
  const width = painter.size.width - x;
  const height = TEXT_LINE_HEIGHT + 2;
  let maxY = content.y + content.height - AXIS_FONT_SIZE / 2;
  for (const { position, label } of ticks) {
    // In a short pane the labels of guides stack upward, whereas other labels are left out.
    const y = hasGuides ? Math.min(position, maxY) : position;
    const isCut = y > maxY || label.length * painter.characterWidth > width;
    if (isCut || !reserveLabelBox(painter, { x, y: y - height / 2, width, height })) continue;
    drawTextRun(painter, { text: label, color: painter.theme.colors.textSecondary, x, y });
    maxY = Math.floor(y - height);
  }
}

export function drawTimeLabels(painter: Painter, { plot, timeTicks }: Frame): void {
  'worklet';
  const { colors } = painter.theme;
  for (const { position, label, isMajor } of timeTicks) {
    const width = label.length * painter.characterWidth;
    const box = { x: position - width / 2, y: plot.height, width, height: TIME_SCALE_HEIGHT };
    if (box.x < 0 || !reserveLabelBox(painter, box)) continue;
    const color = isMajor ? colors.text : colors.textSecondary;
    drawTextRun(painter, { text: label, color, x: box.x, y: box.y + box.height / 2 });
  }
}
