import { RUN_KINDS, type Run, type RunRequest } from '@phin/core';

import { enqueueJob } from '../../background/jobQueue';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';
import { changeBalance, lockWallets } from '../wallet/ledger';
import { getWallet } from '../wallet/wallet';
import { runJob } from './executeRun';
import { findRun, getRun } from './runQueries';
import { buildSnapshot } from './snapshot/buildSnapshot';

function createIdConflictError(runId: string): ApiError {
  return new ApiError('run_id_conflict', `id ${runId} belongs to a different run`);
}

function getQuestion({ kind, question }: RunRequest): string | null {
  return kind === 'council' && question ? question : null;
}

/** Returns the run that an earlier copy of `request` created. */
async function findRepeatedRun(database: Database, userId: string, request: RunRequest): Promise<Run | null> {
  const run = await findRun(database, userId, request.id);
  if (run === null) return null;
  const isSameRequest =
    run.symbol === request.symbol && run.kind === request.kind && run.question === getQuestion(request);
  if (!isSameRequest) throw createIdConflictError(request.id);
  return run;
}

/** Ledger entries outlive the runs of a deleted account, so their ids stay in use. */
async function isRunCharged(database: Database, runId: string): Promise<boolean> {
  const entry = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where('reason', 'in', RUN_KINDS)
    .where('refId', '=', runId)
    .executeTakeFirst();
  return entry !== undefined;
}

/** Writes the run, its charge and its job in one transaction. A repeated request returns the run without a charge. */
export async function createRun(context: ServerContext, userId: string, request: RunRequest): Promise<Run> {
  const { chatModel, clock, database, runTimeoutMs } = context;
  const { id, symbol, kind, expectedCost } = request;
  const existingRun = await findRepeatedRun(database, userId, request);
  if (existingRun) return existingRun;

  if (chatModel === null) throw new ApiError('model_unavailable', 'No model is configured');
  // Built before the transaction, so that no lock is held while a feed is asked for candles.
  const snapshot = await buildSnapshot(context, symbol, kind);

  return database.transaction().execute(async (transaction) => {
    const { locale } = await lockActiveUser(transaction, userId);
    await lockWallets(transaction, [userId]);
    const concurrentRun = await findRepeatedRun(transaction, userId, request);
    if (concurrentRun) return concurrentRun;

    const time = clock.getTime();
    const cost = (await getWallet(transaction, userId, time)).costs[kind];
    if (cost > expectedCost) throw new ApiError('cost_changed', `cost is ${cost}, but expectedCost is ${expectedCost}`);

    const times = { createdAt: new Date(time), deadlineAt: new Date(time + runTimeoutMs) };
    const insertedRow = await transaction
      .insertInto('runs')
      .values({ id, userId, symbol, kind, question: getQuestion(request), locale, cost, snapshot, ...times })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow || (await isRunCharged(transaction, id))) throw createIdConflictError(id);

    if (cost > 0) await changeBalance(transaction, { userId, delta: -cost, reason: kind, refId: id, time });
    await enqueueJob(transaction, runJob, { runId: id });
    return getRun(transaction, userId, id);
  });
}
