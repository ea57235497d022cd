import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createMemoryStorage } from '../testing/memoryStorage';
import { loadVersionedStorage, type StoredValue } from './versionedStorage';

const storedSymbols: StoredValue<string[]> = { key: 'symbols', schema: z.array(z.string()), defaultValue: [] };

async function loadFullStorage() {
  const device = createMemoryStorage();
  device.isFull = true;
  const storage = await loadVersionedStorage(device);
  const onWriteError = vi.fn();
  storage.onWriteError(onWriteError);
  return { device, storage, onWriteError };
}

describe('versioned storage', () => {
  it('returns a value after a restart', async () => {
    const device = createMemoryStorage();
    await (await loadVersionedStorage(device)).set(storedSymbols, ['FPT']);

    const storage = await loadVersionedStorage(device);

    expect(storage.get(storedSymbols)).toEqual(['FPT']);
  });

  it('leaves nothing on the device when a removal follows a pending write', async () => {
    const device = createMemoryStorage();
    const storage = await loadVersionedStorage(device);

    await Promise.all([storage.set(storedSymbols, ['FPT']), storage.remove(storedSymbols)]);

    expect(device.items.size).toBe(0);
  });

  it.each(['{"version":0,"val', 'null', '["FPT"]', '{"version":0,"value":[1]}'])(
    'returns the default value for the text %s',
    async (text) => {
      const storage = await loadVersionedStorage(createMemoryStorage({ 'state:symbols': text }));

      expect(storage.get(storedSymbols)).toEqual([]);
    },
  );

  it.each([
    ['{"version":0,"value":"fpt,vcb"}', ['FPT', 'VCB']],
    ['{"version":1,"value":"fpt,vcb"}', ['fpt', 'vcb']],
    ['{"version":2,"value":["fpt"]}', ['fpt']],
  ])('applies only the later migrations to %s', async (text, expectedValue) => {
    const migrations = [(value: unknown) => String(value).toUpperCase(), (value: unknown) => String(value).split(',')];
    const storage = await loadVersionedStorage(createMemoryStorage({ 'state:symbols': text }));

    expect(storage.get({ ...storedSymbols, migrations })).toEqual(expectedValue);
  });

  it('lists the keys with a prefix', async () => {
    const storage = await loadVersionedStorage(createMemoryStorage({ 'state:queue:a': '', 'state:theme': '' }));

    expect(storage.getKeys('queue:')).toEqual(['queue:a']);
  });
});

describe('a write that the device rejects', () => {
  it('resolves to false', async () => {
    const { storage } = await loadFullStorage();

    expect(await storage.set(storedSymbols, ['FPT'])).toBe(false);
  });

  it('keeps the value in memory', async () => {
    const { storage } = await loadFullStorage();

    await storage.set(storedSymbols, ['FPT']);

    expect(storage.get(storedSymbols)).toEqual(['FPT']);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isExpendable %s is reported %i times', async (isExpendable, expectedCount) => {
    const { storage, onWriteError } = await loadFullStorage();

    await storage.set({ ...storedSymbols, isExpendable }, ['FPT']);

    expect(onWriteError).toHaveBeenCalledTimes(expectedCount);
  });

  it('is repeated with the next write that succeeds', async () => {
    const { device, storage } = await loadFullStorage();
    await storage.set(storedSymbols, ['FPT']);
    device.isFull = false;

    await storage.set({ ...storedSymbols, key: 'other' }, []);

    expect((await loadVersionedStorage(device)).get(storedSymbols)).toEqual(['FPT']);
  });
});
