import type { Translation } from '../translation';
import type { profile as source } from '../vi/profile';

export const profile: Translation<typeof source> = {
  openChart: 'Open chart',
  addToWatchlist: 'Add to watchlist',
  watching: 'In watchlist',
  createAlert: 'Create price alert',
  points: 'points',
  noTradeYet: 'No trade yet',
  unknown: {
    title: 'No data',
    message: '{{symbol}} is delisted or not on Phin yet.',
  },
  periods: {
    day: '1D',
    month: '1M',
    quarter: '3M',
    year: '1Y',
    fiveYears: '5Y',
  },
  priceHistory: {
    label: 'Price chart, {{period}}',
    since: 'since {{date}}',
    sinceReference: 'against the reference',
    empty: 'No data for this period yet.',
  },
  limits: {
    floor: 'Floor',
    reference: 'Reference',
    ceiling: 'Ceiling',
  },
  ranges: {
    title: 'Price range',
    day: 'Day',
    year: '52 weeks',
    label: '{{title}}: from {{low}} to {{high}}',
  },
  figures: {
    title: 'Key figures',
    open: 'Open',
    volume: 'Volume',
    marketCap: 'Market cap',
    sharesOutstanding: 'Shares outstanding',
    exchange: 'Exchange',
    sector: 'Sector',
  },
  valuation: {
    title: 'Valuation',
    period: 'Results to {{date}}',
    sectorMedian: 'Sector median',
  },
  relatedNews: 'Related news',
};
