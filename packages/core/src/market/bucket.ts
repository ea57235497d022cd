import { millisecondsInDay, millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { hasExchangeSessions, type AssetKind } from './asset';
import { isIntradayTimeframe, type Timeframe } from './candle';
import { getLatestSessionTime, getNextSessionTime, isMarketTrading, SESSION_START_MS } from './session';
import type { Holidays } from './tradingCalendar';
import { getVietnamDayStart, VIETNAM_OFFSET_MS } from './vietnamTime';

/** Decides when the candles of one series open and close. */
export interface BucketSchedule {
  timeframe: Timeframe;
  kind: AssetKind;
  holidays: Holidays;
}

/** The length of a bucket; for 1M, of the longest month. */
export const TIMEFRAME_DURATION_MS: Readonly<Record<Timeframe, number>> = {
  '1m': millisecondsInMinute,
  '5m': 5 * millisecondsInMinute,
  '15m': 15 * millisecondsInMinute,
  '1h': millisecondsInHour,
  '1D': millisecondsInDay,
  '1W': millisecondsInWeek,
  '1M': 31 * millisecondsInDay,
};

/**
 * Returns the `t` of the bucket that contains `time`. 1D, 1W and 1M buckets are stamped 00:00 UTC of the date, of its
 * Monday and of its 1st. Stocks and indices take the date in Vietnam, and other kinds the date in UTC.
 */
export function getBucketStart(time: number, timeframe: Timeframe, kind: AssetKind): number {
  'worklet';
  if (isIntradayTimeframe(timeframe)) {
    return Math.floor(time / TIMEFRAME_DURATION_MS[timeframe]) * TIMEFRAME_DURATION_MS[timeframe];
  }
  const offsetMs = hasExchangeSessions(kind) ? VIETNAM_OFFSET_MS : 0;
  const dayStart = Math.floor((time + offsetMs) / millisecondsInDay) * millisecondsInDay;
  if (timeframe === '1D') return dayStart;
  const date = new Date(dayStart);
  const dayIndex = timeframe === '1W' ? (date.getUTCDay() + 6) % 7 : date.getUTCDate() - 1;
  return dayStart - dayIndex * millisecondsInDay;
}

/**
 * Returns the `t` of the candle that receives a trade stamped `time`. Exchanges stamp some trades at or just after a
 * session's end, such as 11:30 or 15:00; those belong to the session's last candle.
 */
export function getTradeBucketStart(time: number, timeframe: Timeframe, kind: AssetKind): number {
  if (!hasExchangeSessions(kind) || !isIntradayTimeframe(timeframe)) return getBucketStart(time, timeframe, kind);
  const dayStart = getVietnamDayStart(time);
  const { morning, lunch, afternoon, closed } = SESSION_START_MS;
  const timeOfDay = Math.max(time - dayStart, morning);
  const sessionEnd = timeOfDay < afternoon ? lunch : closed;
  return getBucketStart(dayStart + Math.min(timeOfDay, sessionEnd - 1), timeframe, kind);
}

/** Returns the start of the calendar bucket after `bucketStart`, whether or not the market trades in it. */
export function getBucketEnd(bucketStart: number, timeframe: Timeframe, kind: AssetKind): number {
  'worklet';
  return getBucketStart(bucketStart + TIMEFRAME_DURATION_MS[timeframe], timeframe, kind);
}

/** Returns the `t` of the next candle that can exist: nights, lunch, weekends and holidays are skipped. */
export function getNextBucketStart(bucketStart: number, schedule: BucketSchedule): number {
  'worklet';
  const { timeframe, kind, holidays } = schedule;
  let time = getBucketEnd(bucketStart, timeframe, kind);
  if (hasExchangeSessions(kind)) return getBucketStart(getNextSessionTime(time, holidays), timeframe, kind);
  while (!isMarketTrading(kind, time, holidays)) time = getBucketEnd(time, '1D', kind);
  return getBucketStart(time, timeframe, kind);
}

/** Returns when trading in a bucket ends: 11:30 for a stock's 11:00 hourly candle, Friday 15:00 for its week. */
export function getCandleCloseTime(bucketStart: number, schedule: BucketSchedule): number {
  'worklet';
  const { timeframe, kind, holidays } = schedule;
  const bucketEnd = getBucketEnd(bucketStart, timeframe, kind);
  if (!hasExchangeSessions(kind)) return bucketEnd;
  return Math.max(bucketStart, getLatestSessionTime(bucketEnd, holidays));
}
