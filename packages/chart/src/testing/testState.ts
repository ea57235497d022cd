import type { ChartState } from '../chartState';
import type { Position } from '../geometry';
import { buildFrame } from '../layout/buildFrame';
import { projectAnchor } from '../layout/drawingFrames';
import type { Frame } from '../layout/frame';
import { layOutTestText, TEST_RENDER_RESOURCES } from './nodeSkia';
import { buildChartState, type TestStateOptions } from './stateFactory';

export function createTestState(options: TestStateOptions = {}): ChartState {
  return buildChartState(options, TEST_RENDER_RESOURCES, layOutTestText);
}

export function requireFrame(state: ChartState): Frame {
  const frame = buildFrame(state);
  if (!frame) throw new Error('state has no candles to lay out');
  return frame;
}

export function createTestFrame(options?: TestStateOptions): Frame {
  return requireFrame(createTestState(options));
}

/** Returns the screen position of `price` at the candle `index`. */
export function getCandlePosition(frame: Frame, index: number, price: number): Position {
  const { x, y } = projectAnchor(frame, frame.pricePane, { index, price, time: NaN });
  return { x, y };
}
