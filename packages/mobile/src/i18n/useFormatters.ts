import * as core from '@phin/core';
import type { Locale, OptionalNumber, PriceUnit } from '@phin/core';

import { useLocale } from './useLocale';

/** Epoch milliseconds, an ISO 8601 timestamp or a `YYYY-MM-DD` date. */
type TimeValue = number | string;

/** The format functions of `@phin/core`, bound to a locale. Times are Vietnam time. */
export interface Formatters {
  formatNumber: (value: OptionalNumber, decimalCount?: number) => string;
  formatSignedNumber: (value: OptionalNumber, decimalCount?: number) => string;
  formatCompactNumber: (value: OptionalNumber) => string;
  formatPercent: (percent: OptionalNumber, decimalCount?: number) => string;
  formatUnsignedPercent: (percent: OptionalNumber, decimalCount?: number) => string;
  formatPrice: (price: OptionalNumber, unit: PriceUnit) => string;
  formatPriceChange: (quote: { change: number; last: number }, unit: PriceUnit) => string;
  formatTime: (time: TimeValue) => string;
  formatDayMonth: (time: TimeValue) => string;
  formatDate: (time: TimeValue) => string;
  formatDateTime: (time: TimeValue) => string;
  formatRecentTime: (time: TimeValue, currentTime: number) => string;
}

function parseTime(time: TimeValue): number {
  return new Date(time).getTime();
}

function createFormatters(locale: Locale): Formatters {
  return {
    formatNumber: (value, decimalCount) => core.formatNumber(value, locale, decimalCount),
    formatSignedNumber: (value, decimalCount) => core.formatSignedNumber(value, locale, decimalCount),
    formatCompactNumber: (value) => core.formatCompactNumber(value, locale),
    formatPercent: (percent, decimalCount) => core.formatPercent(percent, locale, decimalCount),
    formatUnsignedPercent: (percent, decimalCount) => core.formatUnsignedPercent(percent, locale, decimalCount),
    formatPrice: (price, unit) => core.formatPrice(price, unit, locale),
    formatPriceChange: (quote, unit) => core.formatPriceChange(quote, unit, locale),
    formatTime: (time) => core.formatTime(parseTime(time)),
    formatDayMonth: (time) => core.formatDayMonth(parseTime(time), locale),
    formatDate: (time) => core.formatDate(parseTime(time), locale),
    formatDateTime: (time) => core.formatDateTime(parseTime(time), locale),
    formatRecentTime: (time, currentTime) => core.formatRecentTime(parseTime(time), currentTime, locale),
  };
}

const FORMATTERS: Record<Locale, Formatters> = { vi: createFormatters('vi'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  return FORMATTERS[useLocale()];
}
