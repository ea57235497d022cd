import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'jotai';

import { createApiClient, type ApiClient } from '../api/apiClient';
import { createConnectivity, type Connectivity } from '../api/connectivity';
import { createQueryClient } from '../api/queryClient';
import { createQueryPersistence } from '../api/queryPersistence';
import { revokeSignedOutTokens } from '../api/revokeSignedOutTokens';
import { createServerClock, type ServerClock } from '../api/serverClock';
import { createI18n } from '../i18n/createI18n';
import type { AppServices } from '../services';
import { loadCacheStorage } from '../storage/cacheStorage';
import { loadCredentialStorage, type CredentialStorage } from '../storage/credentialStorage';
import { loadVersionedStorage, type VersionedStorage } from '../storage/versionedStorage';
import { toastAtom, type Toast } from '../ui/toast/toastAtom';

/** The long-lived objects of one running app. Components reach them through `useRuntime`. */
export interface AppRuntime {
  services: AppServices;
  storage: VersionedStorage;
  credentials: CredentialStorage;
  clock: ServerClock;
  api: ApiClient;
  connectivity: Connectivity;
  queryClient: QueryClient;
  store: ReturnType<typeof createStore>;
  i18n: I18n;
  showToast: (toast: Toast) => void;
  /** Removes every query made with `createUserQueryKey` from memory and from the device. */
  removeUserQueries: () => Promise<void>;
  /** Ends the runtime's timers and subscriptions. */
  stop: () => void;
}

export async function startAppRuntime(services: AppServices): Promise<AppRuntime> {
  const [storage, cacheStorage, credentials] = await Promise.all([
    loadVersionedStorage(services.storage),
    loadCacheStorage(services.storage),
    loadCredentialStorage(services.tokenStorage),
  ]);
  const clock = createServerClock(storage);
  const api = createApiClient(services.apiUrl, clock);
  const connectivity = createConnectivity(services.network, api, storage);
  const queryClient = createQueryClient(connectivity.isOnline);
  const persistence = createQueryPersistence(queryClient, cacheStorage, services.appVersion);
  const store = createStore();
  const i18n = createI18n(storage, services.deviceLocale);

  function showToast(toast: Toast): void {
    store.set(toastAtom, toast);
  }

  const stopFunctions = [
    connectivity.start(),
    persistence.start(),
    connectivity.subscribe((isOnline) => {
      if (!isOnline) return;
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      void revokeSignedOutTokens({ clock, credentials, services });
    }),
    storage.onWriteError(() => showToast({ message: i18n.t('errors:storage_write_failed'), tone: 'error' })),
  ];

  return {
    services,
    storage,
    credentials,
    clock,
    api,
    connectivity,
    queryClient,
    store,
    i18n,
    showToast,
    removeUserQueries: persistence.removeUserQueries,
    stop() {
      for (const stopFunction of stopFunctions) stopFunction();
      queryClient.clear();
    },
  };
}
