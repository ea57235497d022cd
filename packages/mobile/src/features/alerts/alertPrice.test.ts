import { describe, expect, it } from 'vitest';

import { parseAlertPrice, roundToTradablePrice } from './alertPrice';

const STOCK = { kind: 'stock', currency: 'VND', exchange: 'HOSE' } as const;
const INDEX = { kind: 'index', currency: 'VND', exchange: 'HOSE' } as const;
const COIN = { kind: 'crypto', currency: 'USD', exchange: null } as const;

describe('parseAlertPrice in Vietnamese', () => {
  it.each([
    { text: '0,5', unit: COIN, expectedResult: { price: 0.5 } },
    { text: '26.500', unit: STOCK, expectedResult: { price: 26_500 } },
    { text: '1,2,3', unit: STOCK, expectedResult: { error: 'malformed' } },
    { text: '26,5', unit: STOCK, expectedResult: { error: 'fractionalDong' } },
    { text: '26', unit: STOCK, expectedResult: { error: 'fractionalDong' } },
  ])('reads $text in $unit.currency as $expectedResult', ({ text, unit, expectedResult }) => {
    expect(parseAlertPrice(text, unit, 'vi', 27_000)).toEqual(expectedResult);
  });
});

describe('roundToTradablePrice', () => {
  it.each([
    { price: 26_524.7, asset: STOCK, expectedPrice: 26_500 },
    { price: 9_876, asset: STOCK, expectedPrice: 9_880 },
    { price: 1_250.456, asset: INDEX, expectedPrice: 1_250.46 },
    { price: 0.0000121049, asset: COIN, expectedPrice: 0.0000121 },
  ])('rounds the $asset.kind price $price to $expectedPrice', ({ price, asset, expectedPrice }) => {
    expect(roundToTradablePrice(price, asset)).toBe(expectedPrice);
  });
});
