import { describe, expect, it } from 'vitest';

import { parseWatchlistName } from './watchlistName';

describe('parseWatchlistName', () => {
  it.each([
    ['  Thép ', { name: 'Thép' }],
    ['   ', { error: 'empty' }],
    ['a'.repeat(41), { error: 'tooLong' }],
    ['NGÂN HÀNG'.normalize('NFD'), { error: 'duplicate' }],
  ])('parses %j as %j', (text, expectedResult) => {
    expect(parseWatchlistName(text, ['Ngân hàng'])).toEqual(expectedResult);
  });
});
