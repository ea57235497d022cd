import { setImmediate } from 'node:timers/promises';

/** Records work that nothing else awaits, such as the handler of an aborted request, so that shutdown can. */
export interface WorkTracker {
  trackWork<Result>(work: Result | Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createWorkTracker(): WorkTracker {
  const pendingWork = new Set<unknown>();
  return {
    async trackWork(work) {
      pendingWork.add(work);
      try {
        return await work;
      } finally {
        pendingWork.delete(work);
      }
    },
    async waitUntilIdle() {
      while (pendingWork.size > 0) {
        await Promise.allSettled(pendingWork);
        // Settled work can start more work on the next tick: a handler follows authentication.
        await setImmediate();
      }
    },
  };
}
