import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateRsi,
  calculateSma,
  createEmptyColumn,
  updateBollinger,
  updateEma,
  updateMacd,
  updateRsi,
  updateSma,
} from '.';

const closesArbitrary = fc.array(fc.integer({ min: 100, max: 200_000 }), { minLength: 12, maxLength: 60 });
const periodArbitrary = fc.integer({ min: 2, max: 10 });

function assertProperty(predicate: (closes: number[], period: number) => void) {
  fc.assert(fc.property(closesArbitrary, periodArbitrary, predicate), { seed: 20260302, numRuns: 60 });
}

function listWindows(closes: number[], period: number) {
  return closes.slice(period - 1).map((_, index) => closes.slice(index, index + period));
}

function calculateMean(values: number[]) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function createCloseMatchers(values: ArrayLike<number>) {
  return Array.from(values, (value): unknown => (Number.isNaN(value) ? NaN : expect.closeTo(value, 1)));
}

describe('indicator properties', () => {
  it('SMA equals the mean of each window', () => {
    assertProperty((closes, period) => {
      const expected = listWindows(closes, period).map(calculateMean);

      expect([...calculateSma(closes, period).subarray(period - 1)]).toEqual(createCloseMatchers(expected));
    });
  });

  it('the upper Bollinger band equals the mean plus the deviations of each window', () => {
    assertProperty((closes, period) => {
      const expected = listWindows(closes, period).map((window) => {
        const mean = calculateMean(window);
        return mean + 2 * Math.sqrt(calculateMean(window.map((close) => (close - mean) ** 2)));
      });

      const upper = createEmptyColumn(closes.length);

      updateBollinger({ upper, middle: upper.slice(), lower: upper.slice() }, closes, { period, multiplier: 2 }, 0);

      expect([...upper.subarray(period - 1)]).toEqual(createCloseMatchers(expected));
    });
  });

  it('EMA stays within the range of the closes', () => {
    assertProperty((closes, period) => {
      const column = createEmptyColumn(closes.length);
      const averages = column.subarray(period - 1);

      updateEma(column, closes, period, 0);

      expect(Math.min(...averages)).toBeGreaterThanOrEqual(Math.min(...closes));
      expect(Math.max(...averages)).toBeLessThanOrEqual(Math.max(...closes));
    });
  });

  it('RSI stays within 0 and 100', () => {
    assertProperty((closes, period) => {
      const values = calculateRsi(closes, period).subarray(period);

      expect(Math.min(...values)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...values)).toBeLessThanOrEqual(100);
    });
  });

  it('RSI is independent of the price unit', () => {
    assertProperty((closes, period) => {
      const scaledCloses = closes.map((close) => close * 1e-10);

      expect([...calculateRsi(scaledCloses, period)]).toEqual(createCloseMatchers(calculateRsi(closes, period)));
    });
  });
});

type UpdateOutput = (closes: number[], startIndex: number) => void;

/** Each factory returns a function that updates `output` and keeps the indicator's other columns between calls. */
const updaterFactories: Record<string, (output: Float64Array, period: number) => UpdateOutput> = {
  SMA: (output, period) => (closes, startIndex) => updateSma(output, closes, period, startIndex),
  EMA: (output, period) => (closes, startIndex) => updateEma(output, closes, period, startIndex),
  RSI: (output, period) => (closes, startIndex) => updateRsi(output, closes, period, startIndex),
  Bollinger: (output, period) => {
    const columns = { upper: output, middle: output.slice(), lower: output.slice() };
    return (closes, startIndex) => updateBollinger(columns, closes, { period, multiplier: 2 }, startIndex);
  },
  MACD: (output, period) => {
    const averages = { fastAverage: output.slice(), slowAverage: output.slice() };
    const columns = { histogram: output, macd: output.slice(), signal: output.slice(), ...averages };
    const parameters = { fastPeriod: period, slowPeriod: period + 2, signalPeriod: 3 };
    return (closes, startIndex) => updateMacd(columns, closes, parameters, startIndex);
  },
};

describe('updating the last index', () => {
  it('RSI equals a full calculation when the history is longer than its lookback', () => {
    assertProperty((closes, period) => {
      const history = Array.from({ length: 40 }, () => closes).flat();
      const values = createEmptyColumn(history.length);

      updateRsi(values, history, period, history.length - 1);

      expect(values.at(-1)).toBeCloseTo(calculateRsi(history, period).at(-1)!, 9);
    });
  });

  it.each(Object.entries(updaterFactories))('%s equals a full calculation after two ticks per candle', (_, factory) => {
    assertProperty((closes, period) => {
      const expected = createEmptyColumn(closes.length);
      factory(expected, period)(closes, 0);
      const output = createEmptyColumn(closes.length);
      const updateOutput = factory(output, period);

      closes.forEach((close, index) => {
        updateOutput([...closes.slice(0, index), close + 500], index);
        updateOutput(closes.slice(0, index + 1), index);
      });

      expect([...output]).toEqual(createCloseMatchers(expected));
    });
  });
});
