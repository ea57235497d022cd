import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Appearance } from '../chartState';
import { hasOverlap, type Box } from '../geometry';
import type { SkiaApi } from '../skiaApi';
import type { PaintName } from './renderResources';

/** What the draw functions of one frame share. */
export interface Painter extends Appearance {
  canvas: SkCanvas;
  skiaApi: SkiaApi;
  /** The boxes of the labels drawn so far. */
  labelBoxes: Box[];
}

/** Returns the shared paint `name`, set to `color` and, for a stroke, `strokeWidth`. */
export function preparePaint(painter: Painter, name: PaintName, color: string, strokeWidth?: number): SkPaint {
  'worklet';
  const paint = painter.paints[name];
  paint.setColor((painter.parsedColors[color] ??= painter.skiaApi.Skia.Color(color)));
  if (strokeWidth !== undefined) paint.setStrokeWidth(strokeWidth);
  return paint;
}

export function drawClipped({ canvas, skiaApi }: Painter, box: Box, drawContent: () => void): void {
  'worklet';
  canvas.save();
  canvas.clipRect(box, skiaApi.ClipOp.Intersect, false);
  drawContent();
  canvas.restore();
}

export function drawFullWidthLine({ canvas }: Painter, box: Box, y: number, paint: SkPaint): void {
  'worklet';
  canvas.drawLine(box.x, y, box.x + box.width, y, paint);
}

/** Returns false when `box` overlaps an earlier label. Labels are drawn by priority, so the lesser one is left out. */
export function reserveLabelBox({ labelBoxes }: Painter, box: Box): boolean {
  'worklet';
  for (let index = labelBoxes.length - 1; index >= 0; index--) {
    const labelBox = labelBoxes[index];
    if (labelBox && hasOverlap(labelBox, box)) return false;
  }
  labelBoxes.push(box);
  return true;
}
