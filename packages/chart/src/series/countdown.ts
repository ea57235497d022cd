import { getCandleCloseTime, isMarketTrading, type BucketSchedule, type Locale } from '@phin/core';

const SECONDS_PER_DAY = 86_400;
const DAY_SUFFIXES: Record<Locale, string> = { vi: ' ngày', en: 'd' };

function formatDuration(secondCount: number, locale: Locale): string {
  if (secondCount >= SECONDS_PER_DAY) return `${Math.floor(secondCount / SECONDS_PER_DAY)}${DAY_SUFFIXES[locale]}`;
  const clockText = new Date(secondCount * 1000).toISOString().slice(11, 19);
  return clockText.replace(/^00:|^0/, '');
}

/** Returns the time left in the candle at `candleTime`: "04:05", "3:04:05" or "2d". Null unless it is trading. */
export function formatCandleCountdown(
  candleTime: number,
  currentTime: number,
  schedule: BucketSchedule,
  locale: Locale,
): string | null {
  if (!isMarketTrading(schedule.kind, currentTime, schedule.holidays)) return null;
  const secondCount = Math.ceil((getCandleCloseTime(candleTime, schedule) - currentTime) / 1000);
  return secondCount > 0 ? formatDuration(secondCount, locale) : null;
}
