import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { z } from 'zod';

import type { marketFeedConfigSchema } from '../adapters/market/marketFeedConfig';
import { startServerProcess, type ServerProcess } from './serverProcess';

/** Starts the production entry point with a FEEDS_FILE that names one market feed. The caller must stop it. */
export async function startFeedServerProcess(
  databaseUrl: string,
  feedConfig: z.input<typeof marketFeedConfigSchema>,
  entryPoint?: URL,
): Promise<ServerProcess> {
  const directory = await mkdtemp(join(tmpdir(), 'phin-feeds-'));
  const feedsFile = join(directory, 'feeds.json');
  try {
    await writeFile(feedsFile, JSON.stringify({ market: [feedConfig] }));
    return await startServerProcess({ DATABASE_URL: databaseUrl, FEEDS_FILE: feedsFile }, entryPoint);
  } finally {
    await rm(directory, { recursive: true });
  }
}
