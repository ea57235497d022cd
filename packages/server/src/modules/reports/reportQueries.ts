import { sql, type SelectQueryBuilder } from 'kysely';

import type { Page, Report, ReportFilter, ReportSummary } from '@phin/core';

import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { ApiError } from '../../http/ApiError';
import { buildCursorFilter, buildPage, PAGE_SIZE } from '../../http/paging';
import type { SessionUser } from '../accounts/sessions';

/** Null for a guest. */
type Viewer = Pick<SessionUser, 'id' | 'isModerator'> | null;

type SummaryRow = Omit<ReportSummary, 'createdAt'> & { createdAt: Date };
type SummaryQuery = SelectQueryBuilder<Tables, 'reports' | 'users', SummaryRow>;

/** Whether a report is on sale. It is literal SQL so that it matches the predicate of `reports_listed_index`. */
export const IS_LISTED = sql<boolean>`(NOT reports.hidden AND NOT reports.withdrawn)`;
const IS_UNLOCKED = sql<boolean>`report_unlocks.id IS NOT NULL`;
const IS_AUTHOR_BLOCKED = sql<boolean>`author_blocks.author_id IS NOT NULL`;

export function createReportNotFoundError(reportId: string): ApiError {
  return new ApiError('not_found', `No report has the id ${reportId}`);
}

function selectSummaries(database: Database, viewer: Viewer): SummaryQuery {
  const viewerId = viewer?.id ?? null;
  return database
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .leftJoin('reportUnlocks', (join) =>
      join.onRef('reportUnlocks.reportId', '=', 'reports.id').on('reportUnlocks.userId', '=', viewerId),
    )
    .leftJoin('authorBlocks', (join) =>
      join.onRef('authorBlocks.authorId', '=', 'reports.authorId').on('authorBlocks.userId', '=', viewerId),
    )
    .select(['reports.id', 'reports.authorId', 'users.alias as authorAlias', 'reports.createdAt'])
    .select(['runId', 'symbol', 'title', 'preview', 'price', 'unlockCount', 'hidden', 'withdrawn'])
    .select(sql<boolean>`reports.author_id IS NOT DISTINCT FROM ${viewerId}`.as('isAuthor'))
    .select(IS_UNLOCKED.as('isUnlocked'));
}

function applyFilter(query: SummaryQuery, filter: ReportFilter, viewer: Viewer): SummaryQuery {
  if (filter === 'all') return query.where(IS_LISTED).where((builder) => builder.not(IS_AUTHOR_BLOCKED));
  if (viewer === null) throw new ApiError('unauthorized', `filter ${filter} requires a bearer token`);
  return filter === 'unlocked' ? query.where(IS_UNLOCKED) : query.where('reports.authorId', '=', viewer.id);
}

export async function listReports(
  database: Database,
  viewer: Viewer,
  options: { filter: ReportFilter; cursor?: string },
): Promise<Page<ReportSummary>> {
  const rows = await applyFilter(selectSummaries(database, viewer), options.filter, viewer)
    .where(buildCursorFilter(options.cursor, 'reports.createdAt', 'reports.id'))
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const summaries = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(summaries, (summary) => summary.createdAt);
}

/**
 * The only function that reads a stored body, which it returns to the author, buyers and moderators.
 * For anyone else a hidden or withdrawn report does not exist.
 */
export async function getReport(database: Database, viewer: Viewer, reportId: string): Promise<Report> {
  const flags = sql`report_flags WHERE report_id = reports.id`;
  const row = await selectSummaries(database, viewer)
    .select(['body', IS_LISTED.as('isListed'), IS_AUTHOR_BLOCKED.as('isAuthorBlocked')])
    .select(sql<number>`(SELECT count(*) FROM ${flags})`.as('flagCount'))
    .select(sql<boolean>`EXISTS (SELECT FROM ${flags} AND user_id = ${viewer?.id ?? null})`.as('isFlagged'))
    .where('reports.id', '=', reportId)
    .executeTakeFirst();
  if (row === undefined) throw createReportNotFoundError(reportId);

  const { body, flagCount, isListed, createdAt, ...report } = row;
  const isModerator = viewer?.isModerator ?? false;
  const canReadBody = report.isAuthor || report.isUnlocked || isModerator;
  if (!canReadBody && !isListed) throw createReportNotFoundError(reportId);
  return {
    ...report,
    createdAt: createdAt.toISOString(),
    ...(canReadBody && { body }),
    ...(isModerator && { flagCount }),
  };
}
