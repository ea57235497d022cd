import { describe, expect, it } from 'vitest';

import { installStubServer } from '../testing/routeStubs';
import { createTestDrawing, createTestWatchlist, stubWatchlists } from '../testing/syncFixtures';
import { createTestDevice } from '../testing/testDevice';
import { TEST_USER } from '../testing/testUser';
import { createDrawingCollection, watchlistCollection } from './collections';
import { listQueuedPaths } from './editQueue';
import { deleteRecords, getRecords, saveRecords } from './records';
import { createCollectionQueryKey } from './syncedCollection';
import { uploadQueuedEdits } from './uploadEdits';
import { countQueuedEdits } from './userQueue';

const BANKS = createTestWatchlist('Banks');
const QUERY_KEY = createCollectionQueryKey(TEST_USER.id, watchlistCollection);
const drawingCollection = createDrawingCollection('VNM');

describe('saveRecords', () => {
  it('keeps an edit across a restart', async () => {
    const device = await createTestDevice();
    saveRecords(device.runtime, watchlistCollection, [BANKS]);

    const runtime = await device.restartApp();

    expect(getRecords(runtime, watchlistCollection)).toMatchObject([{ name: 'Banks' }]);
  });

  it("keeps a guest's drawing across a restart", async () => {
    const device = await createTestDevice(null);
    saveRecords(device.runtime, drawingCollection, [createTestDrawing('support')]);

    const runtime = await device.restartApp();

    expect(getRecords(runtime, drawingCollection)).toMatchObject([createTestDrawing('support')]);
  });

  it('queues only the latest edit of a record', async () => {
    const { runtime } = await createTestDevice();

    saveRecords(runtime, watchlistCollection, [BANKS]);
    saveRecords(runtime, watchlistCollection, [{ ...BANKS, symbols: ['VCB'] }]);

    expect(countQueuedEdits(runtime.storage, TEST_USER.id)).toBe(1);
  });

  it("dates an edit after the version it replaces when the device's clock is behind", async () => {
    const { runtime } = await createTestDevice();
    runtime.queryClient.setQueryData(QUERY_KEY, [{ ...BANKS, updatedAt: '2999-01-01T00:00:00.000Z' }]);

    saveRecords(runtime, watchlistCollection, [{ ...BANKS, name: 'Renamed' }]);

    expect(getRecords(runtime, watchlistCollection)).toMatchObject([
      { name: 'Renamed', updatedAt: '2999-01-01T00:00:00.001Z' },
    ]);
  });

  it('throws for a record that could not be read back', async () => {
    const { runtime } = await createTestDevice();

    expect(() => saveRecords(runtime, watchlistCollection, [{ ...BANKS, name: '' }])).toThrow('1 to 40 characters');
  });

  it('keeps an edit when the cached lists are corrupt', async () => {
    installStubServer(stubWatchlists());
    const device = await createTestDevice();
    saveRecords(device.runtime, watchlistCollection, [createTestWatchlist('Steel')]);
    await uploadQueuedEdits(device.runtime, TEST_USER.id);
    saveRecords(await device.restartApp(), watchlistCollection, [BANKS]);
    const cacheKey = [...device.storage.items.keys()].find((key) => key.startsWith('cache:'))!;
    device.storage.items.set(cacheKey, '{"state":');

    const runtime = await device.restartApp();
    runtime.queryClient.getQueryCache().build(runtime.queryClient, { queryKey: QUERY_KEY });

    await expect.poll(() => device.storage.items.has(cacheKey)).toBe(false);
    expect(getRecords(runtime, watchlistCollection)).toMatchObject([{ name: 'Banks' }]);
  });
});

describe('deleteRecords', () => {
  it('hides a record that the server still returns', async () => {
    const { runtime } = await createTestDevice();
    runtime.queryClient.setQueryData(QUERY_KEY, [BANKS]);

    deleteRecords(runtime, watchlistCollection, [BANKS.id]);

    expect(getRecords(runtime, watchlistCollection)).toEqual([]);
  });

  it('stores no tombstone for a guest', async () => {
    const { runtime } = await createTestDevice(null);
    saveRecords(runtime, drawingCollection, [createTestDrawing('support')]);

    deleteRecords(runtime, drawingCollection, ['support']);

    expect(listQueuedPaths(runtime.storage, null)).toEqual([]);
  });
});
