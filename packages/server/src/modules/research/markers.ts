import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import { getBucketEnd, type FundMarker, type Marker, type NewsMarker } from '@phin/core';

import type { Database } from '../../database/connection';

const MAX_NEWS_MARKER_COUNT = 300;
const MAX_FUND_MARKER_COUNT = 1_000;

function getMonthEnd(month: string): string {
  return new Date(getBucketEnd(Date.parse(month), '1M', 'stock') - millisecondsInDay).toISOString();
}

async function listNewsMarkers(database: Database, symbol: string): Promise<NewsMarker[]> {
  const rows = await database
    .selectFrom('newsSymbols')
    .innerJoin('newsItems', 'newsItems.id', 'newsSymbols.newsId')
    .select(['newsItems.id', 'headline', 'source', 'newsSymbols.publishedAt'])
    .where('symbol', '=', symbol)
    .orderBy('newsSymbols.publishedAt', 'desc')
    .limit(MAX_NEWS_MARKER_COUNT)
    .execute();
  return rows.map(({ id, headline, source, publishedAt }) => ({
    id: `news:${id}`,
    symbol,
    kind: 'news',
    t: publishedAt.toISOString(),
    label: headline,
    refId: id,
    source,
  }));
}

/** Lists disclosed holdings, newest first. Some reports list only the top ten, so a missing month is not a sale. */
export async function listFundMarkers(database: Database, symbol: string): Promise<FundMarker[]> {
  const rows = await database
    .selectFrom('fundHoldings')
    .select(['fund', 'fundName', 'month', 'weightPct', 'value'])
    .select(sql<string | null>`lag(month) OVER (PARTITION BY fund ORDER BY month)`.as('previousMonth'))
    .select(sql<number>`lag(weight_pct) OVER (PARTITION BY fund ORDER BY month)`.as('previousWeightPct'))
    .where('symbol', '=', symbol)
    .orderBy('month', 'desc')
    .orderBy('weightPct', 'desc')
    .limit(MAX_FUND_MARKER_COUNT)
    .execute();
  return rows.map(({ fund, fundName, month, weightPct, value, previousMonth, previousWeightPct }) => ({
    id: `fund:${fund}:${month}`,
    symbol,
    kind: 'fund',
    t: getMonthEnd(month),
    label: fundName,
    refId: fund,
    weightPct,
    value,
    weightChange:
      previousMonth === null
        ? null
        : { points: Number((weightPct - previousWeightPct).toFixed(4)), since: getMonthEnd(previousMonth) },
  }));
}

export async function listMarkers(database: Database, symbol: string): Promise<Marker[]> {
  const markers = [...(await listNewsMarkers(database, symbol)), ...(await listFundMarkers(database, symbol))];
  return markers.sort((first, second) => Date.parse(first.t) - Date.parse(second.t));
}
