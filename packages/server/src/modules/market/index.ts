import type { FastifyInstance } from 'fastify';

import { getCandlesRoute, listAssetsRoute, listHolidaysRoute, listQuotesRoute } from '@phin/core';

import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { createCandleSnapshotCache } from './candleSnapshots';
import { createSnapshot, memoizeSnapshot, prepareSnapshotReply, SNAPSHOT_ROUTE_OPTIONS } from './snapshot';

export function registerMarketModule(app: FastifyInstance, context: ServerContext): void {
  const { market } = context;
  const getAssetSnapshot = memoizeSnapshot((assets) => ({ assets }));
  const getQuoteSnapshot = memoizeSnapshot((quotes) => ({ quotes }));
  const candleCache = createCandleSnapshotCache(context);
  // With options, the limiter counts separately, so paging through history cannot block sign-in or sync.
  const limitCandleReads = app.rateLimit({}).bind(app);

  registerRoute(
    app,
    listAssetsRoute,
    async ({ reply }) => prepareSnapshotReply(reply, await getAssetSnapshot(market.listAssets())),
    SNAPSHOT_ROUTE_OPTIONS,
  );

  registerRoute(
    app,
    listQuotesRoute,
    async ({ query: { symbols }, reply }) => {
      if (symbols === undefined) return prepareSnapshotReply(reply, await getQuoteSnapshot(market.listQuotes()));
      const quotes = [...new Set(symbols)].flatMap((symbol) => market.findQuote(symbol) ?? []);
      return prepareSnapshotReply(reply, await createSnapshot({ quotes }));
    },
    SNAPSHOT_ROUTE_OPTIONS,
  );

  registerRoute(
    app,
    getCandlesRoute,
    async ({ query: { symbol, tf, limit, endTime }, request, reply }) => {
      const candleQuery = { timeframe: tf, limit, endTime };
      if (!candleCache.hasSnapshot(symbol, candleQuery)) await limitCandleReads(request, reply);
      return prepareSnapshotReply(reply, await candleCache.getSnapshot(symbol, candleQuery));
    },
    SNAPSHOT_ROUTE_OPTIONS,
  );

  registerRoute(app, listHolidaysRoute, () => ({ holidays: [...market.getHolidays()] }));
}
