import { describe, expect, it } from 'vitest';

import type { Quote } from '@phin/core';

import { createLiveCandleBuilder } from './liveCandleBuilder';

function parseTime(timeOfDay: string): number {
  return Date.parse(`2026-03-02T${timeOfDay}+07:00`);
}

function createQuote(timeOfDay: string, last: number, volume: number): Quote {
  const limits = { open: null, high: null, low: null, referencePrice: 100, ceilingPrice: null, floorPrice: null };
  const asOf = new Date(parseTime(timeOfDay)).toISOString();
  return { symbol: 'FPT', last, volume, change: last - 100, changePct: last - 100, asOf, delayMin: 0, ...limits };
}

function buildLastCandle(quotes: Quote[]) {
  const loadedCandle = { t: parseTime('10:00:00'), o: 100, h: 100, l: 100, c: 100, v: 10 };
  return quotes.map(createLiveCandleBuilder(loadedCandle, '1m', 'stock')).at(-1);
}

describe('createLiveCandleBuilder', () => {
  it('accumulates successive quotes in the candle that they started', () => {
    const candle = buildLastCandle([
      createQuote('10:00:58', 100, 5_000),
      createQuote('10:01:00', 103, 5_020),
      createQuote('10:01:02', 101, 5_050),
    ]);

    expect(candle).toEqual({ t: parseTime('10:01:00'), o: 103, h: 103, l: 101, c: 101, v: 50 });
  });

  it('does not put the volume of a 20-minute gap into one candle', () => {
    const candle = buildLastCandle([createQuote('10:00:58', 100, 5_000), createQuote('10:21:00', 104, 90_000)]);

    expect(candle).toMatchObject({ t: parseTime('10:21:00'), c: 104, v: 0 });
  });
});
