import { describe, expect, it } from 'vitest';

import { createWaveSeries, type TestSeriesOptions } from '../testing/fixtures';
import { alignComparison, alignForeignFlow, alignMarkers } from './alignment';
import { createChartData } from './chartData';

function createTestTimeline(candleCount: number, options?: TestSeriesOptions) {
  return createChartData(createWaveSeries(candleCount, options), [], []);
}

describe('alignComparison', () => {
  it('carries a close forward over a missing day, and never backward', () => {
    const candles = { t: ['2026-03-03', '2026-03-05'].map(Date.parse), c: [50, 55] };

    expect(alignComparison(createTestTimeline(4), { label: 'BBB', candles }).closes).toEqual(
      Float64Array.of(NaN, 50, 50, 55),
    );
  });
});

describe('alignForeignFlow', () => {
  const flow = {
    t: ['2026-02-27', '2026-03-02', '2026-03-04', '2026-03-09'].map(Date.parse),
    buyVolume: [999, 100, 50, 10],
    sellVolume: [0, 30, 60, 10],
  };

  it('returns net volume per day, and NaN for a day without data', () => {
    expect(alignForeignFlow(createTestTimeline(3), flow)).toEqual(Float64Array.of(70, NaN, -10));
  });

  it('sums the days of a week', () => {
    expect(alignForeignFlow(createTestTimeline(2, { timeframe: '1W' }), flow)).toEqual(Float64Array.of(60, 0));
  });
});

describe('alignMarkers', () => {
  const timeline = createTestTimeline(10);

  it.each([
    { t: '2026-03-04T10:20:00+07:00', expectedDate: '2026-03-04' },
    { t: '2026-03-07T10:00:00+07:00', expectedDate: '2026-03-09' },
  ])('puts news of $t on the candle of $expectedDate', ({ t, expectedDate }) => {
    const [marker] = alignMarkers(timeline, [{ id: 'a', kind: 'news', t }]);

    expect(timeline.times[marker!.index]).toBe(Date.parse(expectedDate));
  });

  it('leaves out a marker older than the loaded candles', () => {
    expect(alignMarkers(timeline, [{ id: 'a', kind: 'fund', t: '2026-01-31T00:00:00Z' }])).toEqual([]);
  });
});
