import { expect, it } from 'vitest';

import { formatFigureValue } from './formatFigure';

it.each([
  ['close', 47_350, '47.350', '47,350'],
  ['rsi', 58.336, '58,34', '58.34'],
  ['roe', 22.5, '22,50%', '22.50%'],
  ['change20d', 1.25, '+1,25%', '+1.25%'],
  ['fundCount', 7, '7', '7'],
  ['averageVolume', 1_254_000, '1,25 triệu', '1.25M'],
  ['foreignNet5d', 118.4e9, '+118 tỷ đồng', '+118B VND'],
  ['foreignNet5d', 0, '0 đồng', '0 VND'],
] as const)('formats a %s of %d as "%s" and "%s"', (id, value, expectedVietnamese, expectedEnglish) => {
  const figure = { id, value, date: null };
  const priceUnit = { kind: 'stock', currency: 'VND' } as const;

  expect(formatFigureValue(figure, priceUnit, 'vi')).toBe(expectedVietnamese);
  expect(formatFigureValue(figure, priceUnit, 'en')).toBe(expectedEnglish);
});
