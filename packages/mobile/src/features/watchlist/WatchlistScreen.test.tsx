import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listWatchlistsRoute, putWatchlistsRoute } from '@phin/core';

import { renderScreen, stubRouteError, TEST_USER, type StubServer } from '../../testing';
import { createTestWatchlist, stubWatchlists } from '../../testing/syncFixtures';
import { mockAndroidBackButton } from '../../ui/testing/androidBackButton';
import { WatchlistScreen } from './WatchlistScreen';

const WATCHLISTS = [
  createTestWatchlist('Main', { symbols: ['FPT', 'VCB', 'ROS'] }),
  createTestWatchlist('Steel', { order: 1, symbols: ['HPG'] }),
];

async function renderWatchlists(watchlists = WATCHLISTS) {
  const result = await renderScreen('Watchlist', WatchlistScreen, {
    user: TEST_USER,
    stubs: stubWatchlists(watchlists),
  });
  await screen.findByRole('button', { name: 'New list' });
  return result;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function waitForUpload(server: StubServer, expectedFields: object) {
  await waitFor(() =>
    expect(server.getRequests(putWatchlistsRoute).at(-1)?.body.watchlists).toMatchObject([expectedFields]),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('WatchlistScreen', () => {
  it('prompts a guest to sign in', async () => {
    await renderScreen('Watchlist', WatchlistScreen);

    pressButton('Add asset');

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
  });

  it('shows a new user the empty state', async () => {
    await renderWatchlists([]);

    expect(screen.getByText('Add assets from Markets or Search')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Open (Markets|Search)$/ })).toHaveLength(2);
  });

  it('loads the lists on a retry', async () => {
    const stubs = [stubRouteError(listWatchlistsRoute, 'internal_error')];
    const { server } = await renderScreen('Watchlist', WatchlistScreen, { user: TEST_USER, stubs });
    server.addStubs(...stubWatchlists(WATCHLISTS));

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Main')).toBeOnTheScreen();
  });

  it('shows "No data" for an unknown symbol', async () => {
    await renderWatchlists();

    expect(screen.getByRole('button', { name: /ROS/ })).toHaveTextContent(/No data/);
  });

  it.each([
    [['ROS', 'FPT', 'VCB'], 'Live'],
    [['FPT', 'BTC-USD'], '2 assets'],
  ])('summarizes %j as "%s"', async (symbols, expectedText) => {
    await renderWatchlists([createTestWatchlist('Main', { symbols })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the chart from a row', async () => {
    const { getCurrentRoute } = await renderWatchlists();

    fireEvent.press(screen.getByText('VCB'));

    expect(getCurrentRoute()).toEqual({ name: 'Chart', params: { symbol: 'VCB' } });
  });

  it('switches lists', async () => {
    await renderWatchlists();

    pressButton('Steel');

    expect(screen.getByText(/^(FPT|HPG)$/)).toHaveTextContent('HPG');
  });

  it('removes a swiped row', async () => {
    const { server } = await renderWatchlists();

    fireEvent(screen.getByText('VCB'), 'swipeableOpen');

    await waitForUpload(server, { symbols: ['FPT', 'ROS'] });
  });

  it('restores a removed row at its index on Undo', async () => {
    const { server } = await renderWatchlists();
    fireEvent(screen.getByText('VCB'), 'swipeableOpen');

    pressButton('Undo');

    await waitForUpload(server, { symbols: ['FPT', 'VCB', 'ROS'] });
  });

  it('lets a screen reader reorder rows', async () => {
    const { server } = await renderWatchlists();
    pressButton('Edit');

    fireEvent(screen.getByLabelText('Reorder VCB'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

    await waitForUpload(server, { symbols: ['VCB', 'FPT', 'ROS'] });
  });

  it("leaves the edit mode on Android's back button", async () => {
    await renderWatchlists();
    const pressBackButton = mockAndroidBackButton();
    pressButton('Edit');

    pressBackButton();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('creates and selects a list while offline', async () => {
    const { setOnline } = await renderWatchlists();
    await setOnline(false);

    pressButton('New list');
    fireEvent.changeText(screen.getByLabelText('List name'), 'Banks');
    pressButton('Create list');

    expect(await screen.findByRole('button', { name: 'Banks' })).toBeSelected();
  });

  it('explains a duplicate name', async () => {
    await renderWatchlists();

    pressButton('New list');
    fireEvent.changeText(screen.getByLabelText('List name'), 'steel');
    pressButton('Create list');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a list with this name.');
  });

  it('renames a list', async () => {
    const { server } = await renderWatchlists();

    pressButton('List options');
    pressButton('Rename list');
    fireEvent.changeText(screen.getByLabelText('List name'), 'Dài hạn');
    pressButton('Save');

    await waitForUpload(server, { id: 'Main', name: 'Dài hạn' });
  });

  it('deletes a list after a confirmation', async () => {
    const { server } = await renderWatchlists();

    pressButton('List options');
    pressButton('Delete list');
    pressButton('Delete');

    await waitForUpload(server, { id: 'Main', deletedAt: expect.any(String) });
  });
});
