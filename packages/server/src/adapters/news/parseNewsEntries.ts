import { decodeBuffer } from 'encoding-sniffer';

import { normalizeArticleUrl } from './articleUrl';
import type { NewsEntry } from './newsFeed';
import type { NewsFeedConfig } from './newsFeedConfig';
import { convertToPlainText } from './plainText';
import { parsePublicationTime } from './publicationTime';
import { parseRawEntries, type RawEntry } from './rawEntries';

const MAX_HEADLINE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 600;

function normalizeEntry(rawEntry: RawEntry, feedUrl: string): NewsEntry | null {
  const { guid = null, title = '', description = '', link = '', date = '' } = rawEntry;
  const url = normalizeArticleUrl(link, feedUrl);
  const headline = convertToPlainText(title, MAX_HEADLINE_LENGTH);
  if (url === null || headline === '') return null;
  const summary = convertToPlainText(description, MAX_SUMMARY_LENGTH);
  return { guid, headline, summary, url, publishedAt: parsePublicationTime(date) };
}

/** Leaves out entries without a headline or an http(s) link. */
export function parseNewsEntries(body: Buffer, config: Pick<NewsFeedConfig, 'url' | 'encoding'>): NewsEntry[] {
  // Only a byte-order mark overrides `encoding`, because the XML declaration is often wrong.
  const document = decodeBuffer(body, { defaultEncoding: config.encoding, maxBytes: 3 });
  return parseRawEntries(document).flatMap((rawEntry) => normalizeEntry(rawEntry, config.url) ?? []);
}
