import { describe, expect, it } from 'vitest';

import { createTestIndicators, createTestSeries } from '../testing/fixtures';
import { createChartData, writeLastCandle } from './chartData';

describe('writeLastCandle', () => {
  const candle = { t: Date.parse('2026-03-04'), o: 30, h: 60, l: 30, c: 60, v: 5 };
  const indicators = createTestIndicators({ mas: [2] });

  it('updates the last value of each indicator', () => {
    const data = writeLastCandle(createChartData(createTestSeries([10, 20, 30]), indicators, []), candle);

    expect(data.indicators[0]?.columns.average).toEqual(Float64Array.of(NaN, 15, 40));
  });

  it("does not modify the caller's series", () => {
    const series = createTestSeries([10, 20, 30]);
    const closes = Float64Array.of(10, 20, 30);

    writeLastCandle(createChartData({ ...series, candles: { ...series.candles, c: closes } }, [], []), candle);

    expect(closes).toEqual(Float64Array.of(10, 20, 30));
  });

  it('ignores a candle of another time', () => {
    const data = writeLastCandle(createChartData(createTestSeries([10, 20]), [], []), candle);

    expect(data.prices.c).toEqual(Float64Array.of(10, 20));
  });
});
