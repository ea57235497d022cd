import { describe, expect, it, vi } from 'vitest';

import { putDrawingsRoute, putWatchlistsRoute, revokeSessionRoute } from '@phin/core';

import { createDrawingCollection, watchlistCollection } from '../../sync/collections';
import { listQueuedPaths } from '../../sync/editQueue';
import { getRecords, saveRecords } from '../../sync/records';
import { uploadQueuedEdits } from '../../sync/uploadEdits';
import { installStubServer, stubRoute } from '../../testing/routeStubs';
import {
  createTestDrawing,
  createTestWatchlist,
  createWatchlistsResponse,
  stubWatchlists,
} from '../../testing/syncFixtures';
import { createTestDevice, TEST_SESSION } from '../../testing/testDevice';
import { TEST_TOKEN, TEST_USER } from '../../testing/testUser';
import { storedRecentSearches } from '../search/useRecentSearches';
import { getUserId } from './session';
import { signOut, startSession, suspendSession, type Session } from './sessionLifecycle';

const OTHER_SESSION: Session = {
  token: 'other-token',
  user: { ...TEST_USER, id: '00000000-0000-4000-8000-000000000002', email: 'binh@example.com' },
};
const BANKS = createTestWatchlist('Banks');
const drawingCollection = createDrawingCollection('VNM');

async function startApp(session: Session | null = TEST_SESSION) {
  const server = installStubServer([
    ...stubWatchlists(),
    stubRoute(putDrawingsRoute, { drawings: [] }),
    stubRoute(revokeSessionRoute, undefined),
  ]);
  return { ...(await createTestDevice(session)), server };
}

/** Signs out and signs another user in while a watchlist request is in flight and a drawing is queued behind it. */
async function switchUserDuringUpload() {
  const app = await startApp();
  const { runtime, server } = app;
  server.addStubs(
    stubRoute(putWatchlistsRoute, async () => {
      await signOut(runtime);
      await startSession(runtime, OTHER_SESSION);
      return createWatchlistsResponse([BANKS]);
    }),
  );
  saveRecords(runtime, watchlistCollection, [BANKS]);
  saveRecords(runtime, drawingCollection, [createTestDrawing('support')]);
  await uploadQueuedEdits(runtime, TEST_USER.id);
  return app;
}

describe('startSession', () => {
  it("uploads the guest's drawings to the account", async () => {
    const { runtime, server } = await startApp(null);
    saveRecords(runtime, drawingCollection, [createTestDrawing('support')]);

    await startSession(runtime, TEST_SESSION);
    await uploadQueuedEdits(runtime, TEST_USER.id);

    expect(server.getRequests(putDrawingsRoute)).toMatchObject([
      { token: TEST_TOKEN, params: { symbol: 'VNM' }, body: { drawings: [{ id: 'support' }] } },
    ]);
  });

  it.each([
    ["removes the guest's data once it is copied", false, []],
    ["keeps the guest's data when the device rejects the copy", true, ['drawings/VNM']],
  ])('%s', async (_title, isFull, expectedPaths) => {
    const { runtime, storage, restartApp } = await startApp(null);
    saveRecords(runtime, drawingCollection, [createTestDrawing('support')]);
    const restartedRuntime = await restartApp();
    storage.isFull = isFull;

    await startSession(restartedRuntime, TEST_SESSION);

    expect(listQueuedPaths((await restartApp()).storage, null)).toEqual(expectedPaths);
  });

  it('signs in until the next launch when the keychain rejects the token', async () => {
    const { runtime, keychain } = await startApp(null);
    keychain.isFull = true;

    await startSession(runtime, TEST_SESSION);

    expect(runtime.api.getToken()).toBe(TEST_TOKEN);
  });

  it('writes the token to the keychain only', async () => {
    const { storage, keychain } = await startApp();

    expect([keychain, storage].map(({ items }) => [...items.values()].join().includes(TEST_TOKEN))).toEqual([
      true,
      false,
    ]);
  });
});

describe('restoreSession', () => {
  it('resumes the session', async () => {
    const { restartApp } = await startApp();

    const runtime = await restartApp();

    expect([getUserId(runtime), runtime.api.getToken()]).toEqual([TEST_USER.id, TEST_TOKEN]);
  });

  it('clears the keychain on a fresh install', async () => {
    const { storage, keychain, restartApp } = await startApp();
    storage.items.clear();

    await restartApp();

    await expect.poll(() => keychain.items.size).toBe(0);
  });

  it("starts as a guest when the keychain holds another user's token", async () => {
    const { runtime, storage, restartApp } = await startApp();
    storage.isFull = true;
    await startSession(runtime, OTHER_SESSION);

    expect(getUserId(await restartApp())).toBeNull();
  });

  it('keeps the session for the next launch when the keychain is unreadable', async () => {
    const { keychain, restartApp } = await startApp();
    vi.spyOn(keychain, 'getItem').mockRejectedValueOnce(new Error('User interaction is not allowed'));

    const userIds = [getUserId(await restartApp()), getUserId(await restartApp())];

    expect(userIds).toEqual([null, TEST_USER.id]);
  });
});

describe('suspendSession', () => {
  it.each([
    ['the same user', TEST_SESSION, [{ name: 'Banks' }]],
    ['no other user', OTHER_SESSION, []],
  ])('keeps the queue for %s', async (_title, nextSession, expectedLists) => {
    const { runtime } = await startApp();
    saveRecords(runtime, watchlistCollection, [BANKS]);

    await suspendSession(runtime);
    await startSession(runtime, nextSession);

    expect(getRecords(runtime, watchlistCollection)).toMatchObject(expectedLists);
  });

  it("never uploads the remaining queue with the next user's token", async () => {
    const { runtime, server } = await startApp();
    saveRecords(runtime, watchlistCollection, [BANKS]);
    await suspendSession(runtime);
    await startSession(runtime, OTHER_SESSION);

    await uploadQueuedEdits(runtime, TEST_USER.id);

    expect(server.getRequests(putWatchlistsRoute)).toEqual([]);
  });
});

describe('signOut', () => {
  it('removes the recent searches from the device', async () => {
    const { runtime, restartApp } = await startApp();
    await runtime.storage.set(storedRecentSearches, ['VCB']);

    await signOut(runtime);

    expect((await restartApp()).storage.get(storedRecentSearches)).toEqual([]);
  });

  it('revokes the token', async () => {
    const { runtime, server } = await startApp();

    await signOut(runtime);

    await expect.poll(() => server.getRequests(revokeSessionRoute)).toEqual([{ token: TEST_TOKEN }]);
  });

  it('leaves no cached or queued private data on the device', async () => {
    const { runtime, storage } = await startApp();
    saveRecords(runtime, watchlistCollection, [BANKS]);
    await uploadQueuedEdits(runtime, TEST_USER.id);
    saveRecords(runtime, drawingCollection, [createTestDrawing('support')]);

    await signOut(runtime);

    expect([...storage.items].join()).not.toMatch(new RegExp(`Banks|support|${TEST_USER.email}|${TEST_USER.id}`));
  });

  it('discards the response of a request in flight', async () => {
    const { runtime } = await switchUserDuringUpload();

    expect(runtime.queryClient.getQueriesData({})).toEqual([]);
  });

  it('never sends a queued edit as the next user', async () => {
    const { runtime, server } = await switchUserDuringUpload();

    await uploadQueuedEdits(runtime, OTHER_SESSION.user.id);

    expect([...server.getRequests(putWatchlistsRoute), ...server.getRequests(putDrawingsRoute)]).toMatchObject([
      { token: TEST_TOKEN },
    ]);
  });
});
