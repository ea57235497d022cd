import { describe, expect, it } from 'vitest';

import { getBoardColor, getDisplayPrice } from './quote';

const LIMITS = { referencePrice: 20_000, ceilingPrice: 21_400, floorPrice: 18_600 };

describe('getBoardColor', () => {
  it.each([
    [21_400, 'ceiling'],
    [20_050, 'up'],
    [20_000, 'reference'],
    [19_950, 'down'],
    [18_600, 'floor'],
    [0, 'reference'],
  ])('colours a last price of %d as %s', (last, expectedColor) => {
    expect(getBoardColor({ ...LIMITS, last, change: 0 })).toBe(expectedColor);
  });

  it('colours another price of the day by itself', () => {
    expect(getBoardColor({ ...LIMITS, last: 19_000, change: -1_000 }, 21_400)).toBe('ceiling');
  });

  it('follows the change when there is no reference or limit', () => {
    const quote = { last: -37.63, change: -55.9, referencePrice: null, ceilingPrice: null, floorPrice: null };

    expect(getBoardColor(quote)).toBe('down');
  });
});

describe('getDisplayPrice', () => {
  it('returns the reference until the first trade', () => {
    expect(getDisplayPrice({ last: 0, referencePrice: 20_000 })).toBe(20_000);
  });
});
