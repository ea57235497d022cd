import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import type { User } from '@phin/core';

import { AppProviders } from '../AppProviders';
import { restoreSession } from '../features/account/restoreSession';
import { startSession } from '../features/account/sessionLifecycle';
import type { StackParamList, TabParamList } from '../navigation';
import { FeatureHosts } from '../navigation/FeatureHosts';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { createEmitter } from '../runtime';
import { startAppRuntime, type AppRuntime } from '../runtime/appRuntime';
import type { AppServices } from '../services';
import { stubMarket, TEST_TIME } from './marketFixtures';
import { installStubServer, type RouteStub, type StubServer } from './routeStubs';
import { createTestServices } from './testServices';
import { TEST_TOKEN } from './testUser';

type ParamList = StackParamList & TabParamList;

export interface RenderOptions {
  /** Added to `stubMarket()`. */
  stubs?: readonly RouteStub[];
  services?: Partial<AppServices>;
  /** Signs this user in with `TEST_TOKEN`. */
  user?: User;
  /** The server's time. Defaults to `TEST_TIME`. */
  time?: string;
  /** Runs after the session is restored and before the first render. */
  prepareRuntime?: (runtime: AppRuntime) => unknown;
}

export interface RenderResult {
  runtime: AppRuntime;
  services: AppServices;
  server: StubServer;
  getCurrentRoute: () => { name: string; params?: object };
  /** Switches both the phone's connection and the server's reachability. */
  setOnline: (isOnline: boolean) => Promise<void>;
}

const STACK_ROUTES: Record<keyof StackParamList, null> = {
  Tabs: null,
  Search: null,
  AssetProfile: null,
  Chart: null,
  NewsDetail: null,
  NewsSource: null,
  SignIn: null,
  Settings: null,
  ChartDefaults: null,
  DeleteAccount: null,
  Alerts: null,
  Wallet: null,
  QuickScan: null,
  NewCouncil: null,
  CouncilSession: null,
  Report: null,
  PublishReport: null,
  BlockedAuthors: null,
};

const Stack = createNativeStackNavigator();
const runtimes: AppRuntime[] = [];

afterEach(() => {
  for (const runtime of runtimes.splice(0)) runtime.stop();
});

function BlankScreen(): null {
  return null;
}

async function startTestRuntime(services: AppServices, options: RenderOptions): Promise<AppRuntime> {
  const runtime = await startAppRuntime(services);
  runtimes.push(runtime);
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({ queries: { ...queries, retry: false }, mutations });
  runtime.clock.synchronize(Date.parse(options.time ?? TEST_TIME), Date.now());
  await restoreSession(runtime);
  if (options.user) await startSession(runtime, { user: options.user, token: TEST_TOKEN });
  await options.prepareRuntime?.(runtime);
  return runtime;
}

/**
 * Renders one screen with the app's providers and feature hosts, and waits for the market data.
 * Every other route is blank, so a test of navigation asserts on `getCurrentRoute()`.
 */
export async function renderScreen<Name extends keyof ParamList>(
  name: Name,
  component: (props: never) => unknown,
  options: RenderOptions & { params?: ParamList[Name] } = {},
): Promise<RenderResult> {
  const server = installStubServer([...stubMarket(), ...(options.stubs ?? [])]);
  const network = createEmitter<boolean>();
  const services = createTestServices({ ...options.services, network });
  const runtime = await startTestRuntime(services, options);
  const routes = [{ name: 'Tabs' }, { name, params: options.params }];
  let currentRoute: ReturnType<RenderResult['getCurrentRoute']> = { name, params: options.params };

  render(
    <AppProviders runtime={runtime}>
      <NavigationRoot
        initialState={{ routes }}
        onStateChange={(state) => (currentRoute = state?.routes.at(-1) ?? currentRoute)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries({ ...STACK_ROUTES, [name]: component as ComponentType }).map(
            ([routeName, routeComponent]: [string, ComponentType | null]) => (
              <Stack.Screen key={routeName} name={routeName} component={routeComponent ?? BlankScreen} />
            ),
          )}
        </Stack.Navigator>
        <FeatureHosts />
      </NavigationRoot>
    </AppProviders>,
  );
  await waitFor(() => expect(runtime.queryClient.isFetching({ queryKey: ['quotes'] })).toBe(0));
  // React Query notifies components in a later task.
  await act(() => new Promise<void>((resolve) => notifyManager.schedule(resolve)));

  return {
    runtime,
    services,
    server,
    getCurrentRoute: () => ({ name: currentRoute.name, params: currentRoute.params }),
    async setOnline(isOnline) {
      server.isReachable = isOnline;
      act(() => network.emit(isOnline));
      await waitFor(() => expect(runtime.connectivity.isOnline()).toBe(isOnline));
    },
  };
}

/** Renders `element` as the content of a screen. */
export function renderComponent(element: ReactElement, options?: RenderOptions): Promise<RenderResult> {
  return renderScreen('Today', () => element, options);
}
