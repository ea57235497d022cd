import { LRUCache } from 'lru-cache';

import {
  aggregateCandles,
  ASSET_KINDS,
  getBucketStart,
  getCandleCloseTime,
  type Candle,
  type Holidays,
} from '@phin/core';

import { createDailyCandleGenerator } from './dailyCandles';
import { SIMULATED_ASSETS, type SimulatedAsset } from './simulatedAssets';
import { generateTrades } from './trades';
import { createTradingDays, type TradingDays } from './tradingDays';

const CACHED_DAY_COUNT = 6;

/** One asset's history as it is known at `time`: the last candle is partial while the market trades. */
export interface SimulatedSeries {
  asset: SimulatedAsset;
  getDailyCandles(time: number): Candle[];
  getMinuteCandles(startTime: number, time: number): Candle[];
}

/** The series by symbol. */
export type SimulatedMarket = ReadonlyMap<string, SimulatedSeries>;

function createSimulatedSeries(asset: SimulatedAsset, tradingDays: TradingDays): SimulatedSeries {
  const { kind } = asset;
  const generateDailyCandle = createDailyCandleGenerator(asset);
  const generatedDays: Candle[] = [];
  const tradesByDay = new LRUCache<Candle, Candle[]>({
    max: CACHED_DAY_COUNT,
    memoMethod: (day) => generateTrades(asset, day),
  });

  /** Returns complete candles up to and including the day of `time`, even if that day has not ended. */
  function listCompleteDays(time: number): Candle[] {
    const dayStarts = tradingDays.listDayStarts(time);
    generatedDays.push(...dayStarts.slice(generatedDays.length).map(generateDailyCandle));
    return generatedDays.slice(0, dayStarts.length);
  }

  function listTrades(day: Candle, time: number): Candle[] {
    return tradesByDay.memo(day).filter((trade) => trade.t <= time);
  }

  return {
    asset,
    getDailyCandles(time) {
      const days = listCompleteDays(time);
      const lastDay = days.at(-1);
      if (!lastDay || time >= getCandleCloseTime(lastDay.t, tradingDays.schedule)) return days;
      return days.toSpliced(-1, 1, ...aggregateCandles(listTrades(lastDay, time), '1D', kind));
    },
    getMinuteCandles(startTime, time) {
      const firstDayStart = getBucketStart(startTime, '1D', kind);
      return listCompleteDays(time)
        .filter((day) => day.t >= firstDayStart)
        .flatMap((day) => aggregateCandles(listTrades(day, time), '1m', kind))
        .filter((candle) => candle.t >= startTime);
    },
  };
}

export function createSimulatedMarket(holidays: Holidays): SimulatedMarket {
  const market = new Map<string, SimulatedSeries>();
  for (const kind of ASSET_KINDS) {
    const tradingDays = createTradingDays({ timeframe: '1D', kind, holidays });
    for (const asset of SIMULATED_ASSETS) {
      if (asset.kind === kind) market.set(asset.symbol, createSimulatedSeries(asset, tradingDays));
    }
  }
  return market;
}
