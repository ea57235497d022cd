import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  convertValueToY,
  convertYToValue,
  createValueScale,
  EMPTY_RANGE,
  panValueRange,
  zoomValueRange,
} from './valueScale';

describe('value scale', () => {
  it('gives equal ratios equal heights when logarithmic', () => {
    const scale = createValueScale({ min: 10, max: 1000 }, 0, 200, true);

    expect(convertValueToY(scale, 100)).toBeCloseTo(100);
  });

  it('falls back to linear when the range contains a negative price', () => {
    expect(createValueScale({ min: -37.63, max: 20 }, 0, 200, true).isLog).toBe(false);
  });

  it.each([
    { range: { min: 5000, max: 5000 }, expected: { min: 4950, max: 5050 } },
    { range: { min: 0, max: 0 }, expected: { min: 0, max: 1 } },
    { range: EMPTY_RANGE, expected: { min: 0, max: 1 } },
  ])('widens $range', ({ range, expected }) => {
    expect(createValueScale(range, 0, 200, false).range).toEqual(expected);
  });

  it('converts a value to y and back', () => {
    const priceArbitrary = fc.integer({ min: 1, max: 1e9 }).map((value) => value * 1e-6);
    fc.assert(
      fc.property(priceArbitrary, priceArbitrary, priceArbitrary, fc.boolean(), (min, span, value, isLog) => {
        const scale = createValueScale({ min, max: min + span }, 50, 600, isLog);

        expect(convertYToValue(scale, convertValueToY(scale, value)) / value).toBeCloseTo(1, 4);
      }),
      { seed: 20260302 },
    );
  });

  describe('manual range', () => {
    const scale = createValueScale({ min: 100, max: 200 }, 0, 200, false);

    it('zooms around the middle', () => {
      expect(zoomValueRange(scale, 2)).toEqual({ min: 125, max: 175 });
    });

    it('shows higher values when the content moves down', () => {
      expect(panValueRange(scale, 20)).toEqual({ min: 110, max: 210 });
    });

    it.each([1e9, 1e-12])('ignores a zoom by %d, which exceeds the limits', (factor) => {
      expect(zoomValueRange(scale, factor)).toEqual({ min: 100, max: 200 });
    });
  });
});
