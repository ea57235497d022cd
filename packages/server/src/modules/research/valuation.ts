import { calculateMedian, getDisplayPrice, type Quote, type Valuation, type ValuationRatios } from '@phin/core';

import type { ServerContext } from '../../context';
import type { ResearchTables } from './tables';

/** A median of fewer companies would mostly repeat the company's own figure. */
const MIN_SECTOR_SIZE = 3;

type Fundamentals = Pick<ResearchTables['fundamentals'], 'epsTtm' | 'bvps' | 'roe'>;

function calculateMultiple(price: number | null, valuePerShare: number | null): number | null {
  return price !== null && valuePerShare !== null && valuePerShare > 0 ? price / valuePerShare : null;
}

function calculateRatios({ epsTtm, bvps, roe }: Fundamentals, quote: Quote | undefined): ValuationRatios {
  const price = quote ? getDisplayPrice(quote) : null;
  return { pe: calculateMultiple(price, epsTtm), pb: calculateMultiple(price, bvps), eps: epsTtm, roe };
}

function calculateSectorMedians(sectorRatios: readonly ValuationRatios[]): ValuationRatios {
  function calculateRatioMedian(name: keyof ValuationRatios): number | null {
    const values = sectorRatios.flatMap((ratios) => ratios[name] ?? []);
    return values.length >= MIN_SECTOR_SIZE ? calculateMedian(values) : null;
  }
  return {
    pe: calculateRatioMedian('pe'),
    pb: calculateRatioMedian('pb'),
    eps: calculateRatioMedian('eps'),
    roe: calculateRatioMedian('roe'),
  };
}

/** Values a stock and the listed stocks of its sector at their current prices. Null without fundamentals. */
export async function readValuation(
  { database, market }: Pick<ServerContext, 'database' | 'market'>,
  symbol: string,
): Promise<Valuation | null> {
  const { sector } = market.getAsset(symbol);
  const fundamentals = await database
    .selectFrom('fundamentals')
    .selectAll()
    .where('symbol', '=', symbol)
    .executeTakeFirst();
  if (!fundamentals) return null;

  const sectorRows = await database
    .selectFrom('assets')
    .innerJoin('fundamentals', 'fundamentals.symbol', 'assets.symbol')
    .select(['assets.symbol', 'epsTtm', 'bvps', 'roe'])
    .where('sector', '=', sector)
    .where('delistedAt', 'is', null)
    .execute();
  return {
    periodEnd: fundamentals.periodEnd,
    ratios: calculateRatios(fundamentals, market.findQuote(symbol)),
    sectorMedians: calculateSectorMedians(sectorRows.map((row) => calculateRatios(row, market.findQuote(row.symbol)))),
  };
}
