import { randomUUID } from 'node:crypto';

import type { NewsItem } from '@phin/core';

import type { Database } from '../database/connection';
import { insertNewsItems } from '../modules/news/newsWrites';

/** Inserts stock news from "Example", and returns the ids in order. */
export function insertTestNews(database: Database, items: readonly Partial<NewsItem>[]): Promise<string[]> {
  return insertNewsItems(
    database,
    items.map(({ publishedAt = '2026-03-02T01:00:00Z', ...fields }) => ({
      category: 'stocks',
      headline: 'Thị trường mở cửa',
      summary: '',
      source: 'Example',
      url: `https://news.example/${randomUUID()}`,
      symbols: [],
      publishedAt: new Date(publishedAt),
      ...fields,
    })),
  );
}

/** Builds an RSS document. Each item maps element names to raw XML, and an undefined value leaves the element out. */
export function buildRssDocument(items: readonly Record<string, string | undefined>[]): string {
  const itemElements = items.map((item, index) => {
    const fields: typeof item = { title: `Tin ${index}`, link: `https://news.example/${index}`, ...item };
    const elements = Object.entries(fields).map(([name, xml]) =>
      xml === undefined ? '' : `<${name}>${xml}</${name}>`,
    );
    return `<item>${elements.join('')}</item>`;
  });
  return `<rss version="2.0"><channel><title>Example</title>${itemElements.join('')}</channel></rss>`;
}
