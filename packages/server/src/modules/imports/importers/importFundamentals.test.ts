import { describe, expect, it } from 'vitest';

import { connectImportDatabase, writeCsvFile } from '../../../testing/importFixtures';
import { importFundamentals } from './importFundamentals';

const HEADER =
  'symbol,period_end,eps_ttm,bvps,roe,roa,debt_to_equity,dividend_yield,revenue_growth_yoy,profit_growth_yoy';

async function importRows(...rows: string[]) {
  const connection = await connectImportDatabase();
  await importFundamentals(connection, await writeCsvFile(HEADER, ...rows));
  return connection.database.selectFrom('fundamentals').selectAll().execute();
}

describe('importFundamentals', () => {
  it('stores every figure, and percentages as fractions', async () => {
    expect(await importRows('FPT,2026-09-30,-1475.5,14673,22.52%,0.04,1.125,0,(0.19),3.5')).toEqual([
      {
        symbol: 'FPT',
        periodEnd: '2026-09-30',
        epsTtm: -1_475.5,
        bvps: 14_673,
        roe: 0.2252,
        roa: 0.04,
        debtToEquity: 1.125,
        dividendYield: 0,
        revenueGrowthYoy: -0.19,
        profitGrowthYoy: 3.5,
      },
    ]);
  });

  it('stores a missing figure as null, never 0', async () => {
    expect(await importRows('FPT,,,N/A,-,,,,,')).toMatchObject([
      { periodEnd: null, epsTtm: null, bvps: null, roe: null },
    ]);
  });

  it('keeps the latest period of a symbol, in any row order', async () => {
    expect(await importRows('FPT,2026-09-30,2000,,,,,,,', 'FPT,2026-06-30,1000,,,,,,,')).toMatchObject([
      { epsTtm: 2_000 },
    ]);
  });
});
