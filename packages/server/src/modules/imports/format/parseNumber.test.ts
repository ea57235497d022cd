import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NUMBER_TYPES } from './numberTypes';
import { parseNumber } from './parseNumber';

const { suffixes } = NUMBER_TYPES.amount;

describe('parseNumber', () => {
  it.each([
    ['26500', 26_500, null],
    ['２６５００', 26_500, null],
    ['26\u00a0500 ₫', 26_500, null],
    ['26.5', 26.5, 'point'],
    ['0.900', 0.9, 'point'],
    ['26,500.0', 26_500, 'point'],
    ['1,234,567', 1_234_567, 'point'],
    ['26,5', 26.5, 'comma'],
    ['1.234.567', 1_234_567, 'comma'],
    ['1 234,5', 1_234.5, 'comma'],
    ['1.97e-06', 0.00000197, 'point'],
    ['7.820E+03', 7_820, 'point'],
    ['4,61E+13', 46_100_000_000_000, 'comma'],
    ['2.01K', 2_010, 'point'],
    ['1,5 tỷ', 1_500_000_000, 'comma'],
    ['−37.63', -37.63, 'point'],
    ['(37.63)', -37.63, 'point'],
    ['37.63-', -37.63, 'point'],
    ['$-37.63', -37.63, 'point'],
  ])('reads %s as %d', (text, value, decimalMark) => {
    expect(parseNumber(text, 'point', suffixes)).toEqual({ value, decimalMark });
  });

  it.each([
    ['26.500', 'point', 26.5],
    ['26.500', 'comma', 26_500],
    ['26,500', 'point', 26_500],
    ['26,500', 'comma', 26.5],
  ] as const)('reads the ambiguous %s with a decimal %s as %d', (text, assumedMark, value) => {
    expect(parseNumber(text, assumedMark, suffixes)).toEqual({ value, decimalMark: 'ambiguous' });
  });

  it.each(['', '-', 'NaN', 'Infinity', '1e999', '0x1F', '#DIV/0!', '1,2,3', '12 5', 'about 12', '12 kg', '5%'])(
    'returns null for "%s"',
    (text) => {
      expect(parseNumber(text, 'point', suffixes)).toBeNull();
    },
  );

  it('reads back any printed number exactly', () => {
    const property = fc.property(fc.double({ min: 1e-12, max: 1e18, noNaN: true }), (value) => {
      expect(parseNumber(String(value), 'point', suffixes)?.value).toBe(value);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
