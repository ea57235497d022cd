import { describe, expect, it } from 'vitest';

import { convertIndexToTime, convertTimeToIndex, createTimeline } from './timeline';

function createDailyTimeline(dates: string[], holidays: string[] = []) {
  return createTimeline(dates.map(Date.parse), { timeframe: '1D', kind: 'stock', holidays });
}

describe('timeline', () => {
  const timeline = createDailyTimeline(['2026-03-05', '2026-03-06', '2026-03-09']);

  it('skips weekends and holidays after the last candle', () => {
    const timelineBeforeHoliday = createDailyTimeline(['2026-04-24'], ['2026-04-27']);

    expect(convertIndexToTime(timelineBeforeHoliday, 1)).toBe(Date.parse('2026-04-28'));
  });

  it.each([
    { title: 'during a candle', time: '2026-03-06T14:00+07:00', expectedIndex: 1 },
    { title: 'before 07:00 in Vietnam', time: '2026-03-06T05:00+07:00', expectedIndex: 1 },
    { title: 'on a weekend', time: '2026-03-07T10:00+07:00', expectedIndex: 2 },
    { title: 'after the last candle', time: '2026-03-11T10:00+07:00', expectedIndex: 4 },
    { title: 'on the evening before the first candle', time: '2026-03-04T23:00+07:00', expectedIndex: -1 },
    { title: 'two weeks before the first candle', time: '2026-02-19T07:00+07:00', expectedIndex: -10 },
  ])('maps a time $title to index $expectedIndex', ({ time, expectedIndex }) => {
    expect(convertTimeToIndex(timeline, Date.parse(time))).toBe(expectedIndex);
  });

  it.each([-500, -1, 0, 2, 100, 900])('converts index %d to a time and back', (index) => {
    expect(convertTimeToIndex(timeline, convertIndexToTime(timeline, index))).toBe(index);
  });
});
