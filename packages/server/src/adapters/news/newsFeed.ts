import type { NewsCategory } from '@phin/core';

/** One entry of a feed, as NFC-normalized plain text. */
export interface NewsEntry {
  /** The feed's own identifier, if it gives one. */
  guid: string | null;
  headline: string;
  summary: string;
  /** An absolute http(s) address. */
  url: string;
  /** Epoch milliseconds, or null when the entry has no readable date. */
  publishedAt: number | null;
}

export interface NewsFeed {
  /** The publisher's name, as users see it. */
  source: string;
  category: NewsCategory;
  pollIntervalMs: number;
  fetchEntries(signal: AbortSignal): Promise<NewsEntry[]>;
}
