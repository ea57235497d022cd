import { describe, expect, it } from 'vitest';

import { createTestQuote, TEST_ASSETS } from '../../testing/marketFixtures';
import { DEFAULT_FILTER, DEFAULT_SORT, filterAssets, getNextSort, sortSymbols } from './marketList';

const QUOTES = [
  createTestQuote({ symbol: 'BBB', last: 90_000, referencePrice: 91_000, volume: 200 }),
  createTestQuote({ symbol: 'AAA', last: 5_000, referencePrice: 4_900, volume: 900 }),
  createTestQuote({ symbol: 'CCC', last: 0, referencePrice: 20_000, changePct: 0, volume: 0 }),
];

describe('sortSymbols', () => {
  it.each([
    ['tradedValue', false, 'BBB AAA CCC NEW'],
    ['symbol', true, 'AAA BBB CCC NEW'],
    ['symbol', false, 'NEW CCC BBB AAA'],
    ['price', false, 'BBB CCC AAA NEW'],
    ['price', true, 'AAA CCC BBB NEW'],
    ['volume', false, 'AAA BBB CCC NEW'],
    ['change', false, 'AAA CCC BBB NEW'],
    ['change', true, 'BBB CCC AAA NEW'],
  ] as const)('by %s with isAscending %s gives %s', (key, isAscending, expectedOrder) => {
    const symbols = sortSymbols(['NEW', 'BBB', 'AAA', 'CCC'], { key, isAscending }, QUOTES);

    expect(symbols.join(' ')).toBe(expectedOrder);
  });
});

describe('getNextSort', () => {
  it.each([
    [DEFAULT_SORT, 'change', { key: 'change', isAscending: false }],
    [{ key: 'change', isAscending: false }, 'change', { key: 'change', isAscending: true }],
    [{ key: 'change', isAscending: true }, 'change', DEFAULT_SORT],
    [DEFAULT_SORT, 'symbol', { key: 'symbol', isAscending: true }],
  ] as const)('from %j on %s gives %j', (sort, column, expectedSort) => {
    expect(getNextSort(sort, column)).toEqual(expectedSort);
  });
});

describe('filterAssets', () => {
  it.each([
    [{}, ['FPT', 'HPG', 'VCB', 'ACV']],
    [{ kind: 'crypto' }, ['BTC-USD']],
    [{ exchange: 'UPCOM' }, ['ACV']],
    [{ exchange: 'HOSE', screener: 'ceiling' }, ['HPG']],
  ] as const)('with %j keeps %j', (filter, expectedSymbols) => {
    const assets = filterAssets(TEST_ASSETS, { ...DEFAULT_FILTER, ...filter }, ['HPG', 'ACV']);

    expect(assets.map((asset) => asset.symbol)).toEqual(expectedSymbols);
  });
});
