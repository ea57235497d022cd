import { describe, expect, it } from 'vitest';

import type { Asset } from '@phin/core';

import { createDailyCandles, createSourceQuote } from '../../testing/marketFixtures';
import type { Listing } from './listings';
import { resolveQuote } from './resolveQuote';

const MONDAY_MORNING = Date.parse('2026-03-02T10:00+07:00');

/** A HOSE stock whose `closes` end on Friday 2026-02-27. */
function createListing(closes: number[], fields: Partial<Asset> = {}, importDate = '2000-01-01'): Listing {
  return {
    asset: { symbol: 'FPT', kind: 'stock', exchange: 'HOSE', ...fields } as Asset,
    exchangeChangedAt: null,
    recentCandles: createDailyCandles(closes).reverse(),
    importedPrices: [{ date: importDate, referencePrice: 12_000, ceilingPrice: null, floorPrice: null }],
  };
}

describe('resolveQuote without a feed', () => {
  it('measures the change and the limits from the previous close', () => {
    expect(resolveQuote(createListing([47_000, 47_940]), undefined, MONDAY_MORNING)).toMatchObject({
      last: 47_940,
      change: 940,
      changePct: 2,
      referencePrice: 47_000,
      ceilingPrice: 50_200,
      floorPrice: 43_750,
    });
  });

  it.each([
    ['stock', '2026-03-02T03:00Z', '2026-02-27T08:00:00.000Z'],
    ['stock', '2026-02-27T04:00Z', '2026-02-27T02:00:00.000Z'],
    ['crypto', '2026-03-02T03:00Z', '2026-02-27T23:59:59.000Z'],
  ] as const)("stamps Friday's %s candle, at %s, as of %s", (kind, time, expectedAsOf) => {
    expect(resolveQuote(createListing([1, 2], { kind }), undefined, Date.parse(time))?.asOf).toBe(expectedAsOf);
  });

  it.each([{ exchange: 'UPCOM' }, { kind: 'index' }] as const)('gives no limits for %j', (fields) => {
    const quote = resolveQuote(createListing([12_300, 12_600], fields), undefined, MONDAY_MORNING);

    expect(quote).toMatchObject({ change: 300, ceilingPrice: null, floorPrice: null });
  });

  it('prefers a reference price imported for the day of the candle', () => {
    const listing = createListing([12_300, 12_600], { exchange: 'UPCOM' }, '2026-02-27');

    const quote = resolveQuote(listing, undefined, MONDAY_MORNING);

    expect(quote).toMatchObject({ change: 600, referencePrice: 12_000, ceilingPrice: 13_800, floorPrice: 10_200 });
  });

  it('reports a rise from a negative price as positive', () => {
    const quote = resolveQuote(createListing([-40, 10], { kind: 'commodity' }), undefined, MONDAY_MORNING);

    expect(quote).toMatchObject({ change: 50, changePct: 125 });
  });

  it('has no reference on the first day', () => {
    const quote = resolveQuote(createListing([47_000]), undefined, MONDAY_MORNING);

    expect(quote).toMatchObject({ last: 47_000, referencePrice: null, ceilingPrice: null });
  });

  it('returns undefined without candles', () => {
    expect(resolveQuote(createListing([]), undefined, MONDAY_MORNING)).toBeUndefined();
  });
});

describe('resolveQuote with a feed', () => {
  it.each([
    ["the feed's limits", { referencePrice: 10_000, ceilingPrice: 12_000 }, { ceilingPrice: 12_000 }],
    ["the feed's reference", { referencePrice: 10_400 }, { change: 600, ceilingPrice: 11_100 }],
    ["the feed's previous close", { previousClose: 10_900 }, { change: 100 }],
    ['the stored previous close', {}, { change: 500 }],
    ['no change before the first trade', { last: 0 }, { change: 0, changePct: 0, referencePrice: 10_500 }],
    ['the stored candle when it is newer', { asOf: Date.parse('2026-02-26T15:00+07:00') }, { last: 10_500 }],
  ])('uses %s', (_title, fields, expectedFields) => {
    const feedQuote = createSourceQuote({ symbol: 'FPT', last: 11_000, asOf: MONDAY_MORNING, ...fields });

    expect(resolveQuote(createListing([10_000, 10_500]), feedQuote, MONDAY_MORNING)).toMatchObject(expectedFields);
  });

  it.each([
    ['stopped during the session', '10:00', 400_000, 10_500],
    ['is ahead of an unfinished candle', '14:45', 1_200_000, 11_000],
    ['reached the close', '15:00', 400_000, 11_000],
  ])("on the candle's day, when the feed %s at %s with volume %d, gives %d", (_title, time, volume, expectedLast) => {
    const asOf = Date.parse(`2026-02-27T${time}+07:00`);
    const feedQuote = createSourceQuote({ symbol: 'FPT', last: 11_000, volume, asOf });

    expect(resolveQuote(createListing([10_000, 10_500]), feedQuote, MONDAY_MORNING)?.last).toBe(expectedLast);
  });

  it('keeps the last date of an index whose quote repeats an earlier candle', () => {
    const feedQuote = createSourceQuote({ symbol: 'FPT', last: 250, high: 250, low: 250, asOf: MONDAY_MORNING });

    const quote = resolveQuote(createListing([240, 250], { kind: 'index' }), feedQuote, MONDAY_MORNING);

    expect(quote?.asOf).toBe('2026-02-27T08:00:00.000Z');
  });
});

describe('resolveQuote for a stock that moved to HOSE at the weekend', () => {
  const listing = { ...createListing([10_000, 10_700]), exchangeChangedAt: new Date('2026-02-28T10:00+07:00') };

  it("gives no limits for Friday's candle", () => {
    expect(resolveQuote(listing, undefined, MONDAY_MORNING)).toMatchObject({ ceilingPrice: null, floorPrice: null });
  });

  it("gives HOSE's limits for Monday's quote", () => {
    const feedQuote = createSourceQuote({ symbol: 'FPT', last: 11_000, asOf: MONDAY_MORNING });
    expect(resolveQuote(listing, feedQuote, MONDAY_MORNING)).toMatchObject({ ceilingPrice: 11_400, floorPrice: 9_960 });
  });
});
