import type { User } from '@phin/core';

import { revokeSignedOutTokens } from '../../api/revokeSignedOutTokens';
import type { AppRuntime } from '../../runtime';
import { syncFailuresAtom } from '../../sync/syncFailures';
import { clearQueuedEdits, transferGuestEdits } from '../../sync/userQueue';
import { storedRecentSearches } from '../search/useRecentSearches';
import { getUserId, setConfirmedUser } from './session';

export interface Session {
  token: string;
  user: User;
}

async function reportKeychainFailure({ i18n, showToast }: AppRuntime, write: Promise<boolean>): Promise<void> {
  const isWritten = await write;
  if (!isWritten) showToast({ message: i18n.t('errors:storage_write_failed'), tone: 'error' });
}

/** Makes `session` current before it returns. The promise resolves once the device has stored the change. */
export async function activateSession(runtime: AppRuntime, { token, user }: Session): Promise<void> {
  runtime.api.setToken(token);
  await Promise.all([setConfirmedUser(runtime, user), transferGuestEdits(runtime.storage, user.id)]);
}

export async function startSession(runtime: AppRuntime, session: Session): Promise<void> {
  const { token, user } = session;
  await reportKeychainFailure(runtime, runtime.credentials.update({ session: { userId: user.id, token } }));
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
    reportKeychainFailure(runtime, runtime.credentials.update({ session: null })),
  ]);
}

/** Like `suspendSession`, and also discards the user's queued edits. */
export async function endSession(runtime: AppRuntime): Promise<void> {
  const userId = getUserId(runtime);
  if (userId === null) return;
  await Promise.all([suspendSession(runtime), clearQueuedEdits(runtime.storage, userId)]);
}

/** Moves the stored session's token to those that `revokeSignedOutTokens` revokes. */
export async function scheduleRevocation({ credentials }: AppRuntime): Promise<void> {
  const { session, signedOutTokens } = credentials.get();
  if (session) await credentials.update({ session: null, signedOutTokens: [...signedOutTokens, session.token] });
}

/** Does not wait for the server. Offline, the token is revoked on the next reconnection or launch. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  await Promise.all([scheduleRevocation(runtime), endSession(runtime)]);
  void revokeSignedOutTokens(runtime);
}
