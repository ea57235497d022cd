import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { TokenStorage } from '../services';

const KEYCHAIN_SERVICE = 'vn.phin.app.session';

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so this key marks a token of this installation. */
const INSTALLATION_KEY = 'platform/hasStoredToken';

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

async function getToken(): Promise<string | null> {
  if ((await AsyncStorage.getItem(INSTALLATION_KEY)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

async function setToken(token: string): Promise<void> {
  await setGenericPassword('token', token, {
    service: KEYCHAIN_SERVICE,
    // Keeps the token out of a backup that is restored on another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
}

export const keychainTokenStorage: TokenStorage = { getToken, setToken, clearToken };
