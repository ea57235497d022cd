import { parseFeed, type AtomFeed, type RssFeed } from 'feedsmith';

const MAX_ENTRY_COUNT = 1_000;
/** A "<" that starts no tag, as in "P/E < 10". Left unescaped in one entry, it fails the whole document. */
const BARE_BRACKET_PATTERN = /<(?![\p{L}_/!?])/gu;

/** The fields that RSS and Atom share, as the feed wrote them. */
export interface RawEntry {
  guid?: string;
  title?: string;
  description?: string;
  link?: string;
  date?: string;
}

function readRssItem({ guid, title, description, content, link, pubDate, dc, atom }: RssFeed.Item<string>): RawEntry {
  const isGuidLink = guid?.isPermaLink !== false && /^https?:/i.test(guid?.value ?? '');
  return {
    guid: guid?.value,
    title,
    description: description ?? content?.encoded,
    link: link ?? (isGuidLink ? guid?.value : undefined),
    date: pubDate ?? dc?.dates?.[0] ?? atom?.updated,
  };
}

function readAtomEntry({ id, title, summary, content, links, published, updated }: AtomFeed.Entry<string>): RawEntry {
  return {
    guid: id,
    title: title?.value,
    description: summary?.value ?? content?.value,
    link: links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    date: published ?? updated,
  };
}

/** Returns the first entries of an RSS or Atom document, and throws for any other text. */
export function parseRawEntries(document: string): RawEntry[] {
  const { format, feed } = parseFeed(document.replace(BARE_BRACKET_PATTERN, '&lt;'), { maxItems: MAX_ENTRY_COUNT });
  if (format === 'json') throw new Error('The feed must be RSS or Atom, received JSON');
  return format === 'atom' ? (feed.entries ?? []).map(readAtomEntry) : (feed.items ?? []).map(readRssItem);
}
