import { z } from 'zod';

import { createPageSchema, defineRoute, idSchema, pageQuerySchema } from '../api';
import { symbolListSchema } from '../market';
import { NEWS_CATEGORIES, newsItemSchema } from './newsItem';

/** Ten full watchlists. */
export const MAX_NEWS_FILTER_SYMBOLS = 1_000;

export const listNewsRoute = defineRoute({
  method: 'GET',
  path: '/news',
  summary: 'List news, newest first; with `symbols`, the items that are tagged with any of them',
  access: 'public',
  query: pageQuerySchema.extend({
    category: z.enum(NEWS_CATEGORIES).optional(),
    symbols: symbolListSchema
      .refine(
        (symbols) => symbols.length <= MAX_NEWS_FILTER_SYMBOLS,
        `must list at most ${MAX_NEWS_FILTER_SYMBOLS} symbols`,
      )
      .optional(),
  }),
  response: createPageSchema(newsItemSchema),
});

export const getNewsItemRoute = defineRoute({
  method: 'GET',
  path: '/news/:id',
  summary: 'Get one news item',
  access: 'public',
  params: z.object({ id: idSchema }),
  response: newsItemSchema,
});
