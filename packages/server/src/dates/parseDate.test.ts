import { describe, expect, it } from 'vitest';

import { parseDate, parseMonth } from './parseDate';

describe('parseDate', () => {
  it.each(['2026-03-24', '2026/3/24', '20260324', '24 Mar 2026', '24-Mar-26', '24-Thg3-26', 'March 24, 2026'])(
    'reads %s without a date order',
    (text) => {
      expect(parseDate(text, 'mdy')).toEqual({ dayStart: Date.parse('2026-03-24'), dateOrder: null });
    },
  );

  it.each([
    ['24/03/2026', 'mdy', '2026-03-24', 'dmy'],
    ['24.03.26', 'mdy', '2026-03-24', 'dmy'],
    ['3/24/2026', 'dmy', '2026-03-24', 'mdy'],
    ['02/03/2026', 'dmy', '2026-03-02', 'ambiguous'],
    ['02/03/2026', 'mdy', '2026-02-03', 'ambiguous'],
    ['03/03/99', 'dmy', '1999-03-03', null],
  ] as const)('reads %s, assuming %s, as %s with order %s', (text, assumedOrder, expectedDate, dateOrder) => {
    expect(parseDate(text, assumedOrder)).toEqual({ dayStart: Date.parse(expectedDate), dateOrder });
  });

  it.each(['', '2026-02-29', '2026-13-01', '31/04/2026', '13/13/2026', '0026-03-02', '24 Foo 2026', 'Total'])(
    'returns null for "%s"',
    (text) => {
      expect(parseDate(text, 'dmy')).toBeNull();
    },
  );
});

describe('parseMonth', () => {
  it.each(['2026-03', '2026/3', '202603', '03/2026', 'Mar-26', 'March 2026', 'Thg3-26'])('reads %s', (text) => {
    expect(parseMonth(text)?.dayStart).toBe(Date.parse('2026-03-01'));
  });
});
