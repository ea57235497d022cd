import PQueue from 'p-queue';

import { FeedStatusError, fetchFeedResponse } from '../fetchFeedResponse';
import { createBackoffRunner } from './backoff';
import { FeedRefusalError, type RequestPriority } from './marketFeed';
import type { MarketFeedConfig } from './marketFeedConfig';

export interface UdfRequest {
  endpoint: 'history' | 'quotes';
  parameters: Record<string, string | number>;
  priority: RequestPriority;
  signal?: AbortSignal;
}

export interface UdfClient {
  /** Returns the response body, which is empty when the feed answers 400, as some do for "no data". */
  fetchText(request: UdfRequest): Promise<string>;
}

const QUEUE_PRIORITIES: Record<RequestPriority, number> = { quotes: 2, interactive: 1, background: 0 };

export function createUdfClient(config: MarketFeedConfig): UdfClient {
  const { headers, maxRequestsPerSecond, requestTimeoutSeconds } = config;
  const intervalCap = Math.ceil(maxRequestsPerSecond);
  const queue = new PQueue({ intervalCap, interval: (1000 * intervalCap) / maxRequestsPerSecond, strict: true });
  // Each endpoint backs off by itself, so that failing history does not stop quotes.
  const endpoints = {
    history: { path: config.historyPath, runWithBackoff: createBackoffRunner() },
    quotes: { path: config.quotesPath, runWithBackoff: createBackoffRunner() },
  };

  async function sendRequest({ endpoint, parameters, signal }: UdfRequest): Promise<string> {
    const url = new URL(config.url);
    url.pathname = url.pathname.replace(/\/$/, '') + endpoints[endpoint].path;
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
    try {
      const body = await fetchFeedResponse(url, { headers, timeoutMs: requestTimeoutSeconds * 1000, signal });
      return new TextDecoder().decode(body);
    } catch (error) {
      const historyStatus = endpoint === 'history' && error instanceof FeedStatusError ? error.status : undefined;
      if (historyStatus === 400) return '';
      if (historyStatus === 404) throw new FeedRefusalError('The feed returned 404 for the symbol or for historyPath');
      throw error;
    }
  }

  return {
    fetchText(request) {
      const { endpoint, priority, signal } = request;
      const runRequest = (): Promise<string> => endpoints[endpoint].runWithBackoff(() => sendRequest(request));
      return queue.add(runRequest, { priority: QUEUE_PRIORITIES[priority], signal });
    },
  };
}
