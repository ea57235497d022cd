import { expect, it } from 'vitest';

import { calculateMedian } from './median';

it.each([
  { values: [], expected: NaN },
  { values: [10, 2, 3], expected: 3 },
  { values: [10, 2, 3, 4], expected: 3.5 },
])('calculateMedian($values) is $expected', ({ values, expected }) => {
  expect(calculateMedian(values)).toBe(expected);
});
