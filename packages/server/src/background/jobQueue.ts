import { addAbortListener } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { run, Logger as WorkerLogger } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { z } from 'zod';

import type { Database } from '../database/connection';
import type { Logger } from '../logger';
import { registerPeriodicTask } from './registerPeriodicTask';

const RESTART_DELAY_MS = 1_000;

export interface JobDefinition<Payload> {
  name: string;
  /** A failed job keeps its payload in the database, so it holds ids and no personal data. */
  payloadSchema: z.ZodType<Payload>;
  maxAttempts: number;
}

interface JobWorkerOptions<Payload> {
  job: JobDefinition<Payload>;
  pool: pg.Pool;
  concurrency: number;
  /** `signal` aborts during shutdown. */
  handler: (payload: Payload, signal: AbortSignal) => Promise<void>;
}

/** Adds one job per payload. In a transaction, the jobs exist only if it commits. */
export async function enqueueJobs<Payload>(
  database: Database,
  job: JobDefinition<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(${job.name}, payload, max_attempts => ${job.maxAttempts})
    FROM json_array_elements(${JSON.stringify(payloads)}::json) AS payload
  `.execute(database);
}

export function enqueueJob<Payload>(database: Database, job: JobDefinition<Payload>, payload: Payload): Promise<void> {
  return enqueueJobs(database, job, [payload]);
}

/** Executes one kind of job while `app` is open. Each kind has its own workers, so a slow one delays no other. */
export function registerJobWorker<Payload>(app: FastifyInstance, options: JobWorkerOptions<Payload>): void {
  const { job, pool, concurrency, handler } = options;

  /** Ends when `signal` aborts, or when the runner shuts down because it could not record a job's outcome. */
  async function runWorkers(signal: AbortSignal): Promise<void> {
    const runner = await run({
      pgPool: pool,
      concurrency,
      logger: createWorkerLogger(app.log),
      noHandleSignals: true,
      parsedCronItems: [],
      // Without batching, a failure to record an outcome is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: { [job.name]: (payload, helpers) => handler(job.payloadSchema.parse(payload), helpers.abortSignal) },
    });
    // stop() rejects when the runner is already stopping. Any other failure also rejects `runner.promise`.
    const abortListener = addAbortListener(signal, () => void runner.stop().catch(() => undefined));
    await runner.promise.finally(() => abortListener[Symbol.dispose]());
  }

  registerPeriodicTask(app, { name: job.name, intervalMs: RESTART_DELAY_MS, run: runWorkers });
}

export function createWorkerLogger(logger: Pick<Logger, 'error' | 'warn' | 'debug'>): WorkerLogger {
  const methodByLevel = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;
  return new WorkerLogger(() => (level, message) => logger[methodByLevel[level]](message));
}
