import { describe, expect, it } from 'vitest';

import type { Timeframe } from './candle';
import { applyQuoteToCandle } from './liveCandle';
import type { Quote } from './quote';

/** Wednesday 10:00 in Vietnam. */
const PREVIOUS_QUOTE: Quote = {
  symbol: 'FPT',
  last: 102,
  change: 2,
  changePct: 2,
  volume: 5_000,
  open: 101,
  high: 106,
  low: 97,
  referencePrice: 100,
  ceilingPrice: null,
  floorPrice: null,
  asOf: '2026-03-04T10:00:10+07:00',
  delayMin: 0,
};

function createInput(timeframe: Timeframe, candleStart: string, changes: Partial<Quote>) {
  const lastCandle = { t: Date.parse(candleStart), o: 101, h: 103, l: 100, c: 102, v: 400 };
  const quote = { ...PREVIOUS_QUOTE, ...changes };
  return { lastCandle, quote, previousQuote: PREVIOUS_QUOTE, timeframe, kind: 'stock' } as const;
}

describe('applyQuoteToCandle', () => {
  it("extends an intraday candle by the trade, not by the day's range", () => {
    const input = createInput('5m', '2026-03-04T10:00+07:00', { last: 104, volume: 5_200 });

    expect(applyQuoteToCandle(input)).toEqual({ t: input.lastCandle.t, o: 101, h: 104, l: 100, c: 104, v: 600 });
  });

  it('opens the next intraday candle at the traded price', () => {
    const input = createInput('5m', '2026-03-04T09:55+07:00', { last: 104, volume: 5_200 });

    expect(applyQuoteToCandle(input)).toEqual({
      t: Date.parse('2026-03-04T10:00+07:00'),
      o: 104,
      h: 104,
      l: 104,
      c: 104,
      v: 200,
    });
  });

  it("puts a quote as of the close in the session's last candle", () => {
    const input = createInput('1h', '2026-03-04T14:00+07:00', { last: 104, asOf: '2026-03-04T15:00:00+07:00' });

    expect(applyQuoteToCandle(input)).toMatchObject({ t: input.lastCandle.t, c: 104 });
  });

  it("gives the daily candle the day's range and volume", () => {
    const input = createInput('1D', '2026-03-04', { last: 104, volume: 5_200 });

    expect(applyQuoteToCandle(input)).toMatchObject({ o: 101, h: 106, l: 97, c: 104, v: 5_200 });
  });

  it("opens a new daily candle from the day's figures", () => {
    const input = createInput('1D', '2026-03-03', {});

    expect(applyQuoteToCandle(input)).toEqual({ t: Date.parse('2026-03-04'), o: 101, h: 106, l: 97, c: 102, v: 5_000 });
  });

  it('adds only the newly traded volume to a week', () => {
    expect(applyQuoteToCandle(createInput('1W', '2026-03-02', { volume: 5_200 }))).toMatchObject({ v: 600 });
  });

  it("adds a new day's whole volume to a week", () => {
    const input = createInput('1W', '2026-03-02', { volume: 300, asOf: '2026-03-05T09:15:00+07:00' });

    expect(applyQuoteToCandle(input)).toMatchObject({ v: 700 });
  });

  it.each([
    ['no trade since the previous quote', createInput('1m', '2026-03-04T09:30+07:00', {})],
    ['no previous quote, on 1m', { ...createInput('1m', '2026-03-04T09:30+07:00', {}), previousQuote: undefined }],
    ['a last price of 0', createInput('1D', '2026-03-03', { last: 0 })],
    ["yesterday's close repeated", createInput('1D', '2026-03-03', { change: 0, volume: 0 })],
    ['a quote older than the candle', createInput('1D', '2026-03-05', { last: 104 })],
  ])('returns null for %s', (_title, input) => {
    expect(applyQuoteToCandle(input)).toBeNull();
  });
});
