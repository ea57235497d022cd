import { describe, expect, it } from 'vitest';

import { formatPrice, formatPriceChange } from './priceFormat';

describe('formatPrice', () => {
  it.each([
    [47_350, 'stock', 'VND', 'vi', '47.350'],
    [47_350, 'stock', 'VND', 'en', '47,350'],
    [1_250.45, 'index', 'VND', 'vi', '1.250,45'],
    [64_200, 'crypto', 'USD', 'en', '64,200.00'],
    [0.5, 'crypto', 'USD', 'en', '0.5000'],
    [0.0000121, 'crypto', 'USD', 'vi', '0,00001210'],
    [-37.63, 'commodity', 'USD', 'en', '-37.63'],
    [null, 'stock', 'VND', 'vi', '—'],
  ] as const)('formats %s of a %s in %s, in %s, as %s', (price, kind, currency, locale, expectedText) => {
    expect(formatPrice(price, { kind, currency }, locale)).toBe(expectedText);
  });
});

describe('formatPriceChange', () => {
  it.each([
    [{ last: 64_200, change: 0.5 }, '+0.50'],
    [{ last: 0.0000121, change: -0.0000003 }, '-0.00000030'],
    [{ last: 64_200, change: 0 }, '0.00'],
  ])('formats %o with the precision of last, as %s', (quote, expectedText) => {
    expect(formatPriceChange(quote, { kind: 'crypto', currency: 'USD' }, 'en')).toBe(expectedText);
  });
});
