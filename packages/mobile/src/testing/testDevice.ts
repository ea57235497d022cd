import { setImmediate } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

import { restoreSession } from '../features/account/restoreSession';
import { startSession, type Session } from '../features/account/sessionLifecycle';
import { startAppRuntime, type AppRuntime } from '../runtime/appRuntime';
import { createEmitter, type Emitter } from '../runtime/emitter';
import type { AppServices, TokenStorage } from '../services';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { TEST_TOKEN, TEST_USER } from './testUser';

export const TEST_SESSION: Session = { token: TEST_TOKEN, user: TEST_USER };

/** A phone for Vitest: it runs the app without screens. */
export interface TestDevice {
  runtime: AppRuntime;
  storage: MemoryStorage;
  keychain: MemoryStorage;
  network: Emitter<boolean>;
  /** Replaces `runtime` with one that knows only what `storage` and `keychain` hold. */
  restartApp: () => Promise<AppRuntime>;
}

/** Starts the app signed in with `session`, or as a guest when it is null. */
export async function createTestDevice(
  session: Session | null = TEST_SESSION,
  apiUrl = 'http://api.test',
): Promise<TestDevice> {
  const storage = createMemoryStorage();
  const keychain = createMemoryStorage();
  const network = createEmitter<boolean>();
  const tokenStorage: TokenStorage = {
    getToken: () => keychain.getItem('token'),
    setToken: (token) => keychain.setItem('token', token),
    clearToken: () => keychain.removeMany(['token']),
  };
  const services: Partial<AppServices> = {
    apiUrl,
    appVersion: '1.0.0',
    deviceLocale: 'en',
    storage,
    tokenStorage,
    network,
  };

  async function launchApp(): Promise<AppRuntime> {
    // Only screens use the other services.
    const runtime = await startAppRuntime(services as AppServices);
    await restoreSession(runtime);
    return runtime;
  }

  const device: TestDevice = {
    runtime: await launchApp(),
    storage,
    keychain,
    network,
    async restartApp() {
      // Completes the storage writes in progress.
      await setImmediate();
      device.runtime.stop();
      device.runtime = await launchApp();
      return device.runtime;
    },
  };
  onTestFinished(() => device.runtime.stop());
  if (session) await startSession(device.runtime, session);
  return device;
}
