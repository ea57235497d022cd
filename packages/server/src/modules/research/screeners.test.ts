import { describe, expect, it } from 'vitest';

import { listScreenersRoute } from '@phin/core';

import { addTestAssets, createDailyCandles, publishTestQuotes } from '../../testing/marketFixtures';
import { createTestServer } from '../../testing/testServer';

/** 40 closes that alternate between 10,100 and 10,000, each on a volume of 1,000,000. */
const CLOSES = Array.from({ length: 20 }, () => [10_100, 10_000]).flat();

describe('GET /screeners', () => {
  it.each([
    { screener: 'ceiling', matching: { last: 10_700 }, other: { last: 10_650 } },
    { screener: 'floor', matching: { last: 9_300 }, other: { last: 9_310 } },
    {
      screener: 'volumeSpike',
      matching: { last: 10_000, volume: 2_000_000 },
      other: { last: 10_000, volume: 1_999_900 },
    },
    { screener: 'yearHigh', matching: { last: 10_000, high: 10_150 }, other: { last: 10_100 } },
    { screener: 'rsiOversold', matching: { last: 9_100 }, other: { last: 9_300 } },
    { screener: 'rsiOverbought', matching: { last: 11_000 }, other: { last: 10_900 } },
  ] as const)('lists only the stock that matches $screener', async ({ screener, matching, other }) => {
    const server = await createTestServer();
    await addTestAssets(
      server,
      ['AAA', 'BBB'].map((symbol) => ({ symbol, dailyCandles: createDailyCandles(CLOSES) })),
    );
    await publishTestQuotes(server, [
      { symbol: 'AAA', ...matching },
      { symbol: 'BBB', ...other },
    ]);

    const { screeners } = await server.guest.callRoute(listScreenersRoute);

    expect(screeners[screener]).toEqual(['AAA']);
  });

  it('does not call the second day of a new listing a 52-week high', async () => {
    const server = await createTestServer();
    await addTestAssets(server, [{ symbol: 'AAA', dailyCandles: createDailyCandles([10_000, 10_100]) }]);

    expect((await server.guest.callRoute(listScreenersRoute)).screeners.yearHigh).toEqual([]);
  });
});
