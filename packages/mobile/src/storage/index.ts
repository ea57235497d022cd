export * from './useStoredValue';
export type { StoredValue, VersionedStorage } from './versionedStorage';
