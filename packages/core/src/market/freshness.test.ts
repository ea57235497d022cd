import { describe, expect, it } from 'vitest';

import { getFreshness, type FreshnessInput } from './freshness';

const ASSETS = {
  HOSE: { kind: 'stock', exchange: 'HOSE' },
  HNX: { kind: 'stock', exchange: 'HNX' },
  UPCOM: { kind: 'stock', exchange: 'UPCOM' },
  crypto: { kind: 'crypto', exchange: null },
  commodity: { kind: 'commodity', exchange: null },
} as const;

/** `asOf` and `time` are `MM-DDTHH:mm` in Vietnam, in 2026. 03-02 is a Monday. */
function createInput(market: keyof typeof ASSETS, asOf: string, time: string, delayMin = 0): FreshnessInput {
  return {
    quote: { asOf: `2026-${asOf}+07:00`, delayMin },
    asset: ASSETS[market],
    time: Date.parse(`2026-${time}+07:00`),
    holidays: ['2026-02-16', '2026-02-17', '2026-02-18', '2026-02-19', '2026-02-20'],
  };
}

describe('getFreshness', () => {
  it.each([
    ['HOSE', '03-02T10:00', '03-02T10:05', 'live'],
    ['HOSE', '03-02T10:00', '03-02T10:05:01', 'stale'],
    ['HOSE', '03-02T11:30', '03-02T12:30', 'asOf'],
    ['HOSE', '03-02T11:30', '03-02T13:05', 'live'],
    ['HOSE', '03-02T11:30', '03-02T13:05:01', 'stale'],
    ['HOSE', '03-02T09:00', '03-02T09:20', 'live'],
    ['HNX', '03-02T09:00', '03-02T09:06', 'stale'],
    ['HNX', '03-02T14:30', '03-02T14:59', 'live'],
    ['UPCOM', '03-02T14:30', '03-02T14:36', 'stale'],
    ['HOSE', '02-13T15:00', '02-17T10:00', 'asOf'],
    ['HOSE', '02-13T15:00', '02-23T09:10', 'asOf'],
    ['HOSE', '02-13T15:00', '02-23T09:21', 'stale'],
    ['HOSE', '02-26T15:00', '03-02T09:00', 'stale'],
    ['crypto', '03-07T03:00', '03-07T03:05', 'live'],
    ['crypto', '03-07T03:00', '03-07T03:06', 'stale'],
    ['commodity', '03-02T20:00', '03-02T20:05', 'live'],
    ['commodity', '03-02T20:00', '03-02T20:06', 'asOf'],
  ] as const)('labels a %s quote as of %s, at %s, as %s', (market, asOf, time, expectedFreshness) => {
    expect(getFreshness(createInput(market, asOf, time))).toBe(expectedFreshness);
  });

  it.each([
    ['03-02T10:20', 'delayed'],
    ['03-02T10:20:01', 'stale'],
  ])('labels a quote as of 10:00 with a 15-minute delay, at %s, as %s', (time, expectedFreshness) => {
    expect(getFreshness(createInput('HOSE', '03-02T10:00', time, 15))).toBe(expectedFreshness);
  });

  it('prefers offline to stale', () => {
    expect(getFreshness({ ...createInput('HOSE', '03-02T10:00', '03-02T11:00'), isOffline: true })).toBe('offline');
  });

  it('never labels a restored quote as live', () => {
    expect(getFreshness({ ...createInput('HOSE', '03-02T10:00', '03-02T10:01'), isRestored: true })).toBe('asOf');
  });
});
