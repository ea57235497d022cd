import AsyncStorage from '@react-native-async-storage/async-storage';

import { keychainTokenStorage } from './keychainTokenStorage';

const mockKeychain = new Map<string, { password: string }>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: ({ service }: { service: string }) => mockKeychain.get(service) ?? false,
  setGenericPassword: (_username: string, password: string, { service }: { service: string }) =>
    mockKeychain.set(service, { password }),
  resetGenericPassword: ({ service }: { service: string }) => mockKeychain.delete(service),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);

beforeEach(async () => {
  await keychainTokenStorage.setToken('token-1');
});

describe('keychainTokenStorage', () => {
  it('returns the stored token', async () => {
    expect(await keychainTokenStorage.getToken()).toBe('token-1');
  });

  it('returns null after clearToken', async () => {
    await keychainTokenStorage.clearToken();

    expect(await keychainTokenStorage.getToken()).toBeNull();
  });

  it('erases the token of a previous installation', async () => {
    await AsyncStorage.clear();

    expect(await keychainTokenStorage.getToken()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });
});
