import { rejectingReceiptVerifier } from './adapters/billing/receiptVerifier';
import { createSmtpMailer } from './adapters/mail/smtpMailer';
import { createUdfFeed } from './adapters/market/udfFeed';
import { createChatModel } from './adapters/model/createChatModel';
import { createRssFeed } from './adapters/news/rssFeed';
import { systemClock } from './clock';
import type { Config } from './config';
import type { ServerDependencies } from './context';
import { readFeedsFile } from './feedsFile';
import { createLogger } from './logger';

/** Builds the production dependencies from the operator's settings. */
export async function createDependencies(config: Config): Promise<ServerDependencies> {
  const feeds = config.FEEDS_FILE ? await readFeedsFile(config.FEEDS_FILE) : { market: [], news: [] };
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey, AI_MAX_CONCURRENCY: maxConcurrency } = config;
  return {
    databaseUrl: config.DATABASE_URL,
    authSecret: config.AUTH_SECRET,
    trustProxy: config.TRUST_PROXY,
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    runTimeoutMs: config.RUN_TIMEOUT_SECONDS * 1000,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    marketFeeds: feeds.market.map((feed) => createUdfFeed(feed)),
    newsFeeds: feeds.news.map((feed) => createRssFeed(feed)),
    chatModel: baseUrl && model ? createChatModel({ baseUrl, model, apiKey, maxConcurrency }) : null,
    receiptVerifier: rejectingReceiptVerifier,
  };
}
