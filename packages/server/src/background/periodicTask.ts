import { setTimeout } from 'node:timers/promises';

import type { Logger } from '../logger';

export interface BackgroundTask {
  /** Resolves once the work in progress has ended. */
  stop(): Promise<void>;
}

export interface PeriodicTaskOptions {
  name: string;
  /** The pause between the end of one execution and the start of the next, so executions never overlap. */
  intervalMs: number;
  logger: Pick<Logger, 'error'>;
  /** `signal` aborts when the task is stopped. */
  run: (signal: AbortSignal) => Promise<void>;
}

/** Executes `run` at once and then repeatedly. A failed execution is logged and does not stop the task. */
export function startPeriodicTask({ name, intervalMs, logger, run }: PeriodicTaskOptions): BackgroundTask {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await run(signal).catch((error: unknown) => {
        if (!signal.aborted) logger.error({ err: error, task: name }, 'Periodic task failed');
      });
      // Rejects only when `signal` aborts, which ends the loop.
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loop = repeatUntilStopped();
  return {
    async stop() {
      abortController.abort();
      await loop;
    },
  };
}
