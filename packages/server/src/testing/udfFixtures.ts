import { onTestFinished } from 'vitest';
import type { z } from 'zod';

import type { MarketFeed } from '../adapters/market/marketFeed';
import { marketFeedConfigSchema } from '../adapters/market/marketFeedConfig';
import { createUdfFeed } from '../adapters/market/udfFeed';
import { startUdfServer, type UdfServer } from './udfServer';

export type TestFeedConfig = Partial<z.input<typeof marketFeedConfigSchema>>;

/** Starts a UDF server with `data` for the current test. */
export async function createTestUdfServer(data: Partial<UdfServer> = {}): Promise<UdfServer> {
  const server = await startUdfServer();
  onTestFinished(() => server.close());
  return Object.assign(server, data);
}

export function createTestFeed({ url }: UdfServer, config: TestFeedConfig = {}): MarketFeed {
  const defaults = {
    kinds: ['stock', 'index'],
    hasQuotes: true,
    pollIntervalSeconds: 0.02,
    maxRequestsPerSecond: 1000,
    requestTimeoutSeconds: 60,
  };
  return createUdfFeed(marketFeedConfigSchema.parse({ url, ...defaults, ...config }));
}
