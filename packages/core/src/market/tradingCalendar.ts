import { millisecondsInDay } from 'date-fns/constants';

import { getVietnamDate, getVietnamDayStart, getVietnamTimeParts } from './vietnamTime';

/** The weekdays on which the exchanges are closed, as `YYYY-MM-DD`. */
export type Holidays = readonly string[];

/** Returns true when the Vietnam day of `time` is a weekday and not a holiday. */
export function isTradingDay(time: number, holidays: Holidays): boolean {
  'worklet';
  const { weekday } = getVietnamTimeParts(time);
  return weekday !== 0 && weekday !== 6 && !holidays.includes(getVietnamDate(time));
}

/** Returns the Vietnam midnight of the nearest trading day after (`step` 1) or before (`step` -1) the day of `time`. */
export function findAdjacentTradingDay(time: number, step: 1 | -1, holidays: Holidays): number {
  'worklet';
  let dayStart = getVietnamDayStart(time) + step * millisecondsInDay;
  while (!isTradingDay(dayStart, holidays)) dayStart += step * millisecondsInDay;
  return dayStart;
}
