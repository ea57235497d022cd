import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateDistanceToLatest,
  constrainViewport,
  convertIndexToX,
  createInitialViewport,
  isLatestCandleVisible,
  shiftViewport,
  snapXToIndex,
  zoomViewport,
} from './viewport';

const PLOT = { x: 20, width: 300 };

describe('viewport', () => {
  it('opens on the latest 60 candles with a margin on the right', () => {
    expect(createInitialViewport(500)).toEqual({ start: 440, end: 504 });
  });

  it('zooms around the fingers', () => {
    const viewport = zoomViewport({ start: 100, end: 160 }, PLOT, { factor: 2, focalX: 95, candleCount: 500 });

    expect(viewport).toEqual({ start: 107.5, end: 137.5 });
  });

  it('shows older candles when the content moves right', () => {
    expect(shiftViewport({ start: 100, end: 160 }, PLOT, 50)).toEqual({ start: 90, end: 150 });
  });

  it('stops with the first candle near the left edge', () => {
    expect(constrainViewport({ start: -50, end: 10 }, 500)).toEqual({ start: -6, end: 54 });
  });

  it.each([
    { x: 300, expectedIndex: 29 },
    { x: 340, expectedIndex: 29 },
    { x: -5, expectedIndex: 0 },
    { x: 19.9, expectedIndex: 1 },
  ])('snaps x $x to index $expectedIndex of 30 candles in 300 points', ({ x, expectedIndex }) => {
    expect(snapXToIndex({ start: 0, end: 30 }, { x: 0, width: 300 }, x, 30)).toBe(expectedIndex);
  });
});

describe('viewport properties', () => {
  const createNumberArbitrary = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const caseArbitrary = fc.record({
    viewport: fc
      .tuple(createNumberArbitrary(-8000, 8000), createNumberArbitrary(10, 5000))
      .map(([start, slotCount]) => ({ start, end: start + slotCount })),
    candleCount: fc.integer({ min: 1, max: 6000 }),
    factor: createNumberArbitrary(0.01, 20),
    focalX: createNumberArbitrary(20, 320),
  });
  type Case = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
  const assertProperty = (predicate: (testCase: Case) => void) =>
    fc.assert(fc.property(caseArbitrary, predicate), { seed: 20260302 });

  it('a zoom keeps the index under the fingers', () => {
    assertProperty(({ viewport, ...input }) => {
      const index = snapXToIndex(viewport, PLOT, input.focalX, Infinity);
      const focalX = convertIndexToX(viewport, PLOT, index);

      const zoomedViewport = zoomViewport(viewport, PLOT, { ...input, focalX });

      expect(convertIndexToX(zoomedViewport, PLOT, index)).toBeCloseTo(focalX, 3);
    });
  });

  it('a zoom shows from 10 to 5,000 slots', () => {
    assertProperty(({ viewport, ...input }) => {
      const { start, end } = zoomViewport(viewport, PLOT, input);

      expect(Math.round(end - start)).toBeGreaterThanOrEqual(10);
      expect(Math.round(end - start)).toBeLessThanOrEqual(5000);
    });
  });

  it('a pan moves every candle by the distance of the finger', () => {
    assertProperty(({ viewport, candleCount: index, focalX: distanceX }) => {
      const x = convertIndexToX(shiftViewport(viewport, PLOT, distanceX), PLOT, index);

      expect(x - convertIndexToX(viewport, PLOT, index)).toBeCloseTo(distanceX, 3);
    });
  });

  it('a constrained viewport contains a whole candle', () => {
    assertProperty(({ viewport, candleCount }) => {
      const { start, end } = constrainViewport(viewport, candleCount);

      expect(Math.min(end, candleCount) - Math.max(start, 0)).toBeGreaterThanOrEqual(1);
    });
  });

  it('constraining keeps the zoom level', () => {
    assertProperty(({ viewport, candleCount }) => {
      const { start, end } = constrainViewport(viewport, candleCount);

      expect(end - start).toBeCloseTo(viewport.end - viewport.start, 6);
    });
  });

  it('panning by the distance to the latest candle makes it visible', () => {
    assertProperty(({ viewport, candleCount }) => {
      const distanceX = calculateDistanceToLatest(viewport, PLOT, candleCount);

      expect(isLatestCandleVisible(shiftViewport(viewport, PLOT, distanceX), candleCount)).toBe(true);
    });
  });
});
