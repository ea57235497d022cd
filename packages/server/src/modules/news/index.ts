import type { FastifyInstance } from 'fastify';

import { getNewsItemRoute, listNewsRoute } from '@phin/core';

import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { registerNewsPolling } from './newsPolling';
import { getNewsItem, listNews } from './newsQueries';

export function registerNewsModule(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, listNewsRoute, ({ query }) => listNews(context.database, query));
  registerRoute(app, getNewsItemRoute, ({ params }) => getNewsItem(context.database, params.id));
  registerNewsPolling(app, context);
}
