import { listWatchlistsRoute, mergeRecords, putWatchlistsRoute, type RouteResponse, type Watchlist } from '@phin/core';

import type { DrawingContent } from '../sync/useDrawings';
import { stubRoute, type RouteStub } from './routeStubs';
import { TEST_USER } from './testUser';

/** The id defaults to the name. */
export function createTestWatchlist(name: string, fields: Partial<Watchlist> = {}): Watchlist {
  return { id: name, name, order: 0, symbols: [], updatedAt: '2026-01-05T03:00:00.000Z', ...fields };
}

export function createTestDrawing(id: string): DrawingContent {
  return { id, type: 'hline', points: [{ t: '2026-02-27T00:00:00.000Z', price: 64_000 }], color: '#529eff' };
}

export function createWatchlistsResponse(watchlists: readonly Watchlist[]): RouteResponse<typeof listWatchlistsRoute> {
  return { watchlists: watchlists.map((watchlist) => ({ ...watchlist, userId: TEST_USER.id })) };
}

/** Serves `initialWatchlists` and merges what the app uploads. */
export function stubWatchlists(initialWatchlists: readonly Watchlist[] = []): RouteStub[] {
  let watchlists = initialWatchlists;
  return [
    stubRoute(listWatchlistsRoute, () => createWatchlistsResponse(watchlists)),
    stubRoute(putWatchlistsRoute, ({ body }) => {
      watchlists = mergeRecords(watchlists, body.watchlists);
      return createWatchlistsResponse(watchlists);
    }),
  ];
}
