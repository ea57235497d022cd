import type { Shape } from '../drawings/shape';
import { clampToBox, isInsideBox, measureDistance, measureSegmentDistance, type Position } from '../geometry';
import type { DrawingFrame, Frame, MarkerBadge } from '../layout/frame';

const LINE_TOLERANCE = 14;
const HANDLE_TOLERANCE = 16;
/** Half of a 44-point touch target. */
const BADGE_TOLERANCE = 22;

/** Returns the index of the smallest distance within `tolerance`, the last one in a tie, or -1. */
function findNearestIndex(distances: readonly number[], tolerance: number): number {
  'worklet';
  const minDistance = Math.min(...distances);
  return minDistance <= tolerance ? distances.lastIndexOf(minDistance) : -1;
}

/** A fill counts as the farthest hit, so a line that crosses it stays selectable. */
function measureShapeDistance(position: Position, { segments, fill, textBox }: Shape): number {
  'worklet';
  if (textBox) return measureDistance(position, clampToBox(position, textBox));
  const fillDistance = fill && isInsideBox(position, fill) ? LINE_TOLERANCE : Infinity;
  return Math.min(fillDistance, ...segments.map((segment) => measureSegmentDistance(position, segment)));
}

export function findTouchedDrawing(drawings: readonly DrawingFrame[], position: Position): DrawingFrame | undefined {
  'worklet';
  const distances = drawings.map(({ shape }) => measureShapeDistance(position, shape));
  return drawings[findNearestIndex(distances, LINE_TOLERANCE)];
}

/** Returns null when no handle is within the tolerance. */
export function findTouchedHandleIndex({ handles }: DrawingFrame, position: Position): number | null {
  'worklet';
  const distances = handles.map((handle) => measureDistance(position, handle));
  const index = findNearestIndex(distances, HANDLE_TOLERANCE);
  return index < 0 ? null : index;
}

export function findTouchedBadge(badges: readonly MarkerBadge[], position: Position): MarkerBadge | undefined {
  'worklet';
  const distances = badges.map((badge) => measureDistance(position, badge));
  return badges[findNearestIndex(distances, BADGE_TOLERANCE)];
}

export function isOnPriceAxis({ pricePane }: Frame, { x, y }: Position): boolean {
  'worklet';
  const { content } = pricePane;
  return x > content.x + content.width && y <= content.y + content.height;
}
