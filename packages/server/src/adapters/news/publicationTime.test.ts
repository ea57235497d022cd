import { afterEach, describe, expect, it, vi } from 'vitest';

import { parsePublicationTime } from './publicationTime';

afterEach(() => vi.unstubAllEnvs());

describe('parsePublicationTime', () => {
  it.each([
    'Sat, 05 Sep 2026 17:09:00 +0700',
    'Sat, 05 Sep 26 17:09:00 +0700',
    'Sat, 5 Sep 2026 17:09:00 GMT+7',
    'Sat, 05 Sep 2026 17:09:00 +07',
    'Sat, 05 Sep 2026 17:09 ICT',
    'Sat, 05 Sep 2026 10:09:00 GMT',
    'Sat, 05 Sep 2026 06:09:00 EDT',
    'Sat, 05 Sep 2026 17:09:00',
    '2026-09-05T10:09:00.123Z',
    '2026-09-05 17:09:00',
    '05/09/2026 17:09',
    'Thứ 7, 05/09/2026 17:09',
  ])('reads %s', (text) => {
    expect(parsePublicationTime(text)).toBe(Date.parse('2026-09-05T10:09:00Z'));
  });

  it.each(['UTC', 'America/Los_Angeles', 'Asia/Tokyo'])('reads an American date as Vietnam time in %s', (zone) => {
    vi.stubEnv('TZ', zone);

    expect(parsePublicationTime('11/7/2026 8:06:00\u202FAM')).toBe(Date.parse('2026-11-07T08:06:00+07:00'));
  });

  it.each(['', 'hôm qua', 'Sat, 31 Feb 2026 17:09:00 +0700', '0001-01-01T00:00:00'])(
    'returns null for "%s"',
    (text) => {
      expect(parsePublicationTime(text)).toBeNull();
    },
  );
});
