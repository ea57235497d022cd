import { millisecondsInDay, millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { calculateMedian, getVietnamDayStart, type StoredTimeframe } from '@phin/core';

import { createCellError, type Cell } from '../ImportError';
import type { Detector } from './detector';

/** Bounds memory. A sample of this size shows the spacing in any row order. */
const MAX_SAMPLE_SIZE = 10_000;
/** Fewer candles than this can be evenly spaced by chance. */
const MIN_SPACING_SAMPLE_SIZE = 20;
/** Less than a day, since a daily stamp moves with daylight saving time. */
const MIN_DAILY_GAP_MS = 20 * millisecondsInHour;

function calculateCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : calculateCommonDivisor(second, first % second);
}

/**
 * Tells daily from minute candles by their spacing, because vendors stamp daily candles with a time too. It refuses
 * other spacings, such as 5 minutes or a week, whose candles would overwrite correct ones.
 */
export class TimeframeDetector implements Detector<StoredTimeframe> {
  private readonly times = new Set<number>();
  private firstCell: Cell | undefined;
  private isEveryTimeMidnight = true;
  private isEveryTimeWholeHour = true;

  constructor(private readonly optionValue: StoredTimeframe | undefined) {}

  /** `timeOfDayMs` is as written, and 0 for a date alone. */
  observeTime(cell: Cell, time: number, timeOfDayMs: number): void {
    this.firstCell ??= cell;
    if (this.times.size < MAX_SAMPLE_SIZE) this.times.add(time);
    if (timeOfDayMs === 0) return;
    this.isEveryTimeMidnight &&= time % millisecondsInDay === 0 || time === getVietnamDayStart(time);
    this.isEveryTimeWholeHour &&= time % millisecondsInHour === 0;
  }

  inferValue(): StoredTimeframe {
    if (this.optionValue !== undefined) return this.optionValue;
    if (this.isEveryTimeMidnight) return '1D';
    return this.isEveryTimeWholeHour && this.listGaps().every((gap) => gap >= MIN_DAILY_GAP_MS) ? '1D' : '1m';
  }

  assertCertain(): void {
    if (this.optionValue !== undefined || this.firstCell === undefined) return;
    if (this.times.size === 1 && this.isEveryTimeWholeHour && !this.isEveryTimeMidnight) {
      const predicate = 'can stamp a daily or a minute candle. Pass --timeframe 1D or --timeframe 1m';
      throw createCellError(this.firstCell, predicate);
    }
    const spacing = this.findUnsupportedSpacing();
    if (spacing === null) return;
    throw createCellError(
      this.firstCell,
      `starts candles that are ${spacing} apart, but only minute and daily candles can be imported. ` +
        `If the gaps are periods without trades, pass --timeframe ${this.inferValue()}`,
    );
  }

  private listGaps(): number[] {
    const times = [...this.times].sort((first, second) => first - second);
    return times.slice(1).map((time, index) => time - (times[index] ?? time));
  }

  private findUnsupportedSpacing(): string | null {
    if (this.times.size < MIN_SPACING_SAMPLE_SIZE) return null;
    const gaps = this.listGaps();
    const medianGapMs = calculateMedian(gaps);
    if (this.inferValue() === '1D') return medianGapMs >= millisecondsInWeek ? 'a week or more' : null;
    if (medianGapMs < millisecondsInMinute / 2) return 'seconds';
    const stepMinutes = gaps.reduce(calculateCommonDivisor) / millisecondsInMinute;
    return stepMinutes > 1 ? `${stepMinutes} minutes` : null;
  }
}
