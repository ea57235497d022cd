import { calculateMedian, getVietnamDate, hasTraded, type Asset, type Figure } from '@phin/core';

import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/connection';
import type { MarketService } from '../../market/marketService';
import { listFundMarkers } from '../../research/markers';
import { readValuation } from '../../research/valuation';
import { createFigures } from './snapshot';

type StockContext = Pick<ServerContext, 'database' | 'market'>;

function convertToPercent(fraction: number | null): number | null {
  return fraction === null ? null : fraction * 100;
}

/** Multiples are dated by the price, and reported figures by the end of their period. */
async function readCompanyFigures(context: StockContext, symbol: string, priceDate: string): Promise<Figure[]> {
  const valuation = await readValuation(context, symbol);
  const row = await context.database
    .selectFrom('fundamentals')
    .selectAll()
    .where('symbol', '=', symbol)
    .executeTakeFirst();
  if (!valuation || !row) return [];

  const { ratios, sectorMedians } = valuation;
  return [
    ...createFigures(priceDate, {
      pe: ratios.pe,
      pb: ratios.pb,
      sectorPe: sectorMedians.pe,
      sectorPb: sectorMedians.pb,
    }),
    ...createFigures(row.periodEnd, {
      eps: row.epsTtm,
      roe: convertToPercent(row.roe),
      roa: convertToPercent(row.roa),
      debtToEquity: row.debtToEquity,
      dividendYield: convertToPercent(row.dividendYield),
      revenueGrowth: convertToPercent(row.revenueGrowthYoy),
      profitGrowth: convertToPercent(row.profitGrowthYoy),
      sectorRoe: convertToPercent(sectorMedians.roe),
    }),
  ];
}

/** Covers the other stocks of the sector that traded on `date`. */
function calculatePeerFigures(market: MarketService, { symbol, sector }: Asset, date: string): Figure[] {
  const changes = market
    .listAssets()
    .filter((peer) => sector !== null && peer.sector === sector && peer.symbol !== symbol)
    .flatMap((peer) => market.findQuote(peer.symbol) ?? [])
    .filter((quote) => hasTraded(quote) && quote.volume > 0 && getVietnamDate(Date.parse(quote.asOf)) === date)
    .map((quote) => quote.changePct);
  if (changes.length === 0) return [];

  return createFigures(date, {
    sectorChange1d: calculateMedian(changes),
    sectorGainerCount: changes.filter((change) => change > 0).length,
    sectorLoserCount: changes.filter((change) => change < 0).length,
  });
}

async function readForeignFlowFigures(database: Database, symbol: string): Promise<Figure[]> {
  const rows = await database
    .selectFrom('foreignFlows')
    .select(['date', 'buyValue', 'sellValue'])
    .where('symbol', '=', symbol)
    .orderBy('date', 'desc')
    .limit(20)
    .execute();

  function sumNetValues(sessionCount: number): number | null {
    if (rows.length < sessionCount) return null;
    return rows.slice(0, sessionCount).reduce((sum, row) => sum + row.buyValue - row.sellValue, 0);
  }
  return createFigures(rows[0]?.date ?? null, {
    foreignNet1d: sumNetValues(1),
    foreignNet5d: sumNetValues(5),
    foreignNet20d: sumNetValues(20),
  });
}

/** Covers the latest month with a disclosure. A fund that is absent from that month is not counted as a seller. */
async function readFundFigures(database: Database, symbol: string): Promise<Figure[]> {
  const markers = await listFundMarkers(database, symbol);
  const latestTime = markers[0]?.t;
  if (latestTime === undefined) return [];

  const changes = markers.filter(({ t }) => t === latestTime).map(({ weightChange }) => weightChange?.points ?? 0);
  return createFigures(getVietnamDate(Date.parse(latestTime)), {
    fundCount: changes.length,
    fundIncreaseCount: changes.filter((change) => change > 0).length,
    fundDecreaseCount: changes.filter((change) => change < 0).length,
  });
}

/** Reads the figures that only a stock has. `priceDate` is the date of its newest candle. */
export async function readStockFigures(context: StockContext, asset: Asset, priceDate: string): Promise<Figure[]> {
  const figureLists = await Promise.all([
    readCompanyFigures(context, asset.symbol, priceDate),
    readForeignFlowFigures(context.database, asset.symbol),
    readFundFigures(context.database, asset.symbol),
  ]);
  return [...figureLists.flat(), ...calculatePeerFigures(context.market, asset, priceDate)];
}
