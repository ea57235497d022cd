import { z } from 'zod';

import { idSchema, timestampSchema } from '../api';
import { symbolSchema } from '../market';

export const NEWS_CATEGORIES = ['stocks', 'crypto', 'commodities'] as const;
export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

export const newsItemSchema = z.object({
  id: idSchema,
  category: z.enum(NEWS_CATEGORIES),
  /** Plain text. */
  headline: z.string(),
  /** Plain text, and empty when the feed gives none. */
  summary: z.string(),
  source: z.string(),
  /** The article's http(s) address. */
  url: z.string(),
  publishedAt: timestampSchema,
  /** In order of first mention. */
  symbols: z.array(symbolSchema),
});
export type NewsItem = z.infer<typeof newsItemSchema>;
