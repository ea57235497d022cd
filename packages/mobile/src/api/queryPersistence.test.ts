import { focusManager, QueryObserver, type QueryKey } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { loadCacheStorage } from '../storage/cacheStorage';
import { createMemoryStorage, type MemoryStorage } from '../testing/memoryStorage';
import { createQueryClient, createUserQueryKey } from './queryClient';
import { createQueryPersistence } from './queryPersistence';

let device: MemoryStorage;

beforeEach(() => {
  vi.useFakeTimers();
  focusManager.setFocused(true);
  device = createMemoryStorage();
});
afterEach(() => void vi.useRealTimers());

async function launchApp(appVersion = '1.0.0') {
  const queryClient = createQueryClient(() => false);
  const persistence = createQueryPersistence(queryClient, await loadCacheStorage(device), appVersion);
  onTestFinished(persistence.start());
  return {
    queryClient,
    persistence,
    async loadOnline(queryKey: QueryKey, data: string, isPersisted?: boolean) {
      await new QueryObserver(queryClient, { queryKey, queryFn: () => data, meta: { isPersisted } }).refetch();
      await vi.advanceTimersByTimeAsync(0);
    },
    async loadOffline(queryKey: QueryKey) {
      await new QueryObserver(queryClient, { queryKey, queryFn: () => Promise.reject(new Error('offline')) }).refetch();
      await vi.advanceTimersByTimeAsync(0);
      return queryClient.getQueryData(queryKey);
    },
  };
}

async function pollTwice() {
  const app = await launchApp();
  const observer = new QueryObserver(app.queryClient, { queryKey: ['quotes'], enabled: false, refetchInterval: 2_000 });
  onTestFinished(observer.subscribe(vi.fn()));
  await app.loadOnline(['quotes'], 'first');
  await vi.advanceTimersByTimeAsync(2_000);
  await app.loadOnline(['quotes'], 'second');
}

describe('query persistence', () => {
  it.each([
    [14, 'cached'],
    [15, undefined],
  ])('after %i days restores %s', async (dayCount, expectedData) => {
    await (await launchApp()).loadOnline(['assets'], 'cached');
    vi.setSystemTime(Date.now() + dayCount * millisecondsInDay);

    expect(await (await launchApp()).loadOffline(['assets'])).toBe(expectedData);
  });

  it('drops the entries of another app version', async () => {
    await (await launchApp('1.0.0')).loadOnline(['assets'], 'cached');

    expect(await (await launchApp('1.1.0')).loadOffline(['assets'])).toBeUndefined();
  });

  it('keeps a response that arrives before the cached entry', async () => {
    await (await launchApp()).loadOnline(['assets'], 'cached');
    const app = await launchApp();

    await app.loadOnline(['assets'], 'fetched');

    expect(app.queryClient.getQueryData(['assets'])).toBe('fetched');
  });

  it('drops a corrupt entry without touching the edit queue', async () => {
    await (await launchApp()).loadOnline(['assets'], 'cached');
    await device.setMany({ 'cache:query-["assets"]:0': '{"state":{"da', 'state:queue': 'edits' });

    await (await launchApp()).loadOffline(['assets']);

    expect(Object.fromEntries(device.items)).toEqual({ 'cache-index': '[]', 'state:queue': 'edits' });
  });

  it('does not write a query with isPersisted false', async () => {
    await (await launchApp()).loadOnline(['products'], 'fetched', false);

    expect(device.items.size).toBe(0);
  });

  it("removes only the user's queries from the device", async () => {
    const app = await launchApp();
    await app.loadOnline(['assets'], 'public');
    await app.loadOnline(createUserQueryKey('a', 'wallet'), 'private');

    await app.persistence.removeUserQueries();

    expect([...device.items.keys()].sort()).toEqual(['cache-index', 'cache:query-["assets"]:0']);
  });

  it('does not write every response of a polled query', async () => {
    await pollTwice();

    expect(await (await launchApp()).loadOffline(['quotes'])).toBe('first');
  });

  it('writes the latest response of a polled query when the app leaves the foreground', async () => {
    await pollTwice();

    focusManager.setFocused(false);
    await vi.advanceTimersByTimeAsync(0);

    expect(await (await launchApp()).loadOffline(['quotes'])).toBe('second');
  });
});
