import { revokeSessionRoute } from '@phin/core';

import type { AppRuntime } from '../runtime';
import { createApiClient } from './apiClient';
import { getErrorCode } from './requestError';

type RevocationDependencies = Pick<AppRuntime, 'clock' | 'credentials' | 'services'>;

/** Resolves to true when `token` is no longer valid. */
async function revokeToken({ clock, services }: RevocationDependencies, token: string): Promise<boolean> {
  // A separate client, so that no other request carries `token` and its 401 cannot end the current session.
  const api = createApiClient(services.apiUrl, clock);
  api.setToken(token);
  try {
    await api.callRoute(revokeSessionRoute);
    return true;
  } catch (error) {
    return getErrorCode(error) === 'unauthorized';
  }
}

/** A token that could not be revoked stays in the keychain for the next call. */
export async function revokeSignedOutTokens(dependencies: RevocationDependencies): Promise<void> {
  const { credentials } = dependencies;
  for (const token of credentials.get().signedOutTokens) {
    if (!(await revokeToken(dependencies, token))) return;
    const signedOutTokens = credentials.get().signedOutTokens.filter((otherToken) => otherToken !== token);
    await credentials.update({ signedOutTokens });
  }
}
