import { z } from 'zod';

import type { TokenStorage } from '../services';

const credentialsSchema = z.object({
  /** The user is stored outside the keychain, and either write can fail alone. `userId` detects such a mismatch. */
  session: z.object({ userId: z.string(), token: z.string() }).nullable(),
  /** The tokens of ended sessions that the server has not revoked yet. They are used for nothing else. */
  signedOutTokens: z.array(z.string()),
});
type Credentials = z.infer<typeof credentialsSchema>;

const EMPTY_CREDENTIALS: Credentials = { session: null, signedOutTokens: [] };

/** Every token of the app, as one keychain item. */
export interface CredentialStorage {
  /** False when the keychain was unreadable at launch, as it is before the phone's first unlock. */
  isLoaded: boolean;
  get: () => Credentials;
  /** Takes effect in memory at once. Resolves to false when the keychain rejected the write. */
  update: (changes: Partial<Credentials>) => Promise<boolean>;
}

async function readCredentials(keychain: TokenStorage): Promise<Credentials> {
  const text = await keychain.getToken();
  return text === null ? EMPTY_CREDENTIALS : credentialsSchema.parse(JSON.parse(text));
}

async function writeCredentials(keychain: TokenStorage, credentials: Credentials): Promise<boolean> {
  const isEmpty = credentials.session === null && credentials.signedOutTokens.length === 0;
  try {
    await (isEmpty ? keychain.clearToken() : keychain.setToken(JSON.stringify(credentials)));
    return true;
  } catch {
    return false;
  }
}

export async function loadCredentialStorage(keychain: TokenStorage): Promise<CredentialStorage> {
  const storedCredentials = await readCredentials(keychain).catch(() => null);
  let credentials = storedCredentials ?? EMPTY_CREDENTIALS;
  let lastWrite = Promise.resolve(true);

  return {
    isLoaded: storedCredentials !== null,
    get: () => credentials,
    update(changes) {
      credentials = { ...credentials, ...changes };
      lastWrite = lastWrite.then(() => writeCredentials(keychain, credentials));
      return lastWrite;
    },
  };
}
