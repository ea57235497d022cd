import type { Updateable } from 'kysely';
import { Counter } from 'prom-client';

import type { CouncilResult, QuickScanResult, Run, RunFailureReason } from '@phin/core';

import type { ServerContext } from '../../context';
import { changeBalance, lockWallets } from '../wallet/ledger';
import type { AnalysisTables } from './tables';

export type RunKey = Pick<Run, 'id' | 'userId'>;

/** Every change to a run after its creation. None has an effect on a run that has ended. */
export interface PendingRuns {
  saveProgress(run: RunKey, result: CouncilResult): Promise<void>;
  completeRun(run: RunKey, result: QuickScanResult | CouncilResult): Promise<void>;
  /** Discards the result so far and refunds the cost. */
  failRun(run: RunKey, failureReason: RunFailureReason): Promise<void>;
  /** Fails the runs past their deadline, such as those of a killed process. Any instance may call it. */
  failOverdueRuns(): Promise<void>;
}

const MAX_OVERDUE_BATCH_SIZE = 500;

export function createPendingRuns(context: Pick<ServerContext, 'clock' | 'database' | 'metrics'>): PendingRuns {
  const { clock, database, metrics } = context;
  const outcomeCounter = new Counter({
    name: 'phin_runs_total',
    help: 'Runs that ended, by kind and outcome: done, or the reason of the failure',
    labelNames: ['kind', 'outcome'],
    registers: [metrics],
  });

  /** Of several concurrent callers, only one finds the run pending, so it ends once and is refunded at most once. */
  async function endRun({ id, userId }: RunKey, outcome: Updateable<AnalysisTables['runs']>): Promise<void> {
    const endedRun = await database.transaction().execute(async (transaction) => {
      await lockWallets(transaction, [userId]);
      const run = await transaction
        .updateTable('runs')
        .set(outcome)
        .where('id', '=', id)
        .where('status', '=', 'pending')
        .returning(['kind', 'cost'])
        .executeTakeFirst();
      if (run && outcome.status === 'failed' && run.cost > 0) {
        const refund = { userId, delta: run.cost, refId: id, time: clock.getTime() };
        await changeBalance(transaction, { ...refund, reason: 'refund' });
      }
      return run;
    });
    if (endedRun) outcomeCounter.inc({ kind: endedRun.kind, outcome: outcome.failureReason ?? 'done' });
  }

  function failRun(run: RunKey, failureReason: RunFailureReason): Promise<void> {
    return endRun(run, { status: 'failed', failureReason, result: null });
  }

  return {
    failRun,
    completeRun: (run, result) => endRun(run, { status: 'done', result }),
    async saveProgress({ id }, result) {
      await database.updateTable('runs').set({ result }).where('id', '=', id).where('status', '=', 'pending').execute();
    },
    async failOverdueRuns() {
      const overdueRuns = await database
        .selectFrom('runs')
        .select(['id', 'userId'])
        .where('status', '=', 'pending')
        .where('deadlineAt', '<=', new Date(clock.getTime()))
        .limit(MAX_OVERDUE_BATCH_SIZE)
        .execute();
      for (const run of overdueRuns) await failRun(run, 'timeout');
    },
  };
}
