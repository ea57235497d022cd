import type { KeyValueStorage } from '../services';

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** While true, writes reject. */
  isFull: boolean;
}

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    isFull: false,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    getMany: (keys) => Promise.resolve(Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null]))),
    getAllKeys: () => Promise.resolve([...items.keys()]),
    setItem(key, value) {
      return this.setMany({ [key]: value });
    },
    setMany(entries) {
      if (this.isFull) return Promise.reject(new Error('database or disk is full'));
      for (const [key, value] of Object.entries(entries)) items.set(key, value);
      return Promise.resolve();
    },
    removeMany(keys) {
      for (const key of keys) items.delete(key);
      return Promise.resolve();
    },
  };
}
