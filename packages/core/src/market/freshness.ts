import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { hasExchangeSessions, type Asset, type Exchange } from './asset';
import type { Quote } from './quote';
import { isMarketTrading, SESSION_START_MS } from './session';
import { findAdjacentTradingDay, type Holidays } from './tradingCalendar';
import { getVietnamDayStart } from './vietnamTime';

export type Freshness = 'offline' | 'stale' | 'asOf' | 'delayed' | 'live';

export interface FreshnessInput {
  quote: Pick<Quote, 'asOf' | 'delayMin'>;
  asset: Pick<Asset, 'kind' | 'exchange'>;
  /** The current time. */
  time: number;
  holidays: Holidays;
  isOffline?: boolean;
  /** True for a quote restored from the device's cache and not fetched since. */
  isRestored?: boolean;
}

const STALE_MARGIN_MIN = 5;

const { morning, lunch, afternoon, closed } = SESSION_START_MS;
const OPENING_AUCTION_END_MS = morning + 15 * millisecondsInMinute;
const CLOSING_AUCTION_START_MS = closed - 30 * millisecondsInMinute;

/** Prices do not change during an auction, so only these periods count toward a quote's age. */
const CONTINUOUS_PERIODS: Record<Exchange, { start: number; end: number }[]> = {
  HOSE: [
    { start: OPENING_AUCTION_END_MS, end: lunch },
    { start: afternoon, end: CLOSING_AUCTION_START_MS },
  ],
  HNX: [
    { start: morning, end: lunch },
    { start: afternoon, end: CLOSING_AUCTION_START_MS },
  ],
  UPCOM: [
    { start: morning, end: lunch },
    { start: afternoon, end: closed },
  ],
};

/** For a stock or an index, `time` must be on a trading day. */
function exceedsMaxAge({ quote, asset, time, holidays }: FreshnessInput): boolean {
  const asOf = Date.parse(quote.asOf);
  const maxAgeMs = (quote.delayMin + STALE_MARGIN_MIN) * millisecondsInMinute;
  if (!hasExchangeSessions(asset.kind)) return time - asOf > maxAgeMs;

  let ageMs = 0;
  let dayStart = getVietnamDayStart(time);
  while (dayStart + millisecondsInDay > asOf && ageMs <= maxAgeMs) {
    for (const { start, end } of CONTINUOUS_PERIODS[asset.exchange ?? 'HOSE']) {
      ageMs += Math.max(0, Math.min(dayStart + end, time) - Math.max(dayStart + start, asOf));
    }
    dayStart = findAdjacentTradingDay(dayStart, -1, holidays);
  }
  return ageMs > maxAgeMs;
}

export function getFreshness(input: FreshnessInput): Freshness {
  const { quote, asset, time, holidays, isOffline, isRestored } = input;
  if (isOffline) return 'offline';
  if (!isMarketTrading(asset.kind, time, holidays)) return 'asOf';
  // The hours and holidays of commodity exchanges are unknown, so an old commodity quote does not imply a fault.
  if (exceedsMaxAge(input)) return asset.kind === 'commodity' ? 'asOf' : 'stale';

  const isPreviousClose = hasExchangeSessions(asset.kind) && Date.parse(quote.asOf) < getVietnamDayStart(time);
  if (isRestored || isPreviousClose) return 'asOf';
  return quote.delayMin > 0 ? 'delayed' : 'live';
}

/** Returns true when the market is trading and the quote is as current as its feed allows. */
export function isQuoteFresh(input: FreshnessInput): boolean {
  const freshness = getFreshness(input);
  return freshness === 'live' || freshness === 'delayed';
}
