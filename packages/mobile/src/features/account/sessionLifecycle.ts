import { revokeSessionRoute, type User } from '@phin/core';

import type { AppRuntime } from '../../runtime';
import { syncFailuresAtom } from '../../sync/syncFailures';
import { clearQueuedEdits, transferGuestEdits } from '../../sync/userQueue';
import { storedRecentSearches } from '../search/useRecentSearches';
import { getUserId, setConfirmedUser } from './session';

export interface Session {
  token: string;
  user: User;
}

/**
 * The keychain holds this prefix and the token. The user is stored elsewhere, and either write can fail alone, so
 * without the prefix one user's queue could be uploaded with another user's token.
 */
export function getCredentialPrefix(user: User): string {
  return `${user.id}:`;
}

async function reportKeychainFailure({ i18n, showToast }: AppRuntime, write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch {
    showToast({ message: i18n.t('errors:storage_write_failed'), tone: 'error' });
  }
}

/** Makes `session` current before it returns. The promise resolves once the device has stored the change. */
export async function activateSession(runtime: AppRuntime, { token, user }: Session): Promise<void> {
  runtime.api.setToken(token);
  await Promise.all([setConfirmedUser(runtime, user), transferGuestEdits(runtime.storage, user.id)]);
}

export async function startSession(runtime: AppRuntime, session: Session): Promise<void> {
  const credential = getCredentialPrefix(session.user) + session.token;
  await reportKeychainFailure(runtime, runtime.services.tokenStorage.setToken(credential));
  await activateSession(runtime, session);
}

/** Removes the token and the user's cached data. The queue remains for the same user's next session. */
export async function suspendSession(runtime: AppRuntime): Promise<void> {
  runtime.api.setToken(null);
  runtime.store.set(syncFailuresAtom, []);
  await Promise.all([
    setConfirmedUser(runtime, null),
    runtime.removeUserQueries(),
    runtime.storage.remove(storedRecentSearches),
    reportKeychainFailure(runtime, runtime.services.tokenStorage.clearToken()),
  ]);
}

/** Like `suspendSession`, and also discards the user's queued edits. */
export async function endSession(runtime: AppRuntime): Promise<void> {
  const userId = getUserId(runtime);
  if (userId === null) return;
  await Promise.all([suspendSession(runtime), clearQueuedEdits(runtime.storage, userId)]);
}

/** Works offline too. A token that could not be revoked exists on no device afterwards, and expires unused. */
export function signOut(runtime: AppRuntime): Promise<void> {
  runtime.api.callRoute(revokeSessionRoute).catch(() => undefined);
  return endSession(runtime);
}
