import type { Translation } from '../translation';
import type { today as source } from '../vi/today';

export const today: Translation<typeof source> = {
  weekdays: {
    sunday: 'Sunday',
    monday: 'Monday',
    tuesday: 'Tuesday',
    wednesday: 'Wednesday',
    thursday: 'Thursday',
    friday: 'Friday',
    saturday: 'Saturday',
  },
  session: 'Session of {{date}}',
  empty: {
    title: 'No market data yet',
    message: 'Pull down to reload in a few minutes.',
  },
  breadth: {
    title: 'Market breadth',
    ceiling: 'Ceiling',
    up: 'Up',
    reference: 'Unchanged',
    down: 'Down',
    floor: 'Floor',
  },
  movers: {
    title: 'Top movers',
    note: '1 billion đồng or more traded',
    gainers: 'Gainers',
    losers: 'Losers',
    empty: {
      gainers: 'No stock is up yet.',
      losers: 'No stock is down yet.',
    },
  },
  watchlistMovers: 'Watchlist movers',
  headlines: 'Headlines',
  sectors: {
    title: 'Sectors',
    note: 'Weighted by market cap',
    largestStocks: 'Largest by market cap',
  },
  foreignFlow: {
    title: 'Foreign flow',
    bought: 'Bought',
    sold: 'Sold',
    netBuy: 'Net buying',
    netSell: 'Net selling',
    topNetBuys: 'Top net buys',
    topNetSells: 'Top net sells',
  },
};
