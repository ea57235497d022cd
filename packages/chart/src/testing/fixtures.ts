import {
  convertToColumns,
  getNextBucketStart,
  INITIAL_CHART_DEFAULTS,
  type Candle,
  type Drawing,
  type DrawingType,
  type Timeframe,
} from '@phin/core';

import type { CandleSeries, ChartLabels } from '../chartProps';
import { createIndicators, type IndicatorSelection } from '../indicators/createIndicators';
import type { Indicator } from '../indicators/indicator';
import type { PlotTheme } from '../theme';

export const TEST_THEME: PlotTheme = {
  scheme: 'dark',
  colors: {
    background: '#16171a',
    grid: '#202124',
    selectedFill: '#ffffff1f',
    floatingFill: '#2a2c31',
    textPrimary: '#eceef1',
    text: '#adb1b8',
    textSecondary: '#8d9097',
    up: '#0ecb81',
    down: '#f9586d',
    reference: '#ecd62c',
    accent: '#529eff',
  },
};

export const TEST_LABELS: ChartLabels = {
  title: 'AAA · 1D',
  open: 'O',
  high: 'H',
  low: 'L',
  close: 'C',
  newsMarker: 'N',
  fundMarker: 'F',
  volume: 'Volume',
  foreignFlow: 'Foreign net',
  alert: 'Alert',
  chartSummary: 'Chart of AAA',
  scrollToLatest: 'Latest candle',
  createAlert: 'Create alert',
};

export const TEST_ASSET: CandleSeries['asset'] = { symbol: 'AAA', kind: 'stock', currency: 'VND' };
export const TEST_DRAWING_COLOR = '#ff00ff';

export interface TestSeriesOptions {
  asset?: CandleSeries['asset'];
  timeframe?: Timeframe;
  /** ISO 8601. The default is Monday 2026-03-02. */
  startTime?: string;
}

/** Gives `candles` consecutive trading times. A number is a candle that opens and closes at that price. */
export function createTestSeries(
  candles: readonly (number | Omit<Candle, 't'>)[],
  options: TestSeriesOptions = {},
): CandleSeries {
  const { asset = TEST_ASSET, timeframe = '1D', startTime = '2026-03-02' } = options;
  let nextTime = Date.parse(startTime);
  const timedCandles = candles.map((candle) => {
    const t = nextTime;
    nextTime = getNextBucketStart(t, { timeframe, kind: asset.kind, holidays: [] });
    return typeof candle === 'number' ? { t, o: candle, h: candle, l: candle, c: candle, v: 1000 } : { t, ...candle };
  });
  return { asset, timeframe, candles: convertToColumns(timedCandles) };
}

/** Closes follow a sine wave from 18,000 to 22,000, and each candle opens at the previous close. */
export function createWaveSeries(candleCount: number, options?: TestSeriesOptions): CandleSeries {
  const getClose = (index: number): number => Math.round(20_000 + 2000 * Math.sin(index / 7));
  const candles = Array.from({ length: candleCount }, (_, index) => {
    const o = getClose(index - 1);
    const c = getClose(index);
    return { o, h: Math.max(o, c) + 100, l: Math.min(o, c) - 100, c, v: 100_000 * (1 + (index % 9)) };
  });
  return createTestSeries(candles, options);
}

/** Returns the candles from `startIndex` up to, but excluding, `endIndex`. */
export function sliceSeries(series: CandleSeries, startIndex: number, endIndex?: number): CandleSeries {
  const sliceColumn = (name: keyof Candle): number[] => Array.from(series.candles[name]).slice(startIndex, endIndex);
  const [t = [], o = [], h = [], l = [], c = [], v = []] = (['t', 'o', 'h', 'l', 'c', 'v'] as const).map(sliceColumn);
  return { ...series, candles: { t, o, h, l, c, v } };
}

/** Each point is an ISO 8601 time and a price. The drawing's id is its type. */
export function createTestDrawing(type: DrawingType, points: [string, number][], text?: string): Drawing {
  return {
    id: type,
    type,
    points: points.map(([t, price]) => ({ t: new Date(t).toISOString(), price })),
    text,
    color: TEST_DRAWING_COLOR,
    updatedAt: '2026-03-02T00:00:00.000Z',
  };
}

/** Creates only the indicators that `selection` names. */
export function createTestIndicators(selection: Partial<IndicatorSelection>): Indicator[] {
  return createIndicators({ ...INITIAL_CHART_DEFAULTS, mas: [], isRsiVisible: false, ...selection });
}
