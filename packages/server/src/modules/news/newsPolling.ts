import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { Gauge } from 'prom-client';

import type { NewsFeed } from '../../adapters/news/newsFeed';
import { registerPeriodicTask } from '../../background/registerPeriodicTask';
import type { ServerContext } from '../../context';
import { storeEntries } from './storeEntries';
import { findSymbols } from './tagging/findSymbols';
import { getTagIndex } from './tagging/tagIndex';

const LEADER_CHECK_INTERVAL_MS = 1_000;

type PollContext = Pick<ServerContext, 'database' | 'clock' | 'market'>;

/** Fetches a feed once, then tags and stores its entries. */
async function pollNewsFeed(context: PollContext, feed: NewsFeed, signal: AbortSignal): Promise<void> {
  const { source, category } = feed;
  const fetchedEntries = await feed.fetchEntries(signal);
  const index = getTagIndex(context.market.listAssets());
  const entries = fetchedEntries.map((entry) => ({
    ...entry,
    symbols: findSymbols(`${entry.headline}\n${entry.summary}`, category, index),
  }));
  await storeEntries(context.database, { source, category, entries, time: context.clock.getTime() });
}

/** Polls on the leader. Each feed has its own task, so one that fails or hangs delays no other. */
export function registerNewsPolling(app: FastifyInstance, context: ServerContext): void {
  const lastPollTime = new Gauge({
    name: 'phin_news_last_poll_timestamp_seconds',
    help: 'Time of the last successful poll of a news feed by this instance',
    labelNames: ['source', 'category'],
    registers: [context.metrics],
  });
  for (const feed of context.newsFeeds) {
    registerPeriodicTask(app, {
      name: `news feed ${feed.source} (${feed.category})`,
      intervalMs: feed.pollIntervalMs,
      async run(signal) {
        while (!context.leaderElection.isLeader()) await setTimeout(LEADER_CHECK_INTERVAL_MS, undefined, { signal });
        await pollNewsFeed(context, feed, signal);
        lastPollTime.labels(feed.source, feed.category).set(context.clock.getTime() / 1000);
      },
    });
  }
}
