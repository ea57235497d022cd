import type { Translation } from '../translation';
import type { news as source } from '../vi/news';

export const news: Translation<typeof source> = {
  filters: {
    all: 'All',
    stocks: 'Stocks',
    crypto: 'Crypto',
    commodities: 'Commodities',
    watchlist: 'Watchlist',
  },
  age: {
    now: 'Just now',
    minutes: '{{value}} min ago',
    hours: '{{value}} h ago',
  },
  empty: {
    title: 'No news yet',
    message: 'New stories will appear here. Pull down to refresh.',
    watchlistMessage: 'No story mentions the assets that you watch.',
  },
  noWatchedSymbols: {
    title: 'You are not watching any assets',
    message: 'Add assets to a watchlist to read their news here.',
    action: 'Open Markets',
  },
  detail: {
    title: 'News',
    noSummary: 'This story has no summary. Open the source to read it.',
    relatedAssets: 'Related assets',
    openSource: 'Open source',
    share: 'Share',
    shareFailed: 'This story could not be shared',
  },
  source: {
    openInBrowser: 'Open in browser',
    openFailed: 'The browser could not be opened',
    loadFailed: 'The article could not be loaded',
    loadFailedMessage: 'Check your connection and try again.',
  },
};
