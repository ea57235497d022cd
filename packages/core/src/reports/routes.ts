import { z } from 'zod';

import { createPageSchema, defineRoute, idSchema, pageQuerySchema } from '../api';
import {
  blockedAuthorSchema,
  REPORT_FILTERS,
  reportDraftSchema,
  reportPriceSchema,
  reportSchema,
  reportSummarySchema,
  reportTitleSchema,
} from './report';

const idParamsSchema = z.object({ id: idSchema });

export const listReportsRoute = defineRoute({
  method: 'GET',
  path: '/reports',
  summary: 'List reports, newest first. The unlocked and authored filters need a user',
  access: 'optional',
  query: pageQuerySchema.extend({ filter: z.enum(REPORT_FILTERS).default('all') }),
  response: createPageSchema(reportSummarySchema),
});

export const getReportRoute = defineRoute({
  method: 'GET',
  path: '/reports/:id',
  summary: 'Get a report. Its body reaches only the author, buyers and moderators',
  access: 'optional',
  params: idParamsSchema,
  response: reportSchema,
});

export const getReportDraftRoute = defineRoute({
  method: 'GET',
  path: '/runs/:id/report-draft',
  summary: 'Get the exact text that publishing a Council run would store',
  access: 'user',
  params: idParamsSchema,
  response: reportDraftSchema,
});

export const publishReportRoute = defineRoute({
  method: 'POST',
  path: '/reports',
  summary: 'Publish a finished Council run, once',
  access: 'user',
  body: z.object({ runId: idSchema, title: reportTitleSchema, price: reportPriceSchema }),
  response: reportSchema,
});

export const withdrawReportRoute = defineRoute({
  method: 'POST',
  path: '/reports/:id/withdraw',
  summary: "Take one's own report off sale. Its buyers keep it",
  access: 'user',
  params: idParamsSchema,
  response: reportSchema,
});

export const unlockReportRoute = defineRoute({
  method: 'POST',
  path: '/reports/:id/unlock',
  summary: 'Buy a report. A repeated request charges nothing',
  access: 'user',
  params: idParamsSchema,
  response: reportSchema,
});

export const flagReportRoute = defineRoute({
  method: 'POST',
  path: '/reports/:id/flag',
  summary: 'Flag a report for the moderators. Each user counts once',
  access: 'user',
  params: idParamsSchema,
  response: reportSchema,
});

export const hideReportRoute = defineRoute({
  method: 'POST',
  path: '/reports/:id/hide',
  summary: 'Hide a report, as a moderator. Its buyers keep it',
  access: 'user',
  params: idParamsSchema,
  response: reportSchema,
});

export const listBlockedAuthorsRoute = defineRoute({
  method: 'GET',
  path: '/blocked-authors',
  summary: 'List the authors that the user has blocked',
  access: 'user',
  response: z.object({ authors: z.array(blockedAuthorSchema) }),
});

export const blockAuthorRoute = defineRoute({
  method: 'PUT',
  path: '/blocked-authors/:id',
  summary: "Leave an author's reports out of the user's community list",
  access: 'user',
  params: idParamsSchema,
});

export const unblockAuthorRoute = defineRoute({
  method: 'DELETE',
  path: '/blocked-authors/:id',
  summary: 'Unblock an author',
  access: 'user',
  params: idParamsSchema,
});
