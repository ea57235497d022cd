import { Gauge } from 'prom-client';

import type { ServerContext } from '../../context';

/** Every instance reports the same ages. A feed that has never answered counts from this instance's start. */
export function recordFeedAges(context: Pick<ServerContext, 'clock' | 'market' | 'marketFeeds' | 'metrics'>): void {
  const { clock, market, marketFeeds, metrics } = context;
  const startTime = clock.getTime();
  new Gauge({
    name: 'phin_market_feed_age_seconds',
    help: 'Time since any price on a market feed last changed',
    labelNames: ['feed'],
    registers: [metrics],
    collect() {
      for (const { name } of marketFeeds) {
        this.set({ feed: name }, (clock.getTime() - (market.findFeedState(name)?.changeTime ?? startTime)) / 1000);
      }
    },
  });
}
