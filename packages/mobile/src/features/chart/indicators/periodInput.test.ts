import { describe, expect, it } from 'vitest';

import { isPeriodInvalid, parsePeriods } from './periodInput';

const range = { min: 2, max: 500 };

describe('isPeriodInvalid', () => {
  it.each(['1', '501', '20,5', '20.5', '-20', '1e2', 'MA20'])('returns true for "%s"', (text) => {
    expect(isPeriodInvalid(text, range)).toBe(true);
  });

  it.each(['2', '500', ' 20 ', '020', ''])('returns false for "%s"', (text) => {
    expect(isPeriodInvalid(text, range)).toBe(false);
  });
});

describe('parsePeriods', () => {
  it('skips an empty field', () => {
    expect(parsePeriods(['50', '', '20'], range)).toEqual([50, 20]);
  });

  it('skips a repeated period', () => {
    expect(parsePeriods(['20', '020', '50'], range)).toEqual([20, 50]);
  });
});
