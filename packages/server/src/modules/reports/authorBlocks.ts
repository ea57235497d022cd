import type { BlockedAuthor } from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';

export async function listBlockedAuthors(database: Database, userId: string): Promise<BlockedAuthor[]> {
  return database
    .selectFrom('authorBlocks')
    .innerJoin('users', 'users.id', 'authorBlocks.authorId')
    .select(['users.id', 'users.alias'])
    .where('authorBlocks.userId', '=', userId)
    .orderBy('authorBlocks.createdAt', 'desc')
    .execute();
}

export async function blockAuthor(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  userId: string,
  authorId: string,
): Promise<void> {
  if (authorId === userId) throw new ApiError('invalid_request', 'id must not be the id of the requesting user');
  await database
    .selectFrom('reports')
    .select('id')
    .where('authorId', '=', authorId)
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No author has the id ${authorId}`));
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    await transaction
      .insertInto('authorBlocks')
      .values({ userId, authorId, createdAt: new Date(clock.getTime()) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unblockAuthor(database: Database, userId: string, authorId: string): Promise<void> {
  await database.deleteFrom('authorBlocks').where('userId', '=', userId).where('authorId', '=', authorId).execute();
}
