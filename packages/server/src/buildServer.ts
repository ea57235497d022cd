import type { FastifyInstance } from 'fastify';
import { Registry } from 'prom-client';

import { startEventBus } from './background/eventBus';
import { startLeaderElection } from './background/leaderElection';
import { createWorkTracker } from './background/workTracker';
import type { ServerContext, ServerDependencies } from './context';
import { connectDatabase } from './database/connection';
import { createHttpServer } from './http/createHttpServer';
import { recordRequestMetrics } from './http/metrics';
import { addResponseHeaders } from './http/responseHeaders';
import { registerAccountModule } from './modules/accounts';
import { findSessionUser } from './modules/accounts/sessions';
import { registerAlertModule } from './modules/alerts';
import { registerAnalysisModule } from './modules/analysis';
import { registerFeedModule } from './modules/feeds';
import { registerHealthModule } from './modules/health';
import { registerMarketModule } from './modules/market';
import { createMarketService } from './modules/market/marketService';
import { registerNewsModule } from './modules/news';
import { registerReportModule } from './modules/reports';
import { registerResearchModule } from './modules/research';
import { registerStreamModule } from './modules/stream';
import { registerSyncModule } from './modules/sync';
import { registerWalletModule } from './modules/wallet';

export interface PhinServer {
  app: FastifyInstance;
  context: ServerContext;
}

const MODULES: ((app: FastifyInstance, context: ServerContext) => void | Promise<void>)[] = [
  registerHealthModule,
  registerMarketModule,
  registerFeedModule,
  registerResearchModule,
  registerNewsModule,
  registerAccountModule,
  registerSyncModule,
  registerAlertModule,
  registerWalletModule,
  registerAnalysisModule,
  registerReportModule,
  registerStreamModule,
];

/** Assembles the server. Background work starts when `app` is ready, and `app.close()` releases everything. */
export async function buildServer(dependencies: ServerDependencies): Promise<PhinServer> {
  const { databaseUrl, clock, logger } = dependencies;
  const app = await createHttpServer(dependencies, logger);
  const connection = connectDatabase(databaseUrl, logger);
  const workTracker = createWorkTracker();
  const events = await startEventBus(databaseUrl, logger, workTracker);
  const leaderElection = await startLeaderElection(databaseUrl, logger);
  // Fastify runs onClose hooks in reverse order, so the connections outlive every module.
  app.addHook('onClose', async () => {
    await leaderElection.stop();
    await events.stop();
    await workTracker.waitUntilIdle();
    await connection.close();
  });

  const { database, pool } = connection;
  const baseContext = { ...dependencies, database, pool, events, leaderElection, workTracker, metrics: new Registry() };
  const context = { ...baseContext, market: await createMarketService(baseContext) };

  app.decorate('workTracker', workTracker);
  app.decorate('findSessionUser', (token: string) => findSessionUser(database, token, clock.getTime()));
  addResponseHeaders(app, clock);
  recordRequestMetrics(app, context.metrics);
  for (const registerModule of MODULES) await registerModule(app, context);
  return { app, context };
}
