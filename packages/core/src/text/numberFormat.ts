import type { Locale } from './locale';

// The chart calls these functions on the UI thread, so each is a worklet, declared above its callers, without Intl.

export const MISSING_VALUE = '—';

export type OptionalNumber = number | null | undefined;

export const NUMBER_SEPARATORS = {
  vi: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} as const;

/** One suffix per power of 1,000. */
const COMPACT_SUFFIXES = {
  vi: ['', ' nghìn', ' triệu', ' tỷ', ' nghìn tỷ'],
  en: ['', 'K', 'M', 'B', 'T'],
} as const;

function isFiniteNumber(value: OptionalNumber): value is number {
  'worklet';
  return Number.isFinite(value);
}

/** Formats with grouping and exactly `decimalCount` decimals. A value that rounds to zero has no sign. */
export function formatNumber(value: OptionalNumber, locale: Locale, decimalCount = 0): string {
  'worklet';
  if (!isFiniteNumber(value)) return MISSING_VALUE;
  const { group, decimal } = NUMBER_SEPARATORS[locale];
  const digits = Math.abs(value).toFixed(decimalCount);
  let endIndex = decimalCount > 0 ? digits.length - decimalCount - 1 : digits.length;
  let text = decimalCount > 0 ? decimal + digits.slice(endIndex + 1) : '';
  for (; endIndex > 3; endIndex -= 3) text = group + digits.slice(endIndex - 3, endIndex) + text;
  return (value < 0 && Number(digits) > 0 ? '-' : '') + digits.slice(0, endIndex) + text;
}

/** Like `formatNumber`, with a plus sign on a positive value. */
export function formatSignedNumber(value: OptionalNumber, locale: Locale, decimalCount = 0): string {
  'worklet';
  const isPositive = isFiniteNumber(value) && Number(value.toFixed(decimalCount)) > 0;
  return (isPositive ? '+' : '') + formatNumber(value, locale, decimalCount);
}

/** Formats a change given in percent: 1.25 is "+1,25%". */
export function formatPercent(percent: OptionalNumber, locale: Locale, decimalCount = 2): string {
  'worklet';
  return isFiniteNumber(percent) ? `${formatSignedNumber(percent, locale, decimalCount)}%` : MISSING_VALUE;
}

/** Formats a share given in percent, such as ROE or a fund's weight: 18.4 is "18,40%". */
export function formatUnsignedPercent(percent: OptionalNumber, locale: Locale, decimalCount = 2): string {
  'worklet';
  return isFiniteNumber(percent) ? `${formatNumber(percent, locale, decimalCount)}%` : MISSING_VALUE;
}

/** Formats a volume or an amount to three significant digits, without trailing zeros: "1,25 triệu", "12.5M". */
export function formatCompactNumber(value: OptionalNumber, locale: Locale): string {
  'worklet';
  if (!isFiniteNumber(value)) return MISSING_VALUE;
  const suffixes = COMPACT_SUFFIXES[locale];
  let mantissa = value;
  let suffixIndex = 0;
  for (; Math.abs(mantissa) >= 999.5 && suffixIndex < suffixes.length - 1; suffixIndex++) mantissa /= 1000;

  let decimalCount = Math.max(0, 3 - Math.trunc(Math.abs(mantissa)).toString().length);
  while (decimalCount > 0 && mantissa.toFixed(decimalCount).endsWith('0')) decimalCount--;
  return formatNumber(mantissa, locale, decimalCount) + (suffixes[suffixIndex] ?? '');
}
