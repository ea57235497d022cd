import type { FastifyInstance } from 'fastify';

import { createRunRoute, getRunRoute, listRunsRoute } from '@phin/core';

import { registerJobWorker } from '../../background/jobQueue';
import { registerPeriodicTask } from '../../background/registerPeriodicTask';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { createRun } from './createRun';
import { executeRun, runJob } from './executeRun';
import { createKeyedQueue } from './keyedQueue';
import { createPendingRuns } from './pendingRuns';
import { getRun, listRuns } from './runQueries';

const SWEEP_INTERVAL_MS = 2_000;

export function registerAnalysisModule(app: FastifyInstance, context: ServerContext): void {
  const { chatModel, database, pool } = context;
  // Requests that waited for a wallet's lock in the database would each hold a connection, and could drain the pool.
  const enqueueByUser = createKeyedQueue();
  registerRoute(app, createRunRoute, ({ user, body }) =>
    enqueueByUser(user.id, () => createRun(context, user.id, body)),
  );
  registerRoute(app, listRunsRoute, ({ user, query }) => listRuns(database, user.id, query.cursor));
  registerRoute(app, getRunRoute, ({ user, params }) => getRun(database, user.id, params.id));

  const pendingRuns = createPendingRuns(context);
  // The job of a killed worker stays locked for hours, so the refund cannot wait for the job queue.
  registerPeriodicTask(app, {
    name: 'overdue-runs',
    intervalMs: SWEEP_INTERVAL_MS,
    run: () => pendingRuns.failOverdueRuns(),
  });

  if (chatModel === null) return;
  registerJobWorker(app, {
    job: runJob,
    pool,
    concurrency: pool.options.max,
    handler: ({ runId }, signal) => executeRun({ ...context, chatModel, pendingRuns }, runId, signal),
  });
}
