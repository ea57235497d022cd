import { describe, expect, it } from 'vitest';

import { PriceUnitDetector, type StockPriceUnit } from './PriceUnitDetector';

function detectPriceUnit(prices: readonly number[], optionValue?: StockPriceUnit) {
  const detector = new PriceUnitDetector(optionValue);
  for (const [index, price] of prices.entries()) {
    detector.observePrice({ lineNumber: index + 2, columnName: 'close', text: String(price) }, price);
  }
  detector.assertCertain();
  return detector.inferValue();
}

describe('PriceUnitDetector', () => {
  it.each([
    [[26.55], 'thousand-vnd'],
    [[0.9, 450], 'thousand-vnd'],
    [[5.96, 1_358.7], 'thousand-vnd'],
    [[26_550], 'vnd'],
    [[100, 900, 26_550], 'vnd'],
    [[900, 1_100], 'vnd'],
    [[640.5, 9_430.62], 'vnd'],
  ])('reads %j as %s', (prices, expectedUnit) => {
    expect(detectPriceUnit(prices)).toBe(expectedUnit);
  });

  it('names the line, value and option when both units are possible', () => {
    expect(() => detectPriceUnit([900, 800])).toThrow(
      'Line 3, column "close": "800" can be đồng or thousands of đồng, and no other stock price decides it. ' +
        'Pass --price-unit vnd or --price-unit thousand-vnd.',
    );
  });

  it('names both lines when a file mixes the units', () => {
    expect(() => detectPriceUnit([26.55, 26_550])).toThrow(
      'Line 2, column "close": "26.55" looks like thousands of đồng, but "26550" on line 3 looks like đồng.',
    );
  });

  it('lets the option decide', () => {
    expect(detectPriceUnit([900, 800], 'thousand-vnd')).toBe('thousand-vnd');
  });

  it('refuses an option that would round a price to 0', () => {
    expect(() => detectPriceUnit([0.3], 'vnd')).toThrow('"0.3" is less than 1 đồng with --price-unit vnd');
  });
});
