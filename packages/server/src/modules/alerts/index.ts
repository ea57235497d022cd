import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';

import { acknowledgeAlertRoute, createAlertRoute, deleteAlertRoute, listAlertsRoute, type Quote } from '@phin/core';

import { registerJobWorker } from '../../background/jobQueue';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { alertEmailJob, sendAlertEmail } from './alertEmail';
import { acknowledgeAlert, createAlert, deleteAlert, listAlerts } from './alerts';
import { fireAlerts } from './fireAlerts';

const EMAIL_CONCURRENCY = 4;

export function registerAlertModule(app: FastifyInstance, context: ServerContext): void {
  const { database, pool, market, leaderElection, logger } = context;
  const evaluationQueue = new PQueue({ concurrency: 1 });

  /** A failed evaluation needs no retry: a fresh quote is part of a batch at least once a minute. */
  function enqueueEvaluation(quotes: readonly Quote[]): void {
    evaluationQueue
      .add(() => fireAlerts(context, quotes))
      .catch((error: unknown) => logger.error({ err: error }, 'Alert evaluation failed'));
  }

  market.onQuotesChanged((quotes) => {
    if (leaderElection.isLeader()) enqueueEvaluation(quotes);
  });
  app.addHook('onClose', async () => {
    await evaluationQueue.onIdle();
    evaluationQueue.pause();
  });
  registerJobWorker(app, {
    job: alertEmailJob,
    pool,
    concurrency: EMAIL_CONCURRENCY,
    handler: ({ alertId }) => sendAlertEmail(context, alertId),
  });

  registerRoute(app, listAlertsRoute, async ({ user }) => ({ alerts: await listAlerts(database, user.id) }));
  registerRoute(app, createAlertRoute, async ({ user, body }) => {
    const alert = await createAlert(context, user.id, body);
    const quote = market.findQuote(alert.symbol);
    if (quote !== undefined) enqueueEvaluation([quote]);
    return alert;
  });
  registerRoute(app, deleteAlertRoute, ({ user, params }) => deleteAlert(database, user.id, params.id));
  registerRoute(app, acknowledgeAlertRoute, ({ user, params }) => acknowledgeAlert(database, user.id, params.id));
}
