import { describe, expect, it } from 'vitest';

import { getIdleStartTime, getLatestFinalDay, getLatestTradingTime, isCandleFinal } from './feedSchedule';

/** 03-02 is a Monday. */
const parseVietnamTime = (text: string) => Date.parse(`2026-${text}+07:00`);

function createMoment(time: string, delayMin: number) {
  return { time: parseVietnamTime(time), delayMin, holidays: ['2026-03-04'] };
}

describe('getLatestTradingTime', () => {
  it.each([
    ['stock', '2026-03-06T08:00:00Z'],
    ['commodity', '2026-03-06T23:59:59Z'],
    ['crypto', '2026-03-08T12:00:00Z'],
  ] as const)('for a %s on Sunday returns %s', (kind, expectedTime) => {
    expect(getLatestTradingTime(kind, Date.parse('2026-03-08T12:00:00Z'), [])).toBe(Date.parse(expectedTime));
  });
});

describe('isCandleFinal', () => {
  it.each([
    ['stock', '03-02T15:01', false],
    ['stock', '03-02T15:02', true],
    ['crypto', '03-03T23:00', false],
    ['crypto', '03-04T07:02', true],
  ] as const)("for Monday's %s candle at %s returns %s", (kind, time, expectedResult) => {
    expect(isCandleFinal(Date.parse('2026-03-02'), '1D', kind, createMoment(time, 0))).toBe(expectedResult);
  });
});

describe('getIdleStartTime', () => {
  it.each([
    ['03-02T08:00', 0, '02-27T15:02'],
    ['03-02T10:00', 0, '03-02T10:02'],
    ['03-02T12:00', 0, '03-02T11:32'],
    ['03-02T15:10', 15, '03-02T15:12'],
    ['03-02T20:00', 15, '03-02T15:17'],
    ['03-04T10:00', 0, '03-03T15:02'],
  ])('for a stock at %s with delayMin %d returns %s', (time, delayMin, expectedTime) => {
    expect(getIdleStartTime('stock', createMoment(time, delayMin))).toBe(parseVietnamTime(expectedTime));
  });

  it('never idles for crypto', () => {
    expect(getIdleStartTime('crypto', createMoment('03-07T03:00', 0))).toBe(Infinity);
  });
});

describe('getLatestFinalDay', () => {
  it.each([
    ['stock', '03-02T15:16', '2026-02-27'],
    ['stock', '03-02T15:17', '2026-03-02'],
    ['stock', '03-04T20:00', '2026-03-03'],
    ['crypto', '03-02T07:16', '2026-02-28'],
    ['crypto', '03-02T07:17', '2026-03-01'],
  ] as const)('for a %s at %s with a 15-minute delay returns %s', (kind, time, expectedDate) => {
    expect(getLatestFinalDay(kind, createMoment(time, 15)).t).toBe(Date.parse(expectedDate));
  });
});
