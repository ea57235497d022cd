import { describe, expect, it } from 'vitest';

import type { ChartState } from '../chartState';
import type { Position } from '../geometry';
import { createTestDrawing, createTestSeries } from '../testing/fixtures';
import type { TestStateOptions } from '../testing/stateFactory';
import { createTestState, getCandlePosition, requireFrame } from '../testing/testState';
import { handleAlertPress, handleDoubleTap, handleTap } from './tap';

/** Monday 2026-03-02 to Friday 03-06, and five empty slots. */
function createWeekState(options?: TestStateOptions) {
  return createTestState({
    series: createTestSeries([1000, 2000, 1500, 1500, 1500]),
    viewport: { start: 0, end: 10 },
    ...options,
  });
}

const getPosition = (index: number, price: number) => getCandlePosition(requireFrame(createWeekState()), index, price);
const simulateTap = (state: ChartState, position: Position) => handleTap(state, requireFrame(state), position);

describe('tapping with a tool', () => {
  const firstTap = simulateTap(createWeekState({ activeTool: 'trend' }), getPosition(1, 1200));

  it('reports nothing before the last point', () => {
    expect(firstTap.event).toBeUndefined();
  });

  it('saves a point two candles after Friday 03-06 as Tuesday 03-10', () => {
    expect(simulateTap(firstTap.state, getPosition(6, 1800)).event).toEqual({
      type: 'createDrawing',
      drawingType: 'trend',
      points: [
        { t: '2026-03-03T00:00:00.000Z', price: 1200 },
        { t: '2026-03-10T00:00:00.000Z', price: 1800 },
      ],
    });
  });

  it.each([
    { title: 'on the first point', position: getPosition(1, 1200) },
    { title: 'on the volume pane', position: { x: 100, y: 650 } },
    { title: 'on the price axis', position: { x: 360, y: 300 } },
  ])('ignores a second tap $title', ({ position }) => {
    expect(simulateTap(firstTap.state, position)).toEqual({ state: firstTap.state });
  });
});

describe('tapping to select', () => {
  const line = createTestDrawing('hline', [['2026-03-03', 1500]]);
  const rectangle = createTestDrawing('rect', [
    ['2026-03-02', 1100],
    ['2026-03-12', 1900],
  ]);
  const { x, y } = getPosition(4, 1500);

  it.each([
    { distance: 13.9, expectedEvent: { type: 'selectDrawing', drawingId: 'hline' } },
    { distance: 14.1, expectedEvent: undefined },
  ])('at $distance from a line reports $expectedEvent', ({ distance, expectedEvent }) => {
    expect(simulateTap(createWeekState({ drawings: [line] }), { x, y: y + distance }).event).toEqual(expectedEvent);
  });

  it.each([
    { title: 'a line inside a rectangle', price: 1500, expectedId: 'hline' },
    { title: "a rectangle's interior", price: 1700, expectedId: 'rect' },
  ])('selects $title', ({ price, expectedId }) => {
    expect(simulateTap(createWeekState({ drawings: [line, rectangle] }), getPosition(4, price)).event).toMatchObject({
      drawingId: expectedId,
    });
  });

  it('selects text by its box', () => {
    const drawings = [createTestDrawing('text', [['2026-03-06', 1500]], 'Vùng hỗ trợ mạnh')];

    expect(simulateTap(createWeekState({ drawings }), { x: x + 40, y: y - 16 }).event).toMatchObject({
      drawingId: 'text',
    });
  });

  it('clears the selection on empty space', () => {
    const state = createWeekState({ drawings: [line], selectedDrawingId: line.id });

    expect(simulateTap(state, getPosition(4, 1900)).event).toEqual({ type: 'selectDrawing', drawingId: null });
  });
});

describe('other taps', () => {
  it("report a badge's markers within a 44-point target", () => {
    const state = createWeekState({ markers: [{ id: 'a', kind: 'news', t: '2026-03-04T03:00:00Z' }] });
    const { x, y } = requireFrame(state).badges[0]!;

    expect(simulateTap(state, { x: x + 21, y }).event).toEqual({ type: 'pressMarkers', markerIds: ['a'] });
  });

  it('hide the crosshair', () => {
    expect(simulateTap(createWeekState({ crosshair: { x: 9, y: 99 } }), { x: 100, y: 300 }).state.crosshair).toBeNull();
  });

  it.each([
    { area: 'price axis', x: 360, expectedRange: null },
    { area: 'plot', x: 100, expectedRange: { min: 1, max: 9 } },
  ])('leave the manual range as $expectedRange after a double tap on the $area', ({ x, expectedRange }) => {
    const state = createWeekState({ manualPriceRange: { min: 1, max: 9 } });

    expect(handleDoubleTap(state, requireFrame(state), { x, y: 300 }).state.manualPriceRange).toEqual(expectedRange);
  });

  it("report the crosshair's price from the alert button, also when the axis reads in percent", () => {
    const comparingState = createWeekState({
      comparisons: [{ label: 'BBB', candles: createTestSeries([5, 6]).candles }],
    });
    const state = { ...comparingState, crosshair: getCandlePosition(requireFrame(comparingState), 2, 1750) };

    expect(handleAlertPress(state, requireFrame(state)).event).toEqual({ type: 'createAlert', price: 1750 });
  });
});
