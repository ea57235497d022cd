import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCandlesRoute } from '@phin/core';

import { stubRoute, stubRouteError } from '../../testing';
import { createCandlePage, pressButton, renderChartScreen, renderLoadedChart } from './testing/renderChartScreen';
import { getPlotProps } from './testing/StubCandleChart';

describe('ChartScreen', () => {
  it('opens on daily candles', async () => {
    await renderLoadedChart('FPT');

    expect(screen.getByLabelText('FPT candlestick chart, 1 day per candle, last price 101,000')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first candles arrive', async () => {
    await renderChartScreen('FPT', { stubs: [stubRoute(getCandlesRoute, () => new Promise(() => undefined))] });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('plots the selected timeframe', async () => {
    await renderLoadedChart('FPT');

    await pressButton('1 month');

    await waitFor(() => expect(getPlotProps().series.timeframe).toBe('1M'));
  });

  it("keeps a symbol's timeframe after a restart", async () => {
    const { services } = await renderLoadedChart('FPT');
    await pressButton('1 week');
    screen.unmount();

    await renderLoadedChart('FPT', { services });

    expect(screen.getByRole('button', { name: '1 week' })).toBeSelected();
  });

  it('starts another symbol from the chart defaults', async () => {
    await renderLoadedChart('FPT');
    await pressButton('1 week');

    await pressButton('Change symbol, now FPT');
    await pressButton('VCB');

    await waitFor(() => expect(getPlotProps().labels.title).toBe('VCB · 1D'));
  });

  it('loads the candles on a retry after an error', async () => {
    const { server } = await renderChartScreen('FPT', { stubs: [stubRouteError(getCandlesRoute, 'internal_error')] });
    await screen.findByText('Could not load this');
    server.addStubs(stubRoute(getCandlesRoute, createCandlePage({ '2026-03-02': 99_000 })));

    await pressButton('Try again');

    expect(await screen.findByLabelText(/last price 99,000/)).toBeOnTheScreen();
  });

  it('offers daily candles when a timeframe has none', async () => {
    const { server } = await renderLoadedChart('FPT');
    server.addStubs(stubRoute(getCandlesRoute, createCandlePage({})));
    await pressButton('5 minutes');

    await pressButton('Show daily candles');

    await waitFor(() => expect(getPlotProps().series.timeframe).toBe('1D'));
  });

  it('offers a retry when the feed has not delivered the series yet', async () => {
    await renderChartScreen('FPT', { stubs: [stubRoute(getCandlesRoute, createCandlePage({}, { hasMore: true }))] });

    expect(await screen.findByText('Try again')).toBeOnTheScreen();
  });

  it('says that an unknown symbol has no data', async () => {
    await renderChartScreen('XYZ');

    expect(await screen.findByText('No data for XYZ')).toBeOnTheScreen();
  });

  it('keeps the candles under the offline banner', async () => {
    const { setOnline } = await renderLoadedChart('FPT');

    await setOnline(false);

    expect(screen.getByText(/^Offline – as of 10:0\d$/)).toBeOnTheScreen();
    expect(getPlotProps().series.candles.c).toEqual([100_000, 101_000]);
  });
});

describe('a top bar with 546 points of buttons', () => {
  it.each([
    { width: 260, offset: 0, expectedLabels: ['More tools'] },
    { width: 260, offset: 150, expectedLabels: ['More timeframes', 'More tools'] },
    { width: 260, offset: 286, expectedLabels: ['More timeframes'] },
    { width: 640, offset: 0, expectedLabels: [] },
  ])('offers $expectedLabels at width $width and offset $offset', async ({ width, offset, expectedLabels }) => {
    await renderLoadedChart('FPT');
    const scrollView = screen.UNSAFE_getByProps({ horizontal: true });

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width } } });
    fireEvent(scrollView, 'contentSizeChange', 546);
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: offset } } });

    expect(screen.queryAllByLabelText(/^More /).map((button) => button.props.accessibilityLabel as string)).toEqual(
      expectedLabels,
    );
  });
});
