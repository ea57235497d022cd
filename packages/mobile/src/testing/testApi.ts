import { createApiClient, type ApiClient } from '../api/apiClient';
import { createServerClock, type ServerClock } from '../api/serverClock';
import { loadVersionedStorage, type VersionedStorage } from '../storage/versionedStorage';
import { createMemoryStorage } from './memoryStorage';
import { installStubServer, type RouteStub, type StubServer } from './routeStubs';

interface TestApi {
  api: ApiClient;
  server: StubServer;
  storage: VersionedStorage;
  clock: ServerClock;
}

/** The API client over stubbed routes, for tests without React Native. */
export async function createTestApi(stubs: readonly RouteStub[]): Promise<TestApi> {
  const server = installStubServer(stubs);
  const storage = await loadVersionedStorage(createMemoryStorage());
  const clock = createServerClock(storage);
  return { api: createApiClient('http://api.test', clock), server, storage, clock };
}
