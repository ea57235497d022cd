export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Position & Size;

export interface LineSegment {
  start: Position;
  end: Position;
}

/** `min` wins when it exceeds `max`. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function createBoxBetween(first: Position, second: Position): Box {
  'worklet';
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y),
  };
}

export function isInsideBox({ x, y }: Position, box: Box): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function containsBox(outer: Box, inner: Box): boolean {
  'worklet';
  return isInsideBox(inner, outer) && isInsideBox({ x: inner.x + inner.width, y: inner.y + inner.height }, outer);
}

export function clampToBox({ x, y }: Position, box: Box): Position {
  'worklet';
  return { x: clampValue(x, box.x, box.x + box.width), y: clampValue(y, box.y, box.y + box.height) };
}

export function hasOverlap(first: Box, second: Box): boolean {
  'worklet';
  return (
    first.y < second.y + second.height &&
    second.y < first.y + first.height &&
    first.x < second.x + second.width &&
    second.x < first.x + first.width
  );
}

export function measureDistance(first: Position, second: Position): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function measureSegmentDistance(position: Position, { start, end }: LineSegment): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = (position.x - start.x) * deltaX + (position.y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clampValue(projection / squaredLength, 0, 1);
  return measureDistance(position, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}
