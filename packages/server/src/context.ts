import type pg from 'pg';
import type { Registry } from 'prom-client';

import type { ReceiptVerifier } from './adapters/billing/receiptVerifier';
import type { Mailer } from './adapters/mail/mailer';
import type { MarketFeed } from './adapters/market/marketFeed';
import type { ChatModel } from './adapters/model/chatModel';
import type { NewsFeed } from './adapters/news/newsFeed';
import type { EventBus } from './background/eventBus';
import type { LeaderElection } from './background/leaderElection';
import type { WorkTracker } from './background/workTracker';
import type { Clock } from './clock';
import type { Database } from './database/connection';
import type { HttpSettings } from './http/createHttpServer';
import type { Logger } from './logger';
import type { MarketService } from './modules/market/marketService';

/** Everything that differs between production, development and tests. */
export interface ServerDependencies extends HttpSettings {
  /** The address of a migrated database. */
  databaseUrl: string;
  authSecret: string;
  runTimeoutMs: number;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  marketFeeds: readonly MarketFeed[];
  newsFeeds: readonly NewsFeed[];
  /** Null when the operator has configured no model. */
  chatModel: ChatModel | null;
  receiptVerifier: ReceiptVerifier;
}

export interface BaseContext extends ServerDependencies {
  database: Database;
  pool: pg.Pool;
  events: EventBus;
  leaderElection: LeaderElection;
  workTracker: WorkTracker;
  metrics: Registry;
}

/** What a module receives. A function that needs part of it takes a `Pick`. */
export interface ServerContext extends BaseContext {
  market: MarketService;
}
