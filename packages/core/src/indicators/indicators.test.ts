import { describe, expect, it } from 'vitest';

import { calculateRsi, calculateSma, createEmptyColumn, updateBollinger, updateEma, updateMacd } from '.';

function roundValues(values: Float64Array) {
  return Array.from(values, (value) => Number(value.toFixed(2)));
}

function createSequence(length: number, step: number) {
  return Array.from({ length }, (_, index) => 100 + index * step);
}

describe('calculateSma', () => {
  it('has its first value at the close of candle number period', () => {
    expect(roundValues(calculateSma([10, 11, 15, 13, 8], 3))).toEqual([NaN, NaN, 12, 13, 12]);
  });

  it('has no value when there are fewer closes than period', () => {
    expect(roundValues(calculateSma([10, 11], 3))).toEqual([NaN, NaN]);
  });

  it.each([0, -1, 2.5, NaN])('rejects period %d', (period) => {
    expect(() => calculateSma([1, 2, 3], period)).toThrow(`period must be a positive integer, received ${period}`);
  });
});

describe('updateEma', () => {
  it('seeds with the simple average and then weights by 2 / (period + 1)', () => {
    const averages = createEmptyColumn(5);

    updateEma(averages, [10, 11, 15, 16, 8], 3, 0);

    expect(roundValues(averages)).toEqual([NaN, NaN, 12, 14, 11]);
  });
});

describe('calculateRsi', () => {
  it("applies Wilder's smoothing after a seed of period changes", () => {
    expect(roundValues(calculateRsi([100, 102, 101, 104, 102, 103], 3))).toEqual([NaN, NaN, NaN, 83.33, 55.56, 64.44]);
  });

  it.each([
    { title: '15 equal closes', closes: createSequence(15, 0), expected: 50 },
    { title: '15 rising closes', closes: createSequence(15, 1), expected: 100 },
    { title: '15 falling closes', closes: createSequence(15, -1), expected: 0 },
    { title: '14 closes', closes: createSequence(14, 1), expected: NaN },
  ])('ends at $expected for $title with period 14', ({ closes, expected }) => {
    expect(calculateRsi(closes, 14).at(-1)).toBe(expected);
  });
});

describe('updateBollinger', () => {
  function calculateBands(closes: number[], period: number) {
    const middle = createEmptyColumn(closes.length);
    const columns = { middle, upper: middle.slice(), lower: middle.slice() };
    updateBollinger(columns, closes, { period, multiplier: 2 }, 0);
    return columns;
  }

  it('offsets the bands by multiplier population standard deviations', () => {
    const { lower, middle, upper } = calculateBands([50, 2, 4, 4, 4, 5, 5, 7, 9], 8);

    expect([lower, middle, upper].map((column) => roundValues(column)[8])).toEqual([1, 5, 9]);
  });

  it('collapses the bands onto the middle for equal closes', () => {
    const { upper } = calculateBands([5000, 5000, 5000], 2);

    expect(roundValues(upper)).toEqual([NaN, 5000, 5000]);
  });
});

describe('updateMacd', () => {
  const macd = createEmptyColumn(6);
  const columns = {
    macd,
    signal: macd.slice(),
    histogram: macd.slice(),
    fastAverage: macd.slice(),
    slowAverage: macd.slice(),
  };
  updateMacd(columns, [10, 11, 15, 16, 8, 9], { fastPeriod: 1, slowPeriod: 3, signalPeriod: 3 }, 0);

  it('subtracts the slow average from the fast average', () => {
    expect(roundValues(columns.macd)).toEqual([NaN, NaN, 3, 2, -3, -1]);
  });

  it('seeds the signal with the first signalPeriod MACD values', () => {
    expect(roundValues(columns.signal)).toEqual([NaN, NaN, NaN, NaN, 0.67, -0.17]);
  });

  it('subtracts the signal from MACD for the histogram', () => {
    expect(roundValues(columns.histogram)).toEqual([NaN, NaN, NaN, NaN, -3.67, -0.83]);
  });
});
