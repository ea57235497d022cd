import type { Translation } from '../translation';
import type { common as source } from '../vi/common';

export const common: Translation<typeof source> = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loadMore: 'Show more',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  search: 'Search',
  seeAll: 'See all',
  settings: 'Settings',
  undo: 'Undo',
  tabs: {
    Today: 'Today',
    News: 'News',
    Council: 'AI Council',
    Markets: 'Markets',
    Watchlist: 'Watchlist',
  },
  offline: 'Offline',
  offlineAsOf: 'Offline – as of {{time}}',
  requiresConnection: 'Needs a connection',
  loadFailed: 'Could not load this',
  crash: {
    title: 'Phin ran into a problem',
    message: 'Your data is safe. Reopen to continue.',
    action: 'Reopen',
  },
};
