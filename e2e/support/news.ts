import type { Locator, Page } from '@playwright/test';

import type { NewsItem } from '@phin/core';
import { listNews, type NewsQuery } from '@phin/server/modules/news/newsQueries';

import type { Backend } from './backend';
import type { Translate } from './translate';

export async function openNews({ page, t }: { page: Page; t: Translate }): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.News') }).tap();
}

export async function getLatestNews(backend: Backend, query: NewsQuery = {}): Promise<NewsItem> {
  const [item] = (await listNews(backend.context.database, query)).items;
  if (!item) throw new Error(`No news item matches ${JSON.stringify(query)}`);
  return item;
}

/** The sample news repeats its headlines over the months, so this is the newest row with the headline. */
export function getNewsRow(page: Page, item: NewsItem): Locator {
  return page.getByRole('button', { name: item.headline }).first();
}
