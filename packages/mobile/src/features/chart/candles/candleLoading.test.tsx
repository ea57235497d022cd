import { act, screen, waitFor } from '@testing-library/react-native';

import { getCandlesRoute, type CandlePage } from '@phin/core';

import { createTestQuote, stubRoute, TestWebSocket, type RenderResult } from '../../../testing';
import { createCandlePage, pressButton, renderLoadedChart } from '../testing/renderChartScreen';
import { getPlotProps, updateLastCandle } from '../testing/StubCandleChart';

const newestPage = createCandlePage({ '2026-02-26': 26, '2026-02-27': 27 }, { hasMore: true });
const olderPage = createCandlePage({ '2026-02-24': 24, '2026-02-25': 25 });

function renderPagedChart() {
  const candlesStub = stubRoute(getCandlesRoute, ({ query }) => (query.endTime ? olderPage : newestPage));
  return renderLoadedChart('FPT', { stubs: [candlesStub] });
}

function waitForCloses(expectedCloses: number[]) {
  return waitFor(() => expect(getPlotProps().series.candles.c).toEqual(expectedCloses));
}

async function renderChartWithBothPages() {
  const result = await renderPagedChart();
  act(() => getPlotProps().onNeedOlderCandles());
  await waitForCloses([24, 25, 26, 27]);
  return result;
}

/** Returns the function that answers the held requests. */
function holdCandleResponses({ server }: RenderResult) {
  const resolvers: ((page: CandlePage) => void)[] = [];
  server.addStubs(stubRoute(getCandlesRoute, () => new Promise((resolve) => resolvers.push(resolve))));
  return (page: CandlePage) =>
    act(() => {
      for (const resolve of resolvers) resolve(page);
      return Promise.resolve();
    });
}

async function reconnectWithPage({ server, setOnline }: RenderResult, page: CandlePage) {
  await setOnline(false);
  server.addStubs(stubRoute(getCandlesRoute, page));
  await setOnline(true);
}

describe('switching the timeframe', () => {
  it('fades the previous candles until the response arrives', async () => {
    holdCandleResponses(await renderPagedChart());

    await pressButton('1 week');

    expect(getPlotProps()).toMatchObject({ isLoading: true, series: { timeframe: '1D' } });
  });

  it('ignores a late response for the previous timeframe', async () => {
    const sendResponse = holdCandleResponses(await renderPagedChart());
    await pressButton('1 week');
    await pressButton('1 day');

    await sendResponse(createCandlePage({ '2026-02-23': 999 }));

    expect(getPlotProps().series).toMatchObject({ timeframe: '1D', candles: { c: [26, 27] } });
  });
});

describe('older candles', () => {
  it('are requested once, up to the first loaded candle', async () => {
    const { server } = await renderChartWithBothPages();

    const endTimes = server.getRequests(getCandlesRoute).map(({ query }) => query.endTime);
    expect(endTimes).toEqual([undefined, Date.parse('2026-02-26')]);
  });

  it('arrive after a reconnect when they were needed offline', async () => {
    const { runtime, setOnline } = await renderPagedChart();
    await setOnline(false);
    act(() => getPlotProps().onNeedOlderCandles());
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

    await setOnline(true);

    await waitForCloses([24, 25, 26, 27]);
  });

  it('are dropped when historyVersion rises', async () => {
    const result = await renderChartWithBothPages();

    await reconnectWithPage(result, createCandlePage({ '2026-02-26': 13, '2026-02-27': 13.5 }, { historyVersion: 2 }));

    await waitForCloses([13, 13.5]);
  });
});

describe('the newest candles', () => {
  it('come from the device while the request after a restart is pending', async () => {
    const { services } = await renderPagedChart();
    screen.unmount();

    await renderLoadedChart('FPT', {
      services,
      stubs: [stubRoute(getCandlesRoute, () => new Promise(() => undefined))],
    });

    expect(getPlotProps().series.candles.c).toEqual([26, 27]);
  });

  it('fill the gap after a reconnect', async () => {
    const result = await renderChartWithBothPages();

    await reconnectWithPage(result, createCandlePage({ '2026-02-27': 28, '2026-03-02': 29 }, { hasMore: true }));

    await waitForCloses([24, 25, 26, 28, 29]);
  });

  it('follow a streamed quote without a new series', async () => {
    await renderLoadedChart('FPT');
    const { series } = getPlotProps();
    const quote = createTestQuote({ symbol: 'FPT', last: 103_000, referencePrice: 100_000, volume: 1_200_000 });

    act(() => TestWebSocket.getLatest().receiveMessage({ type: 'quotes', quotes: [quote] }));

    const t = Date.parse('2026-03-02');
    expect(updateLastCandle).toHaveBeenLastCalledWith({
      t,
      o: 101_000,
      h: 103_000,
      l: 100_000,
      c: 103_000,
      v: 1_200_000,
    });
    expect(getPlotProps().series).toBe(series);
  });
});
