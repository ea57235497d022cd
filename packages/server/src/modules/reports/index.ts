import type { FastifyInstance } from 'fastify';

import {
  blockAuthorRoute,
  flagReportRoute,
  getReportDraftRoute,
  getReportRoute,
  hideReportRoute,
  listBlockedAuthorsRoute,
  listReportsRoute,
  publishReportRoute,
  unblockAuthorRoute,
  unlockReportRoute,
  withdrawReportRoute,
} from '@phin/core';

import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { blockAuthor, listBlockedAuthors, unblockAuthor } from './authorBlocks';
import { flagReport, hideReport } from './moderation';
import { getReportDraft, publishReport, withdrawReport } from './publishing';
import { getReport, listReports } from './reportQueries';
import { unlockReport } from './unlockReport';

export function registerReportModule(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;

  registerRoute(app, listReportsRoute, ({ user, query }) => listReports(database, user, query));
  registerRoute(app, getReportRoute, ({ user, params }) => getReport(database, user, params.id));
  registerRoute(app, getReportDraftRoute, ({ user, params }) => getReportDraft(database, user.id, params.id));

  registerRoute(app, publishReportRoute, async ({ user, body }) => {
    const reportId = await publishReport(context, user.id, body);
    return getReport(database, user, reportId);
  });
  registerRoute(app, withdrawReportRoute, async ({ user, params }) => {
    await withdrawReport(database, user.id, params.id);
    return getReport(database, user, params.id);
  });
  registerRoute(app, unlockReportRoute, async ({ user, params }) => {
    await unlockReport(context, user.id, params.id);
    return getReport(database, user, params.id);
  });
  registerRoute(app, flagReportRoute, async ({ user, params }) => {
    await flagReport(context, user, params.id);
    return getReport(database, user, params.id);
  });
  registerRoute(app, hideReportRoute, async ({ user, params }) => {
    await hideReport(database, user, params.id);
    return getReport(database, user, params.id);
  });

  registerRoute(app, listBlockedAuthorsRoute, async ({ user }) => ({
    authors: await listBlockedAuthors(database, user.id),
  }));
  registerRoute(app, blockAuthorRoute, ({ user, params }) => blockAuthor(context, user.id, params.id));
  registerRoute(app, unblockAuthorRoute, ({ user, params }) => unblockAuthor(database, user.id, params.id));
}
