import { describe, expect, it } from 'vitest';

import { sortWatchlists, watchlistSchema } from './watchlist';

const WATCHLIST = { id: 'a', name: 'Banks', order: 0, symbols: [], updatedAt: '2026-03-02T03:00:00Z' };

function createSymbols(symbolCount: number) {
  return Array.from({ length: symbolCount }, (_, index) => `S${index}`);
}

describe('watchlistSchema', () => {
  it.each([
    ['a name of 40 decomposed characters', { name: 'ế'.normalize('NFD').repeat(40) }, true],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, false],
    ['a blank name', { name: '  ' }, false],
    ['100 symbols', { symbols: createSymbols(100) }, true],
    ['101 symbols', { symbols: createSymbols(101) }, false],
    ['an order beyond 32 bits', { order: 2 ** 31 }, false],
  ])('validates %s', (_title, fields, expected) => {
    expect(watchlistSchema.safeParse({ ...WATCHLIST, ...fields }).success).toBe(expected);
  });

  it('removes symbols that repeat after normalization', () => {
    expect(watchlistSchema.parse({ ...WATCHLIST, symbols: ['VCB', 'FPT', ' vcb'] }).symbols).toEqual(['VCB', 'FPT']);
  });
});

describe('sortWatchlists', () => {
  it('sorts by order, then by id', () => {
    const watchlists = [
      { ...WATCHLIST, id: 'a', order: 1 },
      { ...WATCHLIST, id: 'c', order: 0 },
      { ...WATCHLIST, id: 'b', order: 0 },
    ];

    expect(sortWatchlists(watchlists).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
  });
});
