import { describe, expect, it } from 'vitest';

import { listWatchlistsRoute, putWatchlistsRoute, type Watchlist } from '@phin/core';

import { createTestWatchlist } from '../../testing/syncFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser, type TestUser } from '../../testing/testUser';
import { listWatchedSymbols } from './watchlists';

const BANKS = createTestWatchlist({ name: 'Banks', updatedAt: '2026-03-02T02:00:00.000Z' });
const DELETION = { updatedAt: '2026-03-02T02:30:00.000Z', deletedAt: '2026-03-02T02:30:00.000Z' };

function putWatchlists(user: TestUser, watchlists: Watchlist[]) {
  return user.sendRequest(putWatchlistsRoute, { body: { watchlists } });
}

async function listNames(user: TestUser) {
  const { watchlists } = await user.callRoute(listWatchlistsRoute);
  return watchlists.map(({ name }) => name);
}

function createWatchlists(watchlistCount: number) {
  return Array.from({ length: watchlistCount }, (_, order) => createTestWatchlist({ name: `List ${order}`, order }));
}

async function createUserWithWatchlists(watchlists: Watchlist[]) {
  const server = await createTestServer();
  const user = await createTestUser(server);
  await user.callRoute(putWatchlistsRoute, { body: { watchlists } });
  return { server, user };
}

describe('PUT /watchlists', () => {
  it('stores a list as it was sent', async () => {
    const watchlist = createTestWatchlist({ name: 'Ngân hàng "số 1"', symbols: ['VCB', 'NULL', 'BTC-USD'] });

    const { user } = await createUserWithWatchlists([watchlist]);

    expect(await user.callRoute(listWatchlistsRoute)).toEqual({ watchlists: [{ ...watchlist, userId: user.id }] });
  });

  it('keeps a list that is missing from the request', async () => {
    const { user } = await createUserWithWatchlists([BANKS]);

    await putWatchlists(user, [createTestWatchlist({ name: 'Steel', order: -1 })]);

    expect(await listNames(user)).toEqual(['Steel', 'Banks']);
  });

  it.each([
    ['2026-03-02T01:59:59.999Z', 'Banks'],
    ['2026-03-02T02:00:00.001Z', 'Renamed'],
  ])('answers an edit dated %s with the name %s', async (updatedAt, expectedName) => {
    const { user } = await createUserWithWatchlists([BANKS]);

    const response = await putWatchlists(user, [{ ...BANKS, name: 'Renamed', updatedAt }]);

    expect(response.json()).toMatchObject({ watchlists: [{ name: expectedName }] });
  });

  it('answers an older edit of a deleted list with its tombstone', async () => {
    const { user } = await createUserWithWatchlists([{ ...BANKS, ...DELETION }]);

    const response = await putWatchlists(user, [{ ...BANKS, updatedAt: '2026-03-02T02:15:00Z' }]);

    expect(response.json()).toMatchObject({ watchlists: [DELETION] });
  });

  it('keeps a list deleted when another device uploads an older edit', async () => {
    const { user } = await createUserWithWatchlists([BANKS]);
    await putWatchlists(user, [{ ...BANKS, ...DELETION }]);

    await putWatchlists(user, [{ ...BANKS, symbols: ['VCB', 'BID'], updatedAt: '2026-03-02T02:15:00Z' }]);

    expect(await listNames(user)).toEqual([]);
  });

  it('lets a later edit win against one dated a day ahead', async () => {
    const { user, server } = await createUserWithWatchlists([{ ...BANKS, updatedAt: '2026-03-03T03:00:00Z' }]);
    server.clock.advanceTime(1_000);

    await putWatchlists(user, [{ ...BANKS, name: 'Renamed', updatedAt: '2026-03-02T03:00:01Z' }]);

    expect(await listNames(user)).toEqual(['Renamed']);
  });

  it('takes the newest of duplicate ids in one request', async () => {
    const { user } = await createUserWithWatchlists([
      { ...BANKS, name: 'Renamed', updatedAt: '2026-03-02T02:10:00Z' },
      BANKS,
    ]);

    expect(await listNames(user)).toEqual(['Renamed']);
  });

  it('returns watchlist_limit for an eleventh list', async () => {
    const { user } = await createUserWithWatchlists(createWatchlists(10));

    const response = await putWatchlists(user, [BANKS]);

    expect([response.statusCode, response.json()]).toMatchObject([422, { code: 'watchlist_limit' }]);
  });

  it('counts a deletion in the same request toward the limit', async () => {
    const { user } = await createUserWithWatchlists([...createWatchlists(9), BANKS]);

    const response = await putWatchlists(user, [createTestWatchlist(), { ...BANKS, ...DELETION }]);

    expect(response.statusCode).toBe(200);
  });

  it('enforces the limit across concurrent requests', async () => {
    const { user } = await createUserWithWatchlists([]);

    await Promise.all(createWatchlists(15).map((watchlist) => putWatchlists(user, [watchlist])));

    expect(await listNames(user)).toHaveLength(10);
  });

  it('separates the lists of two users who send the same id', async () => {
    const { user, server } = await createUserWithWatchlists([BANKS]);
    const otherUser = await createTestUser(server);

    await putWatchlists(otherUser, [{ ...BANKS, name: 'Other', updatedAt: '2026-03-02T02:10:00Z' }]);

    expect([await listNames(user), await listNames(otherUser)]).toEqual([['Banks'], ['Other']]);
  });
});

describe('listWatchedSymbols', () => {
  it('returns each symbol of an undeleted list once', async () => {
    const { server } = await createUserWithWatchlists([
      createTestWatchlist({ symbols: ['VCB', 'FPT'] }),
      createTestWatchlist({ symbols: ['FPT'] }),
      createTestWatchlist({ symbols: ['HPG'], ...DELETION }),
    ]);

    expect((await listWatchedSymbols(server.context.database)).sort()).toEqual(['FPT', 'VCB']);
  });
});
