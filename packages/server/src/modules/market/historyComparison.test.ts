import { describe, expect, it } from 'vitest';

import { createDailyCandles } from '../../testing/marketFixtures';
import { findPriceAdjustment, isHistoryRewritten } from './historyComparison';

const STORED_CANDLES = createDailyCandles([10_000, 12_350, 11_100, 9_000]);

describe('isHistoryRewritten', () => {
  it('ignores a revised volume', () => {
    const incomingCandles = STORED_CANDLES.map((candle) => ({ ...candle, v: 1 }));

    expect(isHistoryRewritten(STORED_CANDLES, incomingCandles)).toBe(false);
  });
});

describe('findPriceAdjustment', () => {
  it.each([
    ['a split', [5_000, 6_175, 5_550, 4_500], { ratio: 0.5, endTime: undefined }],
    ['prices rounded to 10 đồng', [9_000, 11_120, 9_990, 8_100], { ratio: 0.9, endTime: undefined }],
    ['a split applied a day late', [5_000, 6_175, 5_550, 9_000], { ratio: 0.5, endTime: Date.parse('2026-02-27') }],
    ['a correction of the oldest candle', [5_000, 12_350, 11_100, 9_000], null],
    ['a correction of the newest candle', [10_000, 12_350, 11_100, 4_500], null],
    ['unrelated prices', [5_000, 9_000, 10_000, 3_000], null],
  ])('classifies %s', (_title, incomingCloses, expectedAdjustment) => {
    expect(findPriceAdjustment(STORED_CANDLES, createDailyCandles(incomingCloses), 'stock')).toEqual(
      expectedAdjustment,
    );
  });
});
