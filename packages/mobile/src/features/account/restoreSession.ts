import { revokeSignedOutTokens } from '../../api/revokeSignedOutTokens';
import type { AppRuntime } from '../../runtime';
import { storedUser } from './session';
import { activateSession, scheduleRevocation, suspendSession } from './sessionLifecycle';

/** Resumes the stored session and any unfinished sign-out, without waiting for a request. */
export async function restoreSession(runtime: AppRuntime): Promise<void> {
  const { credentials, storage } = runtime;
  // The session stays stored for the next launch.
  if (!credentials.isLoaded) return;

  const { session } = credentials.get();
  const user = storage.get(storedUser);
  if (user && session?.userId === user.id) {
    await activateSession(runtime, { user, token: session.token });
  } else if (user !== null || session !== null) {
    // iOS keeps the keychain across a reinstall, and a backup restores the storage without it.
    await Promise.all([scheduleRevocation(runtime), suspendSession(runtime)]);
  }
  void revokeSignedOutTokens(runtime);
}
