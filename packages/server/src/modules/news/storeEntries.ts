import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql, type Selectable, type SqlBool } from 'kysely';

import { getVietnamDate } from '@phin/core';

import type { NewsEntry, NewsFeed } from '../../adapters/news/newsFeed';
import type { Database } from '../../database/connection';
import { insertNewsItems, reviseNewsItems, type NewNewsItem, type NewsRevision } from './newsWrites';
import type { NewsTables } from './tables';

type StoredItem = Selectable<NewsTables['newsItems']>;

export interface TaggedEntry extends NewsEntry {
  symbols: string[];
}

export interface PollResult extends Pick<NewsFeed, 'source' | 'category'> {
  entries: readonly TaggedEntry[];
  time: number;
}

function hashFields(...fields: string[]): string {
  return createHash('sha256').update(JSON.stringify(fields)).digest('base64url');
}

function buildItem({ guid, ...entry }: TaggedEntry, { source, category, time }: PollResult): NewNewsItem {
  // A date in the future would keep the item at the top of the list until then.
  const publishedAt = Math.min(entry.publishedAt ?? time, time);
  return {
    ...entry,
    source,
    category,
    publishedAt: new Date(publishedAt),
    guidHash: guid === null ? null : hashFields(source, guid),
    contentHash: hashFields(source, getVietnamDate(publishedAt), entry.headline, entry.summary),
  };
}

function pickRevision({ headline, summary, url, symbols }: NewsRevision): NewsRevision {
  return { headline, summary, url, symbols };
}

function planWrites(
  items: readonly NewNewsItem[],
  storedItems: readonly StoredItem[],
): { newItems: NewNewsItem[]; revisionsById: Map<string, NewsRevision> } {
  const itemsByUrl = new Map(storedItems.map((item) => [item.url, item]));
  const itemsByGuidHash = new Map(storedItems.map((item) => [item.guidHash, item]));
  const matchedIds = new Set<string>();
  const newItems: NewNewsItem[] = [];
  const revisionsById = new Map<string, NewsRevision>();

  for (const item of items) {
    const storedItem = itemsByUrl.get(item.url) ?? (item.guidHash ? itemsByGuidHash.get(item.guidHash) : undefined);
    if (!storedItem) newItems.push(item);
    // When a feed lists one article twice, its first entry counts.
    if (!storedItem || matchedIds.has(storedItem.id)) continue;
    matchedIds.add(storedItem.id);
    itemsByUrl.set(item.url, storedItem);
    const isSameFeed = storedItem.source === item.source && storedItem.category === item.category;
    const revision = pickRevision(item);
    if (isSameFeed && !isDeepStrictEqual(revision, pickRevision(storedItem))) {
      revisionsById.set(storedItem.id, revision);
    }
  }
  return { newItems, revisionsById };
}

/** Stores the new entries of one poll. A known entry takes its own feed's corrections, and keeps its id and time. */
export async function storeEntries(database: Database, poll: PollResult): Promise<void> {
  const items = poll.entries.map((entry) => buildItem(entry, poll));
  const urls = items.map((item) => item.url);
  const guidHashes = items.map((item) => item.guidHash);

  await database.transaction().execute(async (transaction) => {
    // Two feeds that list the same articles in different orders would otherwise deadlock.
    await sql`SELECT pg_advisory_xact_lock(hashtext('phin_news'))`.execute(transaction);
    const storedItems = await transaction
      .selectFrom('newsItems')
      .selectAll()
      .where(sql<SqlBool>`url = ANY (${urls}) OR guid_hash = ANY (${guidHashes})`)
      .execute();
    const { newItems, revisionsById } = planWrites(items, storedItems);
    await reviseNewsItems(transaction, revisionsById);
    await insertNewsItems(transaction, newItems);
  });
}
