import { screen, waitFor } from '@testing-library/react-native';

import { getAccountRoute, putWatchlistsRoute } from '@phin/core';

import type { AppRuntime } from '../../runtime';
import { watchlistCollection } from '../../sync/collections';
import { saveRecords } from '../../sync/records';
import { countQueuedEdits } from '../../sync/userQueue';
import { renderComponent, stubRoute, stubRouteError, TEST_USER, type RouteStub } from '../../testing';
import { createTestWatchlist } from '../../testing/syncFixtures';

function queueWatchlist(runtime: AppRuntime) {
  saveRecords(runtime, watchlistCollection, [createTestWatchlist('Banks')]);
}

/** The test harness mounts every host. */
function renderHost(stubs: RouteStub[], prepareRuntime?: typeof queueWatchlist) {
  return renderComponent(<></>, { user: TEST_USER, stubs, prepareRuntime });
}

describe('AccountHost', () => {
  it('opens sign-in after a 401', async () => {
    const { getCurrentRoute } = await renderHost([stubRouteError(getAccountRoute, 'unauthorized')]);

    await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  });

  it('keeps the queue after a 401', async () => {
    const { runtime } = await renderHost([stubRouteError(putWatchlistsRoute, 'unauthorized')], queueWatchlist);

    await waitFor(() => expect(runtime.api.getToken()).toBeNull());

    expect(countQueuedEdits(runtime.storage, TEST_USER.id)).toBe(1);
  });

  it('adopts the language that was selected on another device', async () => {
    const { runtime } = await renderHost([stubRoute(getAccountRoute, { ...TEST_USER, locale: 'vi' })]);

    await waitFor(() => expect(runtime.i18n.language).toBe('vi'));
  });

  it('names a rejected edit and the reason', async () => {
    await renderHost([stubRouteError(putWatchlistsRoute, 'watchlist_limit')], queueWatchlist);

    expect(await screen.findByText('List “Banks”')).toBeOnTheScreen();
    expect(screen.getByText(/You can have 10 lists/)).toBeOnTheScreen();
  });
});
