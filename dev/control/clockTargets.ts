import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import {
  findAdjacentTradingDay,
  getNextSessionTime,
  getVietnamDayStart,
  getVietnamTimeParts,
  SESSION_START_MS,
  type Holidays,
} from '@phin/core';

import type { ClockTarget } from './controlRoutes';

const MID_MORNING_MS = 10 * millisecondsInHour;
const SATURDAY = 6;

export function resolveClockTarget(target: ClockTarget, time: number, holidays: Holidays): number {
  switch (target) {
    case 'next session':
      return findAdjacentTradingDay(time - MID_MORNING_MS, 1, holidays) + MID_MORNING_MS;
    case 'next close':
      return getVietnamDayStart(getNextSessionTime(time, holidays)) + SESSION_START_MS.closed;
    case 'next Saturday': {
      const dayCount = SATURDAY - getVietnamTimeParts(time).weekday || 7;
      return getVietnamDayStart(time) + dayCount * millisecondsInDay + MID_MORNING_MS;
    }
  }
}
