import { getPriceDecimalCount, type Drawing, type DrawingPoint, type PriceUnit } from '@phin/core';

import { convertTimeToIndex, type Timeline } from '../viewport/timeline';
import type { TextLayout } from './textLayout';

/** A drawing's point. `time` and `price` are what is stored; `index` is its slot in the current timeline. */
export interface Anchor {
  time: number;
  price: number;
  index: number;
}

export interface AnchoredDrawing extends Pick<Drawing, 'id' | 'type' | 'color'> {
  anchors: Anchor[];
  textLayout: TextLayout | null;
}

export function createAnchor(timeline: Timeline, time: number, price: number): Anchor {
  'worklet';
  return { time, price, index: convertTimeToIndex(timeline, time) };
}

export function anchorDrawing(timeline: Timeline, drawing: Drawing, textLayout: TextLayout | null): AnchoredDrawing {
  const anchors = drawing.points.map(({ t, price }) => createAnchor(timeline, Date.parse(t), price));
  return { id: drawing.id, type: drawing.type, color: drawing.color, anchors, textLayout };
}

export function convertAnchorsToPoints(anchors: readonly Anchor[]): DrawingPoint[] {
  'worklet';
  return anchors.map(({ time, price }) => ({ t: new Date(time).toISOString(), price }));
}

/** Rounds a price read off the scale to the precision in which it is displayed. */
export function roundToDisplayedPrice(price: number, unit: PriceUnit): number {
  'worklet';
  return Number(price.toFixed(getPriceDecimalCount(price, unit)));
}
