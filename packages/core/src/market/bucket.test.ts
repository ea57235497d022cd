import { describe, expect, it } from 'vitest';

import { getBucketStart, getCandleCloseTime, getNextBucketStart } from './bucket';

const holidays = ['2026-02-16', '2026-02-17', '2026-02-18', '2026-02-19', '2026-02-20', '2026-04-30', '2026-05-01'];

describe('getBucketStart', () => {
  it.each([
    ['stock', '5m', '2026-03-04T10:24:59+07:00', '2026-03-04T10:20+07:00'],
    ['stock', '1h', '2026-03-04T11:29+07:00', '2026-03-04T11:00+07:00'],
    ['stock', '1D', '2026-03-03T17:00Z', '2026-03-04'],
    ['crypto', '1D', '2026-03-03T17:00Z', '2026-03-03'],
    ['crypto', '1W', '2026-03-08T23:59Z', '2026-03-02'],
    ['stock', '1W', '2026-01-01T03:00Z', '2025-12-29'],
    ['stock', '1M', '2026-02-28T17:00Z', '2026-03-01'],
  ] as const)('for a %s on %s maps %s to %s', (kind, timeframe, time, expectedStart) => {
    expect(getBucketStart(Date.parse(time), timeframe, kind)).toBe(Date.parse(expectedStart));
  });
});

describe('getNextBucketStart', () => {
  it.each([
    ['stock', '1m', '2026-03-04T11:29+07:00', '2026-03-04T13:00+07:00'],
    ['stock', '1h', '2026-03-04T10:00+07:00', '2026-03-04T11:00+07:00'],
    ['stock', '1h', '2026-03-04T11:00+07:00', '2026-03-04T13:00+07:00'],
    ['stock', '15m', '2026-03-06T14:45+07:00', '2026-03-09T09:00+07:00'],
    ['stock', '1D', '2026-03-06', '2026-03-09'],
    ['stock', '1D', '2026-02-13', '2026-02-23'],
    ['stock', '1W', '2026-02-09', '2026-02-23'],
    ['stock', '1M', '2026-01-01', '2026-02-01'],
    ['stock', '1M', '2026-02-01', '2026-03-01'],
    ['crypto', '1D', '2026-03-06', '2026-03-07'],
    ['commodity', '1D', '2026-02-13', '2026-02-16'],
    ['commodity', '1h', '2026-03-06T23:00Z', '2026-03-09'],
  ] as const)('for a %s on %s steps from %s to %s', (kind, timeframe, start, expectedStart) => {
    expect(getNextBucketStart(Date.parse(start), { timeframe, kind, holidays })).toBe(Date.parse(expectedStart));
  });
});

describe('getCandleCloseTime', () => {
  it.each([
    ['stock', '5m', '2026-03-04T10:20+07:00', '2026-03-04T10:25+07:00'],
    ['stock', '1h', '2026-03-04T11:00+07:00', '2026-03-04T11:30+07:00'],
    ['stock', '1D', '2026-03-04', '2026-03-04T15:00+07:00'],
    ['stock', '1W', '2026-04-27', '2026-04-29T15:00+07:00'],
    ['stock', '1M', '2026-02-01', '2026-02-27T15:00+07:00'],
    ['crypto', '1D', '2026-03-04', '2026-03-05'],
    ['crypto', '1M', '2026-02-01', '2026-03-01'],
  ] as const)('closes a %s %s candle of %s at %s', (kind, timeframe, start, expectedTime) => {
    expect(getCandleCloseTime(Date.parse(start), { timeframe, kind, holidays })).toBe(Date.parse(expectedTime));
  });
});
