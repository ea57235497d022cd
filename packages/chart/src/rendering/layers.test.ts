import { describe, expect, it } from 'vitest';

import type { Frame } from '../layout/frame';
import { createTestIndicators, createTestSeries, createWaveSeries, TEST_THEME } from '../testing/fixtures';
import { createBoxAround, renderImage } from '../testing/pixels';
import { createTestFrame, getCandlePosition } from '../testing/testState';
import { SERIES_COLORS } from '../theme';
import { convertValueToY } from '../viewport/valueScale';

const { colors } = TEST_THEME;
const { amber, blue, orange, pink, slate, violet } = SERIES_COLORS.dark;
/** `up` and `down` at the histogram's opacity over the background. */
const UP_BAR_COLOR = '#127a53';
const DOWN_BAR_COLOR = '#933b48';
const COMMODITY = { symbol: 'AAA-USD', kind: 'commodity', currency: 'USD' } as const;

function getPanePosition(frame: Frame, paneIndex: number, index: number, value: number) {
  return { x: getCandlePosition(frame, index, 0).x, y: convertValueToY(frame.panes[paneIndex]!.scale, value) };
}

const getPlotRow = ({ plot }: Frame, y: number) => ({ ...plot, y: y - 1, height: 2 });
const getPriceAxisBox = ({ plot }: Frame) => ({ ...plot, x: plot.width, width: 390 - plot.width });

describe('candles', () => {
  it.each([
    {
      title: 'a rising candle',
      candle: { o: 20_500, h: 22_000, l: 20_000, c: 21_500, v: 1 },
      price: 21_000,
      color: 'up',
    },
    {
      title: 'a falling candle',
      candle: { o: 21_500, h: 22_000, l: 20_000, c: 20_500, v: 1 },
      price: 21_000,
      color: 'down',
    },
    { title: 'a day locked at the ceiling', candle: 21_400, price: 21_400, color: 'up' },
    { title: 'a day locked at the floor', candle: 18_600, price: 18_600, color: 'down' },
  ] as const)('draws $title after a close of 20,000 in the $color colour', ({ candle, price, color }) => {
    const frame = createTestFrame({ series: createTestSeries([20_000, candle, 20_000]) });

    expect(renderImage(frame).getColor(getCandlePosition(frame, 1, price))).toBe(colors[color]);
  });

  it.each([
    { part: 'body', price: 21_000, expectedWidth: 23 },
    { part: 'wick', price: 21_800, expectedWidth: 1 },
  ])('draws the $part $expectedWidth wide in a slot of 33', ({ price, expectedWidth }) => {
    const series = createTestSeries([{ o: 20_500, h: 22_000, l: 20_000, c: 21_500, v: 1 }]);
    const frame = createTestFrame({ series, viewport: { start: -5, end: 5 } });
    const pixelRow = { ...frame.plot, y: getCandlePosition(frame, 0, price).y, height: 0.5 };

    expect(renderImage(frame).countPixels(colors.up, pixelRow) / 2).toBe(expectedWidth);
  });

  it.each([
    { title: 'one candle', series: createTestSeries([5000]), price: 5000 },
    { title: '30 candles at 5,000', series: createTestSeries(Array<number>(30).fill(5000)), price: 5000 },
    { title: 'no volume', series: createTestSeries([{ o: 5000, h: 5100, l: 4900, c: 5000, v: 0 }]), price: 5000 },
    { title: 'a close of -37.63', series: createTestSeries([-37.63, 10], { asset: COMMODITY }), price: -37.63 },
  ])('draws a body at least 1 high for $title', ({ series, price }) => {
    const frame = createTestFrame({ series, isLogScale: true });
    const bodyBox = createBoxAround(getCandlePosition(frame, 0, price), 1.5);

    // 3 × 1 points at two pixels per point.
    expect(renderImage(frame).countPixels(colors.up, bodyBox)).toBeGreaterThanOrEqual(12);
  });

  it('clips a candle at the price axis', () => {
    const series = createTestSeries([{ o: 100, h: 200, l: 100, c: 200, v: 1 }, 150]);
    const frame = createTestFrame({ series, viewport: { start: -9.5, end: 0.5 } });
    const image = renderImage(frame);

    expect([-1, 1].map((offset) => image.getColor({ x: frame.plot.width + offset, y: 150 }))).toEqual([
      colors.up,
      colors.background,
    ]);
  });
});

describe('lower panes', () => {
  it('draws volume in the direction of each candle', () => {
    const frame = createTestFrame({ series: createTestSeries([100, 110, 105]) });
    const image = renderImage(frame);

    expect([1, 2].map((index) => image.getColor(getPanePosition(frame, 1, index, 700)))).toEqual([
      UP_BAR_COLOR,
      DOWN_BAR_COLOR,
    ]);
  });

  it('draws foreign net buying above zero and net selling below', () => {
    const series = createTestSeries([100, 100]);
    const foreignFlow = { t: Array.from(series.candles.t), buyVolume: [900, 100], sellVolume: [100, 900] };
    const frame = createTestFrame({ series, foreignFlow });
    const image = renderImage(frame);

    expect([700, -700].map((volume, index) => image.getColor(getPanePosition(frame, 2, index, volume)))).toEqual([
      UP_BAR_COLOR,
      DOWN_BAR_COLOR,
    ]);
  });

  it('draws RSI at its value', () => {
    const frame = createTestFrame({
      series: createTestSeries([100, 102, 101, 104, 102, 103]),
      indicators: createTestIndicators({ isRsiVisible: true, rsiPeriod: 3 }),
    });

    expect(
      renderImage(frame).countPixels(violet, createBoxAround(getPanePosition(frame, 2, 4, 55.56), 1)),
    ).toBeGreaterThan(0);
  });

  it.each([blue, amber, UP_BAR_COLOR, DOWN_BAR_COLOR])('draws MACD, its signal and its histogram: %s', (color) => {
    const frame = createTestFrame({ indicators: createTestIndicators({ isMacdVisible: true }) });

    expect(renderImage(frame).countPixels(color, frame.panes[2]!.content)).toBeGreaterThan(200);
  });
});

describe('overlays', () => {
  it.each([
    { title: 'MA 20', selection: { mas: [20] }, color: amber },
    { title: 'EMA 20', selection: { emas: [20] }, color: pink },
    { title: 'Bollinger Bands', selection: { isBollingerVisible: true }, color: slate },
  ])('starts $title at the 20th candle', ({ selection, color }) => {
    const frame = createTestFrame({ series: createWaveSeries(50), indicators: createTestIndicators(selection) });
    const { content } = frame.pricePane;
    const { x } = getCandlePosition(frame, 19, 0);
    const image = renderImage(frame);

    expect(image.countPixels(color, { ...content, width: x - 1 })).toBe(0);
    expect(image.countPixels(color, { ...content, x, width: 3 })).toBeGreaterThan(0);
  });

  it('fills the area between the Bollinger Bands', () => {
    const frame = createTestFrame({ indicators: createTestIndicators({ isBollingerVisible: true }) });

    expect(renderImage(frame).countPixels('#212328', frame.pricePane.content)).toBeGreaterThan(100_000);
  });

  it('draws a compared symbol that rose 10% at 110% of the main base', () => {
    const comparisons = [{ label: 'BBB', candles: createTestSeries([50, 55, 52]).candles }];
    const frame = createTestFrame({ series: createTestSeries([1000, 900, 950]), comparisons });

    expect(renderImage(frame).getColor(getCandlePosition(frame, 1, 1100))).toBe(orange);
  });

  it.each([
    { kind: 'news', color: colors.accent },
    { kind: 'fund', color: amber },
  ] as const)('draws a $kind badge under its candle', ({ kind, color }) => {
    const frame = createTestFrame({
      series: createWaveSeries(10),
      markers: [{ id: 'a', kind, t: '2026-03-04T03:20:00Z' }],
    });
    const position = { x: getCandlePosition(frame, 2, 0).x + 6, y: frame.panes[1]!.top - 12 };

    expect(renderImage(frame).getColor(position)).toBe(color);
  });
});

describe('price lines', () => {
  const series = createTestSeries([100, 200, 150]);

  it.each([
    { title: 'the last price', options: {}, price: 150, color: colors.down },
    { title: 'an alert', options: { alertPrices: [175] }, price: 175, color: colors.text },
  ])('draws $title across the plot with a tag on the axis', ({ options, price, color }) => {
    const frame = createTestFrame({ series, ...options });
    const image = renderImage(frame);

    expect(image.countPixels(color, getPlotRow(frame, getCandlePosition(frame, 0, price).y))).toBeGreaterThan(150);
    expect(image.countPixels(color, getPriceAxisBox(frame))).toBeGreaterThan(150);
  });
});

describe('crosshair', () => {
  const frame = createTestFrame({
    crosshair: { x: 101, y: 300 },
    indicators: createTestIndicators({ isRsiVisible: true }),
  });

  it.each([0, 1, 2])('crosses pane %d at the centre of the nearest candle', (paneIndex) => {
    const column = { ...frame.panes[paneIndex]!.content, x: getCandlePosition(frame, 59, 0).x - 0.5, width: 1 };

    expect(renderImage(frame).countPixels(colors.textSecondary, column)).toBeGreaterThan(50);
  });

  it.each([
    { axis: 'price', position: { x: 334.5, y: 300 } },
    { axis: 'time', position: { x: 101, y: 699.5 } },
  ])('has a filled tag on the $axis axis', ({ position }) => {
    expect(renderImage(frame).getColor(position)).toBe(colors.text);
  });
});

describe('grid, axes and legend', () => {
  const frame = createTestFrame();

  it.each([
    { title: 'a grid line', color: colors.grid, box: getPlotRow(frame, getCandlePosition(frame, 0, 20_000).y) },
    { title: 'price labels', color: colors.textSecondary, box: getPriceAxisBox(frame) },
    { title: 'time labels', color: colors.text, box: { x: 0, y: 694, width: 390, height: 26 } },
    { title: 'the title', color: colors.textPrimary, box: { x: 0, y: 0, width: 70, height: 20 } },
  ])('draws $title', ({ color, box }) => {
    expect(renderImage(frame).countPixels(color, box)).toBeGreaterThan(30);
  });
});
