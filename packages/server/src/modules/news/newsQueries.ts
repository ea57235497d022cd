import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';

import type { NewsCategory, NewsItem, Page } from '@phin/core';

import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { buildCursorFilter, buildPage, PAGE_SIZE } from '../../http/paging';
import type { NewsTables } from './tables';

const ITEM_COLUMNS = ['id', 'category', 'headline', 'summary', 'source', 'url', 'publishedAt', 'symbols'] as const;

export interface NewsQuery {
  category?: NewsCategory;
  symbols?: string[];
  cursor?: string;
}

function convertRow(row: Pick<Selectable<NewsTables['newsItems']>, (typeof ITEM_COLUMNS)[number]>): NewsItem {
  return { ...row, publishedAt: row.publishedAt.toISOString() };
}

/** Applies to both tables, which differ only in the name of the item's id. */
function buildPageFilter({ category, cursor }: NewsQuery, idColumn: 'id' | 'newsId'): Expression<SqlBool> {
  const categoryFilter = category ? sql`category = ${category}` : sql`TRUE`;
  return sql`${categoryFilter} AND ${buildCursorFilter(cursor, 'publishedAt', idColumn)}`;
}

/** Reads at most one page of index entries per symbol, however many items are stored. */
function buildSymbolFilter(query: NewsQuery): Expression<SqlBool> {
  return sql`id = ANY (ARRAY(
    SELECT news_id
    FROM unnest(${query.symbols}::text[]) AS requested (symbol), LATERAL (
      SELECT published_at, news_id FROM news_symbols
      WHERE symbol = requested.symbol AND ${buildPageFilter(query, 'newsId')}
      ORDER BY published_at DESC, news_id DESC
      LIMIT ${PAGE_SIZE + 1}
    ) AS symbol_page
    GROUP BY published_at, news_id
    ORDER BY published_at DESC, news_id DESC
    LIMIT ${PAGE_SIZE + 1}
  ))`;
}

export async function listNews(database: Database, query: NewsQuery): Promise<Page<NewsItem>> {
  const rows = await database
    .selectFrom('newsItems')
    .select(ITEM_COLUMNS)
    .where(query.symbols ? buildSymbolFilter(query) : buildPageFilter(query, 'id'))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows.map(convertRow), (item) => item.publishedAt);
}

export async function getNewsItem(database: Database, id: string): Promise<NewsItem> {
  const row = await database.selectFrom('newsItems').select(ITEM_COLUMNS).where('id', '=', id).executeTakeFirst();
  if (!row) throw new ApiError('not_found', `No news item has the id ${id}`);
  return convertRow(row);
}
