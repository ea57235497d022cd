import { ASSET_KINDS } from '@phin/core';
import { createSmtpMailer } from '@phin/server/adapters/mail/smtpMailer';
import type { MarketFeed } from '@phin/server/adapters/market/marketFeed';
import { marketFeedConfigSchema } from '@phin/server/adapters/market/marketFeedConfig';
import { createUdfFeed } from '@phin/server/adapters/market/udfFeed';
import { createChatModel } from '@phin/server/adapters/model/createChatModel';
import { createRssFeed } from '@phin/server/adapters/news/rssFeed';
import { buildServer, type PhinServer } from '@phin/server/buildServer';
import type { Logger } from '@phin/server/logger';

import { fakeReceiptVerifier } from './billing/fakeReceiptVerifier';
import { registerControls } from './control/registerControls';
import { MINUTE_HISTORY_DAYS } from './market/udfServer';
import { startStandIns, type StandInOptions, type StandIns } from './standIns';

export interface DevServerOptions extends StandInOptions {
  /** The address of a migrated database. */
  databaseUrl: string;
  logger: Logger;
  host?: string;
  port?: number;
}

export interface DevServer extends PhinServer, StandIns {
  url: string;
}

function createSimulatedFeed(url: string): MarketFeed {
  return createUdfFeed(
    marketFeedConfigSchema.parse({
      url,
      kinds: ASSET_KINDS,
      hasQuotes: true,
      pollIntervalSeconds: 2,
      maxRequestsPerSecond: 100,
      minuteHistoryDays: MINUTE_HISTORY_DAYS,
    }),
  );
}

/** Starts the real server, with its production adapters pointed at the stand-ins. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, logger, host = '127.0.0.1', port = 0 } = options;
  const standIns = await startStandIns(options);
  const { clock, mail, model, news, feed } = standIns;
  const server = await buildServer({
    databaseUrl,
    logger,
    clock,
    authSecret: 'development-only-secret',
    trustProxy: false,
    rateLimitPerMinute: 100_000,
    runTimeoutMs: 45_000,
    mailer: createSmtpMailer({ url: mail.url, from: 'Phin <no-reply@phin.test>' }),
    marketFeeds: feed ? [createSimulatedFeed(feed.url)] : [],
    newsFeeds: news.feedConfigs.map((config) => createRssFeed(config)),
    chatModel: createChatModel({ baseUrl: model.baseUrl, model: 'stand-in', maxConcurrency: 16 }),
    receiptVerifier: fakeReceiptVerifier,
  });
  registerControls(server, standIns);

  return {
    ...server,
    ...standIns,
    url: await server.app.listen({ host, port }),
    async close() {
      await server.app.close();
      await standIns.close();
    },
  };
}
