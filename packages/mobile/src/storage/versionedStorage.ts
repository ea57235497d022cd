import { z } from 'zod';

import { createEmitter } from '../runtime/emitter';
import type { KeyValueStorage } from '../services';

const KEY_PREFIX = 'state:';

const envelopeSchema = z.object({ version: z.int().nonnegative(), value: z.unknown() });

/** Describes one durable value. Unlike the query cache, these are never evicted. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Returned when nothing is stored, or when the stored text is unreadable. */
  defaultValue: Value;
  /** `migrations[n]` converts version n to n + 1, so the current version is `migrations.length`. */
  migrations?: readonly ((previousValue: unknown) => unknown)[];
  /** A rejected write is not reported, because the user loses nothing by it. */
  isExpendable?: boolean;
}

export interface VersionedStorage {
  /** Returns the same reference until the value is set again. */
  get: <Value>(storedValue: StoredValue<Value>) => Value;
  /** Takes effect in memory at once. Resolves to false when the device rejected the write. */
  set: <Value>(storedValue: StoredValue<Value>, value: Value) => Promise<boolean>;
  remove: (storedValue: { key: string }) => Promise<boolean>;
  getKeys: (prefix: string) => string[];
  subscribe: (listener: () => void) => () => void;
  onWriteError: (listener: () => void) => () => void;
}

function decodeValue<Value>(text: string | undefined, storedValue: StoredValue<Value>): Value {
  const { schema, defaultValue, migrations = [] } = storedValue;
  if (text === undefined) return defaultValue;
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    return schema.parse(migrations.slice(version).reduce((previousValue, migrate) => migrate(previousValue), value));
  } catch {
    return defaultValue;
  }
}

/** Reads every durable value once, so that later reads are synchronous. A value is parsed on its first use. */
export async function loadVersionedStorage(device: KeyValueStorage): Promise<VersionedStorage> {
  const deviceKeys = (await device.getAllKeys()).filter((deviceKey) => deviceKey.startsWith(KEY_PREFIX));
  const textByKey = new Map<string, string>();
  for (const [deviceKey, text] of Object.entries(await device.getMany(deviceKeys))) {
    if (text !== null) textByKey.set(deviceKey.slice(KEY_PREFIX.length), text);
  }

  const valueByKey = new Map<string, unknown>();
  const unsavedKeys = new Set<string>();
  const changes = createEmitter();
  const writeErrors = createEmitter();
  let lastWrite = Promise.resolve(true);

  /** Also repeats the writes that the device rejected earlier. */
  async function writeUnsavedKeys(): Promise<void> {
    for (const key of [...unsavedKeys]) {
      const text = textByKey.get(key);
      try {
        await (text === undefined ? device.removeMany([KEY_PREFIX + key]) : device.setItem(KEY_PREFIX + key, text));
        unsavedKeys.delete(key);
      } catch {
        // The key stays in unsavedKeys, from which commitKey reports it.
      }
    }
  }

  /** Writes run one at a time, because the native module does not guarantee their order. */
  function commitKey(key: string, isExpendable = false): Promise<boolean> {
    const write = lastWrite.then(async () => {
      unsavedKeys.add(key);
      await writeUnsavedKeys();
      if (unsavedKeys.has(key) && !isExpendable) writeErrors.emit();
      return !unsavedKeys.has(key);
    });
    lastWrite = write;
    changes.emit();
    return write;
  }

  return {
    get<Value>(storedValue: StoredValue<Value>) {
      const { key } = storedValue;
      if (!valueByKey.has(key)) valueByKey.set(key, decodeValue(textByKey.get(key), storedValue));
      return valueByKey.get(key) as Value;
    },
    set({ key, migrations = [], isExpendable }, value) {
      valueByKey.set(key, value);
      textByKey.set(key, JSON.stringify({ version: migrations.length, value }));
      return commitKey(key, isExpendable);
    },
    remove({ key }) {
      valueByKey.delete(key);
      textByKey.delete(key);
      return commitKey(key);
    },
    getKeys: (prefix) => [...textByKey.keys()].filter((key) => key.startsWith(prefix)),
    subscribe: changes.subscribe,
    onWriteError: writeErrors.subscribe,
  };
}
