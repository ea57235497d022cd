import { requestCodeRoute, verifyCodeRoute, type User } from '@phin/core';

import { createTestClient, type TestClient } from './testClient';
import type { TestServer } from './testServer';

/** Returns the code that the server emailed. */
export async function requestTestCode({ guest, sentMessages }: TestServer, email: string): Promise<string> {
  await guest.callRoute(requestCodeRoute, { body: { email } });
  const code = sentMessages.at(-1)?.text.match(/^\d{6}$/m)?.[0];
  if (code === undefined) throw new Error('The last message in sentMessages contains no code');
  return code;
}

/** Signs in through the public routes. */
export async function signInWithCode(
  server: TestServer,
  email: string,
): Promise<TestClient & { code: string; token: string; user: User }> {
  const code = await requestTestCode(server, email);
  const { token, user } = await server.guest.callRoute(verifyCodeRoute, { body: { email, code } });
  return { ...createTestClient(server.app, token), code, token, user };
}
