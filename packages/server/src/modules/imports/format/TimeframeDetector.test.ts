import { describe, expect, it } from 'vitest';

import type { StoredTimeframe } from '@phin/core';

import { TimeframeDetector } from './TimeframeDetector';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function detectTimeframe(timestamps: readonly string[], optionValue?: StoredTimeframe) {
  const detector = new TimeframeDetector(optionValue);
  for (const text of timestamps) {
    detector.observeTime({ lineNumber: 2, columnName: 'time', text }, Date.parse(text), Date.parse(text) % DAY_MS);
  }
  detector.assertCertain();
  return detector.inferValue();
}

function listTimestamps(stepMs: number) {
  return Array.from({ length: 20 }, (_, index) => new Date(Date.UTC(2026, 2, 2, 2) + index * stepMs).toISOString());
}

describe('TimeframeDetector', () => {
  it.each([
    [['2026-03-02'], '1D'],
    [['2026-03-01T17:00Z'], '1D'],
    [['2026-03-02T02:00Z', '2026-03-03T02:00Z'], '1D'],
    [['2026-03-07T23:00Z', '2026-03-08T22:00Z'], '1D'],
    [['2026-03-02T02:17Z'], '1m'],
    [['2026-03-02T03:00Z', '2026-03-02T02:00Z'], '1m'],
  ])('reads %j as %s', (timestamps, expectedTimeframe) => {
    expect(detectTimeframe(timestamps)).toBe(expectedTimeframe);
  });

  it('names the option for one candle at the opening time', () => {
    expect(() => detectTimeframe(['2026-03-02T02:00Z'])).toThrow('Pass --timeframe 1D or --timeframe 1m');
  });

  it.each([
    [1_000, 'seconds apart'],
    [5 * MINUTE_MS, '5 minutes apart'],
    [60 * MINUTE_MS, '60 minutes apart'],
    [7 * DAY_MS, 'a week or more apart'],
  ])('refuses a step of %i ms', (stepMs, expectedMessage) => {
    expect(() => detectTimeframe(listTimestamps(stepMs))).toThrow(expectedMessage);
  });

  it('accepts any spacing with the option', () => {
    expect(detectTimeframe(listTimestamps(5 * MINUTE_MS), '1m')).toBe('1m');
  });
});
