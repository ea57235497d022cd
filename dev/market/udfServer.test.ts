import { describe, expect, it, onTestFinished } from 'vitest';

import { marketFeedConfigSchema } from '@phin/server/adapters/market/marketFeedConfig';
import { createUdfFeed } from '@phin/server/adapters/market/udfFeed';

import { createSimulatedMarket } from './simulatedMarket';
import { startUdfServer } from './udfServer';

const START_TIME = Date.parse('2026-12-01T00:00:00Z');
const END_TIME = Date.parse('2026-12-03T00:00:00Z');
const TIME = Date.parse('2026-12-02T10:00:30+07:00');
const market = createSimulatedMarket([]);
const series = market.get('FPT')!;

async function createFeed() {
  const server = await startUdfServer(market, { getTime: () => TIME });
  onTestFinished(() => server.close());
  return createUdfFeed(marketFeedConfigSchema.parse({ url: server.url, kinds: ['stock'], hasQuotes: true }));
}

describe('the simulated feed, read by the production adapter', () => {
  it.each([
    ['1D', series.getDailyCandles(TIME).slice(-2)],
    ['1m', series.getMinuteCandles(START_TIME, TIME)],
  ] as const)('gives the %s candles', async (timeframe, expected) => {
    const feed = await createFeed();

    const candles = await feed.fetchCandles({
      asset: series.asset,
      timeframe,
      startTime: START_TIME,
      endTime: END_TIME,
      priority: 'interactive',
    });

    expect(candles).toEqual(expected);
  });

  it("quotes the close of the day's partial candle", async () => {
    const feed = await createFeed();

    expect(await feed.fetchQuotes([series.asset])).toMatchObject([{ last: series.getDailyCandles(TIME).at(-1)!.c }]);
  });
});
