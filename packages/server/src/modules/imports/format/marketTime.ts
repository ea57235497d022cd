import { getBucketStart, hasExchangeSessions, VIETNAM_OFFSET_MS, type AssetKind } from '@phin/core';

import type { ParsedDateTime } from '../../../dates/parseDateTime';

/** Returns epoch milliseconds. A time without a zone is Vietnam time for stocks and indices, and otherwise UTC. */
export function getInstant({ dayStart, timeOfDayMs, offsetMs }: ParsedDateTime, kind: AssetKind): number {
  return dayStart + (timeOfDayMs ?? 0) - (offsetMs ?? (hasExchangeSessions(kind) ? VIETNAM_OFFSET_MS : 0));
}

/** Returns 00:00 UTC of the trading date. Midnight in any zone stands for the date that is written. */
export function getTradingDayStart(dateTime: ParsedDateTime, kind: AssetKind): number {
  return dateTime.timeOfDayMs ? getBucketStart(getInstant(dateTime, kind), '1D', kind) : dateTime.dayStart;
}
