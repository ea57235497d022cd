import { describe, expect, it } from 'vitest';

import { createTestIndicators, createTestSeries, type TestSeriesOptions } from '../testing/fixtures';
import type { TestStateOptions } from '../testing/stateFactory';
import { createTestFrame } from '../testing/testState';

const COIN = { symbol: 'BTC-USD', kind: 'crypto', currency: 'USD' } as const;

function createComparison(closes: number[], options?: TestSeriesOptions) {
  return { label: 'BBB', candles: createTestSeries(closes, options).candles };
}

/** Reads each line of the price pane off the axis. */
function readLinePercents(options: TestStateOptions) {
  const { lines, formatValue } = createTestFrame(options).pricePane;
  return lines.map(({ values }) => values.map(formatValue));
}

describe('comparison', () => {
  it("joins a coin's week to a stock's trading days", () => {
    const percents = readLinePercents({
      series: createTestSeries([20_000, 21_000], { startTime: '2026-03-06' }),
      comparisons: [createComparison([100, 110, 120, 90], { startTime: '2026-03-06', asset: COIN })],
    });

    expect(percents).toEqual([['0.00%', '-10.00%']]);
  });

  it('starts a line at its own first candle', () => {
    const percents = readLinePercents({
      series: createTestSeries([100, 101, 102, 103]),
      comparisons: [createComparison([50, 55], { startTime: '2026-03-04' })],
    });

    expect(percents).toEqual([['—', '—', '0.00%', '+10.00%']]);
  });

  it.each([0, -37.63])('hides only the line whose base is %d', (base) => {
    const percents = readLinePercents({
      series: createTestSeries([100, 101]),
      comparisons: [createComparison([base, 10]), createComparison([50, 55])],
    });

    expect(percents).toEqual([
      ['—', '—'],
      ['0.00%', '+10.00%'],
    ]);
  });

  it('draws the compared line when the main symbol starts below zero', () => {
    const percents = readLinePercents({
      series: createTestSeries([-37, 10]),
      comparisons: [createComparison([50, 55])],
    });

    expect(percents).toEqual([['0.00%', '+10.00%']]);
  });

  it('rebases on the first visible candle', () => {
    const percents = readLinePercents({
      series: createTestSeries([100, 101, 102]),
      comparisons: [createComparison([40, 50, 55])],
      viewport: { start: 1, end: 11 },
    });

    expect(percents).toEqual([['-20.00%', '0.00%', '+10.00%']]);
  });

  it('puts an average of 95 at -5% when the first visible close is 100', () => {
    const [averagePercents] = readLinePercents({
      series: createTestSeries([100, 90]),
      indicators: createTestIndicators({ mas: [2] }),
      comparisons: [createComparison([50, 55])],
    });

    expect(averagePercents).toEqual(['—', '-5.00%']);
  });

  it('labels the axis in round percentages', () => {
    const { pricePane } = createTestFrame({
      series: createTestSeries([100, 89]),
      comparisons: [createComparison([50, 56])],
      appearance: { size: { width: 390, height: 360 } },
    });

    expect(pricePane.ticks.map(({ label }) => label)).toEqual(['-10%', '-5%', '0%', '+5%', '+10%']);
  });

  it('lists each symbol with its change in the legend', () => {
    const { pricePane } = createTestFrame({
      series: createTestSeries([100, 90]),
      comparisons: [createComparison([50, 55])],
    });

    expect(pricePane.legend.slice(-2)).toMatchObject([{ text: 'AAA -10.00%' }, { text: 'BBB +10.00%' }]);
  });
});
