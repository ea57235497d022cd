import { isPricedInDong, isValidPrice, type PriceUnit } from '../market/asset';
import type { Locale } from './locale';
import { NUMBER_SEPARATORS } from './numberFormat';

/** `fractionalDong` usually means a price typed in thousands, such as "26,5" for 26,500 đồng. */
export type PriceInputError = 'empty' | 'malformed' | 'outOfRange' | 'fractionalDong';

export type PriceInputResult = { price: number; error?: undefined } | { price?: undefined; error: PriceInputError };

const NUMBER_PATTERNS: Record<Locale, RegExp> = {
  vi: /^-?([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d*)?$/,
  en: /^-?([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/,
};

const CURRENCY_PATTERN = /^\$|(đồng|vn[dđ]|usd|[đ₫$])$/g;

function parseLocalizedNumber(text: string, locale: Locale): number {
  if (!NUMBER_PATTERNS[locale].test(text)) return NaN;
  const { group, decimal } = NUMBER_SEPARATORS[locale];
  return Number(text.replaceAll(group, '').replace(decimal, '.'));
}

/**
 * Parses a typed or pasted price. A keypad's decimal key follows the phone's region rather than the app's language,
 * so both notations are accepted. When both fit, as in "26.500", whole đồng decides, and then `locale`.
 */
export function parsePriceInput(input: string, unit: PriceUnit, locale: Locale): PriceInputResult {
  const text = input.normalize('NFC').toLowerCase().replace(/\s/g, '').replace(CURRENCY_PATTERN, '').replace('−', '-');
  if (text === '') return { error: 'empty' };

  const notations: Locale[] = locale === 'vi' ? ['vi', 'en'] : ['en', 'vi'];
  const candidates = notations.map((notation) => parseLocalizedNumber(text, notation)).filter((value) => !isNaN(value));
  if (candidates.length === 0) return { error: 'malformed' };

  // Đồng has no decimals, so a separator that can group digits does: "26,000" is 26,000 and not 26.
  const price = isPricedInDong(unit) ? Math.max(...candidates) : (candidates[0] ?? NaN);
  if (!isValidPrice(price, unit.kind)) return { error: 'outOfRange' };
  if (isPricedInDong(unit) && !Number.isInteger(price)) return { error: 'fractionalDong' };
  return { price };
}
