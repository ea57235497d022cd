import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LOCALES, TIMEFRAMES } from '@phin/core';

import type { CandleSeries } from '../chartProps';
import { containsBox, hasOverlap } from '../geometry';
import { listDrawnText } from '../testing/drawnText';
import {
  createTestDrawing,
  createTestIndicators,
  createTestSeries,
  createWaveSeries,
  TEST_ASSET,
  TEST_LABELS,
} from '../testing/fixtures';
import type { TestStateOptions } from '../testing/stateFactory';
import { createTestFrame } from '../testing/testState';

const COIN = { symbol: 'AAA-USD', kind: 'crypto', currency: 'USD' } as const;

function scalePrices(series: CandleSeries, factor: number): CandleSeries {
  const scaleColumn = (name: 'o' | 'h' | 'l' | 'c') => Array.from(series.candles[name], (price) => price * factor);
  const prices = { o: scaleColumn('o'), h: scaleColumn('h'), l: scaleColumn('l'), c: scaleColumn('c') };
  return { ...series, candles: { ...series.candles, ...prices } };
}

function createFullScene(series: CandleSeries): TestStateOptions {
  const t = Array.from(series.candles.t);
  const volumes = Array.from(series.candles.v);
  const getPoint = (index: number): [string, number] => [new Date(t[index]!).toISOString(), series.candles.c[index]!];
  const indices = [200, 231, 250, 262, 263, 275, 280];
  return {
    series,
    indicators: createTestIndicators({
      mas: [20, 50, 200],
      emas: [9],
      isBollingerVisible: true,
      isRsiVisible: true,
      isMacdVisible: true,
    }),
    comparisons: ['VNINDEX', 'BBB', 'CCC'].map((label, index) => ({
      label,
      candles: { t, c: t.map((_, day) => 100 + day * index) },
    })),
    markers: indices.map((index) => ({ id: `${index}`, kind: 'news', t: getPoint(index)[0] })),
    foreignFlow: { t, buyVolume: volumes, sellVolume: [...volumes].reverse() },
    alertPrices: indices.map((index) => getPoint(index)[1]),
    drawings: indices.flatMap((index) => [
      createTestDrawing('hline', [getPoint(index + 1)]),
      createTestDrawing('fib', [getPoint(index - 10), getPoint(index + 10)]),
    ]),
    countdown: '23:59:59',
  };
}

const frameArbitrary = fc
  .record({
    market: fc.constantFrom(
      { asset: TEST_ASSET, factor: 1 },
      { asset: COIN, factor: 1e-10 },
      { asset: COIN, factor: 6 },
    ),
    timeframe: fc.constantFrom(...TIMEFRAMES),
    size: fc.constantFrom({ width: 360, height: 620 }, { width: 430, height: 800 }, { width: 700, height: 300 }),
    locale: fc.constantFrom(...LOCALES),
    legendInset: fc.constantFrom(0, 52),
    end: fc.integer({ min: 220, max: 305 }),
    slotCount: fc.integer({ min: 10, max: 370 }),
    isLogScale: fc.boolean(),
    crosshair: fc.option(fc.record({ x: fc.nat(700), y: fc.nat(800) })),
  })
  .map(({ market, timeframe, size, locale, legendInset, end, slotCount, ...fields }) => {
    const series = createWaveSeries(300, { asset: market.asset, timeframe, startTime: '2026-06-01' });
    const labels = { ...TEST_LABELS, title: 'VNINDEX · 15m', foreignFlow: 'Khối ngoại ròng' };
    const freshness = { label: 'Ngoại tuyến – lúc 23/12/2026, 14:45', color: '#ffffff' };
    return () =>
      createTestFrame({
        ...createFullScene(scalePrices(series, market.factor)),
        ...fields,
        viewport: { start: end - slotCount, end },
        appearance: { size, locale, legendInset, labels, freshness },
      });
  });

describe('labels of the full scene', () => {
  it('never overlap', () => {
    fc.assert(
      fc.property(frameArbitrary, (createFrame) => {
        const labels = listDrawnText(createFrame());

        expect(labels.filter((label) => labels.some((other) => other !== label && hasOverlap(label, other)))).toEqual(
          [],
        );
      }),
      { seed: 20260302, numRuns: 60 },
    );
  });

  it('are never cut by an edge of the canvas', () => {
    fc.assert(
      fc.property(frameArbitrary, (createFrame) => {
        const frame = createFrame();
        const canvasBox = { x: 0, y: 0, ...frame.state.appearance.size };

        expect(listDrawnText(frame).filter((label) => !containsBox(canvasBox, label))).toEqual([]);
      }),
      { seed: 20260302, numRuns: 60 },
    );
  });
});

describe('crowded axis labels', () => {
  function listAxisText(options: TestStateOptions) {
    const frame = createTestFrame({ ...options, appearance: { size: { width: 700, height: 300 } } });
    return listDrawnText(frame).flatMap(({ text, x }) => (x > frame.plot.width ? [text] : []));
  }

  it('include both RSI guides in a short pane', () => {
    const axisText = listAxisText({ indicators: createTestIndicators({ isRsiVisible: true }) });

    expect(axisText).toEqual(expect.arrayContaining(['30', '70']));
  });

  it('include the tags of two compared symbols that end close together', () => {
    const comparisons = [105, 105.1].map((close) => ({
      label: 'BBB',
      candles: createTestSeries([100, 120, close]).candles,
    }));

    expect(listAxisText({ series: createTestSeries([100, 100, 90]), comparisons })).toEqual(
      expect.arrayContaining(['+5.00%', '+5.10%']),
    );
  });
});
