import type { Translation } from '../translation';
import type { markets as source } from '../vi/markets';

export const markets: Translation<typeof source> = {
  segments: {
    stock: 'Stocks',
    crypto: 'Crypto',
    commodity: 'Commodities',
  },
  allExchanges: 'All',
  screeners: {
    ceiling: {
      label: 'At ceiling',
      description: 'At the ceiling price',
    },
    floor: {
      label: 'At floor',
      description: 'At the floor price',
    },
    volumeSpike: {
      label: 'Volume spike',
      description: 'Volume at least 2× average',
    },
    yearHigh: {
      label: '52-week high',
      description: 'Highest price in 52 weeks',
    },
    rsiOversold: {
      label: 'RSI < 30',
      description: '14-day RSI is oversold',
    },
    rsiOverbought: {
      label: 'RSI > 70',
      description: '14-day RSI is overbought',
    },
  },
  symbolCount_one: '{{formattedCount}} symbol',
  symbolCount_other: '{{formattedCount}} symbols',
  defaultOrder: 'By turnover',
  columns: {
    symbol: {
      label: 'Symbol',
      action: 'Sort by symbol',
    },
    price: {
      label: 'Price',
      action: 'Sort by price',
    },
    volume: {
      label: 'Vol',
      action: 'Sort by volume',
    },
    change: {
      label: 'Chg %',
      action: 'Sort by % change',
    },
  },
  ascending: 'ascending',
  descending: 'descending',
  empty: {
    segment: {
      title: 'Nothing is listed here yet',
      message: 'Try another kind of asset.',
    },
    exchange: {
      title: 'No stocks on {{exchange}}',
      message: 'A stock that moved is listed under its new exchange.',
    },
    screener: {
      title: 'No stocks match',
      message: 'Screeners use the latest session.',
    },
    action: 'Show all stocks',
  },
};
