import { fireEvent, screen } from '@testing-library/react-native';

import { getCandlesRoute, type CandlePage } from '@phin/core';

import { renderScreen, stubRoute, type RenderOptions, type RenderResult } from '../../../testing';
import { ChartScreen } from '../ChartScreen';

jest.mock('@phin/chart', () => ({
  ...jest.requireActual<object>('@phin/chart'),
  CandleChart: jest.requireActual<{ StubCandleChart: unknown }>('./StubCandleChart').StubCandleChart,
}));

/** `closeByDate` maps `YYYY-MM-DD` to the price of that day's flat candle. */
export function createCandlePage(closeByDate: Record<string, number>, fields: Partial<CandlePage> = {}): CandlePage {
  const t = Object.keys(closeByDate).map((date) => Date.parse(date));
  const c = Object.values(closeByDate);
  return {
    t,
    o: c,
    h: c,
    l: c,
    c,
    v: c.map(() => 1_000),
    historyVersion: 1,
    adjustmentFactor: 1,
    hasMore: false,
    ...fields,
  };
}

/** Every series has the same two candles, unless `options.stubs` replaces them. */
export function renderChartScreen(symbol: string, options: RenderOptions = {}): Promise<RenderResult> {
  const candlesStub = stubRoute(getCandlesRoute, createCandlePage({ '2026-02-27': 100_000, '2026-03-02': 101_000 }));
  return renderScreen('Chart', ChartScreen, {
    ...options,
    params: { symbol },
    stubs: [candlesStub, ...(options.stubs ?? [])],
  });
}

export async function renderLoadedChart(symbol: string, options?: RenderOptions): Promise<RenderResult> {
  const result = await renderChartScreen(symbol, options);
  await screen.findByRole('img', { name: /candlestick chart/ });
  return result;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function toggleSwitch(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('switch', { name }));
}
