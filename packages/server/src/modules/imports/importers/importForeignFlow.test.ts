import { describe, expect, it } from 'vitest';

import { connectImportDatabase, writeCsvFile } from '../../../testing/importFixtures';
import { importForeignFlow } from './importForeignFlow';

const HEADER = 'symbol,date,buy_volume,sell_volume,buy_value,sell_value';

async function importRows(...rows: string[]) {
  const connection = await connectImportDatabase();
  await importForeignFlow(connection, await writeCsvFile(HEADER, ...rows));
  return connection.database.selectFrom('foreignFlows').selectAll().execute();
}

describe('importForeignFlow', () => {
  it('stores the volumes and values of known symbols', async () => {
    expect(await importRows('FPT,24/03/2026,100,0,"2,650,000",0', 'XYZ,24/03/2026,1,1,1,1')).toEqual([
      { symbol: 'FPT', date: '2026-03-24', buyVolume: 100, sellVolume: 0, buyValue: 2_650_000, sellValue: 0 },
    ]);
  });

  it('refuses selling that is written as a negative number', async () => {
    await expect(importRows('FPT,2026-03-24,0,-100,0,-5')).rejects.toThrow('column "sell_volume": "-100" is negative.');
  });
});
