import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { sql } from 'kysely';

import { SIGN_IN_CODE_RESEND_SECONDS, type ErrorCode } from '@phin/core';

import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';

interface CodeRequester {
  emailHash: string;
  ipAddressHash: string;
}

interface CodeRateLimit {
  column: keyof CodeRequester;
  scopeName: string;
  windowMs: number;
  maxCount: number;
  errorCode: ErrorCode;
}

const RATE_LIMITS: CodeRateLimit[] = [
  { column: 'emailHash', scopeName: 'email', windowMs: millisecondsInHour, maxCount: 6, errorCode: 'rate_limited' },
  // Mobile carriers put many subscribers behind one address.
  {
    column: 'ipAddressHash',
    scopeName: 'IP address',
    windowMs: millisecondsInHour,
    maxCount: 200,
    errorCode: 'rate_limited',
  },
  {
    column: 'emailHash',
    scopeName: 'email',
    windowMs: SIGN_IN_CODE_RESEND_SECONDS * millisecondsInSecond,
    maxCount: 1,
    errorCode: 'code_resend_too_soon',
  },
];

/** Inserts a `signInCodes` row without a code and returns its id, or throws when that would exceed a rate limit. */
export function reserveCodeRequest(database: Database, requester: CodeRequester, time: number): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    for (const lockKey of [requester.emailHash, requester.ipAddressHash]) {
      await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`.execute(transaction);
    }
    for (const { column, scopeName, windowMs, maxCount, errorCode } of RATE_LIMITS) {
      const { requestCount } = await transaction
        .selectFrom('signInCodes')
        .select(({ fn }) => fn.countAll<number>().as('requestCount'))
        .where(column, '=', requester[column])
        .where('requestedAt', '>', new Date(time - windowMs))
        .executeTakeFirstOrThrow();
      if (requestCount >= maxCount) {
        const windowSeconds = windowMs / millisecondsInSecond;
        throw new ApiError(errorCode, `Codes are limited to ${maxCount} per ${scopeName} in ${windowSeconds} seconds`);
      }
    }
    const { id } = await transaction
      .insertInto('signInCodes')
      .values({ ...requester, requestedAt: new Date(time) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

/** Deletes the rows that no rate limit counts any more. */
export async function deleteExpiredCodeRequests(database: Database, time: number): Promise<void> {
  const retentionMs = Math.max(...RATE_LIMITS.map(({ windowMs }) => windowMs));
  await database
    .deleteFrom('signInCodes')
    .where('requestedAt', '<=', new Date(time - retentionMs))
    .execute();
}
