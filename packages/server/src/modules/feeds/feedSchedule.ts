import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  findAdjacentTradingDay,
  getBucketStart,
  getCandleCloseTime,
  getLatestSessionTime,
  hasExchangeSessions,
  isMarketTrading,
  isTradingDay,
  type AssetKind,
  type Holidays,
  type StoredTimeframe,
} from '@phin/core';

import type { MarketFeed } from '../../adapters/market/marketFeed';
import type { ServerContext } from '../../context';
import { getTradingDayBounds } from '../market/tradingDayBounds';

/** Feeds publish a period's last trades shortly after it ends. */
const PUBLICATION_MARGIN_MIN = 2;

export interface ScheduleInput {
  time: number;
  delayMin: number;
  holidays: Holidays;
}

export function getScheduleInput(
  { clock, market }: Pick<ServerContext, 'clock' | 'market'>,
  feed: MarketFeed,
): ScheduleInput {
  return { time: clock.getTime(), delayMin: feed.delayMin, holidays: market.getHolidays() };
}

/** A kind's history comes from its first feed only, because two feeds would keep rewriting each other's candles. */
export function listHistoryKinds(feeds: readonly MarketFeed[], feed: MarketFeed): AssetKind[] {
  return feed.kinds.filter((kind) => feeds.find(({ kinds }) => kinds.includes(kind)) === feed);
}

/** Returns `time` while `kind` trades, and otherwise the end of its latest trading period. */
export function getLatestTradingTime(kind: AssetKind, time: number, holidays: Holidays): number {
  if (hasExchangeSessions(kind)) return getLatestSessionTime(time, holidays);
  let tradingTime = time;
  while (!isMarketTrading(kind, tradingTime, holidays)) {
    tradingTime = getTradingDayBounds(getBucketStart(tradingTime - millisecondsInDay, '1D', kind), kind).closeTime;
  }
  return tradingTime;
}

/** Returns how long after the end of a candle or session a feed's figures for it are final. */
function getFinalizationLag(delayMin: number): number {
  return (delayMin + PUBLICATION_MARGIN_MIN) * millisecondsInMinute;
}

/** Returns true when the feed's candle at `t` can no longer change, except by a rewrite. */
export function isCandleFinal(
  t: number,
  timeframe: StoredTimeframe,
  kind: AssetKind,
  scheduleInput: ScheduleInput,
): boolean {
  const { time, delayMin, holidays } = scheduleInput;
  // A feed's day for a coin or commodity can start at any hour of the UTC date that keys it.
  const extensionMs = timeframe === '1D' && !hasExchangeSessions(kind) ? millisecondsInDay : 0;
  return getCandleCloseTime(t, { timeframe, kind, holidays }) + extensionMs + getFinalizationLag(delayMin) <= time;
}

/** Returns the time from which a feed has nothing new until the next session. During a session it is in the future. */
export function getIdleStartTime(kind: AssetKind, { time, delayMin, holidays }: ScheduleInput): number {
  if (!hasExchangeSessions(kind)) return Infinity;
  return getLatestSessionTime(time - delayMin * millisecondsInMinute, holidays) + getFinalizationLag(delayMin);
}

/** Returns the `t` of the latest day that has closed on the feed, and when its candle can be fetched. */
export function getLatestFinalDay(kind: AssetKind, scheduleInput: ScheduleInput): { t: number; finalTime: number } {
  const { time, delayMin, holidays } = scheduleInput;
  const lagMs = getFinalizationLag(delayMin);
  const hasSessions = hasExchangeSessions(kind);
  let t = getBucketStart(time - lagMs, '1D', kind);
  if (getTradingDayBounds(t, kind).closeTime + lagMs > time || (hasSessions && !isTradingDay(t, holidays))) {
    t = getBucketStart(hasSessions ? findAdjacentTradingDay(t, -1, holidays) : t - 1, '1D', kind);
  }
  return { t, finalTime: getTradingDayBounds(t, kind).closeTime + lagMs };
}
