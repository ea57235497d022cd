import type { DrawingType } from '@phin/core';

import type { BuildShape } from '../shape';
import { buildFibonacciShape } from './fibonacci';
import { buildHorizontalLineShape } from './horizontalLine';
import { buildRectangleShape } from './rectangle';
import { buildTextShape } from './text';
import { buildTrendLineShape } from './trendLine';

/** The registry of drawing tools. */
export const SHAPE_BUILDERS: Record<DrawingType, BuildShape> = {
  trend: buildTrendLineShape,
  hline: buildHorizontalLineShape,
  rect: buildRectangleShape,
  text: buildTextShape,
  fib: buildFibonacciShape,
};
