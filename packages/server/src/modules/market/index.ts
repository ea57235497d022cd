import type { FastifyInstance } from 'fastify';

import { getCandlesRoute, listAssetsRoute, listHolidaysRoute, listQuotesRoute } from '@phin/core';

import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { createCandleSnapshotCache } from './candleSnapshots';
import { registerSnapshotRoute } from './registerSnapshotRoute';
import { createSnapshot, memoizeSnapshot } from './snapshot';

export function registerMarketModule(app: FastifyInstance, context: ServerContext): void {
  const { market } = context;
  const getAssetSnapshot = memoizeSnapshot((assets) => ({ assets }));
  const getQuoteSnapshot = memoizeSnapshot((quotes) => ({ quotes }));
  const candleCache = createCandleSnapshotCache(context);
  // With options, the limiter counts separately, so paging through history cannot block sign-in or sync.
  const limitCandleReads = app.rateLimit({}).bind(app);

  registerSnapshotRoute(app, listAssetsRoute, () => getAssetSnapshot(market.listAssets()));

  registerSnapshotRoute(app, listQuotesRoute, ({ query: { symbols } }) => {
    if (symbols === undefined) return getQuoteSnapshot(market.listQuotes());
    return createSnapshot({ quotes: [...new Set(symbols)].flatMap((symbol) => market.findQuote(symbol) ?? []) });
  });

  registerSnapshotRoute(app, getCandlesRoute, async ({ query: { symbol, tf, limit, endTime }, request, reply }) => {
    const candleQuery = { timeframe: tf, limit, endTime };
    const cachedSnapshot = candleCache.findSnapshot(symbol, candleQuery);
    if (cachedSnapshot) return cachedSnapshot;
    await limitCandleReads(request, reply);
    return candleCache.loadSnapshot(symbol, candleQuery);
  });

  registerRoute(app, listHolidaysRoute, () => ({ holidays: [...market.getHolidays()] }));
}
