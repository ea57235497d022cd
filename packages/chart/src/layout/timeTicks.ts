import {
  formatDayMonth,
  formatMonth,
  formatTime,
  getVietnamDayStart,
  getVietnamTimeParts,
  TIMEFRAME_DURATION_MS,
  VIETNAM_OFFSET_MS,
  type Locale,
} from '@phin/core';

import { findTimeIndex } from '../viewport/timeline';
import { calculateSlotWidth, convertIndexToX } from '../viewport/viewport';
import { calculateGroupSize } from './bars';
import type { AxisTick, PlotLayout } from './frame';

type CalendarUnit = 'year' | 'month' | 'day' | 'minute';

interface TickCandidate {
  index: number;
  /** Lower for a candle that starts a longer calendar period. */
  rank: number;
}

const MIN_TICK_SPACING = 44;
const MONTH_STEPS = [240, 120, 60, 12, 6, 3, 1];
const MINUTE_STEPS = [720, 360, 180, 60, 30, 15, 5, 1];
const DAY_MS = TIMEFRAME_DURATION_MS['1D'];
const MINUTE_MS = TIMEFRAME_DURATION_MS['1m'];

/**
 * Lists the start of each period that contains `time`: the month, its half, the week, its half and the day. Shorter
 * periods follow only when `previousTime` is in the same day.
 */
function listPeriodStarts(time: number, previousTime: number): number[] {
  'worklet';
  const { day, weekday } = getVietnamTimeParts(time);
  const dayStart = getVietnamDayStart(time);
  const daysSinceMonday = (weekday + 6) % 7;
  const elapsedDayCounts = [
    day - 1,
    day < 15 ? day - 1 : day - 15,
    daysSinceMonday,
    daysSinceMonday < 3 ? daysSinceMonday : daysSinceMonday - 3,
    0,
  ];
  const starts = elapsedDayCounts.map((dayCount) => dayStart - dayCount * DAY_MS);
  if (previousTime < dayStart) return starts;
  return [...starts, ...MINUTE_STEPS.map((step) => time - ((time - dayStart) % (step * MINUTE_MS)))];
}

function countMonths(time: number): number {
  'worklet';
  const { year, month } = getVietnamTimeParts(time);
  return year * 12 + month - 1;
}

/** Returns the candle from `firstIndex` to `lastIndex` that starts the longest calendar period. */
function findTickCandidate(times: Float64Array, firstIndex: number, lastIndex: number): TickCandidate | null {
  'worklet';
  const previousTime = times[Math.max(firstIndex - 1, 0)] ?? NaN;
  const lastTime = times[lastIndex] ?? NaN;
  const periodStarts = listPeriodStarts(lastTime, previousTime);
  const periodIndex = periodStarts.findIndex((periodStart) => periodStart > previousTime);
  if (periodIndex < 0) return null;
  if (periodIndex > 0) {
    return { index: findTimeIndex(times, periodStarts[periodIndex] ?? NaN), rank: MONTH_STEPS.length + periodIndex };
  }

  const previousMonth = countMonths(previousTime);
  const lastMonth = countMonths(lastTime);
  const rank = MONTH_STEPS.findIndex((step) => lastMonth - (lastMonth % step) > previousMonth);
  const month = lastMonth - (lastMonth % (MONTH_STEPS[rank] ?? 1));
  return { index: findTimeIndex(times, Date.UTC(Math.floor(month / 12), month % 12) - VIETNAM_OFFSET_MS), rank };
}

/** Returns the longest unit that differs between a candle and the previous one. */
function findChangedUnit(time: number, previousTime: number): CalendarUnit {
  'worklet';
  const current = getVietnamTimeParts(time);
  const previous = getVietnamTimeParts(previousTime);
  if (current.year !== previous.year) return 'year';
  if (current.month !== previous.month) return 'month';
  return current.day === previous.day ? 'minute' : 'day';
}

function formatTickTime(time: number, unit: CalendarUnit, locale: Locale): string {
  'worklet';
  if (unit === 'year') return `${getVietnamTimeParts(time).year}`;
  if (unit === 'month') return formatMonth(time, locale);
  return unit === 'day' ? formatDayMonth(time, locale) : formatTime(time);
}

/**
 * Divides the slots into cells and takes one candidate from each. A candidate is dropped when a close one starts a
 * longer period. That depends only on nearby cells, so labels do not change during a pan.
 */
export function buildTimeTicks({ state, plot }: PlotLayout): AxisTick[] {
  'worklet';
  const { viewport, appearance } = state;
  const { times } = state.data;
  const slotWidth = calculateSlotWidth(viewport, plot);
  const cellSize = calculateGroupSize(slotWidth, MIN_TICK_SPACING / 2);
  const startIndex = Math.max(0, (Math.floor(viewport.start / cellSize) - 2) * cellSize);
  const endIndex = Math.min(times.length, viewport.end + 2 * cellSize);

  const candidates: TickCandidate[] = [];
  for (let firstIndex = startIndex; firstIndex < endIndex; firstIndex += cellSize) {
    const candidate = findTickCandidate(times, firstIndex, Math.min(firstIndex + cellSize, times.length) - 1);
    if (candidate) candidates.push(candidate);
  }

  const minIndexDistance = MIN_TICK_SPACING / slotWidth;
  const spacedCandidates = candidates.filter(({ index, rank }) => {
    if (index + 0.5 < viewport.start || index + 0.5 > viewport.end) return false;
    const closeCandidates = candidates.filter((other) => Math.abs(other.index - index) < minIndexDistance);
    return closeCandidates.every((other) => other.rank > rank || (other.rank === rank && other.index >= index));
  });
  return spacedCandidates.map(({ index }) => {
    const time = times[index] ?? NaN;
    const unit = findChangedUnit(time, times[index - 1] ?? NaN);
    return {
      position: convertIndexToX(viewport, plot, index),
      label: formatTickTime(time, unit, appearance.locale),
      isMajor: unit === 'year' || unit === 'month',
    };
  });
}
