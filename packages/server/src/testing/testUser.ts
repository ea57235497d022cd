import { randomUUID } from 'node:crypto';

import type { Locale } from '@phin/core';

import { createSession } from '../modules/accounts/sessions';
import { createTestClient, type TestClient } from './testClient';
import type { TestServer } from './testServer';

export interface TestUser extends TestClient {
  id: string;
  email: string;
  token: string;
}

/** Creates a signed-in user without the one-time code. */
export async function createTestUser(
  { app, context, clock }: TestServer,
  overrides: { alias?: string; locale?: Locale; isModerator?: boolean } = {},
): Promise<TestUser> {
  const id = randomUUID();
  const email = `${randomUUID()}@example.com`;
  await context.database
    .insertInto('users')
    .values({ id, email, alias: 'Test Investor', locale: 'vi', createdAt: new Date(clock.getTime()), ...overrides })
    .execute();
  const token = await createSession(context.database, id, clock.getTime());
  return { id, email, token, ...createTestClient(app, token) };
}
