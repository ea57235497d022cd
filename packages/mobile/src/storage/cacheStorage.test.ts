import { describe, expect, it } from 'vitest';

import { createMemoryStorage } from '../testing/memoryStorage';
import { loadCacheStorage } from './cacheStorage';

const LARGE_VALUE = 'Hòa Phát '.repeat(150_000);

describe('cache storage', () => {
  it('returns a large value after a restart', async () => {
    const device = createMemoryStorage();
    await (await loadCacheStorage(device)).setItem('assets', LARGE_VALUE);

    const cache = await loadCacheStorage(device);

    expect(await cache.getItem('assets')).toBe(LARGE_VALUE);
  });

  it('splits a large value into chunks that Android can read', async () => {
    const device = createMemoryStorage();

    await (await loadCacheStorage(device)).setItem('assets', LARGE_VALUE);

    expect(Math.max(...[...device.items.values()].map((text) => text.length))).toBe(500_000);
  });

  it('evicts the least recently written entry above the size cap', async () => {
    const device = createMemoryStorage();
    const cache = await loadCacheStorage(device, 10);
    await cache.setItem('a', '1111');
    await cache.setItem('b', '2222');
    await cache.setItem('a', '3333');

    await cache.setItem('c', '4444');

    expect([...device.items.keys()].sort()).toEqual(['cache-index', 'cache:a:0', 'cache:c:0']);
  });

  it('keeps its entries when a value exceeds the size cap by itself', async () => {
    const cache = await loadCacheStorage(createMemoryStorage(), 10);
    await cache.setItem('a', '1111');

    await cache.setItem('b', '12345678901');

    expect([await cache.getItem('a'), await cache.getItem('b')]).toEqual(['1111', null]);
  });

  it('removes its own keys, and no others, when the index is corrupt', async () => {
    const device = createMemoryStorage({ 'cache-index': '[["a"', 'cache:a:0': '1111', 'state:queue': '[]' });

    await (await loadCacheStorage(device)).removeItem('b');

    expect(Object.fromEntries(device.items)).toEqual({ 'cache-index': '[]', 'state:queue': '[]' });
  });

  it('writes again after the device rejected a write', async () => {
    const device = createMemoryStorage();
    const cache = await loadCacheStorage(device);
    device.isFull = true;
    await cache.setItem('a', '1111');
    device.isFull = false;

    await cache.setItem('a', '2222');

    expect(await cache.getItem('a')).toBe('2222');
  });
});
