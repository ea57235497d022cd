import { noop } from '@tanstack/react-query';
import { describe, expect, it } from 'vitest';

import {
  MAX_REQUEST_BODY_BYTES,
  putDrawingsRoute,
  putWatchlistsRoute,
  updateAccountRoute,
  type ErrorCode,
} from '@phin/core';

import { installStubServer, stubRoute, stubRouteError, type RouteStub } from '../testing/routeStubs';
import { createTestDrawing, createTestWatchlist, stubWatchlists } from '../testing/syncFixtures';
import { createTestDevice } from '../testing/testDevice';
import { TEST_USER } from '../testing/testUser';
import { createDrawingCollection, watchlistCollection } from './collections';
import { getQueuedEdits, listQueuedPaths } from './editQueue';
import { updatePreferences } from './preferences';
import { deleteRecords, getRecords, saveRecords } from './records';
import { createCollectionQueryKey } from './syncedCollection';
import { syncFailuresAtom } from './syncFailures';
import { uploadQueuedEdits } from './uploadEdits';

const BANKS = createTestWatchlist('Banks');
const STEEL = createTestWatchlist('Steel');

/** Starts a signed-in app whose queue holds the list Banks. */
async function startWithQueuedList(stubs = stubWatchlists()) {
  const server = installStubServer(stubs);
  const device = await createTestDevice();
  saveRecords(device.runtime, watchlistCollection, [BANKS]);
  return { ...device, server, uploadEdits: () => uploadQueuedEdits(device.runtime, TEST_USER.id) };
}

/** Rejects every request that contains Banks. */
function stubRejectionOfBanks(): RouteStub {
  const [, acceptingStub] = stubWatchlists();
  const rejectingStub = stubRouteError(putWatchlistsRoute, 'watchlist_limit');
  return {
    route: putWatchlistsRoute,
    respond: (request) => (JSON.stringify(request).includes('Banks') ? rejectingStub : acceptingStub!).respond(request),
  };
}

describe('uploadQueuedEdits', () => {
  it("replaces the queued edits with the server's records", async () => {
    const { runtime, uploadEdits } = await startWithQueuedList(stubWatchlists([STEEL]));

    await uploadEdits();

    expect(listQueuedPaths(runtime.storage, TEST_USER.id)).toEqual([]);
    expect(getRecords(runtime, watchlistCollection)).toMatchObject([{ name: 'Steel' }, { name: 'Banks' }]);
  });

  it('keeps an edit that was made during the upload', async () => {
    const { runtime, uploadEdits } = await startWithQueuedList();

    const upload = uploadEdits();
    saveRecords(runtime, watchlistCollection, [{ ...BANKS, symbols: ['VCB'] }]);
    await upload;

    expect(getQueuedEdits(runtime.storage, TEST_USER.id, watchlistCollection)).toMatchObject([{ symbols: ['VCB'] }]);
  });

  it('ignores a read that started before the upload and ends after it', async () => {
    const { runtime, uploadEdits } = await startWithQueuedList();

    await runtime.queryClient
      .query({
        queryKey: createCollectionQueryKey(TEST_USER.id, watchlistCollection),
        queryFn: () => uploadEdits().then(() => []),
      })
      .catch(noop);

    await expect.poll(() => listQueuedPaths(runtime.storage, TEST_USER.id)).toEqual([]);
    expect(getRecords(runtime, watchlistCollection)).toMatchObject([{ name: 'Banks' }]);
  });

  it.each<ErrorCode>(['service_unavailable', 'internal_error', 'rate_limited', 'unauthorized'])(
    'keeps the edit after %s',
    async (code) => {
      const { runtime, uploadEdits } = await startWithQueuedList([stubRouteError(putWatchlistsRoute, code)]);

      expect(await uploadEdits()).toBe(false);
      expect(listQueuedPaths(runtime.storage, TEST_USER.id)).toEqual(['watchlists']);
    },
  );

  it('uploads the other targets when one fails', async () => {
    const { runtime, uploadEdits } = await startWithQueuedList([
      stubRouteError(putWatchlistsRoute, 'internal_error'),
      stubRoute(updateAccountRoute, TEST_USER),
    ]);
    updatePreferences(runtime, { alias: 'Lan' });

    await uploadEdits();

    expect(listQueuedPaths(runtime.storage, TEST_USER.id)).toEqual(['watchlists']);
  });

  it('drops a rejected edit and saves the rest of its batch', async () => {
    const { runtime, uploadEdits } = await startWithQueuedList([stubRejectionOfBanks()]);
    saveRecords(runtime, watchlistCollection, [STEEL]);

    expect(await uploadEdits()).toBe(true);
    expect(getRecords(runtime, watchlistCollection)).toMatchObject([{ name: 'Steel', userId: TEST_USER.id }]);
  });

  it.each([
    ['watchlist_limit', [stubRejectionOfBanks()]],
    ['superseded', stubWatchlists([{ ...BANKS, updatedAt: '2999-01-01T00:00:00Z' }])],
  ])('reports an edit lost as %s', async (reason, stubs) => {
    const { runtime, uploadEdits } = await startWithQueuedList(stubs);

    await uploadEdits();

    expect(runtime.store.get(syncFailuresAtom)).toEqual([{ subject: 'List “Banks”', reason }]);
  });

  it('sends deletions before other edits', async () => {
    const { runtime, server, uploadEdits } = await startWithQueuedList();
    saveRecords(runtime, watchlistCollection, [STEEL]);
    deleteRecords(runtime, watchlistCollection, [STEEL.id]);

    await uploadEdits();

    expect(server.getRequests(putWatchlistsRoute)[0]?.body.watchlists).toMatchObject([
      { name: 'Steel' },
      { name: 'Banks' },
    ]);
  });

  it('sends 200 drawings with the longest text within the body limit', async () => {
    const { runtime, server, uploadEdits } = await startWithQueuedList([stubRoute(putDrawingsRoute, { drawings: [] })]);
    const drawings = Array.from({ length: 200 }, (_, index) => ({
      ...createTestDrawing(`${index}`),
      text: '\u0001'.repeat(200),
    }));
    saveRecords(runtime, createDrawingCollection('VNM'), drawings);

    await uploadEdits();

    const bodies = server.getRequests(putDrawingsRoute).map(({ body }) => body);
    expect(bodies.flatMap((body) => body.drawings)).toHaveLength(200);
    expect(Math.max(...bodies.map((body) => JSON.stringify(body).length))).toBeLessThan(MAX_REQUEST_BODY_BYTES);
  });

  it('sends the changed preferences, and only those, in one request', async () => {
    const { runtime, server, uploadEdits } = await startWithQueuedList([stubRoute(updateAccountRoute, TEST_USER)]);
    updatePreferences(runtime, { alias: 'Cá mập' });
    updatePreferences(runtime, { locale: 'vi' });

    await uploadEdits();

    expect(server.getRequests(updateAccountRoute).map(({ body }) => body)).toEqual([{ alias: 'Cá mập', locale: 'vi' }]);
  });

  it('uploads an edit that the device could not store', async () => {
    const { runtime, server, storage, uploadEdits } = await startWithQueuedList();
    storage.isFull = true;
    saveRecords(runtime, watchlistCollection, [STEEL]);

    await uploadEdits();

    expect(server.getRequests(putWatchlistsRoute)[0]?.body.watchlists).toMatchObject([
      { name: 'Banks' },
      { name: 'Steel' },
    ]);
  });
});
