import { describe, expect, it } from 'vitest';

import { calculatePriceLimits } from './priceLimits';

describe('calculatePriceLimits', () => {
  it.each([
    ['HOSE', 10_400, 11_100, 9_680],
    ['HOSE', 47_000, 50_200, 43_750],
    ['HOSE', 9_500, 10_150, 8_840],
    ['HOSE', 120, 130, 110],
    ['HNX', 23_000, 25_300, 20_700],
    ['UPCOM', 12_000, 13_800, 10_200],
    ['UPCOM', 500, 600, 400],
    ['UPCOM', 100, 200, 100],
  ] as const)('on %s at %d returns %d and %d', (exchange, referencePrice, ceilingPrice, floorPrice) => {
    expect(calculatePriceLimits(exchange, referencePrice)).toEqual({ ceilingPrice, floorPrice });
  });
});
