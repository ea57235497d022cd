import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { version } from '@phin/mobile/package.json';
import type { AppServices, NetworkMonitor } from '@phin/mobile/src/services';

import { BrowserWebView } from './BrowserWebView';

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), controller);
    addEventListener('offline', () => listener(false), controller);
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createBrowserServices(): Omit<AppServices, 'billing' | 'push'> {
  const keychain = createAsyncStorage('keychain');
  return {
    apiUrl: `${location.origin}/api`,
    appVersion: version,
    deviceLocale: navigator.language.startsWith('en') ? 'en' : 'vi',
    storage: createAsyncStorage('phin'),
    tokenStorage: {
      getToken: () => keychain.getItem('token'),
      setToken: (token) => keychain.setItem('token', token),
      clearToken: () => keychain.removeItem('token'),
    },
    network: browserNetwork,
    haptics: { trigger: () => undefined },
    WebView: BrowserWebView,
    hideSplashScreen: () => undefined,
    setNativeColorScheme: () => undefined,
  };
}
