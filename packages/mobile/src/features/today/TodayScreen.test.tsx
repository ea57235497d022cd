import { fireEvent, screen } from '@testing-library/react-native';

import { getOverviewRoute, type MarketOverview } from '@phin/core';

import { createTestAsset, createTestQuote, stubMarket } from '../../testing/marketFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { stubRoute, stubRouteError } from '../../testing/routeStubs';
import { TodayScreen } from './TodayScreen';

const OVERVIEW: MarketOverview = {
  sessionDate: '2026-03-02',
  breadth: { ceiling: 4, up: 120, reference: 30, down: 80, floor: 2 },
  gainers: ['FPT', 'HPG'],
  losers: ['VCB'],
  sectors: [],
  foreignFlow: null,
};

function renderToday(overview: Partial<MarketOverview> = {}, marketStubs = stubMarket()) {
  return renderScreen('Today', TodayScreen, {
    stubs: [...marketStubs, stubRoute(getOverviewRoute, { ...OVERVIEW, ...overview })],
  });
}

describe('TodayScreen', () => {
  it('shows an index with its change', async () => {
    await renderToday();

    expect(await screen.findByRole('button', { name: /VN-Index/ })).toHaveTextContent('VN-Index1,256.25+0.50%');
  });

  it('shows the last date of an index that stopped', async () => {
    const asset = createTestAsset({ symbol: 'HNXINDEX', name: 'HNX-Index', kind: 'index' });
    await renderToday(
      {},
      stubMarket([asset], [createTestQuote({ symbol: 'HNXINDEX', last: 245, asOf: '2025-12-23T08:00:00Z' })]),
    );

    expect(await screen.findByText('23 Dec 2025')).toBeOnTheScreen();
  });

  it('orders the gainers by their live change', async () => {
    await renderToday();

    const symbols = await screen.findAllByText(/^(FPT|HPG)$/);

    expect(symbols[0]).toHaveTextContent('HPG');
  });

  it("opens a loser's profile", async () => {
    const { getCurrentRoute } = await renderToday();

    fireEvent.press(await screen.findByText('Losers'));
    fireEvent.press(await screen.findByText('VCB'));

    expect(getCurrentRoute()).toEqual({ name: 'AssetProfile', params: { symbol: 'VCB' } });
  });

  it('shows foreign flow with its own date', async () => {
    await renderToday({
      foreignFlow: { date: '2026-02-20', buyValue: 2e9, sellValue: 5e9, topNetBuys: [], topNetSells: [] },
    });

    expect(await screen.findByLabelText('Net selling: 3B')).toBeOnTheScreen();
    expect(screen.getByText('Session of 20 Feb 2026')).toBeOnTheScreen();
  });

  it('hides the sections that have no data', async () => {
    await renderToday();
    await screen.findByText('Market breadth');

    expect(screen.queryAllByText(/^(Sectors|Foreign flow|Watchlist movers|Headlines)$/)).toEqual([]);
  });

  it('loads again on retry after an error', async () => {
    const { server } = await renderScreen('Today', TodayScreen, {
      stubs: [stubRouteError(getOverviewRoute, 'internal_error')],
    });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.addStubs(stubRoute(getOverviewRoute, OVERVIEW));

    fireEvent.press(retryButton);

    expect(await screen.findByLabelText('Up: 120')).toBeOnTheScreen();
  });
});
