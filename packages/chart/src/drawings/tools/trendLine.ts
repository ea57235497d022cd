import type { Shape, ShapeInput } from '../shape';

export function buildTrendLineShape({ start, end }: ShapeInput): Shape {
  'worklet';
  return { segments: [{ start, end }] };
}
