import { clampValue, isInsideBox } from '../../geometry';
import type { Shape, ShapeInput } from '../shape';

const PADDING_X = 6;
const PADDING_Y = 3;
/** Leaves room for the handle between the anchor and the box above it. */
const ANCHOR_GAP = 6;

/** The box shifts to stay whole inside `bounds`, and is hidden with its anchor. */
export function buildTextShape({ start, bounds, scale, textLayout }: ShapeInput): Shape {
  'worklet';
  if (!textLayout || !isInsideBox(start, bounds)) return { segments: [] };
  const width = textLayout.width + 2 * PADDING_X;
  const height = textLayout.height + 2 * PADDING_Y;
  const x = clampValue(start.x - width / 2, bounds.x + 1, bounds.x + bounds.width - width - 1);
  const y = clampValue(start.y - ANCHOR_GAP - height, bounds.y + 1, scale.bottom - height);
  return { segments: [], textBox: { x, y, width, height } };
}
