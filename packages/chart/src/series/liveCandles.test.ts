import { describe, expect, it } from 'vitest';

import type { CandleSeries } from '../chartProps';
import { createTestSeries, TEST_ASSET } from '../testing/fixtures';
import { addLiveCandle, mergeLiveCandles, NO_LIVE_CANDLES, type LiveCandles } from './liveCandles';

/** Monday 2026-03-02 and Tuesday. */
const SERIES = createTestSeries([10, 20]);

function receiveTicks(...ticks: [date: string, close: number][]) {
  return ticks.reduce(
    (live, [date, c]) => addLiveCandle(live, SERIES, { t: Date.parse(date), o: c, h: c, l: c, c, v: 1 }),
    NO_LIVE_CANDLES,
  );
}

function getMergedCloses(series: CandleSeries, live: LiveCandles) {
  return Array.from(mergeLiveCandles(series, live).candles.c);
}

describe('live candles', () => {
  it('replace the last candle of the same time', () => {
    expect(getMergedCloses(SERIES, receiveTicks(['2026-03-03', 21], ['2026-03-03', 22]))).toEqual([10, 22]);
  });

  it('keep the final tick of a candle when the next one opens', () => {
    expect(getMergedCloses(SERIES, receiveTicks(['2026-03-03', 21], ['2026-03-04', 30]))).toEqual([10, 21, 30]);
  });

  it('exclude a tick older than the last candle', () => {
    expect(getMergedCloses(SERIES, receiveTicks(['2026-03-02', 99]))).toEqual([10, 20]);
  });

  it('survive a page of older candles', () => {
    const longerSeries = createTestSeries([5, 10, 20], { startTime: '2026-02-27' });

    expect(getMergedCloses(longerSeries, receiveTicks(['2026-03-04', 30]))).toEqual([5, 10, 20, 30]);
  });

  it('yield to a refetched last candle', () => {
    expect(getMergedCloses(createTestSeries([10, 25]), receiveTicks(['2026-03-03', 21]))).toEqual([10, 25]);
  });

  it.each([
    { title: 'symbol', change: { asset: { ...TEST_ASSET, symbol: 'BBB' } } },
    { title: 'timeframe', change: { timeframe: '1h' as const } },
  ])('of the previous $title are ignored', ({ change }) => {
    expect(getMergedCloses({ ...SERIES, ...change }, receiveTicks(['2026-03-04', 30]))).toEqual([10, 20]);
  });
});
