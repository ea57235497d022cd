import type { Candle, CandlePage } from '@phin/core';

const PAGE_SIZE_STEP = 500;

/** Returns a size at which at least 500 candles of a page have `warmUpCount` candles before them. */
export function calculatePageSize(warmUpCount: number): number {
  return (1 + Math.ceil(warmUpCount / PAGE_SIZE_STEP)) * PAGE_SIZE_STEP;
}

/** Returns the candles of `older` that start before `newer`, followed by `newer`. */
function joinPages(older: CandlePage, newer: CandlePage): CandlePage {
  const newerStartTime = newer.t[0] ?? Infinity;
  const olderCount = older.t.filter((time) => time < newerStartTime).length;
  const joinColumn = (name: keyof Candle): number[] => older[name].slice(0, olderCount).concat(newer[name]);
  return {
    t: joinColumn('t'),
    o: joinColumn('o'),
    h: joinColumn('h'),
    l: joinColumn('l'),
    c: joinColumn('c'),
    v: joinColumn('v'),
    historyVersion: newer.historyVersion,
    adjustmentFactor: newer.adjustmentFactor,
    hasMore: older.hasMore,
  };
}

/** Returns null when `cached` is unusable: its history was rewritten, or candles may lie between it and `newest`. */
export function appendNewestPage(cached: CandlePage, newest: CandlePage): CandlePage | null {
  if (!newest.hasMore) return newest;
  const isContiguous = cached.t.includes(newest.t[0] ?? NaN);
  return isContiguous && cached.historyVersion === newest.historyVersion ? joinPages(cached, newest) : null;
}

/** Returns null when the history was rewritten between the two responses. */
export function prependOlderPage(cached: CandlePage, older: CandlePage): CandlePage | null {
  return cached.historyVersion === older.historyVersion ? joinPages(older, cached) : null;
}
