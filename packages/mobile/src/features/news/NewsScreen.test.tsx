import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listNewsRoute, listWatchlistsRoute, type NewsItem } from '@phin/core';

import { renderScreen, stubRoute, stubRouteError, TEST_TIME, TEST_USER } from '../../testing';
import { TEST_NEWS_ITEM } from '../../testing/newsFixtures';
import { NewsScreen } from './NewsScreen';

function stubNews(items: NewsItem[] = [TEST_NEWS_ITEM]) {
  return stubRoute(listNewsRoute, { items, nextCursor: null });
}

function stubWatchlists(...symbolLists: string[][]) {
  const watchlists = symbolLists.map((symbols, order) => ({
    id: `00000000-0000-4000-8000-00000000000${order}`,
    name: `List ${order}`,
    userId: TEST_USER.id,
    order,
    symbols,
    updatedAt: TEST_TIME,
  }));
  return stubRoute(listWatchlistsRoute, { watchlists });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('NewsScreen', () => {
  it("shows an item's headline, source, age and symbols with their change", async () => {
    await renderScreen('News', NewsScreen, { stubs: [stubNews()] });

    expect(await screen.findByRole('button', { name: /báo lãi/ })).toHaveTextContent(
      'Doanh nghiệp công nghệ báo lãi kỷ lục' + 'Example · 2 h ago' + 'FPT' + '+2.00%',
    );
  });

  it("names the kind in a commodity's tag", async () => {
    await renderScreen('News', NewsScreen, { stubs: [stubNews([{ ...TEST_NEWS_ITEM, symbols: ['GOLD-USD'] }])] });

    expect(await screen.findByText('Commodity')).toBeOnTheScreen();
  });

  it('counts the symbols beyond the third', async () => {
    const item = { ...TEST_NEWS_ITEM, symbols: ['FPT', 'HPG', 'VCB', 'ACV', 'VNINDEX'] };
    await renderScreen('News', NewsScreen, { stubs: [stubNews([item])] });

    expect(await screen.findByText('+2')).toBeOnTheScreen();
  });

  it('opens the detail of a tapped item', async () => {
    const { getCurrentRoute } = await renderScreen('News', NewsScreen, { stubs: [stubNews()] });

    fireEvent.press(await screen.findByText(TEST_NEWS_ITEM.headline));

    expect(getCurrentRoute()).toEqual({ name: 'NewsDetail', params: { id: TEST_NEWS_ITEM.id } });
  });

  it('lists the selected category', async () => {
    const stub = stubRoute(listNewsRoute, ({ query }) => ({
      items: [{ ...TEST_NEWS_ITEM, headline: `Category ${query.category ?? 'none'}` }],
      nextCursor: null,
    }));
    await renderScreen('News', NewsScreen, { stubs: [stub] });

    pressButton('Crypto');

    expect(await screen.findByText('Category crypto')).toBeOnTheScreen();
  });

  it('requests the symbols of every watchlist once', async () => {
    const stubs = [stubNews(), stubWatchlists(['VCB', 'FPT'], ['FPT', 'BTC-USD'])];
    const { server } = await renderScreen('News', NewsScreen, { user: TEST_USER, stubs });

    pressButton('Watchlist');
    await screen.findByText(TEST_NEWS_ITEM.headline);

    await waitFor(() => expect(server.getRequests(listNewsRoute).at(-1)?.query.symbols).toBe('BTC-USD,FPT,VCB'));
  });

  it('asks a guest to sign in for the Watchlist filter', async () => {
    await renderScreen('News', NewsScreen, { stubs: [stubNews()] });

    pressButton('Watchlist');

    expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  });

  it('points to Markets when the watchlists are empty', async () => {
    await renderScreen('News', NewsScreen, { user: TEST_USER, stubs: [stubNews(), stubWatchlists([])] });

    pressButton('Watchlist');

    expect(await screen.findByRole('button', { name: 'Open Markets' })).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderScreen('News', NewsScreen, { stubs: [stubNews([])] });

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });

  it('loads again after an error', async () => {
    const { server } = await renderScreen('News', NewsScreen, {
      stubs: [stubRouteError(listNewsRoute, 'internal_error')],
    });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.addStubs(stubNews());

    fireEvent.press(retryButton);

    expect(await screen.findByText(TEST_NEWS_ITEM.headline)).toBeOnTheScreen();
  });
});
