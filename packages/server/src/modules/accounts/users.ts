import { randomInt } from 'node:crypto';
import { sql, type Selectable } from 'kysely';

import { INITIAL_CHART_DEFAULTS, type AccountPreferences, type Locale, type User } from '@phin/core';

import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import type { AccountTables } from './tables';

/** Coffee varieties, which read the same in both languages. */
const ALIAS_PREFIXES = ['Arabica', 'Bourbon', 'Catimor', 'Culi', 'Liberica', 'Moka', 'Robusta', 'Typica'];

function generateAlias(): string {
  return [ALIAS_PREFIXES[randomInt(ALIAS_PREFIXES.length)], randomInt(1_000, 10_000)].join(' ');
}

/** Throws `unauthorized` for an account that was deleted after its request was authenticated. */
function convertToUser(row: Selectable<AccountTables['users']> | undefined): User {
  if (!row?.email || !row.alias) throw new ApiError('unauthorized', 'The account has been deleted');
  return {
    id: row.id,
    email: row.email,
    alias: row.alias,
    locale: row.locale,
    chartDefaults: row.chartDefaults ?? INITIAL_CHART_DEFAULTS,
    isModerator: row.isModerator,
    isAlertEmailEnabled: row.isAlertEmailEnabled,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUser(database: Database, userId: string): Promise<User> {
  return convertToUser(await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst());
}

/**
 * Serializes the transaction with the user's other writes and with account deletion, so that no personal data is
 * written after the deletion. Take this lock before any other.
 */
export async function lockActiveUser(transaction: Database, userId: string): Promise<User> {
  return convertToUser(
    await transaction.selectFrom('users').selectAll().where('id', '=', userId).forNoKeyUpdate().executeTakeFirst(),
  );
}

/** `email` is the output of `emailSchema`, here and in the functions below. */
export async function findUserByEmail(database: Database, email: string): Promise<User | null> {
  const row = await database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  return row ? convertToUser(row) : null;
}

/** Returns the account of `email`, creating it if needed. `deviceLocale` applies unless the user has selected one. */
export async function upsertUser(
  database: Database,
  email: string,
  deviceLocale: Locale | undefined,
  time: number,
): Promise<User> {
  const row = await database
    .insertInto('users')
    .values({ email, alias: generateAlias(), locale: deviceLocale ?? 'vi', createdAt: new Date(time) })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .where('email', 'is not', null)
        .doUpdateSet({
          locale: sql`CASE WHEN users.is_locale_selected THEN users.locale ELSE coalesce(${deviceLocale}, users.locale) END`,
        }),
    )
    .returningAll()
    .executeTakeFirst();
  return convertToUser(row);
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Partial<AccountPreferences>,
): Promise<User> {
  if (Object.keys(changes).length === 0) return getUser(database, userId);
  const row = await database
    .updateTable('users')
    .set({ ...changes, ...(changes.locale && { isLocaleSelected: true }) })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  return convertToUser(row);
}

/** Returns false when `email` has no account. */
export async function setModerator(database: Database, email: string, isModerator = true): Promise<boolean> {
  const result = await database.updateTable('users').set({ isModerator }).where('email', '=', email).executeTakeFirst();
  return result.numUpdatedRows > 0n;
}
