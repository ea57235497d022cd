import type { Locale } from '@phin/core';

import type { Box, LineSegment, Position } from '../geometry';
import type { ValueScale } from '../viewport/valueScale';
import type { TextLayout } from './textLayout';

export interface PricedPosition extends Position {
  price: number;
}

/** A caption and a price, printed on a level that starts at `x`. */
export interface LevelLabel extends PricedPosition {
  caption: string;
}

/** A drawing on the screen. Rendering and hit testing both read it, so a tool only describes its geometry. */
export interface Shape {
  segments: LineSegment[];
  /** Translucent, and selectable like the segments. */
  fill?: Box;
  labels?: LevelLabel[];
  /** An opaque box that holds the drawing's text. */
  textBox?: Box;
  /** A price to tag on the axis. */
  axisPrice?: number;
}

export interface ShapeInput {
  /** The first and last points, which are the same for a tool of one point. */
  start: PricedPosition;
  end: PricedPosition;
  /** The visible part of the price pane. */
  bounds: Box;
  scale: ValueScale;
  locale: Locale;
  textLayout: TextLayout | null;
}

/** A worklet. */
export type BuildShape = (input: ShapeInput) => Shape;
