import { describe, expect, it } from 'vitest';

import { formatCompactNumber, formatNumber, formatPercent, formatUnsignedPercent } from './numberFormat';

describe('formatNumber', () => {
  it.each([
    [1_234_567.891, 'vi', 2, '1.234.567,89'],
    [1_234_567.891, 'en', 2, '1,234,567.89'],
    [999.996, 'en', 2, '1,000.00'],
    [-123_456, 'vi', 0, '-123.456'],
    [-0.004, 'vi', 2, '0,00'],
    [0, 'vi', 0, '0'],
  ] as const)('formats %d in %s with %d decimals as %s', (value, locale, decimalCount, expectedText) => {
    expect(formatNumber(value, locale, decimalCount)).toBe(expectedText);
  });
});

describe('formatPercent', () => {
  it.each([
    [1.25, 'vi', '+1,25%'],
    [-6.978, 'en', '-6.98%'],
    [0, 'vi', '0,00%'],
    [0.004, 'vi', '0,00%'],
    [-0.004, 'vi', '0,00%'],
  ] as const)('formats %d in %s as %s', (percent, locale, expectedText) => {
    expect(formatPercent(percent, locale)).toBe(expectedText);
  });
});

describe('formatUnsignedPercent', () => {
  it('omits the plus sign', () => {
    expect(formatUnsignedPercent(18.4, 'vi', 1)).toBe('18,4%');
  });
});

describe('formatCompactNumber', () => {
  it.each([
    [0, 'vi', '0'],
    [950, 'vi', '950'],
    [12.345, 'en', '12.3'],
    [1_500, 'vi', '1,5 nghìn'],
    [100_000, 'vi', '100 nghìn'],
    [999_999, 'vi', '1 triệu'],
    [1_254_000, 'vi', '1,25 triệu'],
    [-48_200_000_000, 'vi', '-48,2 tỷ'],
    [512e12, 'vi', '512 nghìn tỷ'],
    [2_400e12, 'vi', '2.400 nghìn tỷ'],
    [12_500_000, 'en', '12.5M'],
  ] as const)('formats %d in %s as %s', (value, locale, expectedText) => {
    expect(formatCompactNumber(value, locale)).toBe(expectedText);
  });
});

describe.each([formatNumber, formatPercent, formatUnsignedPercent, formatCompactNumber])('%o', (formatValue) => {
  it.each([null, undefined, NaN, Infinity])('formats %s as a dash', (value) => {
    expect(formatValue(value, 'vi')).toBe('—');
  });
});
