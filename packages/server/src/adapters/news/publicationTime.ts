import { VIETNAM_OFFSET_MS } from '@phin/core';

import { parseDateTime } from '../../dates/parseDateTime';

/** "Sat, " or "Thứ 7, ". */
const WEEKDAY_PATTERN = /^(?:\D+|thứ \d),\s*/i;

/** The zone names of RFC 822, and Indochina Time. */
const OFFSETS_BY_ZONE_NAME: Readonly<Record<string, string>> = {
  UT: '+0000',
  ICT: '+0700',
  EDT: '-0400',
  EST: '-0500',
  CDT: '-0500',
  CST: '-0600',
  MDT: '-0600',
  MST: '-0700',
  PDT: '-0700',
  PST: '-0800',
};

/** Returns epoch milliseconds, or null for an unreadable date. A date without a zone is in Vietnam time. */
export function parsePublicationTime(text: string): number | null {
  const plainText = text
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<= )[A-Z]{2,3}$/, (zoneName) => OFFSETS_BY_ZONE_NAME[zoneName] ?? zoneName);
  // AM or PM marks a server that writes American dates. Vietnamese dates have the day first.
  const dateTime = parseDateTime(plainText, /[AP]M\b/i.test(plainText) ? 'mdy' : 'dmy');
  return dateTime && dateTime.dayStart + (dateTime.timeOfDayMs ?? 0) - (dateTime.offsetMs ?? VIETNAM_OFFSET_MS);
}
