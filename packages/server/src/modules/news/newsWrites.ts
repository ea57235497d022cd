import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection';
import type { NewsTables } from './tables';

export type NewNewsItem = Insertable<NewsTables['newsItems']>;

/** The fields that can change after an item is stored. */
export type NewsRevision = Pick<NewNewsItem, 'headline' | 'summary' | 'url' | 'symbols'>;

async function insertSymbolRows(transaction: Database, ids: readonly string[]): Promise<void> {
  await sql`
    INSERT INTO news_symbols (news_id, symbol, category, published_at)
    SELECT id, unnest(symbols), category, published_at FROM news_items WHERE id = ANY (${ids})
  `.execute(transaction);
}

/** Skips an item that repeats a stored or an earlier one. Returns the ids of the others. */
export async function insertNewsItems(transaction: Database, items: readonly NewNewsItem[]): Promise<string[]> {
  if (items.length === 0) return [];
  const rows = await transaction
    .insertInto('newsItems')
    .values(items)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const ids = rows.map((row) => row.id);
  await insertSymbolRows(transaction, ids);
  return ids;
}

export async function reviseNewsItems(
  transaction: Database,
  revisionsById: ReadonlyMap<string, NewsRevision>,
): Promise<void> {
  if (revisionsById.size === 0) return;
  const ids = [...revisionsById.keys()];
  const rows = Array.from(revisionsById, ([id, revision]) => ({ id, ...revision }));
  await sql`
    UPDATE news_items
    SET headline = revision.headline, summary = revision.summary, url = revision.url, symbols = revision.symbols
    FROM json_populate_recordset(NULL::news_items, ${JSON.stringify(rows)}) AS revision
    WHERE news_items.id = revision.id
  `.execute(transaction);
  await transaction.deleteFrom('newsSymbols').where('newsId', 'in', ids).execute();
  await insertSymbolRows(transaction, ids);
}
