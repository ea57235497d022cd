import { getBucketStart, getNextBucketStart, type AssetKind, type BucketSchedule, type Timeframe } from '@phin/core';

/** Maps indices to times. Candles are positioned by index, so nights, lunch and weekends leave no gap. */
export interface Timeline {
  timeframe: Timeframe;
  kind: AssetKind;
  candleCount: number;
  /** The `t` of each candle, then of the next `FUTURE_SLOT_COUNT` candles in the trading calendar. */
  times: Float64Array;
}

export const FUTURE_SLOT_COUNT = 120;

export function createTimeline(candleTimes: ArrayLike<number>, schedule: BucketSchedule): Timeline {
  const candleCount = candleTimes.length;
  const times = new Float64Array(candleCount === 0 ? 0 : candleCount + FUTURE_SLOT_COUNT);
  times.set(candleTimes);
  for (let index = candleCount; index < times.length; index++) {
    times[index] = getNextBucketStart(times[index - 1] ?? NaN, schedule);
  }
  return { timeframe: schedule.timeframe, kind: schedule.kind, candleCount, times };
}

/** Returns the first index whose time is at or after `time`, or `times.length`. */
export function findTimeIndex(times: ArrayLike<number>, time: number): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = times.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((times[middleIndex] ?? NaN) < time) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function calculateMeanInterval(times: Float64Array): number {
  'worklet';
  return ((times[times.length - 1] ?? NaN) - (times[0] ?? NaN)) / (times.length - 1);
}

/** Returns the slot that contains `time`, otherwise the next. Outside `times`, extrapolates at the mean interval. */
export function convertTimeToIndex({ times, timeframe, kind }: Timeline, time: number): number {
  'worklet';
  const firstTime = times[0] ?? NaN;
  const bucketStart = getBucketStart(time, timeframe, kind);
  const index = findTimeIndex(times, bucketStart);
  if (bucketStart >= firstTime && index < times.length) return index;

  const estimatedIndex = Math.round((time - firstTime) / calculateMeanInterval(times));
  return index === 0 ? Math.min(estimatedIndex, -1) : estimatedIndex;
}

/** Outside `times`, extrapolates at the mean interval. */
export function convertIndexToTime({ times }: Timeline, index: number): number {
  'worklet';
  return times[index] ?? Math.round((times[0] ?? NaN) + index * calculateMeanInterval(times));
}
