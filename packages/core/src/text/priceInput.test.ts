import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LOCALES } from './locale';
import { formatPrice } from './priceFormat';
import { parsePriceInput } from './priceInput';

const UNITS = {
  stock: { kind: 'stock', currency: 'VND' },
  index: { kind: 'index', currency: 'VND' },
  coin: { kind: 'crypto', currency: 'USD' },
  commodity: { kind: 'commodity', currency: 'USD' },
} as const;

describe('parsePriceInput', () => {
  it.each([
    ['0,5', 'coin', 'vi', 0.5],
    ['26.500', 'stock', 'vi', 26_500],
    ['26500', 'stock', 'vi', 26_500],
    ['26,000', 'stock', 'vi', 26_000],
    ['26.500', 'stock', 'en', 26_500],
    [' 26\u00a0500 đ ', 'stock', 'vi', 26_500],
    ['26.500 VNĐ', 'stock', 'vi', 26_500],
    ['0.5', 'coin', 'vi', 0.5],
    ['0.500', 'coin', 'vi', 0.5],
    [',5', 'coin', 'vi', 0.5],
    ['1.234', 'coin', 'vi', 1_234],
    ['1.234', 'coin', 'en', 1.234],
    ['$64,200.50', 'coin', 'vi', 64_200.5],
    ['1.250,45', 'index', 'en', 1_250.45],
    ['−37,63', 'commodity', 'vi', -37.63],
  ] as const)('parses "%s" for a %s in %s as %d', (text, unit, locale, expectedPrice) => {
    expect(parsePriceInput(text, UNITS[unit], locale)).toEqual({ price: expectedPrice });
  });

  it.each([
    ['  ', 'stock', 'empty'],
    ['1,2,3', 'coin', 'malformed'],
    ['1e5', 'coin', 'malformed'],
    ['0x10', 'coin', 'malformed'],
    [',', 'coin', 'malformed'],
    ['0', 'coin', 'outOfRange'],
    ['-5', 'stock', 'outOfRange'],
    ['9'.repeat(20), 'coin', 'outOfRange'],
    ['26,5', 'stock', 'fractionalDong'],
  ] as const)('rejects "%s" for a %s as %s', (text, unit, expectedError) => {
    expect(parsePriceInput(text, UNITS[unit], 'vi')).toEqual({ error: expectedError });
  });

  it('parses a formatted stock price back, whichever locale formatted it', () => {
    const locale = fc.constantFrom(...LOCALES);
    const property = fc.property(fc.integer({ min: 1 }), locale, locale, (price, formatLocale, parseLocale) => {
      const text = formatPrice(price, UNITS.stock, formatLocale);
      expect(parsePriceInput(text, UNITS.stock, parseLocale)).toEqual({ price });
    });
    fc.assert(property, { seed: 1 });
  });

  it('returns a finite positive price or an error for any text', () => {
    const numericText = fc.string({ unit: fc.constantFrom('0', '1', '9', '.', ',', '-', ' ', 'e', 'đ') });
    const property = fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
      const result = parsePriceInput(text, UNITS.coin, 'vi');
      expect(result.error !== undefined || (result.price > 0 && result.price < Infinity)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});
