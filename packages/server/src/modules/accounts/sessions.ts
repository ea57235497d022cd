import { createHash, randomBytes } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Locale } from '@phin/core';

import type { Database } from '../../database/connection';

const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
const LAST_USED_PRECISION_MS = millisecondsInHour;

export interface SessionUser {
  id: string;
  locale: Locale;
  isModerator: boolean;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(database: Database, userId: string, time: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: new Date(time) })
    .execute();
  return token;
}

/** Returns the user of `token` and extends the session, or null when the token is unknown or expired. */
export async function findSessionUser(database: Database, token: string, time: number): Promise<SessionUser | null> {
  const tokenHash = hashToken(token);
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.locale', 'users.isModerator', 'sessions.lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', new Date(time - SESSION_IDLE_TIMEOUT_MS))
    .executeTakeFirst();
  if (row === undefined) return null;

  const { lastUsedAt, ...user } = row;
  if (time - lastUsedAt.getTime() > LAST_USED_PRECISION_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: new Date(time) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return user;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteExpiredSessions(database: Database, time: number): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', new Date(time - SESSION_IDLE_TIMEOUT_MS))
    .execute();
}
