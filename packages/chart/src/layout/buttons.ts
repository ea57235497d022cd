import type { Position } from '../geometry';
import { isLatestCandleVisible } from '../viewport/viewport';
import type { Frame } from './frame';

export const BUTTON_TARGET_SIZE = 44;

/** In the bottom right corner of the plot. Null while the latest candle or the crosshair is visible. */
export function getLatestButtonCenter(frame: Frame | null): Position | null {
  'worklet';
  if (!frame || frame.crosshair || isLatestCandleVisible(frame.state.viewport, frame.state.data.candleCount))
    return null;
  return { x: frame.plot.width - BUTTON_TARGET_SIZE / 2, y: frame.plot.height - BUTTON_TARGET_SIZE / 2 };
}

/** On the crosshair, beside its price tag. Null unless the crosshair is reading a price. */
export function getAlertButtonCenter(frame: Frame | null): Position | null {
  'worklet';
  if (!frame?.crosshair || frame.crosshair.price === null || frame.state.activeTool) return null;
  return { x: frame.plot.width - BUTTON_TARGET_SIZE / 2, y: frame.crosshair.y };
}
