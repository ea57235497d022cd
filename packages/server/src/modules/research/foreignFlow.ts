import { MAX_CANDLES_PER_REQUEST, type ForeignFlowColumns, type ForeignFlowSummary } from '@phin/core';

import type { Database } from '../../database/connection';

const TOP_FLOW_COUNT = 5;

export async function readForeignFlowColumns(database: Database, symbol: string): Promise<ForeignFlowColumns> {
  const newestRows = await database
    .selectFrom('foreignFlows')
    .select(['date', 'buyVolume', 'sellVolume'])
    .where('symbol', '=', symbol)
    .orderBy('date', 'desc')
    .limit(MAX_CANDLES_PER_REQUEST)
    .execute();
  const rows = newestRows.reverse();
  return {
    t: rows.map((row) => Date.parse(row.date)),
    buyVolume: rows.map((row) => row.buyVolume),
    sellVolume: rows.map((row) => row.sellVolume),
  };
}

/** Summarizes the latest date that has foreign flow, or returns null when none was imported. */
export async function readForeignFlowSummary(database: Database): Promise<ForeignFlowSummary | null> {
  const rows = await database
    .selectFrom('foreignFlows')
    .innerJoin('assets', 'assets.symbol', 'foreignFlows.symbol')
    .select(['assets.symbol', 'date', 'buyValue', 'sellValue'])
    // An index's row is the total of its stocks, which would count twice.
    .where('kind', '=', 'stock')
    .where('date', '=', database.selectFrom('foreignFlows').select('date').orderBy('date', 'desc').limit(1))
    .execute();
  const date = rows[0]?.date;
  if (date === undefined) return null;

  const netFlows = rows
    .map(({ symbol, buyValue, sellValue }) => ({ symbol, netValue: buyValue - sellValue }))
    .sort((first, second) => Math.abs(second.netValue) - Math.abs(first.netValue));
  return {
    date,
    buyValue: rows.reduce((sum, row) => sum + row.buyValue, 0),
    sellValue: rows.reduce((sum, row) => sum + row.sellValue, 0),
    topNetBuys: netFlows.filter((flow) => flow.netValue > 0).slice(0, TOP_FLOW_COUNT),
    topNetSells: netFlows.filter((flow) => flow.netValue < 0).slice(0, TOP_FLOW_COUNT),
  };
}
