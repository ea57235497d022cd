import { describe, expect, it } from 'vitest';

import type { CandlePage } from '@phin/core';

import { appendNewestPage, calculatePageSize, prependOlderPage } from './candlePages';

function createPage(t: number[], c: number[], overrides: Partial<CandlePage> = {}): CandlePage {
  return { t, o: c, h: c, l: c, c, v: c, historyVersion: 1, adjustmentFactor: 1, hasMore: true, ...overrides };
}

const cached = createPage([3, 4, 5], [30, 40, 50]);

describe('calculatePageSize', () => {
  it.each([
    [0, 500],
    [199, 1_000],
    [3_000, 3_500],
  ])('returns, for a warm-up of %i candles, %i', (warmUpCount, expectedSize) => {
    expect(calculatePageSize(warmUpCount)).toBe(expectedSize);
  });
});

describe('appendNewestPage', () => {
  it('replaces the overlapping candles and keeps the older ones', () => {
    expect(appendNewestPage(cached, createPage([5, 6], [51, 60]))).toEqual(createPage([3, 4, 5, 6], [30, 40, 51, 60]));
  });

  it('returns null when the pages do not overlap', () => {
    expect(appendNewestPage(cached, createPage([6, 7], [60, 70]))).toBeNull();
  });

  it('returns null when historyVersion differs', () => {
    expect(appendNewestPage(cached, createPage([5, 6], [25, 30], { historyVersion: 2 }))).toBeNull();
  });

  it('returns a page that holds the whole history unchanged', () => {
    const completePage = createPage([4, 5], [20, 25], { historyVersion: 2, hasMore: false });

    expect(appendNewestPage(cached, completePage)).toBe(completePage);
  });
});

describe('prependOlderPage', () => {
  it('puts the older candles first', () => {
    expect(prependOlderPage(cached, createPage([1, 2], [10, 20]))?.c).toEqual([10, 20, 30, 40, 50]);
  });

  it('ends paging when the last page is empty', () => {
    expect(prependOlderPage(cached, createPage([], [], { hasMore: false }))).toEqual({ ...cached, hasMore: false });
  });

  it('returns null when historyVersion differs', () => {
    expect(prependOlderPage(cached, createPage([1, 2], [5, 10], { historyVersion: 2 }))).toBeNull();
  });
});
