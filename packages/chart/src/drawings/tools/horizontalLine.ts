import type { Shape, ShapeInput } from '../shape';

export function buildHorizontalLineShape({ start, bounds }: ShapeInput): Shape {
  'worklet';
  const { y, price } = start;
  return { segments: [{ start: { x: bounds.x, y }, end: { x: bounds.x + bounds.width, y } }], axisPrice: price };
}
