import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { loadVersionedStorage } from '../storage/versionedStorage';
import { createMemoryStorage } from '../testing/memoryStorage';
import { createServerClock } from './serverClock';

const DEVICE_TIME = 100_000_000;

beforeEach(() => void vi.useFakeTimers({ now: DEVICE_TIME }));
afterEach(() => void vi.useRealTimers());

describe('server clock', () => {
  it.each([
    ['corrects a phone that is a day ahead', 13_600_000, DEVICE_TIME, 13_600_500],
    ["ignores a difference within the header's resolution", 99_999_000, DEVICE_TIME, DEVICE_TIME],
    ['ignores a difference that a slow response explains', 99_992_000, 99_991_500, DEVICE_TIME],
    ['ignores a missing header', NaN, DEVICE_TIME, DEVICE_TIME],
  ])('%s', async (_description, headerTime, sentAt, expectedTime) => {
    const clock = createServerClock(await loadVersionedStorage(createMemoryStorage()));

    clock.synchronize(headerTime, sentAt);

    expect(clock.getTime()).toBe(expectedTime);
  });

  it('keeps its correction after a restart', async () => {
    const device = createMemoryStorage();
    createServerClock(await loadVersionedStorage(device)).synchronize(13_600_000, DEVICE_TIME);
    await vi.advanceTimersByTimeAsync(0);

    const clock = createServerClock(await loadVersionedStorage(device));

    expect(clock.getTime()).toBe(13_600_500);
  });
});
