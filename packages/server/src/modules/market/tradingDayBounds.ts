import { getBucketEnd, getVietnamDayStart, hasExchangeSessions, SESSION_START_MS, type AssetKind } from '@phin/core';

/** Returns the first and last `asOf` that a quote of the daily candle at `t` can have. */
export function getTradingDayBounds(t: number, kind: AssetKind): { openTime: number; closeTime: number } {
  if (!hasExchangeSessions(kind)) return { openTime: t, closeTime: getBucketEnd(t, '1D', kind) - 1000 };
  const dayStart = getVietnamDayStart(t);
  return { openTime: dayStart + SESSION_START_MS.morning, closeTime: dayStart + SESSION_START_MS.closed };
}
