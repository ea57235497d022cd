import { screen, waitFor } from '@testing-library/react-native';

import { getCandlesRoute } from '@phin/core';

import { stubRoute, stubRouteError, type StubServer } from '../../../testing';
import { createCandlePage, pressButton, renderLoadedChart } from '../testing/renderChartScreen';
import { getPlotProps } from '../testing/StubCandleChart';

let server: StubServer;

function listComparedLabels() {
  return getPlotProps().comparisons.map(({ label }) => label);
}

beforeEach(async () => {
  ({ server } = await renderLoadedChart('HPG'));
  await pressButton('Compare');
});

describe('CompareSheet', () => {
  it('adds a symbol from Search', async () => {
    await pressButton('Add symbol');

    await pressButton('VCB');

    expect(listComparedLabels()).toEqual(['VCB']);
  });

  it('removes a symbol', async () => {
    await pressButton('BTC');
    await pressButton('GOLD');

    await pressButton('Remove BTC');

    expect(listComparedLabels()).toEqual(['GOLD']);
  });

  it('refuses a fourth symbol', async () => {
    await pressButton('BTC');
    await pressButton('GOLD');
    await pressButton('VNINDEX');

    await pressButton('Add symbol');

    expect(screen.getByRole('alert')).toHaveTextContent('You can compare up to 3 symbols. Remove one first.');
  });

  it('refuses the main symbol', async () => {
    await pressButton('Add symbol');

    await pressButton('HPG');

    expect(screen.getByRole('alert')).toHaveTextContent('That symbol is already on the chart.');
  });

  it("loads a compared symbol back to the main symbol's first candle", async () => {
    const newestPage = createCandlePage({ '2026-03-01': 120, '2026-03-02': 90 }, { hasMore: true });
    const olderPage = createCandlePage({ '2026-02-27': 100, '2026-02-28': 110 }, { hasMore: true });
    server.addStubs(stubRoute(getCandlesRoute, ({ query }) => (query.endTime ? olderPage : newestPage)));

    await pressButton('BTC');

    await waitFor(() => expect(getPlotProps().comparisons[0]?.candles.c).toEqual([100, 110, 120, 90]));
  });

  it('says when the prices of a compared symbol failed to load', async () => {
    server.addStubs(stubRouteError(getCandlesRoute, 'internal_error'));

    await pressButton('BTC');

    expect(await screen.findByText('Could not load its prices')).toBeOnTheScreen();
  });
});
