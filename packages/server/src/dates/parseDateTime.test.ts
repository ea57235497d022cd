import { describe, expect, it } from 'vitest';

import { parseDateTime } from './parseDateTime';

const MINUTE_MS = 60_000;
const DAY_START = Date.parse('2026-03-24');

describe('parseDateTime', () => {
  it.each([
    '2026-03-24T13:30:00',
    '2026-03-24 13:30',
    '2026-03-24 13:30:00.000',
    '20260324 133000',
    '3/24/2026 1:30:00 PM',
    '24/03/2026 1:30 CH',
    '46105.5625',
    '46105,5625',
  ])('reads %s as 13:30 without a zone', (text) => {
    expect(parseDateTime(text, 'dmy')).toMatchObject({
      dayStart: DAY_START,
      timeOfDayMs: 810 * MINUTE_MS,
      offsetMs: null,
    });
  });

  it.each([
    ['2026-03-24T13:30:00Z', 0],
    ['2026-03-24 13:30:00 UTC', 0],
    ['2026-03-24T13:30:00+07:00', 420],
    ['2026-03-24 13:30:00+07', 420],
    ['2026-03-24T13:30:00+0530', 330],
    ['2026-03-24T13:30:00-04:00', -240],
    ['1774359000', 0],
    ['1774359000000', 0],
    ['1,774,359,000', 0],
  ])('reads %s with an offset of %i minutes', (text, offsetMinutes) => {
    expect(parseDateTime(text, 'dmy')).toMatchObject({
      dayStart: DAY_START,
      timeOfDayMs: 810 * MINUTE_MS,
      offsetMs: offsetMinutes * MINUTE_MS,
    });
  });

  it.each(['2026-03-24', '20260324.0', '20,260,324', '20.260.324'])('reads %s as a date alone', (text) => {
    expect(parseDateTime(text, 'dmy')).toMatchObject({ dayStart: DAY_START, timeOfDayMs: null });
  });

  it('reads 12:00 AM as midnight', () => {
    expect(parseDateTime('3/24/2026 12:00 AM', 'dmy')?.timeOfDayMs).toBe(0);
  });

  it.each(['2026-03-24 24:00', '2026-03-24 09:60', '2026-03-24T09:00+25:00', '1.77436E+12', '202603241330', '7'])(
    'returns null for %s',
    (text) => {
      expect(parseDateTime(text, 'dmy')).toBeNull();
    },
  );
});
