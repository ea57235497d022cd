import { createBoxBetween } from '../../geometry';
import type { Shape, ShapeInput } from '../shape';

export function buildRectangleShape({ start, end }: ShapeInput): Shape {
  'worklet';
  const secondCorner = { x: end.x, y: start.y };
  const fourthCorner = { x: start.x, y: end.y };
  return {
    segments: [
      { start, end: secondCorner },
      { start: secondCorner, end },
      { start: end, end: fourthCorner },
      { start: fourthCorner, end: start },
    ],
    fill: createBoxBetween(start, end),
  };
}
