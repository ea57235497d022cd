import { fireEvent, screen } from '@testing-library/react-native';

import type { Watchlist } from '@phin/core';

import { watchlistCollection } from '../../sync/collections';
import { getRecords } from '../../sync/records';
import { renderComponent, TEST_USER } from '../../testing';
import { createTestWatchlist, stubWatchlists } from '../../testing/syncFixtures';
import { WatchButton } from './WatchButton';

async function openPicker(watchlists: Watchlist[], buttonLabel = 'Add VCB to watchlist') {
  const { runtime } = await renderComponent(<WatchButton symbol="VCB" />, {
    user: TEST_USER,
    stubs: stubWatchlists(watchlists),
  });
  fireEvent.press(await screen.findByRole('button', { name: buttonLabel }));
  return { listWatchlists: () => getRecords(runtime, watchlistCollection) };
}

describe('ListPicker', () => {
  it('offers a named first list to a user who has none', async () => {
    const { listWatchlists } = await openPicker([]);

    fireEvent.press(await screen.findByRole('button', { name: 'Create and add' }));

    expect(listWatchlists()).toMatchObject([{ name: 'My watchlist', symbols: ['VCB'] }]);
  });

  it('adds the symbol to an unchecked list', async () => {
    const { listWatchlists } = await openPicker([createTestWatchlist('Banks', { symbols: ['BID'] })]);

    fireEvent.press(await screen.findByRole('checkbox', { checked: false }));

    expect(listWatchlists()).toMatchObject([{ symbols: ['BID', 'VCB'] }]);
  });

  it('removes the symbol from a checked list', async () => {
    const { listWatchlists } = await openPicker(
      [createTestWatchlist('Banks', { symbols: ['VCB'] })],
      'Change lists for VCB',
    );

    fireEvent.press(await screen.findByRole('checkbox', { checked: true }));

    expect(listWatchlists()).toMatchObject([{ symbols: [] }]);
  });

  it('refuses an eleventh list with a message', async () => {
    await openPicker(Array.from({ length: 10 }, (_, index) => createTestWatchlist(`List-${index}`)));

    fireEvent.press(await screen.findByRole('button', { name: 'New list' }));

    expect(screen.getByText(/You already have 10 lists/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
