import { expect, it } from 'vitest';

import { resolveClockTarget } from './clockTargets';

it.each([
  ['next session', '2026-03-06T07:00', '2026-03-06T10:00'],
  ['next session', '2026-03-06T21:00', '2026-03-09T10:00'],
  ['next close', '2026-03-06T10:00', '2026-03-06T15:00'],
  ['next Saturday', '2026-03-02T10:00', '2026-03-07T10:00'],
  ['next Saturday', '2026-03-07T11:00', '2026-03-14T10:00'],
] as const)('the %s after %s is %s', (target, time, expected) => {
  expect(resolveClockTarget(target, Date.parse(`${time}+07:00`), [])).toBe(Date.parse(`${expected}+07:00`));
});
