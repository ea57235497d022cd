import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { marketFeedConfigSchema } from './adapters/market/marketFeedConfig';
import { newsFeedConfigSchema } from './adapters/news/newsFeedConfig';
import { ConfigError, formatIssues } from './config';

const feedsSchema = z.strictObject({
  market: z.array(marketFeedConfigSchema).default([]),
  news: z.array(newsFeedConfigSchema).default([]),
});
export type FeedsConfig = z.infer<typeof feedsSchema>;

export async function readFeedsFile(filePath: string): Promise<FeedsConfig> {
  try {
    return feedsSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? formatIssues(error) : String(error);
    throw new ConfigError(`Invalid FEEDS_FILE ${filePath}. ${reason}`);
  }
}
