import { sql } from 'kysely';

import { runSchema, type Page, type RiskLevel, type Run, type RunSummary, type Trend } from '@phin/core';

import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { buildCursorFilter, buildPage, PAGE_SIZE } from '../../http/paging';

const RUN_COLUMNS = [
  'id',
  'userId',
  'symbol',
  'kind',
  'question',
  'locale',
  'status',
  'failureReason',
  'cost',
  'createdAt',
] as const;

export async function findRun(database: Database, userId: string, runId: string): Promise<Run | null> {
  const row = await database
    .selectFrom('runs')
    .select([...RUN_COLUMNS, 'result'])
    .select((builder) => builder.selectFrom('reports').select('reports.id').where('runId', '=', runId).as('reportId'))
    .where('id', '=', runId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ? runSchema.parse({ ...row, createdAt: row.createdAt.toISOString() }) : null;
}

/** Throws `not_found`, also for another user's run. */
export async function getRun(database: Database, userId: string, runId: string): Promise<Run> {
  const run = await findRun(database, userId, runId);
  if (run === null) throw new ApiError('not_found', `Run ${runId} does not exist`);
  return run;
}

export async function listRuns(database: Database, userId: string, cursor?: string): Promise<Page<RunSummary>> {
  const rows = await database
    .selectFrom('runs')
    .select(RUN_COLUMNS)
    .select([
      sql<Trend | null>`result ->> 'trend'`.as('trend'),
      sql<RiskLevel | null>`result -> 'riskFrame' ->> 'level'`.as('riskLevel'),
    ])
    .where('userId', '=', userId)
    .where(buildCursorFilter(cursor, 'createdAt', 'id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const summaries = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(summaries, (summary) => summary.createdAt);
}
