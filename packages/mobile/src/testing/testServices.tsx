import { View } from 'react-native';

import type { AppServices, TokenStorage } from '../services';
import { createMemoryStorage } from './memoryStorage';

function createMemoryTokenStorage(): TokenStorage {
  const storage = createMemoryStorage();
  return {
    getToken: () => storage.getItem('token'),
    setToken: (token) => storage.setItem('token', token),
    clearToken: () => storage.removeMany(['token']),
  };
}

/** An English phone with empty storage, a store without products and notifications allowed. */
export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    apiUrl: 'http://api.test',
    appVersion: '1.0.0',
    deviceLocale: 'en',
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    network: { subscribe: () => jest.fn() },
    haptics: { trigger: jest.fn() },
    billing: {
      listProducts: jest.fn().mockResolvedValue([]),
      purchase: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      restore: jest.fn().mockResolvedValue([]),
      manageSubscription: jest.fn().mockResolvedValue(undefined),
      onEntitlementChange: () => jest.fn(),
    },
    push: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      request: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
      showAlert: jest.fn().mockResolvedValue(undefined),
      onAlert: () => jest.fn(),
    },
    WebView: (props) => <View testID="web-view" {...props} />,
    hideSplashScreen: jest.fn(),
    setNativeColorScheme: jest.fn(),
    ...overrides,
  };
}
