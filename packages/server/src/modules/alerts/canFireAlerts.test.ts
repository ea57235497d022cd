import { describe, expect, it } from 'vitest';

import { canFireAlerts } from './canFireAlerts';

describe('canFireAlerts for a HOSE stock', () => {
  it.each([
    ['a live quote', '03-02T10:00', '03-02T10:00', 0, 26_500, true],
    ['a quote without a trade', '03-02T10:00', '03-02T10:00', 0, 0, false],
    ['a stale quote', '03-02T10:00', '03-02T10:06', 0, 26_500, false],
    ['a delayed quote', '03-02T10:00', '03-02T10:20', 15, 26_500, true],
    ['a stale delayed quote', '03-02T10:00', '03-02T10:21', 15, 26_500, false],
    ['the closing auction from a delayed feed', '03-02T14:45', '03-02T15:01', 15, 26_500, true],
    ['the close in the evening', '03-02T15:00', '03-02T20:00', 0, 26_500, false],
    ["Friday's close at Monday's open", '02-27T15:00', '03-02T09:01', 0, 26_500, false],
  ])('evaluates %s', (_description, asOfTime, currentTime, delayMin, last, expectedResult) => {
    const result = canFireAlerts({
      quote: { last, delayMin, asOf: `2026-${asOfTime}:00+07:00` },
      asset: { kind: 'stock', exchange: 'HOSE' },
      time: Date.parse(`2026-${currentTime}:00+07:00`),
      holidays: [],
    });

    expect(result).toBe(expectedResult);
  });
});
