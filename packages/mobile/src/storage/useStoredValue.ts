import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '../runtime';
import type { StoredValue } from './versionedStorage';

/** Like `useState`, for a value that survives a restart. A rejected write is reported to the user. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): [Value, (value: Value) => void] {
  const { storage } = useRuntime();
  const value = useSyncExternalStore(storage.subscribe, () => storage.get(storedValue));
  const setValue = useCallback((nextValue: Value) => void storage.set(storedValue, nextValue), [storage, storedValue]);
  return [value, setValue];
}
