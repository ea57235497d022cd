import { describe, expect, it } from 'vitest';

import { calculateAuthorEarning, calculateRunPricing } from './pricing';

describe('calculateRunPricing', () => {
  it.each([
    { isVip: false, usedCount: 0, scanCost: 1, councilCost: 5, freeScansLeft: 0 },
    { isVip: true, usedCount: 0, scanCost: 0, councilCost: 4, freeScansLeft: 3 },
    { isVip: true, usedCount: 2, scanCost: 0, councilCost: 4, freeScansLeft: 1 },
    { isVip: true, usedCount: 3, scanCost: 1, councilCost: 4, freeScansLeft: 0 },
  ])('prices a scan at $scanCost when isVip is $isVip after $usedCount free scans', (testCase) => {
    expect(calculateRunPricing(testCase.isVip, testCase.usedCount)).toEqual({
      costs: { quick_scan: testCase.scanCost, council: testCase.councilCost },
      freeScansLeft: testCase.freeScansLeft,
    });
  });
});

describe('calculateAuthorEarning', () => {
  it.each([
    [10, 7],
    [15, 10],
    [90, 63],
    [500, 350],
  ])('converts a price of %i to an earning of %i', (price, expectedEarning) => {
    expect(calculateAuthorEarning(price)).toBe(expectedEarning);
  });
});
