import { councilResultSchema, type ParsedRouteRequest, type publishReportRoute, type ReportDraft } from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';
import { buildReportContent } from './buildReportContent';
import { createReportNotFoundError } from './reportQueries';

type NewReport = ParsedRouteRequest<typeof publishReportRoute>['body'];

/** A finished run never changes, so the draft equals the text that `publishReport` stores. */
export async function getReportDraft(database: Database, authorId: string, runId: string): Promise<ReportDraft> {
  const run = await database
    .selectFrom('runs')
    .leftJoin('reports', 'reports.runId', 'runs.id')
    .select(['runs.symbol', 'kind', 'status', 'locale', 'result', 'reports.id as reportId'])
    .where('runs.id', '=', runId)
    .where('runs.userId', '=', authorId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No run has the id ${runId}`));

  const { symbol, locale, reportId } = run;
  const result = councilResultSchema.safeParse(run.result).data;
  if (run.kind !== 'council' || run.status !== 'done' || !result?.riskFrame) {
    throw new ApiError('run_not_publishable', `Run ${runId} is not a finished Council`);
  }
  return { symbol, reportId, ...buildReportContent({ ...result, riskFrame: result.riskFrame, locale }) };
}

/** Returns the id of the new report. */
export async function publishReport(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  authorId: string,
  newReport: NewReport,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, authorId);
    const { symbol, body, preview } = await getReportDraft(transaction, authorId, newReport.runId);
    const { id } = await transaction
      .insertInto('reports')
      .values({ ...newReport, authorId, symbol, body, preview, createdAt: new Date(clock.getTime()) })
      .onConflict((conflict) => conflict.column('runId').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('already_published', `Run ${newReport.runId} already has a report`));
    return id;
  });
}

export async function withdrawReport(database: Database, authorId: string, reportId: string): Promise<void> {
  await database
    .updateTable('reports')
    .set({ withdrawn: true })
    .where('id', '=', reportId)
    .where('authorId', '=', authorId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createReportNotFoundError(reportId));
}
