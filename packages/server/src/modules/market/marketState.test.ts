import { describe, expect, it } from 'vitest';

import type { Asset } from '@phin/core';

import { createSourceQuote, type TestQuote } from '../../testing/marketFixtures';
import { buildMarketState, findChangedQuotes, type MarketState } from './marketState';

const TIME = Date.parse('2026-03-02T10:00+07:00');
const ASSETS = [
  { symbol: 'FPT', kind: 'stock', exchange: 'HOSE' },
  { symbol: 'BTC-USD', kind: 'crypto', exchange: null },
] as Asset[];
const LISTINGS = ASSETS.map((asset) => ({ asset, exchangeChangedAt: null, recentCandles: [], importedPrices: [] }));

/** Builds a state with one feed per entry of `quotes`. */
function createState(quotes: Partial<TestQuote>[], previousState?: MarketState) {
  const feedStates = quotes.map((fields, index) => ({
    feedName: `feed ${index}`,
    changeTime: TIME,
    quotes: [createSourceQuote({ symbol: 'FPT', last: 100, referencePrice: 100, asOf: TIME, ...fields })],
  }));
  return buildMarketState({ listings: LISTINGS, holidays: [], feedStates }, TIME, previousState);
}

describe('buildMarketState', () => {
  it('keeps the identity of assets when only a price changes', () => {
    const previousState = createState([{}]);

    expect(createState([{ last: 101 }], previousState).assets).toBe(previousState.assets);
  });

  it('copies a new reference price to the asset', () => {
    expect(createState([{ referencePrice: 90 }], createState([{}])).assets[0]?.referencePrice).toBe(90);
  });

  it("keeps the identity of assets when a coin's rolling reference price changes", () => {
    const previousState = createState([{ symbol: 'BTC-USD' }]);

    expect(createState([{ symbol: 'BTC-USD', referencePrice: 90 }], previousState).assets).toBe(previousState.assets);
  });

  it.each([
    [60_000, 100],
    [60_001, 200],
  ])('with the second feed ahead by %d ms, uses the price %d', (leadMs, expectedPrice) => {
    expect(createState([{}, { last: 200, asOf: TIME + leadMs }]).quotes).toMatchObject([{ last: expectedPrice }]);
  });
});

describe('findChangedQuotes', () => {
  it.each([
    [{ last: 101 }, 1],
    [{ volume: 7 }, 1],
    [{ asOf: TIME + 59_000 }, 0],
    [{ asOf: TIME + 60_000 }, 1],
  ])('after %j returns %d quotes', (fields, expectedCount) => {
    expect(findChangedQuotes(createState([{}]), createState([fields]))).toHaveLength(expectedCount);
  });
});
