import { describe, expect, it, vi } from 'vitest';

import { createTestQuote } from '../../../testing/marketFixtures';
import { createQuoteStore } from './quoteStore';

const EARLIER_QUOTE = createTestQuote({ symbol: 'FPT', last: 100_000, asOf: '2026-03-02T03:00:00.000Z' });
const LATER_QUOTE = createTestQuote({ symbol: 'FPT', last: 100_500, asOf: '2026-03-02T03:00:02.000Z' });

describe('quote store', () => {
  it("does not notify another symbol's listener", () => {
    const store = createQuoteStore();
    const listener = vi.fn();
    store.subscribe('VCB', listener);

    store.applyQuotes([EARLIER_QUOTE], 1);

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the identity of the figures when only asOf advances', () => {
    const store = createQuoteStore();
    store.applyQuotes([EARLIER_QUOTE], 1);

    store.applyQuotes([{ ...EARLIER_QUOTE, asOf: LATER_QUOTE.asOf }], 2);

    expect(store.getEntry('FPT')?.figures).toBe(EARLIER_QUOTE);
  });

  it('ignores a slow response that a streamed quote has overtaken', () => {
    const store = createQuoteStore();
    store.applyQuotes([LATER_QUOTE], 2);

    store.applyQuotes([EARLIER_QUOTE], 1);

    expect(store.getEntry('FPT')?.quote.last).toBe(100_500);
  });

  it('accepts a correction with an earlier asOf', () => {
    const store = createQuoteStore();
    store.applyQuotes([LATER_QUOTE], 1);

    store.applyQuotes([EARLIER_QUOTE], 2);

    expect(store.getEntry('FPT')?.quote.last).toBe(100_000);
  });

  it('marks a quote from before its creation as restored', () => {
    const store = createQuoteStore();

    store.applyQuotes([EARLIER_QUOTE], Date.now() - 60_000);

    expect(store.getEntry('FPT')?.isRestored).toBe(true);
  });

  it('keeps a symbol subscribed until its last listener leaves', () => {
    const store = createQuoteStore();
    store.subscribe('FPT', vi.fn());
    const unsubscribeFunctions = [store.subscribe('FPT', vi.fn()), store.subscribe('VCB', vi.fn())];

    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

    expect(store.getSubscribedSymbols()).toEqual(['FPT']);
  });
});
