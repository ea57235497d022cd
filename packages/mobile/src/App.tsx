import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { AppProviders } from './AppProviders';
import { restoreSession } from './features/account/restoreSession';
import { FeatureHosts } from './navigation/FeatureHosts';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { startAppRuntime, type AppRuntime } from './runtime/appRuntime';
import type { AppServices } from './services';
import { CrashScreen } from './ui/states/CrashScreen';

interface AppProps {
  services: AppServices;
}

async function launchRuntime(services: AppServices): Promise<AppRuntime> {
  const runtime = await startAppRuntime(services);
  await restoreSession(runtime);
  return runtime;
}

/** Renders nothing behind the splash screen until the device's storage and the session are loaded. */
function AppContent({ services }: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    launchRuntime(services).then(setRuntime, showBoundary);
  }, [services, showBoundary]);
  useEffect(() => runtime?.stop, [runtime]);

  if (!runtime) return null;
  return (
    <AppProviders runtime={runtime}>
      <NavigationRoot onReady={services.hideSplashScreen}>
        <RootNavigator />
        <FeatureHosts />
      </NavigationRoot>
    </AppProviders>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen locale={services.deviceLocale} onRestart={resetErrorBoundary} />
      )}
      onError={() => services.hideSplashScreen()}
    >
      <AppContent services={services} />
    </ErrorBoundary>
  );
}
