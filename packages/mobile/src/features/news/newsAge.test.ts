import { describe, expect, it } from 'vitest';

import { calculateNewsAge } from './newsAge';

describe('calculateNewsAge', () => {
  it.each([
    ['2026-03-02T03:00:30Z', { unit: 'now', value: 0 }],
    ['2026-03-02T02:59:00Z', { unit: 'minutes', value: 1 }],
    ['2026-03-02T02:00:01Z', { unit: 'minutes', value: 59 }],
    ['2026-03-01T03:00:01Z', { unit: 'hours', value: 23 }],
    ['2026-03-01T03:00:00Z', null],
  ])('returns the age of %s at 03:00 on 2 March', (publishedAt, expectedAge) => {
    expect(calculateNewsAge(publishedAt, Date.parse('2026-03-02T03:00:00Z'))).toEqual(expectedAge);
  });
});
