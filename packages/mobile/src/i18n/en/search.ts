import type { Translation } from '../translation';
import type { search as source } from '../vi/search';

export const search: Translation<typeof source> = {
  placeholder: 'Symbol or name, such as FPT',
  recent: 'Recent searches',
  clearRecent: 'Clear history',
  mostTraded: 'Most traded',
  noResults: {
    title: 'No results for “{{query}}”',
    message: 'Try a ticker or a company name. Accents are optional.',
  },
};
