import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  formatDate,
  formatDateTime,
  formatDayMonth,
  formatMonth,
  formatMonthYear,
  formatRecentTime,
  formatTime,
} from './timeFormat';

const SUNDAY_NIGHT = Date.parse('2026-03-07T19:30Z');

afterEach(() => vi.unstubAllEnvs());

describe('time formatting', () => {
  it.each(['America/Los_Angeles', 'UTC', 'Asia/Tokyo'])('prints Vietnam time on a device in %s', (zone) => {
    vi.stubEnv('TZ', zone);

    expect(formatTime(Date.parse('2026-03-02T06:30Z'))).toBe('13:30');
  });

  it("prints a time that falls in the device's daylight-saving gap", () => {
    vi.stubEnv('TZ', 'America/New_York');

    expect(formatRecentTime(SUNDAY_NIGHT, Date.parse('2026-03-10'), 'vi')).toBe('08/03, 02:30');
  });

  it.each([
    [formatMonth, 'Th3', 'Mar'],
    [formatMonthYear, '03/2026', 'Mar 2026'],
    [formatDayMonth, '08/03', '8 Mar'],
    [formatDate, '08/03/2026', '8 Mar 2026'],
    [formatDateTime, '08/03/2026, 02:30', '8 Mar 2026, 02:30'],
  ])('%o prints %s in Vietnamese and %s in English', (formatValue, ...expectedTexts) => {
    expect([formatValue(SUNDAY_NIGHT, 'vi'), formatValue(SUNDAY_NIGHT, 'en')]).toEqual(expectedTexts);
  });
});

describe('formatRecentTime', () => {
  it.each([
    ['2026-03-08T23:59+07:00', '02:30'],
    ['2026-03-09T00:00+07:00', '08/03, 02:30'],
    ['2027-01-01T00:00+07:00', '08/03/2026, 02:30'],
  ])('at %s prints %s', (currentTime, expectedText) => {
    expect(formatRecentTime(SUNDAY_NIGHT, Date.parse(currentTime), 'vi')).toBe(expectedText);
  });
});
