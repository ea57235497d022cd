import type { Translation } from '../translation';
import type { market as source } from '../vi/market';

export const market: Translation<typeof source> = {
  kinds: {
    stock: 'Stock',
    index: 'Index',
    crypto: 'Crypto',
    commodity: 'Commodity',
  },
  exchanges: {
    HOSE: 'HOSE',
    HNX: 'HNX',
    UPCOM: 'UPCoM',
  },
  session: {
    preOpen: 'Pre-open',
    morning: 'Morning',
    lunch: 'Lunch',
    afternoon: 'Afternoon',
    closed: 'Closed',
  },
  freshness: {
    offline: 'Offline · {{time}}',
    stale: 'Stale · {{time}}',
    asOf: 'As of {{time}}',
    delayed: 'Delayed {{minutes}} min',
    live: 'Live',
  },
  limits: {
    ceiling: 'Ceiling',
    floor: 'Floor',
  },
  stale: 'Stale',
  noData: 'No data',
  volume: 'Volume {{volume}}',
  openChart: 'Open {{symbol}} chart',
};
