import { describe, expect, it } from 'vitest';

import type { ChartState } from '../chartState';
import type { Position } from '../geometry';
import { createTestDrawing, createTestSeries, createWaveSeries } from '../testing/fixtures';
import { createTestState, getCandlePosition, requireFrame } from '../testing/testState';
import { endDrag, startDrag, updateDrag } from './drag';

function simulateDrag(
  state: ChartState,
  from: Position,
  to: Position,
  { isLongPress = false, isCancelled = false } = {},
) {
  const frame = requireFrame(state);
  const startedState = startDrag(state, frame, { position: from, isLongPress }).state;
  return endDrag(updateDrag(startedState, frame, to).state, frame, isCancelled);
}

describe('dragging the chart', () => {
  /** The plot is 331 wide, so a slot is 10. */
  const state = createTestState({ viewport: { start: 50, end: 83.1 } });

  it('pans the plot with the finger', () => {
    expect(simulateDrag(state, { x: 100, y: 300 }, { x: 150, y: 300 }).state.viewport.start).toBeCloseTo(45);
  });

  it('keeps an automatic price scale automatic during a diagonal pan', () => {
    expect(simulateDrag(state, { x: 100, y: 300 }, { x: 150, y: 400 }).state.manualPriceRange).toBeNull();
  });

  it('pans a manual price scale vertically', () => {
    const manualState = { ...state, manualPriceRange: { min: 19_000, max: 21_000 } };

    expect(simulateDrag(manualState, { x: 100, y: 300 }, { x: 100, y: 400 }).state.manualPriceRange?.min).toBeCloseTo(
      19_400,
      -1,
    );
  });

  it('narrows the price range when the price axis is dragged up', () => {
    const manualState = { ...state, manualPriceRange: { min: 19_000, max: 21_000 } };

    expect(simulateDrag(manualState, { x: 360, y: 400 }, { x: 360, y: 200 }).state.manualPriceRange?.max).toBeCloseTo(
      20_368,
      0,
    );
  });

  it('leaves a drag with the price axis when the finger enters the plot', () => {
    expect(simulateDrag(state, { x: 360, y: 300 }, { x: 100, y: 300 }).state.viewport).toEqual({
      start: 50,
      end: 83.1,
    });
  });

  it('zooms from the right edge when the time axis is dragged', () => {
    const { viewport } = simulateDrag(state, { x: 200, y: 705 }, { x: 100, y: 705 }).state;

    expect(viewport).toEqual({ start: expect.closeTo(63, 1), end: expect.closeTo(83.1) });
  });
});

describe('the crosshair', () => {
  const state = createTestState();

  it('is reported when a long press starts', () => {
    const { event } = startDrag(state, requireFrame(state), { position: { x: 100, y: 300 }, isLongPress: true });

    expect(event).toEqual({ type: 'crosshairStart' });
  });

  it('follows a long press and stays after it', () => {
    expect(simulateDrag(state, { x: 100, y: 300 }, { x: 150, y: 320 }, { isLongPress: true }).state.crosshair).toEqual({
      x: 150,
      y: 320,
    });
  });

  it('moves relative to a later drag, instead of the plot', () => {
    const { state: nextState } = simulateDrag(
      { ...state, crosshair: { x: 100, y: 300 } },
      { x: 200, y: 500 },
      { x: 220, y: 490 },
    );

    expect(nextState).toMatchObject({ crosshair: { x: 120, y: 290 }, viewport: { start: 40, end: 104 } });
  });

  it('adds a point of the active tool where it is released', () => {
    const to = getCandlePosition(requireFrame(state), 60, 21_000);

    const { event } = simulateDrag({ ...state, activeTool: 'hline' }, { x: 50, y: 300 }, to, { isLongPress: true });

    expect(event).toMatchObject({ type: 'createDrawing', points: [{ t: '2026-05-25T00:00:00.000Z', price: 21_000 }] });
  });
});

describe('dragging a drawing', () => {
  const line = createTestDrawing('trend', [
    ['2026-03-03', 1200],
    ['2026-03-09', 1600],
  ]);
  const state = createTestState({
    series: createTestSeries([1000, 2000, 1500, 1500, 1500, 1500]),
    viewport: { start: 0, end: 10 },
    drawings: [line],
    selectedDrawingId: line.id,
  });
  const getPosition = (index: number, price: number) => getCandlePosition(requireFrame(state), index, price);

  it.each([false, true])('moves every point, and reports them when isCancelled is %s', (isCancelled) => {
    expect(simulateDrag(state, getPosition(3, 1400), getPosition(4, 1500), { isCancelled }).event).toEqual({
      type: 'moveDrawing',
      drawingId: 'trend',
      points: [
        { t: '2026-03-04T00:00:00.000Z', price: 1300 },
        { t: '2026-03-10T00:00:00.000Z', price: 1700 },
      ],
    });
  });

  it.each([false, true])('moves only the touched handle when isLongPress is %s', (isLongPress) => {
    expect(simulateDrag(state, getPosition(5, 1600), getPosition(7, 1900), { isLongPress }).event).toMatchObject({
      points: [
        { t: '2026-03-03T00:00:00.000Z', price: 1200 },
        { t: '2026-03-11T00:00:00.000Z', price: 1900 },
      ],
    });
  });

  it('shows the new position before React has stored it', () => {
    const { drawings } = simulateDrag(state, getPosition(3, 1400), getPosition(4, 1400)).state;

    expect(drawings[0]?.anchors).toMatchObject([{ index: 2 }, { index: 6 }]);
  });

  it('reports nothing when the drawing ends where it started', () => {
    expect(simulateDrag(state, getPosition(3, 1400), getPosition(3, 1400)).event).toBeUndefined();
  });

  it('pans over a drawing that is not selected', () => {
    const { state: nextState } = simulateDrag(
      { ...state, selectedDrawingId: null },
      getPosition(3, 1400),
      getPosition(4, 1400),
    );

    expect(nextState).toMatchObject({ viewport: { start: expect.closeTo(-1) }, drawings: state.drawings });
  });
});

describe('a line drawn on 1h', () => {
  const line = createTestDrawing('trend', [
    ['2026-03-04T10:00+07:00', 20_000],
    ['2026-03-10T14:00+07:00', 20_500],
  ]);
  const weeklyState = createTestState({
    series: createWaveSeries(8, { timeframe: '1W' }),
    viewport: { start: -1, end: 9 },
    drawings: [line],
    selectedDrawingId: line.id,
  });
  const getSlotTimes = ({ data, drawings }: ChartState) => drawings[0]?.anchors.map(({ index }) => data?.times[index]);

  it('is on the weeks of its points on 1W', () => {
    expect(getSlotTimes(weeklyState)).toEqual(['2026-03-02', '2026-03-09'].map(Date.parse));
  });

  it('is on its original candles back on 1h', () => {
    const series = createWaveSeries(50, { timeframe: '1h', startTime: '2026-03-02T09:00+07:00' });

    expect(getSlotTimes(createTestState({ series, drawings: [line] }))).toEqual(
      ['2026-03-04T10:00+07:00', '2026-03-10T14:00+07:00'].map(Date.parse),
    );
  });

  it('keeps its hours when it is moved vertically on 1W', () => {
    const getPosition = (price: number) => getCandlePosition(requireFrame(weeklyState), 0.5, price);

    expect(simulateDrag(weeklyState, getPosition(20_250), getPosition(20_750)).event).toMatchObject({
      points: [
        { t: '2026-03-04T03:00:00.000Z', price: 20_500 },
        { t: '2026-03-10T07:00:00.000Z', price: 21_000 },
      ],
    });
  });
});
