import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fastify from 'fastify';
import { z } from 'zod';

import { calculatePriceLimits, convertToColumns, type Candle } from '@phin/core';
import type { Clock } from '@phin/server/clock';

import type { SimulatedMarket, SimulatedSeries } from './simulatedMarket';

export const MINUTE_HISTORY_DAYS = 45;

const historyQuerySchema = z.object({
  symbol: z.string(),
  resolution: z.enum(['1', '1D']),
  from: z.coerce.number(),
  to: z.coerce.number(),
});

export interface UdfServer {
  url: string;
  /** A frozen feed keeps answering with the prices of the moment at which it froze. */
  setFrozen(isFrozen: boolean): void;
  close(): Promise<void>;
}

function listHistory(series: SimulatedSeries, query: z.infer<typeof historyQuerySchema>, time: number): Candle[] {
  const startTime = query.from * 1000;
  const endTime = query.to * 1000;
  const candles =
    query.resolution === '1D'
      ? series.getDailyCandles(time)
      : series.getMinuteCandles(
          Math.max(startTime, time - MINUTE_HISTORY_DAYS * millisecondsInDay),
          Math.min(endTime + millisecondsInMinute, time),
        );
  return candles.filter((candle) => candle.t >= startTime && candle.t < endTime);
}

function buildQuoteValues(series: SimulatedSeries, time: number): Record<string, number> | undefined {
  const [previousDay, day] = series.getDailyCandles(time).slice(-2);
  if (!previousDay || !day) return undefined;
  const limits = series.asset.exchange && calculatePriceLimits(series.asset.exchange, previousDay.c);
  return {
    lp: day.c,
    ch: day.c - previousDay.c,
    chp: (day.c / previousDay.c - 1) * 100,
    open_price: day.o,
    high_price: day.h,
    low_price: day.l,
    prev_close_price: previousDay.c,
    volume: day.v,
    ...(limits && {
      reference_price: previousDay.c,
      ceiling_price: limits.ceilingPrice,
      floor_price: limits.floorPrice,
    }),
  };
}

/** Serves `market` over the UDF protocol on a free loopback port. */
export async function startUdfServer(market: SimulatedMarket, clock: Clock): Promise<UdfServer> {
  const app = fastify({ forceCloseConnections: true });
  let frozenTime: number | undefined;

  app.get('/history', (request) => {
    const query = historyQuerySchema.parse(request.query);
    const series = market.get(query.symbol);
    if (!series) return { s: 'error', errmsg: 'unknown_symbol' };
    const candles = listHistory(series, query, frozenTime ?? clock.getTime());
    if (candles.length === 0) return { s: 'no_data' };
    return { s: 'ok', ...convertToColumns(candles), t: candles.map((candle) => candle.t / 1000) };
  });

  app.get<{ Querystring: { symbols: string } }>('/quotes', (request) => ({
    s: 'ok',
    d: request.query.symbols.split(',').map((symbol) => {
      const series = market.get(symbol);
      const values = series && buildQuoteValues(series, frozenTime ?? clock.getTime());
      return { s: values ? 'ok' : 'error', n: symbol, v: values ?? {} };
    }),
  }));

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    setFrozen(isFrozen) {
      frozenTime = isFrozen ? (frozenTime ?? clock.getTime()) : undefined;
    },
    close: () => app.close(),
  };
}
