import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { MarketDataProvider } from './features/market/MarketDataProvider';
import type { AppRuntime } from './runtime';
import { RuntimeContext } from './runtime/runtimeContext';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** iOS reports `inactive` under a system dialog, while the app is still visible. */
function updateForegroundState(appState: AppStateStatus): void {
  focusManager.setFocused(appState !== 'background');
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  useEffect(() => {
    // Android can destroy the activity and keep the JavaScript runtime. The app then remounts after it became active.
    updateForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateForegroundState);
    return () => subscription.remove();
  }, []);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider>
                  <MarketDataProvider>{children}</MarketDataProvider>
                </ThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
