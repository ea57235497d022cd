import { setMaxListeners } from 'node:events';
import type { FastifyInstance } from 'fastify';

import type { MarketFeed } from '../../adapters/market/marketFeed';
import { registerPeriodicTask } from '../../background/registerPeriodicTask';
import type { ServerContext } from '../../context';
import { createCandleLoader } from './candleLoader';
import { createDailyRefresh } from './dailyRefresh';
import { recordFeedAges } from './feedMetrics';
import { listHistoryKinds } from './feedSchedule';
import { createHistorySync } from './historySync';
import { createQuotePoller } from './quotePoller';

const POLLS_PER_DAILY_CHECK = 10;

/** Each feed has its own tasks, so a feed that hangs delays no other. */
function registerFeed(app: FastifyInstance, context: ServerContext, feed: MarketFeed, signal: AbortSignal): void {
  const sync = createHistorySync(context, feed, signal);
  const loadCandles = createCandleLoader(context, feed, sync, signal);
  for (const kind of listHistoryKinds(context.marketFeeds, feed)) context.market.setCandleLoader(kind, loadCandles);

  const pollQuotes = createQuotePoller(context, feed);
  registerPeriodicTask(app, { name: 'poll-quotes', intervalMs: feed.pollIntervalMs, run: () => pollQuotes(signal) });

  const refreshDailyCandles = createDailyRefresh(context, feed, sync);
  registerPeriodicTask(app, {
    name: 'refresh-daily-candles',
    intervalMs: feed.pollIntervalMs * POLLS_PER_DAILY_CHECK,
    run: () => refreshDailyCandles(signal),
  });
}

export function registerFeedModule(app: FastifyInstance, context: ServerContext): void {
  // Aborts before the HTTP server drains, so that a hanging feed does not delay shutdown.
  const shutdown = new AbortController();
  // Every queued request listens to the signal.
  setMaxListeners(0, shutdown.signal);
  app.addHook('preClose', (done) => {
    shutdown.abort();
    done();
  });

  recordFeedAges(context);
  for (const feed of context.marketFeeds) registerFeed(app, context, feed, shutdown.signal);
}
