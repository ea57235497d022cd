import PQueue from 'p-queue';
import { z } from 'zod';

import { idSchema, type CouncilResult, type RunFailureReason } from '@phin/core';

import { ChatModelError } from '../../adapters/model/chatModel';
import type { JobDefinition } from '../../background/jobQueue';
import type { ServerContext } from '../../context';
import { generateCouncil } from './generation/generateCouncil';
import { InvalidOutputError, type GenerationContext } from './generation/generateOutput';
import { generateQuickScan } from './generation/generateQuickScan';
import type { PendingRuns, RunKey } from './pendingRuns';

/** The job fails only when the database cannot record the outcome. A later attempt then starts the run again. */
export const runJob: JobDefinition<{ runId: string }> = {
  name: 'execute_run',
  payloadSchema: z.object({ runId: idSchema }),
  maxAttempts: 3,
};

type ExecutionContext = Pick<ServerContext, 'clock' | 'database' | 'logger'> &
  Pick<GenerationContext, 'chatModel'> & { pendingRuns: PendingRuns };

function getFailureReason(error: unknown): RunFailureReason {
  if (error instanceof InvalidOutputError) return 'invalid_output';
  return error instanceof ChatModelError ? 'model_error' : 'interrupted';
}

/** Saves in the background, so that no stage waits for the database. A newer result replaces a queued one. */
function createProgressWriter({ logger, pendingRuns }: ExecutionContext, run: RunKey): (result: CouncilResult) => void {
  const queue = new PQueue({ concurrency: 1 });
  return (result) => {
    queue.clear();
    queue
      .add(() => pendingRuns.saveProgress(run, result))
      .catch((error: unknown) => logger.warn({ err: error, runId: run.id }, 'Saving the progress of a run failed'));
  };
}

/** Generates the result of a pending run and ends the run, as done or as failed and refunded. */
export async function executeRun(context: ExecutionContext, runId: string, shutdownSignal: AbortSignal): Promise<void> {
  const { chatModel, clock, database, logger, pendingRuns } = context;
  const run = await database.selectFrom('runs').selectAll().where('id', '=', runId).executeTakeFirst();
  if (run?.status !== 'pending') return;

  const { snapshot, question, locale, deadlineAt } = run;
  const timeoutSignal = AbortSignal.timeout(Math.max(0, deadlineAt.getTime() - clock.getTime()));
  const failureController = new AbortController();
  const signal = AbortSignal.any([shutdownSignal, timeoutSignal, failureController.signal]);
  // Earliest deadline first: on a busy model, runs finish one by one instead of all timing out together.
  const generation = { snapshot, question, locale, chatModel, signal, priority: -deadlineAt.getTime() };

  try {
    const result = await (run.kind === 'quick_scan'
      ? generateQuickScan(generation)
      : generateCouncil(generation, createProgressWriter(context, run)));
    await pendingRuns.completeRun(run, result);
  } catch (error) {
    // Cancels the requests of the other roles.
    failureController.abort();
    const failureReason = timeoutSignal.aborted ? 'timeout' : getFailureReason(error);
    logger.warn({ err: error, runId, failureReason }, 'Run failed');
    await pendingRuns.failRun(run, failureReason);
  }
}
