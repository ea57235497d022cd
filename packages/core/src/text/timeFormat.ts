import { getVietnamDayStart, getVietnamTimeParts } from '../market/vietnamTime';
import type { Locale } from './locale';

// Each function takes epoch milliseconds and prints Vietnam time, whatever the device's zone. Each is a worklet.

const ENGLISH_MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function padTwoDigits(value: number): string {
  'worklet';
  return value < 10 ? `0${value}` : `${value}`;
}

/** "09:05". */
export function formatTime(time: number): string {
  'worklet';
  const { hour, minute } = getVietnamTimeParts(time);
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** "Th3" or "Mar". */
export function formatMonth(time: number, locale: Locale): string {
  'worklet';
  const { month } = getVietnamTimeParts(time);
  return locale === 'vi' ? `Th${month}` : (ENGLISH_MONTH_NAMES[month - 1] ?? '');
}

/** "03/2026" or "Mar 2026". */
export function formatMonthYear(time: number, locale: Locale): string {
  'worklet';
  const { year, month } = getVietnamTimeParts(time);
  return locale === 'vi' ? `${padTwoDigits(month)}/${year}` : `${formatMonth(time, locale)} ${year}`;
}

/** "08/03" or "8 Mar". */
export function formatDayMonth(time: number, locale: Locale): string {
  'worklet';
  const { month, day } = getVietnamTimeParts(time);
  return locale === 'vi' ? `${padTwoDigits(day)}/${padTwoDigits(month)}` : `${day} ${formatMonth(time, locale)}`;
}

/** "08/03/2026" or "8 Mar 2026". For a `YYYY-MM-DD` date, pass `Date.parse(date)`. */
export function formatDate(time: number, locale: Locale): string {
  'worklet';
  return `${formatDayMonth(time, locale)}${locale === 'vi' ? '/' : ' '}${getVietnamTimeParts(time).year}`;
}

/** "08/03/2026, 02:30". */
export function formatDateTime(time: number, locale: Locale): string {
  'worklet';
  return `${formatDate(time, locale)}, ${formatTime(time)}`;
}

/** "02:30" on the day of `currentTime`, "08/03, 02:30" in its year, and otherwise "08/03/2026, 02:30". */
export function formatRecentTime(time: number, currentTime: number, locale: Locale): string {
  'worklet';
  if (getVietnamDayStart(time) === getVietnamDayStart(currentTime)) return formatTime(time);
  if (getVietnamTimeParts(time).year !== getVietnamTimeParts(currentTime).year) return formatDateTime(time, locale);
  return `${formatDayMonth(time, locale)}, ${formatTime(time)}`;
}
