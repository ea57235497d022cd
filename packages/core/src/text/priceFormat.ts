import { isPricedInDong, type PriceUnit } from '../market/asset';
import type { Locale } from './locale';
import { formatNumber, formatSignedNumber, type OptionalNumber } from './numberFormat';

const SIGNIFICANT_DIGIT_COUNT = 4;
const MAX_DECIMAL_COUNT = 20;

/** Returns 0 for đồng, enough decimals for four significant digits below 1, and otherwise 2. */
export function getPriceDecimalCount(price: number, unit: PriceUnit): number {
  'worklet';
  if (isPricedInDong(unit)) return 0;
  const magnitude = Math.abs(price);
  if (!(magnitude > 0 && magnitude < 1)) return 2;
  return Math.min(SIGNIFICANT_DIGIT_COUNT - 1 - Math.floor(Math.log10(magnitude)), MAX_DECIMAL_COUNT);
}

/** Formats a price without its currency: "47.350", "1.250,45", "0,00001210". An `Asset` serves as `unit`. */
export function formatPrice(price: OptionalNumber, unit: PriceUnit, locale: Locale): string {
  'worklet';
  return formatNumber(price, locale, getPriceDecimalCount(price ?? 0, unit));
}

/** Formats `quote.change` with a sign and the precision of `quote.last`. */
export function formatPriceChange(quote: { change: number; last: number }, unit: PriceUnit, locale: Locale): string {
  'worklet';
  return formatSignedNumber(quote.change, locale, getPriceDecimalCount(quote.last, unit));
}
