import { describe, expect, it } from 'vitest';

import { normalizeCandles } from './candle';

function createMinuteCandle(time: string, c: number) {
  return { t: Date.parse(`2026-03-02T${time}+07:00`), o: c, h: c, l: c, c, v: 100 };
}

describe('normalizeCandles', () => {
  it('sorts, and lets a later duplicate replace the earlier without summing volume', () => {
    const candles = normalizeCandles([
      createMinuteCandle('09:17', 12),
      createMinuteCandle('09:15', 10),
      createMinuteCandle('09:16', 11),
      createMinuteCandle('09:17', 13),
    ]);

    expect(candles).toMatchObject([{ c: 10 }, { c: 11 }, { c: 13, v: 100 }]);
  });

  it('widens high and low to contain open and close', () => {
    expect(normalizeCandles([{ t: 0, o: 9, h: 11, l: 10, c: 12, v: 0 }])).toMatchObject([{ h: 12, l: 9 }]);
  });
});
