import { describe, expect, it } from 'vitest';

import { selectPriceHistory } from './priceHistory';

const candles = { t: ['2026-01-05', '2026-02-26', '2026-02-27'].map(Date.parse), o: [50, 100, 104], c: [60, 105, 108] };

function selectMonth(last: number, asOf: string) {
  return selectPriceHistory({ candles, quote: { last, changePct: 0, asOf }, kind: 'stock', period: 'month' });
}

describe('selectPriceHistory', () => {
  it("measures the change from the open of the period's first candle", () => {
    expect(selectMonth(110, '2026-02-27T10:00:00+07:00')).toMatchObject({
      startTime: Date.parse('2026-02-26'),
      changePct: 10,
    });
  });

  it("replaces the close of the quote's own candle with the last price", () => {
    expect(selectMonth(110, '2026-02-27T10:00:00+07:00')?.prices).toEqual([100, 105, 110]);
  });

  it('appends the last price of a day that has no candle yet', () => {
    expect(selectMonth(110, '2026-03-02T10:00:00+07:00')?.prices).toEqual([100, 105, 108, 110]);
  });

  it('does not draw a last price of 0', () => {
    expect(selectMonth(0, '2026-03-02T09:05:00+07:00')?.prices).toEqual([100, 105, 108]);
  });

  it('has no day line when the candles are of an earlier day', () => {
    const quote = { last: 110, changePct: 0, asOf: '2026-03-02T10:00:00+07:00' };

    expect(selectPriceHistory({ candles, quote, kind: 'stock', period: 'day' })).toBeNull();
  });
});
