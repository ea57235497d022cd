import { describe, expect, it } from 'vitest';

import { connectImportDatabase, writeCsvFile } from '../../../testing/importFixtures';
import { importFundHoldings } from './importFundHoldings';

const HEADER = 'fund,fund_name,month,symbol,weight_pct,value,quantity';

async function importRows(...rows: string[]) {
  const connection = await connectImportDatabase();
  await importFundHoldings(connection, await writeCsvFile(HEADER, ...rows));
  return connection.database.selectFrom('fundHoldings').selectAll().execute();
}

describe('importFundHoldings', () => {
  it('stores a position, with null for an empty figure', async () => {
    expect(await importRows('senf,Quỹ Hồ Sen,2026-03,FPT,2.75%,900000,')).toEqual([
      {
        symbol: 'FPT',
        fund: 'SENF',
        month: '2026-03-01',
        fundName: 'Quỹ Hồ Sen',
        weightPct: 2.75,
        value: 900_000,
        quantity: null,
      },
    ]);
  });

  it('reads any date as its month', async () => {
    expect(await importRows('SENF,Quỹ Hồ Sen,31/03/2026,FPT,2.75,,')).toMatchObject([{ month: '2026-03-01' }]);
  });

  it('refuses a month far in the future', async () => {
    await expect(importRows('SENF,Quỹ Hồ Sen,2096-03,FPT,2.75,,')).rejects.toThrow('more than a year in the future');
  });

  it('refuses a weight above 100', async () => {
    await expect(importRows('SENF,Quỹ Hồ Sen,2026-03,FPT,275,,')).rejects.toThrow('"275" is more than 100 percent.');
  });
});
