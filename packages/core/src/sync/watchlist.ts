import { z } from 'zod';

import { createTextSchema } from '../api';
import { symbolSchema } from '../market';
import { removeDuplicates, syncRecordSchema } from './record';

export const MAX_WATCHLIST_COUNT = 10;
export const MAX_WATCHLIST_SYMBOL_COUNT = 100;
export const MAX_WATCHLIST_NAME_LENGTH = 40;

export const watchlistNameSchema = createTextSchema(1, MAX_WATCHLIST_NAME_LENGTH);

export const watchlistSchema = syncRecordSchema.extend({
  name: watchlistNameSchema,
  order: z.int32(),
  /** May hold unknown and delisted symbols. */
  symbols: z.array(symbolSchema).overwrite(removeDuplicates).max(MAX_WATCHLIST_SYMBOL_COUNT),
});
export type Watchlist = z.infer<typeof watchlistSchema>;

/** Two devices can assign the same `order` offline. Breaking the tie by `id` gives both the same result. */
export function sortWatchlists<Item extends Watchlist>(watchlists: readonly Item[]): Item[] {
  return [...watchlists].sort((left, right) => left.order - right.order || (left.id < right.id ? -1 : 1));
}
