import { getBucketStart, getNextBucketStart, type BucketSchedule } from '@phin/core';

const FIRST_TRADING_DAY = Date.UTC(2016, 0, 4);

/** Shared by the assets of one kind, so that ten years of the calendar are walked once. */
export interface TradingDays {
  schedule: BucketSchedule;
  /** Returns the `t` of every daily candle up to and including the day of `time`. */
  listDayStarts(time: number): number[];
}

export function createTradingDays(schedule: BucketSchedule): TradingDays {
  const dayStarts: number[] = [];
  let nextDayStart = FIRST_TRADING_DAY;
  return {
    schedule,
    listDayStarts(time) {
      const lastDayStart = getBucketStart(time, '1D', schedule.kind);
      for (; nextDayStart <= lastDayStart; nextDayStart = getNextBucketStart(nextDayStart, schedule)) {
        dayStarts.push(nextDayStart);
      }
      return dayStarts.slice(0, dayStarts.findLastIndex((dayStart) => dayStart <= lastDayStart) + 1);
    },
  };
}
