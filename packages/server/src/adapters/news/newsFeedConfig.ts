import { z } from 'zod';

import { createTextSchema, NEWS_CATEGORIES } from '@phin/core';

function isEncodingLabel(label: string): boolean {
  try {
    return new TextDecoder(label).encoding !== '';
  } catch {
    return false;
  }
}

/** One element of `news` in FEEDS_FILE. */
export const newsFeedConfigSchema = z.strictObject({
  url: z.url({ protocol: /^https?$/ }),
  source: createTextSchema(1, 60),
  category: z.enum(NEWS_CATEGORIES),
  pollIntervalSeconds: z.number().positive().max(86_400).default(300),
  requestTimeoutSeconds: z.number().positive().max(300).default(10),
  encoding: z.string().refine(isEncodingLabel, 'must be an encoding label such as utf-16le').default('utf-8'),
  headers: z.record(z.string(), z.string()).default({}),
});
export type NewsFeedConfig = z.infer<typeof newsFeedConfigSchema>;
