import type { FastifyInstance } from 'fastify';

import {
  getChartSettingsRoute,
  listDrawingsRoute,
  listWatchlistsRoute,
  putChartSettingsRoute,
  putDrawingsRoute,
  putWatchlistsRoute,
} from '@phin/core';

import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { getChartSettings, mergeChartSettings } from './chartSettings';
import { listDrawings, mergeDrawings } from './drawings';
import { listWatchlists, mergeWatchlists } from './watchlists';

export function registerSyncModule(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;

  registerRoute(app, listWatchlistsRoute, async ({ user }) => ({
    watchlists: await listWatchlists(database, user.id),
  }));
  registerRoute(app, putWatchlistsRoute, async ({ user, body }) => ({
    watchlists: await mergeWatchlists(context, user.id, body.watchlists),
  }));

  registerRoute(app, getChartSettingsRoute, ({ user, params }) =>
    getChartSettings(database, { userId: user.id, symbol: params.symbol }),
  );
  registerRoute(app, putChartSettingsRoute, ({ user, params, body }) =>
    mergeChartSettings(context, { userId: user.id, symbol: params.symbol }, body),
  );

  registerRoute(app, listDrawingsRoute, async ({ user, params }) => ({
    drawings: await listDrawings(database, { userId: user.id, symbol: params.symbol }),
  }));
  registerRoute(app, putDrawingsRoute, async ({ user, params, body }) => ({
    drawings: await mergeDrawings(context, { userId: user.id, symbol: params.symbol }, body.drawings),
  }));
}
