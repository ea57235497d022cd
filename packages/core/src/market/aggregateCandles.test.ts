import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aggregateCandles } from './aggregateCandles';
import { ASSET_KINDS } from './asset';
import { getBucketStart } from './bucket';
import { normalizeCandles, TIMEFRAMES, type Candle } from './candle';

const createFlatCandle = (time: string): Candle => ({ t: Date.parse(time), o: 1, h: 1, l: 1, c: 1, v: 1 });

function summarizeCandles(candles: Candle[]) {
  return {
    o: candles[0]?.o,
    h: Math.max(...candles.map(({ h }) => h)),
    l: Math.min(...candles.map(({ l }) => l)),
    c: candles.at(-1)?.c,
    v: candles.reduce((sum, { v }) => sum + v, 0),
  };
}

describe('aggregateCandles', () => {
  it('merges days into a week dated Monday', () => {
    const days = [
      { t: Date.parse('2026-03-02'), o: 100, h: 105, l: 98, c: 104, v: 10 },
      { t: Date.parse('2026-03-04'), o: 104, h: 115, l: 103, c: 110, v: 30 },
      { t: Date.parse('2026-03-06'), o: 110, h: 111, l: 101, c: 102, v: 20 },
    ];

    expect(aggregateCandles(days, '1W', 'stock')).toEqual([
      { t: Date.parse('2026-03-02'), o: 100, h: 115, l: 98, c: 102, v: 60 },
    ]);
  });

  it('merges days into calendar months', () => {
    const days = ['2026-01-30', '2026-02-02', '2026-02-27', '2026-03-02'].map(createFlatCandle);

    const months = aggregateCandles(days, '1M', 'stock');

    expect(months.map(({ t }) => t)).toEqual(['2026-01-01', '2026-02-01', '2026-03-01'].map(Date.parse));
  });

  it("starts a stock's hours at 09, 10, 11, 13 and 14, also for bars stamped outside a session", () => {
    const buildTimestamp = (time: string) => `2026-03-02T${time}+07:00`;
    const minutes = ['08:59', '10:00', '11:30', '12:59', '13:00', '14:45', '15:05'].map(buildTimestamp);

    const hours = aggregateCandles(minutes.map(createFlatCandle), '1h', 'stock');

    expect(hours.map(({ t }) => t)).toEqual(
      ['09:00', '10:00', '11:00', '13:00', '14:00'].map(buildTimestamp).map(Date.parse),
    );
  });
});

describe('aggregateCandles properties', () => {
  const price = fc.integer({ min: 1, max: 1_000 });
  const time = fc.oneof(fc.nat(600), fc.nat(150_000)).map((minute) => Date.parse('2026-01-05') + minute * 60_000);
  const candle = fc.record({ t: time, o: price, h: price, l: price, c: price, v: fc.nat(1_000) });
  const series = fc.array(candle, { maxLength: 200, size: 'max' }).map(normalizeCandles);
  const timeframes = fc.constantFrom(...TIMEFRAMES);
  const kinds = fc.constantFrom(...ASSET_KINDS);

  it('preserves the open, extremes, close and total volume', () => {
    const property = fc.property(series, timeframes, kinds, (candles, timeframe, kind) => {
      expect(summarizeCandles(aggregateCandles(candles, timeframe, kind))).toEqual(summarizeCandles(candles));
    });
    fc.assert(property, { seed: 1 });
  });

  it('returns distinct ascending bucket starts', () => {
    const property = fc.property(series, timeframes, kinds, (candles, timeframe, kind) => {
      const buckets = aggregateCandles(candles, timeframe, kind);
      const alignedBuckets = buckets.map((bucket) => ({ ...bucket, t: getBucketStart(bucket.t, timeframe, kind) }));
      expect(normalizeCandles(alignedBuckets)).toEqual(buckets);
    });
    fc.assert(property, { seed: 2 });
  });

  it.each([
    ['5m', '15m'],
    ['15m', '1h'],
    ['1D', '1W'],
    ['1D', '1M'],
  ] as const)('gives the same result through %s as directly to %s', (intermediate, timeframe) => {
    const property = fc.property(series, kinds, (candles, kind) => {
      const indirectResult = aggregateCandles(aggregateCandles(candles, intermediate, kind), timeframe, kind);
      expect(indirectResult).toEqual(aggregateCandles(candles, timeframe, kind));
    });
    fc.assert(property, { seed: 3 });
  });
});
