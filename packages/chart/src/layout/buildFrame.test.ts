import { describe, expect, it } from 'vitest';

import { createTestIndicators, createTestSeries, createWaveSeries } from '../testing/fixtures';
import { createTestFrame, createTestState, getCandlePosition } from '../testing/testState';
import { buildFrame } from './buildFrame';
import { getAlertButtonCenter, getLatestButtonCenter } from './buttons';
import type { PaneFrame } from './frame';

const COIN = { symbol: 'AAA-USD', kind: 'crypto', currency: 'USD' } as const;

const getLegendText = (pane?: PaneFrame) => pane?.legend.map(({ text }) => text).join(' ');
const getTickLabels = (pane?: PaneFrame) => pane?.ticks.map(({ label }) => label);

describe('buildFrame', () => {
  it('returns null without candles', () => {
    expect(buildFrame(createTestState({ series: createTestSeries([]) }))).toBeNull();
  });

  it('gives volume and each oscillator 15% of the plot, under the price pane', () => {
    const { panes } = createTestFrame({
      indicators: createTestIndicators({ isRsiVisible: true }),
      appearance: { size: { width: 390, height: 626 } },
    });

    expect(panes.map(({ top }) => top)).toEqual([0, 420, 510]);
  });
});

describe('a lower pane without values', () => {
  it('has no ticks', () => {
    expect(createTestFrame({ foreignFlow: { t: [], buyVolume: [], sellVolume: [] } }).panes[2]?.ticks).toEqual([]);
  });
});

describe('bars', () => {
  const series = createWaveSeries(3000);

  it('are built only for the visible candles', () => {
    expect(createTestFrame({ series, viewport: { start: 1000, end: 1120 } }).bars).toHaveLength(122);
  });

  it.each([1000, 1001.5, 1003])('merge into buckets anchored to the index when the view starts at %d', (start) => {
    const { bars } = createTestFrame({ series, viewport: { start, end: start + 700 } });

    expect(bars[1]).toMatchObject({ firstIndex: 1000, lastIndex: 1003 });
  });

  it("take a bucket's first open, extremes and last close", () => {
    const { bars } = createTestFrame({
      series: createTestSeries([20, 50, 10, 30]),
      viewport: { start: -500, end: 200 },
    });

    expect(bars).toMatchObject([{ open: 20, high: 50, low: 10, close: 30 }]);
  });
});

describe('price axis', () => {
  it('has distinct labels for prices from 0.00001210 to 0.00001290', () => {
    const { pricePane } = createTestFrame({ series: createTestSeries([0.0000121, 0.0000129], { asset: COIN }) });

    expect(getTickLabels(pricePane)).toEqual(expect.arrayContaining(['0.00001220', '0.00001250', '0.00001280']));
  });

  it('has no fraction of a đồng', () => {
    const { pricePane } = createTestFrame({ series: createTestSeries([100, 102]), appearance: { locale: 'vi' } });

    expect(getTickLabels(pricePane)).toEqual(['100', '101', '102']);
  });

  it('steps by ratio on a logarithmic scale', () => {
    const { pricePane } = createTestFrame({ series: createTestSeries([100, 100_000]), isLogScale: true });

    expect(getTickLabels(pricePane)?.slice(0, 5)).toEqual(['100', '200', '500', '1,000', '2,000']);
  });

  it('is not flattened by a distant moving average', () => {
    const { pricePane } = createTestFrame({
      series: createTestSeries([...Array<number>(50).fill(90_000), ...Array<number>(20).fill(10_000), 11_000]),
      indicators: createTestIndicators({ mas: [50] }),
      viewport: { start: 60, end: 72 },
    });

    expect(pricePane.scale.range).toEqual({ min: 10_000, max: 11_200 });
  });
});

describe('RSI pane', () => {
  const indicators = createTestIndicators({ isRsiVisible: true, rsiPeriod: 3 });
  const options = { series: createTestSeries([100, 102, 101, 104, 102, 103]), indicators };

  it('is fixed at 0 to 100', () => {
    expect(createTestFrame(options).panes[2]?.scale.range).toEqual({ min: 0, max: 100 });
  });

  it('has guides at 30 and 70', () => {
    expect(getTickLabels(createTestFrame(options).panes[2])).toEqual(['30', '70']);
  });

  it('reads the same however few candles are visible', () => {
    expect(getLegendText(createTestFrame({ ...options, viewport: { start: 5, end: 15 } }).panes[2])).toBe('RSI3 64.44');
  });

  it('reads a dash with fewer than period + 1 candles', () => {
    expect(getLegendText(createTestFrame({ series: createTestSeries([100, 102, 101]), indicators }).panes[2])).toBe(
      'RSI3 —',
    );
  });
});

describe('legend', () => {
  const options = {
    series: createTestSeries([20_000, { o: 20_100, h: 20_500, l: 19_900, c: 20_250, v: 1 }, 21_000]),
    indicators: createTestIndicators({ mas: [2] }),
  };

  it('describes the latest candle', () => {
    expect(getLegendText(createTestFrame(options).pricePane)).toBe(
      'AAA · 1D +3.70% O 21,000 H 21,000 L 21,000 C 21,000 MA2 20,625',
    );
  });

  it('describes the last visible candle while scrolled back', () => {
    expect(getLegendText(createTestFrame({ ...options, viewport: { start: -8, end: 2 } }).pricePane)).toContain(
      'C 20,250',
    );
  });

  it('follows the crosshair', () => {
    const crosshair = getCandlePosition(createTestFrame(options), 1, 20_000);

    expect(getLegendText(createTestFrame({ ...options, crosshair }).pricePane)).toBe(
      'AAA · 1D +1.25% O 20,100 H 20,500 L 19,900 C 20,250 MA2 20,125',
    );
  });
});

describe('badges', () => {
  it('are shared by the markers of one candle, newest first', () => {
    const { badges } = createTestFrame({
      markers: [
        { id: 'morning', kind: 'news', t: '2026-06-10T09:00:00+07:00' },
        { id: 'afternoon', kind: 'fund', t: '2026-06-10T14:00:00+07:00' },
        { id: 'earlier', kind: 'news', t: '2026-06-01T14:00:00+07:00' },
      ],
    });

    expect(badges).toMatchObject([
      { kind: 'mixed', markerIds: ['afternoon', 'morning'] },
      { kind: 'news', markerIds: ['earlier'] },
    ]);
  });
});

describe('buttons', () => {
  it.each([
    { end: 104, isVisible: false },
    { end: 90, isVisible: true },
  ])('the latest-candle button has visibility $isVisible at index $end of 100', ({ end, isVisible }) => {
    expect(getLatestButtonCenter(createTestFrame({ viewport: { start: 40, end } })) !== null).toBe(isVisible);
  });

  it.each([
    { pane: 'price', y: 300, isVisible: true },
    { pane: 'volume', y: 650, isVisible: false },
  ])('the alert button has visibility $isVisible with the crosshair in the $pane pane', ({ y, isVisible }) => {
    expect(getAlertButtonCenter(createTestFrame({ crosshair: { x: 100, y } })) !== null).toBe(isVisible);
  });
});
