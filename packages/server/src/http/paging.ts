import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';

import { idSchema, timestampSchema, type Page } from '@phin/core';

import { ApiError } from './ApiError';

export const PAGE_SIZE = 30;

/** The sort key of a page's last row. `time` must be stored with millisecond precision, and `id` is a UUID. */
interface PageCursor {
  time: Date;
  id: string;
}

const cursorSchema = z.tuple([timestampSchema, idSchema]);

export function parseCursor(cursor: string | undefined): PageCursor | null {
  if (!cursor) return null;
  const result = cursorSchema.safeParse(cursor.split('_'));
  if (!result.success) throw new ApiError('invalid_request', 'cursor must be the nextCursor of an earlier page');
  return { time: new Date(result.data[0]), id: result.data[1] };
}

/** Selects the rows after `cursor` in a list that is sorted by `timeColumn` and then `idColumn`, both descending. */
export function buildCursorFilter(
  cursor: string | undefined,
  timeColumn: string,
  idColumn: string,
): Expression<SqlBool> {
  const lastRow = parseCursor(cursor);
  if (lastRow === null) return sql`TRUE`;
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${lastRow.time}, ${lastRow.id})`;
}

/** Builds a page from a query limited to `PAGE_SIZE + 1` rows. The extra row only shows that another page exists. */
export function buildPage<Item extends { id: string }>(rows: Item[], getTimestamp: (item: Item) => string): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > PAGE_SIZE;
  return { items, nextCursor: hasNextPage ? `${getTimestamp(lastItem)}_${lastItem.id}` : null };
}
