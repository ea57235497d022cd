import { atom, useAtomValue } from 'jotai';

import { userSchema, type User } from '@phin/core';

import type { AppRuntime } from '../../runtime';
import type { StoredValue } from '../../storage';

/** Stored outside the query cache, so that a session can start offline whatever the cache has evicted. */
export const storedUser: StoredValue<User | null> = { key: 'user', schema: userSchema.nullable(), defaultValue: null };

/** The signed-in user as the server last returned it, or null for a guest. `useUser` adds the queued changes. */
export const confirmedUserAtom = atom<User | null>(null);

export const userIdAtom = atom((get) => get(confirmedUserAtom)?.id ?? null);

export function getUserId({ store }: AppRuntime): string | null {
  return store.get(userIdAtom);
}

export function useUserId(): string | null {
  return useAtomValue(userIdAtom);
}

export function setConfirmedUser({ storage, store }: AppRuntime, user: User | null): Promise<boolean> {
  store.set(confirmedUserAtom, user);
  return user ? storage.set(storedUser, user) : storage.remove(storedUser);
}
