import { createHmac, randomInt } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Locale,
  type User,
} from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { buildCodeMessage } from './codeMessage';
import { reserveCodeRequest } from './codeRateLimits';
import { createSession } from './sessions';
import { findUserByEmail, upsertUser } from './users';

type SignInContext = Pick<ServerContext, 'authSecret' | 'clock' | 'database' | 'logger' | 'mailer'>;

/** Keyed, because a plain hash of a code or an IP address can be reversed by enumeration. */
function hashValue(authSecret: string, value: string): string {
  return createHmac('sha256', authSecret).update(value).digest('base64url');
}

function hashCode(authSecret: string, email: string, code: string): string {
  return hashValue(authSecret, `${email} ${code}`);
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/**
 * Emails a code that replaces the previous one. The message is sent within the request, because a job would store the
 * code and hide a failure. A failed delivery counts toward no limit and leaves the previous code valid.
 */
export async function sendSignInCode(
  { authSecret, clock, database, logger, mailer }: SignInContext,
  { email, ipAddress, locale }: { email: string; ipAddress: string; locale?: Locale },
): Promise<void> {
  const requester = { emailHash: hashValue(authSecret, email), ipAddressHash: hashValue(authSecret, ipAddress) };
  const requestId = await reserveCodeRequest(database, requester, clock.getTime());
  const messageLocale = locale ?? (await findUserByEmail(database, email))?.locale ?? 'vi';
  const code = generateCode();
  try {
    await mailer.sendMail(buildCodeMessage(email, code, messageLocale));
  } catch (error) {
    logger.error({ err: error }, 'Sign-in code delivery failed');
    await database.deleteFrom('signInCodes').where('id', '=', requestId).execute();
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message');
  }
  await database
    .updateTable('signInCodes')
    .set({ codeHash: hashCode(authSecret, email, code) })
    .where('id', '=', requestId)
    .execute();
}

/** Counts the attempt and compares the hash in one statement, so concurrent attempts cannot share a code or a count. */
async function consumeCode(database: Database, emailHash: string, codeHash: string, time: number): Promise<boolean> {
  const latestCodeId = database
    .selectFrom('signInCodes')
    .select('id')
    .where('emailHash', '=', emailHash)
    .where('codeHash', 'is not', null)
    .orderBy('requestedAt', 'desc')
    .limit(1);
  const row = await database
    .updateTable('signInCodes')
    .set((builder) => ({
      attemptCount: builder('attemptCount', '+', 1),
      isUsed: sql<boolean>`code_hash = ${codeHash}`,
    }))
    .where('id', '=', latestCodeId)
    .where('isUsed', '=', false)
    .where('attemptCount', '<', MAX_SIGN_IN_CODE_ATTEMPTS)
    .where('requestedAt', '>', new Date(time - SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute))
    .returning('isUsed')
    .executeTakeFirst();
  return row?.isUsed ?? false;
}

/** Starts a session, and creates the account if `email` has none. */
export async function verifySignInCode(
  { authSecret, clock, database }: SignInContext,
  { email, code, locale }: { email: string; code: string; locale?: Locale },
): Promise<{ token: string; user: User }> {
  const time = clock.getTime();
  const emailHash = hashValue(authSecret, email);
  const session = await database.transaction().execute(async (transaction) => {
    // Throwing here would roll back the attempt count.
    if (!(await consumeCode(transaction, emailHash, hashCode(authSecret, email, code), time))) return null;
    const user = await upsertUser(transaction, email, locale, time);
    return { token: await createSession(transaction, user.id, time), user };
  });
  if (session === null) throw new ApiError('invalid_code', 'code is incorrect, expired or already used');
  return session;
}

export async function deleteSignInCodes(database: Database, authSecret: string, email: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('emailHash', '=', hashValue(authSecret, email)).execute();
}
