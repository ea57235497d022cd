import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { listHolidaysRoute, putWatchlistsRoute } from '@phin/core';

import { installStubServer, stubRouteError, type RouteStub } from '../testing/routeStubs';
import { createTestWatchlist, stubWatchlists } from '../testing/syncFixtures';
import { createTestDevice } from '../testing/testDevice';
import { TEST_USER } from '../testing/testUser';
import { watchlistCollection } from './collections';
import { saveRecords } from './records';
import { startUploadScheduler } from './uploadScheduler';
import { countQueuedEdits } from './userQueue';

const SERVER_TIME = '2026-03-02T03:00:00Z';

/** The app probes this route to learn that it is online again. */
const probeStub: RouteStub = {
  route: listHolidaysRoute,
  respond: () => Promise.resolve({ status: 200, data: { holidays: [] }, headers: { date: SERVER_TIME } }),
};

async function startScheduler() {
  const server = installStubServer([probeStub, ...stubWatchlists()]);
  const { runtime, network } = await createTestDevice();
  const stopScheduler = startUploadScheduler(runtime, TEST_USER.id);
  onTestFinished(stopScheduler);
  return {
    server,
    stopScheduler,
    saveList: (name: string) => saveRecords(runtime, watchlistCollection, [createTestWatchlist(name)]),
    countEdits: () => countQueuedEdits(runtime.storage, TEST_USER.id),
    listUploads: () => server.getRequests(putWatchlistsRoute).map(({ body }) => body.watchlists),
    setOnline: (isOnline: boolean) => {
      server.isReachable = isOnline;
      network.emit(isOnline);
    },
  };
}

beforeEach(() => void vi.useFakeTimers({ now: new Date(SERVER_TIME) }));
afterEach(() => void vi.useRealTimers());

describe('startUploadScheduler', () => {
  it('sends edits made in quick succession in one request', async () => {
    const { saveList, listUploads } = await startScheduler();

    saveList('Banks');
    await vi.advanceTimersByTimeAsync(100);
    saveList('Steel');
    await vi.advanceTimersByTimeAsync(60_000);

    expect(listUploads()).toMatchObject([[{ name: 'Banks' }, { name: 'Steel' }]]);
  });

  it('sends an offline edit within a second of reconnecting', async () => {
    const { saveList, listUploads, setOnline } = await startScheduler();
    setOnline(false);
    saveList('Banks');
    await vi.advanceTimersByTimeAsync(600_000);

    setOnline(true);
    await vi.advanceTimersByTimeAsync(1_000);

    expect(listUploads()).toMatchObject([[{ name: 'Banks' }]]);
  });

  it('retries until a failing server recovers', async () => {
    const { server, saveList, countEdits } = await startScheduler();
    server.addStubs(stubRouteError(putWatchlistsRoute, 'service_unavailable'));
    saveList('Banks');
    await vi.advanceTimersByTimeAsync(60_000);

    server.addStubs(...stubWatchlists());
    await vi.advanceTimersByTimeAsync(15_000);

    expect(countEdits()).toBe(0);
  });

  it('backs off while the server fails', async () => {
    const { server, saveList, listUploads } = await startScheduler();
    server.addStubs(stubRouteError(putWatchlistsRoute, 'service_unavailable'));

    saveList('Banks');
    await vi.advanceTimersByTimeAsync(60_000);

    expect(listUploads().length).toBeLessThanOrEqual(11);
  });

  it("backdates an offline edit made while the device's clock was a day ahead", async () => {
    const { saveList, listUploads, setOnline } = await startScheduler();
    setOnline(false);
    vi.setSystemTime('2026-03-03T02:00:00Z');
    saveList('Banks');
    vi.setSystemTime('2026-03-03T03:00:00Z');

    setOnline(true);
    await vi.advanceTimersByTimeAsync(1_000);

    expect(listUploads()).toMatchObject([[{ updatedAt: '2026-03-02T02:00:00.500Z' }]]);
  });

  it('sends nothing once stopped', async () => {
    const { saveList, listUploads, stopScheduler } = await startScheduler();
    saveList('Banks');

    stopScheduler();
    await vi.advanceTimersByTimeAsync(60_000);

    expect(listUploads()).toEqual([]);
  });
});
