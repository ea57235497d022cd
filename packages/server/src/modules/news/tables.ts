import type { Generated } from 'kysely';

import type { NewsCategory } from '@phin/core';

export interface NewsTables {
  /** An entry that repeats any of `url`, `guidHash` and `contentHash` is the same item. */
  newsItems: {
    id: Generated<string>;
    category: NewsCategory;
    headline: string;
    summary: string;
    source: string;
    symbols: string[];
    publishedAt: Date;
    url: string;
    guidHash: string | null;
    contentHash: string | null;
  };
  /** One row per element of `newsItems.symbols`. It repeats two columns, so that one index finds a symbol's page. */
  newsSymbols: { newsId: string; symbol: string; category: NewsCategory; publishedAt: Date };
}
