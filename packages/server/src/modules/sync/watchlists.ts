import { sql } from 'kysely';

import { MAX_WATCHLIST_COUNT, sortWatchlists, type Watchlist } from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';
import { convertToVersionColumns, convertToVersionFields, planMerge } from './versioning';

type StoredWatchlist = Watchlist & { userId: string };

/** Returns the user's lists in display order, and the tombstones whose id is in `tombstoneIds`. */
export async function listWatchlists(
  database: Database,
  userId: string,
  tombstoneIds: readonly string[] = [],
): Promise<StoredWatchlist[]> {
  const rows = await database
    .selectFrom('watchlists')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<boolean>`(deleted_at IS NULL OR id = ANY(${tombstoneIds}))`)
    .execute();
  return sortWatchlists(rows.map((row) => ({ ...row, ...convertToVersionFields(row) })));
}

/** Applies every winning list of `watchlists`, or none when the result would exceed `MAX_WATCHLIST_COUNT`. */
export function mergeWatchlists(
  { clock, database }: Pick<ServerContext, 'clock' | 'database'>,
  userId: string,
  watchlists: readonly Watchlist[],
): Promise<StoredWatchlist[]> {
  const ids = watchlists.map(({ id }) => id);
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const storedWatchlists = await listWatchlists(transaction, userId, ids);
    const { acceptedRecords, activeCount } = planMerge(storedWatchlists, watchlists);
    if (acceptedRecords.length === 0) return storedWatchlists;
    if (activeCount > MAX_WATCHLIST_COUNT) {
      throw new ApiError(
        'watchlist_limit',
        `watchlists would total ${activeCount}; the limit is ${MAX_WATCHLIST_COUNT}`,
      );
    }

    const time = clock.getTime();
    await transaction
      .insertInto('watchlists')
      .values(
        acceptedRecords.map((watchlist) => ({ ...watchlist, ...convertToVersionColumns(watchlist, time), userId })),
      )
      .onConflict((conflict) =>
        conflict.columns(['userId', 'id']).doUpdateSet((builder) => ({
          name: builder.ref('excluded.name'),
          order: builder.ref('excluded.order'),
          symbols: builder.ref('excluded.symbols'),
          updatedAt: builder.ref('excluded.updatedAt'),
          deletedAt: builder.ref('excluded.deletedAt'),
        })),
      )
      .execute();
    return listWatchlists(transaction, userId, ids);
  });
}

/** Returns every symbol in any user's list. It reads the whole table, so it is for background work only. */
export async function listWatchedSymbols(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('watchlists')
    .select(sql<string>`unnest(symbols)`.as('symbol'))
    .distinct()
    .where('deletedAt', 'is', null)
    .execute();
  return rows.map(({ symbol }) => symbol);
}
