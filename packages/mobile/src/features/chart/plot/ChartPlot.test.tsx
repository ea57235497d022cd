import { act, screen, waitFor } from '@testing-library/react-native';

import { getCandlesRoute, listAlertsRoute, listDrawingsRoute, type PriceAlert } from '@phin/core';

import { stubRoute, TEST_TIME, TEST_USER } from '../../../testing';
import { createCandlePage, pressButton, renderLoadedChart } from '../testing/renderChartScreen';
import { getPlotProps } from '../testing/StubCandleChart';

function createAlert(symbol: string, price: number, active: boolean): PriceAlert {
  const firing = { firedAt: null, firedPrice: null, isAcknowledged: true };
  return {
    id: `${symbol}-${price}`,
    userId: TEST_USER.id,
    symbol,
    op: 'above',
    price,
    active,
    createdAt: TEST_TIME,
    ...firing,
  };
}

function stubHorizontalLine(price: number) {
  const line = { id: 'line-1', type: 'hline', color: '#2f7bf5', updatedAt: TEST_TIME, userId: TEST_USER.id } as const;
  return stubRoute(listDrawingsRoute, ({ params }) => ({
    drawings: [{ ...line, symbol: params.symbol, points: [{ t: TEST_TIME, price }], adjustmentFactor: 1 }],
  }));
}

function waitForLinePrice(expectedPrice: number) {
  return waitFor(() => expect(getPlotProps().drawings[0]?.points[0]?.price).toBe(expectedPrice));
}

describe('ChartPlot', () => {
  it("draws only the symbol's active alerts", async () => {
    const alerts = [
      createAlert('FPT', 110_000, true),
      createAlert('FPT', 90_000, false),
      createAlert('HPG', 30_000, true),
    ];

    await renderLoadedChart('FPT', { user: TEST_USER, stubs: [stubRoute(listAlertsRoute, { alerts })] });

    await waitFor(() => expect(getPlotProps().alertPrices).toEqual([110_000]));
  });

  it("starts an alert at the crosshair's price, rounded to the tick", async () => {
    await renderLoadedChart('FPT', { user: TEST_USER });

    act(() => getPlotProps().onCreateAlert(105_012.7));

    expect(await screen.findByDisplayValue('105,000')).toBeOnTheScreen();
  });

  it("does not draw a symbol's drawings over the previous symbol's candles", async () => {
    const { server } = await renderLoadedChart('FPT', { user: TEST_USER, stubs: [stubHorizontalLine(100_000)] });
    server.addStubs(stubRoute(getCandlesRoute, () => new Promise(() => undefined)));

    await pressButton('Change symbol, now FPT');
    await pressButton('VCB');

    expect(getPlotProps().series.asset.symbol).toBe('FPT');
    expect(getPlotProps().drawings).toBeUndefined();
  });

  it('rescales a synced drawing after a split rewrote the candles', async () => {
    const { server, runtime } = await renderLoadedChart('FPT', {
      user: TEST_USER,
      stubs: [stubHorizontalLine(100_000)],
    });
    await waitForLinePrice(100_000);
    const rewrittenPage = createCandlePage({ '2026-03-02': 50_500 }, { historyVersion: 2, adjustmentFactor: 0.5 });
    server.addStubs(stubRoute(getCandlesRoute, rewrittenPage));

    await act(() => runtime.queryClient.refetchQueries({ queryKey: ['candles'] }));

    await waitForLinePrice(50_000);
  });
});
