import { describe, expect, it, vi } from 'vitest';

import { listHolidaysRoute, revokeSessionRoute } from '@phin/core';

import { getUserId } from '../features/account/session';
import { signOut, startSession } from '../features/account/sessionLifecycle';
import { installStubServer, stubRoute, stubRouteError } from '../testing/routeStubs';
import { createTestDevice } from '../testing/testDevice';
import { TEST_TOKEN, TEST_USER } from '../testing/testUser';
import { revokeSignedOutTokens } from './revokeSignedOutTokens';

/** Afterwards the server is reachable again, but the app has not been told. */
async function signOutOffline(revocationStub = stubRoute(revokeSessionRoute, undefined)) {
  const server = installStubServer([stubRoute(listHolidaysRoute, { holidays: [] }), revocationStub]);
  const device = await createTestDevice();
  server.isReachable = false;
  device.network.emit(false);
  await signOut(device.runtime);
  // Ends after the attempt that signOut started.
  await revokeSignedOutTokens(device.runtime);
  server.isReachable = true;
  return { ...device, server };
}

describe('the token of an offline sign-out', () => {
  it('is revoked when the connection returns', async () => {
    const { network, server } = await signOutOffline();

    network.emit(true);

    await expect.poll(() => server.getRequests(revokeSessionRoute)).toEqual([{ token: TEST_TOKEN }]);
  });

  it('is revoked at the next launch', async () => {
    const { restartApp, server } = await signOutOffline();

    await restartApp();

    await expect.poll(() => server.getRequests(revokeSessionRoute)).toEqual([{ token: TEST_TOKEN }]);
  });

  it('does not resume the session at the next launch', async () => {
    const { restartApp } = await signOutOffline();

    expect(getUserId(await restartApp())).toBeNull();
  });

  it('is not sent with another request', async () => {
    const { runtime, server } = await signOutOffline();

    await runtime.api.callRoute(listHolidaysRoute);

    expect(server.getRequests(listHolidaysRoute)).toEqual([{ token: null }]);
  });

  it('is not stored outside the keychain', async () => {
    const { storage } = await signOutOffline();

    expect([...storage.items].join()).not.toContain(TEST_TOKEN);
  });

  it.each([
    ['leaves the keychain once it is revoked', stubRoute(revokeSessionRoute, undefined), 0],
    ['leaves the keychain when it has expired', stubRouteError(revokeSessionRoute, 'unauthorized'), 0],
    ['stays in the keychain after a server error', stubRouteError(revokeSessionRoute, 'service_unavailable'), 1],
  ])('%s', async (_title, revocationStub, expectedItemCount) => {
    const { runtime, keychain } = await signOutOffline(revocationStub);

    await revokeSignedOutTokens(runtime);

    expect(keychain.items.size).toBe(expectedItemCount);
  });

  it('does not report its 401 to a later session', async () => {
    const { runtime } = await signOutOffline(stubRouteError(revokeSessionRoute, 'unauthorized'));
    await startSession(runtime, { user: TEST_USER, token: 'next-token' });
    const listener = vi.fn();
    runtime.api.onUnauthorized(listener);

    await revokeSignedOutTokens(runtime);

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not erase a session that starts during the revocation', async () => {
    const { runtime, restartApp } = await signOutOffline();

    await Promise.all([
      revokeSignedOutTokens(runtime),
      startSession(runtime, { user: TEST_USER, token: 'next-token' }),
    ]);

    expect((await restartApp()).api.getToken()).toBe('next-token');
  });
});
