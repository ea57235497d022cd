import type { FastifyInstance } from 'fastify';

import {
  getAssetProfileRoute,
  getForeignFlowRoute,
  getOverviewRoute,
  listMarkersRoute,
  listScreenersRoute,
} from '@phin/core';

import { registerPeriodicTask } from '../../background/registerPeriodicTask';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { registerSnapshotRoute } from '../market/registerSnapshotRoute';
import { memoizeSnapshot } from '../market/snapshot';
import { readForeignFlowColumns, readForeignFlowSummary } from './foreignFlow';
import { listMarkers } from './markers';
import { createBaselineCache } from './screenerBaselines';
import { screenStocks } from './screeners';
import { findLatestSession } from './sessionStocks';
import { summarizeSession } from './sessionSummary';
import { readValuation } from './valuation';
import { readYearRange } from './yearRange';

const BASELINE_CHECK_INTERVAL_MS = 10_000;

export function registerResearchModule(app: FastifyInstance, context: ServerContext): void {
  const { database, market } = context;
  const getBaselines = createBaselineCache(context);
  const getOverviewSnapshot = memoizeSnapshot(async () => ({
    ...summarizeSession(findLatestSession(market)),
    foreignFlow: await readForeignFlowSummary(database),
  }));
  const getScreenerSnapshot = memoizeSnapshot(async () => {
    const session = findLatestSession(market);
    return {
      screeners: session ? screenStocks(session.stocks, await getBaselines(session.date)) : screenStocks([], new Map()),
    };
  });

  // The baselines read a year of every stock, so they are loaded ahead of the requests that need them.
  registerPeriodicTask(app, {
    name: 'screener-baselines',
    intervalMs: BASELINE_CHECK_INTERVAL_MS,
    async run() {
      const session = findLatestSession(market);
      if (session) await getBaselines(session.date);
    },
  });

  registerSnapshotRoute(app, getOverviewRoute, () => getOverviewSnapshot(market.listQuotes()));
  registerSnapshotRoute(app, listScreenersRoute, () => getScreenerSnapshot(market.listQuotes()));

  registerRoute(app, getAssetProfileRoute, async ({ params: { symbol } }) => ({
    yearRange: await readYearRange(context, symbol),
    valuation: await readValuation(context, symbol),
  }));

  registerRoute(app, listMarkersRoute, async ({ query }) => ({
    markers: await listMarkers(database, market.getAsset(query.symbol).symbol),
  }));

  registerRoute(app, getForeignFlowRoute, ({ query }) =>
    readForeignFlowColumns(database, market.getAsset(query.symbol).symbol),
  );
}
