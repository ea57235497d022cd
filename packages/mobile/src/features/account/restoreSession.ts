import type { AppRuntime } from '../../runtime';
import { storedUser } from './session';
import { activateSession, getCredentialPrefix, suspendSession } from './sessionLifecycle';

/** Resumes the stored session without a request. */
export async function restoreSession(runtime: AppRuntime): Promise<void> {
  let credential: string | null;
  try {
    credential = await runtime.services.tokenStorage.getToken();
  } catch {
    // The keychain is unreadable while the phone is locked. The session stays stored for the next launch.
    return;
  }

  const user = runtime.storage.get(storedUser);
  if (user && credential?.startsWith(getCredentialPrefix(user))) {
    await activateSession(runtime, { user, token: credential.slice(getCredentialPrefix(user).length) });
  } else if (user !== null || credential !== null) {
    // iOS keeps the keychain across a reinstall, and a backup restores the storage without it.
    await suspendSession(runtime);
  }
}
