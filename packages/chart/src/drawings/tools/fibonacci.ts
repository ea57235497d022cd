import { NUMBER_SEPARATORS } from '@phin/core';

import { createBoxBetween } from '../../geometry';
import { convertValueToY } from '../../viewport/valueScale';
import type { Shape, ShapeInput } from '../shape';

const LEVELS = [0, 0.236, 0.382, 0.5, 0.618, 0.786, 1].map((ratio) => ({
  ratio,
  captions: { vi: `${ratio}`.replace('.', NUMBER_SEPARATORS.vi.decimal), en: `${ratio}` },
}));

/** A flatter drawing would disappear under its own labels. */
const MIN_LABELLED_HEIGHT = 48;

/** Level 0 is at the end of the move and level 1 at its start. */
export function buildFibonacciShape({ start, end, bounds, scale, locale }: ShapeInput): Shape {
  'worklet';
  const fill = createBoxBetween(start, end);
  const left = Math.max(fill.x, bounds.x);
  const right = fill.x + fill.width;
  if (right < left || left > bounds.x + bounds.width) return { segments: [] };

  const levels = LEVELS.map(({ ratio, captions }) => {
    const price = end.price + (start.price - end.price) * ratio;
    return { x: left, y: convertValueToY(scale, price), price, caption: captions[locale] };
  });
  const segments = levels.map((level) => ({ start: level, end: { x: right, y: level.y } }));
  return { segments, fill, labels: fill.height < MIN_LABELLED_HEIGHT ? undefined : levels };
}
