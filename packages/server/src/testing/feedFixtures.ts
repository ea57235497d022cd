import { expect, onTestFinished } from 'vitest';

import { getFreshness, type Freshness, type Timeframe } from '@phin/core';

import type { MarketFeed } from '../adapters/market/marketFeed';
import { startLeaderElection } from '../background/leaderElection';
import { createLogger } from '../logger';
import { addTestAssets, insertTestAssets, type TestAsset } from './marketFixtures';
import { createTestClock } from './testClock';
import { connectTestDatabase, createTestDatabase } from './testDatabase';
import { createTestServer, type TestServer } from './testServer';
import { createTestFeed } from './udfFixtures';
import type { UdfServer } from './udfServer';

/** Starts a server that lists `assets` from its first poll on. */
export async function createServerWithFeeds(
  marketFeeds: readonly MarketFeed[],
  assets: readonly TestAsset[],
  timestamp?: string,
): Promise<TestServer> {
  const { database, databaseUrl } = await connectTestDatabase();
  await insertTestAssets(database, assets);
  return createTestServer({ databaseUrl, marketFeeds, clock: createTestClock(timestamp) });
}

/** Starts a server that is not the leader, so that it queries `udfServer` only on behalf of a request. */
export async function createOnDemandServer(
  udfServer: UdfServer,
  asset: TestAsset,
  historyWaitMs = 60_000,
): Promise<TestServer> {
  const databaseUrl = await createTestDatabase();
  const leaderElection = await startLeaderElection(databaseUrl, createLogger('silent'));
  onTestFinished(() => leaderElection.stop());
  const marketFeeds = [{ ...createTestFeed(udfServer), historyWaitMs }];
  const server = await createTestServer({ databaseUrl, marketFeeds });
  await addTestAssets(server, [asset]);
  return server;
}

/** Returns FPT's closes, without the route's cache. */
export async function readCloses({ context }: TestServer, timeframe: Timeframe, limit = 100): Promise<number[]> {
  const { candles } = await context.market.getCandles('FPT', { timeframe, limit });
  return candles.map(({ c }) => c);
}

export async function waitForLastPrice({ context }: TestServer, symbol: string, expectedPrice: number): Promise<void> {
  await expect.poll(() => context.market.findQuote(symbol)?.last).toBe(expectedPrice);
}

/** Returns the label that the app would show for `symbol` at the server's time. */
export function getQuoteFreshness({ context: { clock, market } }: TestServer, symbol: string): Freshness | undefined {
  const quote = market.findQuote(symbol);
  const input = { asset: market.getAsset(symbol), time: clock.getTime(), holidays: market.getHolidays() };
  return quote && getFreshness({ ...input, quote });
}
