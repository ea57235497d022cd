import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDailyCandles } from '../../../testing/marketFixtures';
import { calculateTechnicals } from './technicals';

function createLine(first: number, step: number, length = 50) {
  return Array.from({ length }, (_, index) => first + index * step);
}

function analyzeCloses(closes: number[]) {
  return calculateTechnicals(createDailyCandles(closes));
}

describe('trend', () => {
  it.each([
    ['up', 'close > MA20 > MA50', createLine(100, 1)],
    ['down', 'close < MA20 < MA50', createLine(100, -1)],
    ['sideways', 'MA20 > MA50 and the close is below MA20', [...createLine(100, 1), 130]],
    ['sideways', 'the close is above MA20 and MA20 < MA50', [...createLine(100, -1), 70]],
    ['sideways', 'a fractional price stays flat', [...createLine(0.000003, 1e-7), ...createLine(0.0000021, 0)]],
  ])('is %s when %s', (expectedTrend, _description, closes) => {
    expect(analyzeCloses(closes).trend).toBe(expectedTrend);
  });
});

describe('moving averages', () => {
  it('leaves out MA200 below 200 candles', () => {
    expect(analyzeCloses(createLine(1, 1, 199)).movingAverages).toEqual([
      { period: 20, value: 189.5 },
      { period: 50, value: 174.5 },
    ]);
  });
});

describe('support and resistance', () => {
  const flat = createLine(100, 0, 10);

  it('are the nearest swing low below the close and swing high above it', () => {
    const closes = [...flat, 95, ...flat, 108, ...flat, 90, ...flat, 120, ...flat];

    expect(analyzeCloses(closes)).toMatchObject({ support: 95, resistance: 108 });
  });

  it('ignore a swing low that the close has broken', () => {
    const closes = [...flat, ...flat, 80, ...flat, ...flat, 95, ...flat, 92];

    expect(analyzeCloses(closes).support).toBe(80);
  });

  it('are the 20-day extremes without a swing', () => {
    expect(analyzeCloses(createLine(100, 1))).toMatchObject({ support: 130, resistance: 149 });
  });

  it('enclose the close for any prices', () => {
    const closesArbitrary = fc.array(fc.integer({ min: -50, max: 200 }), { minLength: 50, maxLength: 120 });
    fc.assert(
      fc.property(closesArbitrary, (closes) => {
        const { support, close, resistance } = analyzeCloses(closes);

        expect(support).toBeLessThanOrEqual(close);
        expect(resistance).toBeGreaterThanOrEqual(close);
      }),
      { seed: 1 },
    );
  });
});
