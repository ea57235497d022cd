import { fetchFeedResponse } from '../fetchFeedResponse';
import type { NewsFeed } from './newsFeed';
import type { NewsFeedConfig } from './newsFeedConfig';
import { parseNewsEntries } from './parseNewsEntries';

/** Reads an RSS or Atom feed over HTTP. */
export function createRssFeed(config: NewsFeedConfig): NewsFeed {
  const { url, source, category, headers, pollIntervalSeconds, requestTimeoutSeconds } = config;
  return {
    source,
    category,
    pollIntervalMs: pollIntervalSeconds * 1000,
    async fetchEntries(signal) {
      const body = await fetchFeedResponse(url, { headers, signal, timeoutMs: requestTimeoutSeconds * 1000 });
      return parseNewsEntries(body, config);
    },
  };
}
