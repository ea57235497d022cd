import { describe, expect, it } from 'vitest';

import type { CandleSeries } from './chartProps';
import { getOlderPageKey, INITIAL_CHART_STATE, replaceData, type ChartState } from './chartState';
import { createChartData } from './series/chartData';
import { createTestIndicators, createWaveSeries, sliceSeries, TEST_ASSET } from './testing/fixtures';

const HISTORY = createWaveSeries(501);
const LOADED_SERIES = sliceSeries(HISTORY, 200, 500);

function loadSeries(state: ChartState, series: CandleSeries, mas: number[] = []) {
  return replaceData(state, createChartData(series, createTestIndicators({ mas }), []));
}

const stateAtLatest = loadSeries(INITIAL_CHART_STATE, LOADED_SERIES);
const scrolledState = { ...stateAtLatest, viewport: { start: 10, end: 70 } };

describe('replaceData', () => {
  it('keeps the same dates in view when 200 older candles arrive', () => {
    expect(loadSeries(scrolledState, sliceSeries(HISTORY, 0, 500)).viewport).toEqual({ start: 210, end: 270 });
  });

  it('does not move the view for a new candle while scrolled back', () => {
    expect(loadSeries(scrolledState, sliceSeries(HISTORY, 200)).viewport).toEqual({ start: 10, end: 70 });
  });

  it('follows a new candle while the latest is visible', () => {
    expect(loadSeries(stateAtLatest, sliceSeries(HISTORY, 200)).viewport).toEqual({ start: 241, end: 305 });
  });

  it('keeps candles in view when the visible dates are no longer loaded', () => {
    expect(loadSeries(scrolledState, sliceSeries(HISTORY, 400)).viewport).toEqual({ start: -6, end: 54 });
  });

  it('keeps a pending drawing point on its date when older candles arrive', () => {
    const pendingAnchors = [{ time: LOADED_SERIES.candles.t[20]!, price: 20_000, index: 20 }];

    expect(loadSeries({ ...scrolledState, pendingAnchors }, HISTORY).pendingAnchors[0]?.index).toBe(220);
  });

  it.each([
    { title: 'symbol', change: { asset: { ...TEST_ASSET, symbol: 'BBB' } } },
    { title: 'timeframe', change: { timeframe: '1W' as const } },
  ])('resets the view for another $title', ({ change }) => {
    const state = { ...scrolledState, manualPriceRange: { min: 1, max: 2 }, crosshair: { x: 1, y: 1 } };

    expect(loadSeries(state, { ...LOADED_SERIES, ...change })).toMatchObject({
      viewport: { start: 240, end: 304 },
      manualPriceRange: null,
      crosshair: null,
    });
  });
});

describe('getOlderPageKey', () => {
  it('is null far from the oldest candle', () => {
    expect(getOlderPageKey(stateAtLatest)).toBeNull();
  });

  it('is the same throughout a pan near the oldest candle, so the page is requested once', () => {
    const pageKeys = [50, 10, -20].map((start) =>
      getOlderPageKey({ ...stateAtLatest, viewport: { start, end: start + 60 } }),
    );

    expect([...new Set(pageKeys)]).toEqual([expect.any(String)]);
  });

  it('is null once the older candles have arrived', () => {
    expect(getOlderPageKey(loadSeries(scrolledState, HISTORY))).toBeNull();
  });

  it('is set earlier by the warm-up of the longest indicator', () => {
    expect(getOlderPageKey(loadSeries(stateAtLatest, LOADED_SERIES, [20, 200]))).not.toBeNull();
  });
});
