import { millisecondsInHour } from 'date-fns/constants';

import { hasExchangeSessions, type AssetKind } from './asset';
import { findAdjacentTradingDay, isTradingDay, type Holidays } from './tradingCalendar';
import { getVietnamDayStart } from './vietnamTime';

export type SessionStatus = 'preOpen' | 'morning' | 'lunch' | 'afternoon' | 'closed';

/** When each half-open period of a trading day starts, in milliseconds after midnight in Vietnam. */
export const SESSION_START_MS: Readonly<Record<SessionStatus, number>> = {
  preOpen: 8.5 * millisecondsInHour,
  morning: 9 * millisecondsInHour,
  lunch: 11.5 * millisecondsInHour,
  afternoon: 13 * millisecondsInHour,
  closed: 15 * millisecondsInHour,
};

export function getSessionStatus(time: number, holidays: Holidays): SessionStatus {
  'worklet';
  const timeOfDay = time - getVietnamDayStart(time);
  if (timeOfDay >= SESSION_START_MS.closed || !isTradingDay(time, holidays)) return 'closed';
  if (timeOfDay >= SESSION_START_MS.afternoon) return 'afternoon';
  if (timeOfDay >= SESSION_START_MS.lunch) return 'lunch';
  if (timeOfDay >= SESSION_START_MS.morning) return 'morning';
  return timeOfDay >= SESSION_START_MS.preOpen ? 'preOpen' : 'closed';
}

/** Stocks and indices trade in the morning and afternoon sessions, crypto always, and commodities on UTC weekdays. */
export function isMarketTrading(kind: AssetKind, time: number, holidays: Holidays): boolean {
  'worklet';
  if (hasExchangeSessions(kind)) {
    const status = getSessionStatus(time, holidays);
    return status === 'morning' || status === 'afternoon';
  }
  const weekday = new Date(time).getUTCDay();
  return kind === 'crypto' || (weekday !== 0 && weekday !== 6);
}

/** Returns `time` during a session, and otherwise the end of the latest session before it. */
export function getLatestSessionTime(time: number, holidays: Holidays): number {
  'worklet';
  const dayStart = getVietnamDayStart(time);
  const timeOfDay = time - dayStart;
  if (timeOfDay < SESSION_START_MS.morning || !isTradingDay(time, holidays)) {
    return findAdjacentTradingDay(time, -1, holidays) + SESSION_START_MS.closed;
  }
  const sessionEnd = timeOfDay < SESSION_START_MS.afternoon ? SESSION_START_MS.lunch : SESSION_START_MS.closed;
  return dayStart + Math.min(timeOfDay, sessionEnd);
}

/** Returns `time` during a session, and otherwise the start of the next session. */
export function getNextSessionTime(time: number, holidays: Holidays): number {
  'worklet';
  const dayStart = getVietnamDayStart(time);
  const timeOfDay = time - dayStart;
  if (timeOfDay >= SESSION_START_MS.closed || !isTradingDay(time, holidays)) {
    return findAdjacentTradingDay(time, 1, holidays) + SESSION_START_MS.morning;
  }
  const sessionStart = timeOfDay < SESSION_START_MS.lunch ? SESSION_START_MS.morning : SESSION_START_MS.afternoon;
  return dayStart + Math.max(timeOfDay, sessionStart);
}
