import { roundToDisplayedPrice, type Anchor, type AnchoredDrawing } from '../drawings/anchor';
import type { PricedPosition, Shape } from '../drawings/shape';
import { SHAPE_BUILDERS } from '../drawings/tools';
import { clampToBox, type Box, type Position } from '../geometry';
import { convertIndexToTime } from '../viewport/timeline';
import { convertValueToY, convertYToValue } from '../viewport/valueScale';
import { convertIndexToX, snapXToIndex } from '../viewport/viewport';
import type { DrawingFrame, PaneFrame, PlotLayout } from './frame';

export function projectAnchor({ state, plot }: PlotLayout, { scale }: PaneFrame, anchor: Anchor): PricedPosition {
  'worklet';
  const { index, price } = anchor;
  return { x: convertIndexToX(state.viewport, plot, index), y: convertValueToY(scale, price), price };
}

/** Returns the anchor nearest to `position` that is on a slot and inside the price pane. */
export function snapToAnchor({ state, plot }: PlotLayout, { scale, content }: PaneFrame, position: Position): Anchor {
  'worklet';
  const { data, viewport } = state;
  const index = snapXToIndex(viewport, plot, position.x, data.times.length);
  const price = roundToDisplayedPrice(convertYToValue(scale, clampToBox(position, content).y), data.asset);
  return { time: convertIndexToTime(data, index), price, index };
}

/** The drawing being placed: its points so far, and the crosshair as the next one. */
function createPreviewDrawing(layout: PlotLayout, pricePane: PaneFrame): AnchoredDrawing | null {
  'worklet';
  const { activeTool, pendingAnchors, crosshair, appearance } = layout.state;
  if (!activeTool) return null;
  const anchors = crosshair ? [...pendingAnchors, snapToAnchor(layout, pricePane, crosshair)] : pendingAnchors;
  return { id: 'preview', type: activeTool, color: appearance.theme.colors.accent, anchors, textLayout: null };
}

/** Tests only the horizontal extent, which is where most hidden drawings are. */
function isShapeVisible({ segments, textBox }: Shape, { x: left, width }: Box): boolean {
  'worklet';
  const right = left + width;
  return (
    textBox !== undefined ||
    segments.some(({ start, end }) => (start.x >= left || end.x >= left) && (start.x <= right || end.x <= right))
  );
}

export function buildDrawingFrames(layout: PlotLayout, pricePane: PaneFrame): DrawingFrame[] {
  'worklet';
  const { drawings, selectedDrawingId, appearance } = layout.state;
  const { content: bounds, scale } = pricePane;
  const preview = createPreviewDrawing(layout, pricePane);

  const frames: DrawingFrame[] = [];
  for (const drawing of preview ? [...drawings, preview] : drawings) {
    const positions = drawing.anchors.map((anchor) => projectAnchor(layout, pricePane, anchor));
    const start = positions[0];
    const end = positions[positions.length - 1];
    if (!start || !end) continue;
    const { type, textLayout } = drawing;
    const shape = SHAPE_BUILDERS[type]({ start, end, bounds, scale, locale: appearance.locale, textLayout });
    const hasHandles = drawing === preview || drawing.id === selectedDrawingId;
    if (hasHandles || isShapeVisible(shape, bounds))
      frames.push({ drawing, shape, handles: hasHandles ? positions : [] });
  }
  return frames;
}
