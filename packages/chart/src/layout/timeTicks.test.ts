import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createWaveSeries } from '../testing/fixtures';
import { createTestFrame, createTestState, requireFrame } from '../testing/testState';

describe('time ticks', () => {
  it.each([
    { timeframe: '1D', startTime: '2025-11-03', locale: 'vi', expectedLabels: ['Th12', '2026'] },
    { timeframe: '1D', startTime: '2025-11-03', locale: 'en', expectedLabels: ['Dec', '2026'] },
    { timeframe: '5m', startTime: '2026-03-02T09:00+07:00', locale: 'vi', expectedLabels: ['10:00', '13:00', '03/03'] },
    { timeframe: '1M', startTime: '2021-06-01', locale: 'vi', expectedLabels: ['2022', '2023', '2024', '2025'] },
  ] as const)('on $timeframe in $locale include $expectedLabels', ({ locale, expectedLabels, ...options }) => {
    const { timeTicks } = createTestFrame({ series: createWaveSeries(60, options), appearance: { locale } });

    expect(timeTicks.map(({ label }) => label)).toEqual(expect.arrayContaining([...expectedLabels]));
  });

  it('stay on their candles during a pan', () => {
    const state = createTestState({ series: createWaveSeries(3000) });
    const listTicks = (start: number, slotCount: number) =>
      requireFrame({ ...state, viewport: { start, end: start + slotCount } }).timeTicks;

    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1000 }), fc.integer({ min: 10, max: 1500 }), (start, slotCount) => {
        const rightHalfLabels = listTicks(start, slotCount)
          .filter(({ position }) => position > 165)
          .map(({ label }) => label);

        const pannedLabels = listTicks(start + slotCount / 3, slotCount).map(({ label }) => label);

        expect(pannedLabels).toEqual(expect.arrayContaining(rightHalfLabels));
      }),
      { seed: 20260302 },
    );
  });
});
