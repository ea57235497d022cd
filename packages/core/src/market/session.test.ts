import { afterEach, describe, expect, it, vi } from 'vitest';

import { getLatestSessionTime, getSessionStatus, isMarketTrading } from './session';

const HOLIDAYS = ['2026-02-16', '2026-02-17', '2026-02-18', '2026-02-19', '2026-02-20'];

const parseVietnamTime = (text: string) => Date.parse(`${text}+07:00`);

afterEach(() => vi.unstubAllEnvs());

describe('getSessionStatus', () => {
  it.each([
    ['2026-03-02T08:29:59', 'closed'],
    ['2026-03-02T08:30', 'preOpen'],
    ['2026-03-02T09:00', 'morning'],
    ['2026-03-02T11:29:59', 'morning'],
    ['2026-03-02T11:30', 'lunch'],
    ['2026-03-02T13:00', 'afternoon'],
    ['2026-03-02T14:59:59', 'afternoon'],
    ['2026-03-02T15:00', 'closed'],
    ['2026-03-07T10:00', 'closed'],
    ['2026-02-17T10:00', 'closed'],
  ])('at %s returns %s', (time, expectedStatus) => {
    expect(getSessionStatus(parseVietnamTime(time), HOLIDAYS)).toBe(expectedStatus);
  });

  it.each(['America/Los_Angeles', 'UTC', 'Asia/Tokyo'])('ignores the device zone %s', (zone) => {
    vi.stubEnv('TZ', zone);

    expect(getSessionStatus(Date.parse('2026-03-02T06:30Z'), HOLIDAYS)).toBe('afternoon');
  });
});

describe('isMarketTrading', () => {
  it.each([
    ['index', '2026-03-02T12:00', false],
    ['crypto', '2026-03-07T10:00', true],
    ['commodity', '2026-02-17T22:00', true],
    ['commodity', '2026-03-07T10:00', false],
  ] as const)('for a %s at %s returns %s', (kind, time, expectedResult) => {
    expect(isMarketTrading(kind, parseVietnamTime(time), HOLIDAYS)).toBe(expectedResult);
  });
});

describe('getLatestSessionTime', () => {
  it.each([
    ['2026-03-02T10:00', '2026-03-02T10:00'],
    ['2026-03-02T12:15', '2026-03-02T11:30'],
    ['2026-03-02T20:00', '2026-03-02T15:00'],
    ['2026-03-02T08:45', '2026-02-27T15:00'],
    ['2026-02-22T10:00', '2026-02-13T15:00'],
  ])('maps %s to %s', (time, expectedTime) => {
    expect(getLatestSessionTime(parseVietnamTime(time), HOLIDAYS)).toBe(parseVietnamTime(expectedTime));
  });
});
