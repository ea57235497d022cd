import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInDay } from 'date-fns/constants';

/**
 * Vietnam has no daylight saving time, so every conversion is arithmetic on this offset. A named zone would depend on
 * the device's Intl data, and a zoned Date is an hour off inside the device's own daylight-saving gap.
 */
export const VIETNAM_OFFSET_MS = getTimezoneOffset('+07:00');

export interface VietnamTimeParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export function getVietnamTimeParts(time: number): VietnamTimeParts {
  'worklet';
  const date = new Date(time + VIETNAM_OFFSET_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Returns the date in Vietnam at `time`, as `YYYY-MM-DD`. For a daily candle's `t`, that is its trading date. */
export function getVietnamDate(time: number): string {
  'worklet';
  return new Date(time + VIETNAM_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the latest midnight in Vietnam at or before `time`. */
export function getVietnamDayStart(time: number): number {
  'worklet';
  return Math.floor((time + VIETNAM_OFFSET_MS) / millisecondsInDay) * millisecondsInDay - VIETNAM_OFFSET_MS;
}
