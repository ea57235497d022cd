import { z } from 'zod';

import type { KeyValueStorage } from '../services';

const KEY_PREFIX = 'cache:';
const INDEX_KEY = 'cache-index';

/** Android cannot read a value above about 2 MB, and a character takes up to 3 bytes. */
const CHUNK_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 20_000_000;

/** `[key, length]` pairs, least recently written first. */
const indexSchema = z.array(z.tuple([z.string(), z.int().min(0).max(MAX_TOTAL_LENGTH)]));

/** No method rejects: a cache that cannot be read or written behaves as an empty one. */
export interface CacheStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  removeByPrefix: (prefix: string) => Promise<void>;
}

function getChunkKeys(key: string, length = 0): string[] {
  return Array.from({ length: Math.ceil(length / CHUNK_LENGTH) }, (_, index) => `${KEY_PREFIX}${key}:${index}`);
}

async function readIndex(device: KeyValueStorage): Promise<Map<string, number>> {
  try {
    return new Map(indexSchema.parse(JSON.parse((await device.getItem(INDEX_KEY)) ?? '[]')));
  } catch {
    return new Map();
  }
}

/** Storage that evicts the least recently written entries above `maxTotalLength` characters. */
export async function loadCacheStorage(
  device: KeyValueStorage,
  maxTotalLength = MAX_TOTAL_LENGTH,
): Promise<CacheStorage> {
  const lengthByKey = await readIndex(device);
  let lastWrite = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write).catch(() => undefined);
    return lastWrite;
  }

  function writeWithIndex(chunks: Record<string, string> = {}): Promise<void> {
    return enqueueWrite(() => device.setMany({ ...chunks, [INDEX_KEY]: JSON.stringify([...lengthByKey]) }));
  }

  function removeEntries(keys: string[]): Promise<void> {
    const chunkKeys = keys.flatMap((key) => getChunkKeys(key, lengthByKey.get(key)));
    for (const key of keys) lengthByKey.delete(key);
    void enqueueWrite(() => device.removeMany(chunkKeys));
    return writeWithIndex();
  }

  function evictOldestEntries(): void {
    let totalLength = [...lengthByKey.values()].reduce((sum, length) => sum + length, 0);
    for (const [key, length] of lengthByKey) {
      if (totalLength <= maxTotalLength) return;
      void removeEntries([key]);
      totalLength -= length;
    }
  }

  /** They remain after an entry shrinks or the index is corrupted. */
  async function removeUnindexedChunks(): Promise<void> {
    const deviceKeys = await device.getAllKeys();
    const chunkKeys = new Set([...lengthByKey].flatMap(([key, length]) => getChunkKeys(key, length)));
    await device.removeMany(deviceKeys.filter((key) => key.startsWith(KEY_PREFIX) && !chunkKeys.has(key)));
  }

  void enqueueWrite(removeUnindexedChunks);

  return {
    async getItem(key) {
      const chunkKeys = getChunkKeys(key, lengthByKey.get(key));
      const chunks = chunkKeys.length > 0 ? await device.getMany(chunkKeys).catch(() => null) : null;
      return chunks && chunkKeys.map((chunkKey) => chunks[chunkKey]).join('');
    },
    setItem(key, value) {
      if (value.length > maxTotalLength) return removeEntries([key]);
      lengthByKey.delete(key);
      lengthByKey.set(key, value.length);
      evictOldestEntries();
      const chunks = getChunkKeys(key, value.length).map(
        (chunkKey, index) => [chunkKey, value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)] as const,
      );
      return writeWithIndex(Object.fromEntries(chunks));
    },
    removeItem: (key) => removeEntries([key]),
    removeByPrefix: (prefix) => removeEntries([...lengthByKey.keys()].filter((key) => key.startsWith(prefix))),
  };
}
