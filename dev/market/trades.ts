import { millisecondsInDay } from 'date-fns/constants';

import { getVietnamDayStart, hasExchangeSessions, SESSION_START_MS, type Candle } from '@phin/core';

import { createSeed, getRandomWalk, getSmoothNoise, getUniformNoise } from './noise';
import { roundToLot, roundToTick, type SimulatedAsset } from './simulatedAssets';

const TRADE_INTERVAL_MS = 5_000;

function listTimes(startTime: number, endTime: number): number[] {
  return Array.from(
    { length: (endTime - startTime) / TRADE_INTERVAL_MS },
    (_, index) => startTime + index * TRADE_INTERVAL_MS,
  );
}

function listTradeTimes(asset: SimulatedAsset, day: Candle): number[] {
  if (!hasExchangeSessions(asset.kind)) return listTimes(day.t, day.t + millisecondsInDay);
  const dayStart = getVietnamDayStart(day.t);
  const { morning, lunch, afternoon, closed } = SESSION_START_MS;
  return [...listTimes(dayStart + morning, dayStart + lunch), ...listTimes(dayStart + afternoon, dayStart + closed)];
}

/** Mirrors `price` at the day's extremes. Clamping alone would leave it flat there for minutes. */
function reflectIntoRange(price: number, { l, h }: Candle): number {
  const priceAboveLow = l + Math.abs(price - l);
  return Math.max(l, h - Math.abs(h - priceAboveLow));
}

/** Generates `priceCount` prices that wander from the open through both extremes to the close. */
function generatePrices(day: Candle, priceCount: number, seed: number): number[] {
  const [firstExtreme, secondExtreme] = day.c >= day.o ? [day.l, day.h] : [day.h, day.l];
  // All assets turn at the same times, so that the indices agree with their stocks during the day.
  const daySeed = createSeed('turning-points', day.t);
  const waypoints = [
    { index: Math.round(priceCount * (0.05 + 0.35 * getUniformNoise(daySeed, 0))), price: firstExtreme },
    { index: Math.round(priceCount * (0.6 + 0.35 * getUniformNoise(daySeed, 1))), price: secondExtreme },
    { index: priceCount - 1, price: day.c },
  ];
  const stepSize = (day.h - day.l) / Math.sqrt(priceCount);

  const prices = [day.o];
  let start = { index: 0, price: day.o };
  for (const end of waypoints) {
    const startOffset = start.price - stepSize * getRandomWalk(seed, start.index);
    const endOffset = end.price - stepSize * getRandomWalk(seed, end.index);
    for (let index = start.index + 1; index <= end.index; index++) {
      const progress = (index - start.index) / (end.index - start.index);
      const price = startOffset + (endOffset - startOffset) * progress + stepSize * getRandomWalk(seed, index);
      prices.push(reflectIntoRange(price, day));
    }
    start = end;
  }
  return prices;
}

/** Splits the day's volume into whole lots, with more near the open and the close. The parts add up exactly. */
function distributeVolume(asset: SimulatedAsset, day: Candle, partCount: number, seed: number): number[] {
  let totalWeight = 0;
  const cumulativeWeights = Array.from({ length: partCount }, (_, index) => {
    totalWeight += (1 + 5 * (index / partCount - 0.5) ** 2) * Math.exp(1.5 * getSmoothNoise(seed, index / 15));
    return totalWeight;
  });
  const cumulativeVolumes = cumulativeWeights.map((weight) => roundToLot(asset, (day.v * weight) / totalWeight));
  return cumulativeVolumes.map((volume, index) => volume - (cumulativeVolumes[index - 1] ?? 0));
}

/** Generates a day's trades, each as a candle of one price. Aggregated, they equal `day`. */
export function generateTrades(asset: SimulatedAsset, day: Candle): Candle[] {
  const seed = createSeed('trades', asset.symbol, day.t);
  const times = listTradeTimes(asset, day);
  const prices = generatePrices(day, times.length, seed);
  const volumes = distributeVolume(asset, day, times.length, seed);
  return times.map((t, index) => {
    const price = roundToTick(asset, prices[index] ?? day.c);
    return { t, o: price, h: price, l: price, c: price, v: volumes[index] ?? 0 };
  });
}
