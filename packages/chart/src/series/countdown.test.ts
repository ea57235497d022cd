import { describe, expect, it } from 'vitest';

import { formatCandleCountdown } from './countdown';

describe('formatCandleCountdown', () => {
  it.each([
    { timeframe: '5m', candleTime: '2026-03-02T10:00+07:00', time: '10:00:55', expected: '04:05' },
    { timeframe: '1h', candleTime: '2026-03-02T11:00+07:00', time: '11:10:00', expected: '20:00' },
    { timeframe: '1D', candleTime: '2026-03-02', time: '10:55:55', expected: '4:04:05' },
    { timeframe: '1W', candleTime: '2026-03-02', time: '10:00:00', expected: '4 ngày' },
    { timeframe: '1D', candleTime: '2026-03-02', time: '12:00:00', expected: null },
    { timeframe: '1m', candleTime: '2026-03-02T09:20+07:00', time: '10:00:00', expected: null },
  ] as const)('returns $expected for $timeframe at $time', ({ timeframe, candleTime, time, expected }) => {
    const currentTime = Date.parse(`2026-03-02T${time}+07:00`);
    const schedule = { timeframe, kind: 'stock', holidays: [] } as const;

    expect(formatCandleCountdown(Date.parse(candleTime), currentTime, schedule, 'vi')).toBe(expected);
  });
});
