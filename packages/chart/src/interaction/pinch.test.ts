import { describe, expect, it } from 'vitest';

import { createTestState, requireFrame } from '../testing/testState';
import { startDrag, updateDrag } from './drag';
import { startPinch, updatePinch } from './pinch';

describe('pinching', () => {
  /** The plot is 331 wide, so a slot is 10. */
  const idleState = createTestState({ viewport: { start: 50, end: 83.1 } });
  const frame = requireFrame(idleState);
  const { state } = startPinch(idleState, frame, 100);

  it('keeps the candle under the fingers as they spread and move', () => {
    const { viewport } = updatePinch(state, frame, { focalX: 150, scaleChange: 2, pointerCount: 2 }).state;

    expect(viewport).toEqual({ start: expect.closeTo(52.5), end: expect.closeTo(69.05) });
  });

  it.each([
    { title: 'a finger lifts', update: { focalX: 250, scaleChange: 1, pointerCount: 1 } },
    { title: 'the fingers coincide', update: { focalX: 100, scaleChange: NaN, pointerCount: 2 } },
  ])('does not jump when $title', ({ update }) => {
    expect(updatePinch(state, frame, update).state.viewport).toEqual({ start: 50, end: 83.1 });
  });

  it('takes over a pan in progress', () => {
    const panningState = startDrag(idleState, frame, { position: { x: 100, y: 300 }, isLongPress: false }).state;
    const pinchingState = startPinch(panningState, frame, 100).state;

    expect(updateDrag(pinchingState, frame, { x: 200, y: 300 }).state.viewport).toEqual({ start: 50, end: 83.1 });
  });
});
