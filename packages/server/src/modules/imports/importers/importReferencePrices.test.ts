import { describe, expect, it } from 'vitest';

import { connectImportDatabase, writeCsvFile } from '../../../testing/importFixtures';
import { importReferencePrices } from './importReferencePrices';

const HEADER = 'date,symbol,exchange,reference,ceiling,floor';

async function importRows(...rows: string[]) {
  const connection = await connectImportDatabase();
  await importReferencePrices(connection, await writeCsvFile(HEADER, ...rows));
  return connection.database.selectFrom('referencePrices').selectAll().execute();
}

describe('importReferencePrices', () => {
  it.each(['12000,13800,10200', '12,13.8,10.2'])('stores %s in đồng', async (prices) => {
    expect(await importRows(`2026-03-24,FPT,UPCOM,${prices}`)).toEqual([
      { symbol: 'FPT', date: '2026-03-24', referencePrice: 12_000, ceilingPrice: 13_800, floorPrice: 10_200 },
    ]);
  });

  it('stores an empty or zero limit as null', async () => {
    expect(await importRows('2026-03-24,FPT,UPCOM,12000,,0')).toMatchObject([{ ceilingPrice: null, floorPrice: null }]);
  });

  it('skips a reference price of 0', async () => {
    expect(await importRows('2026-03-24,FPT,UPCOM,0,0,0')).toEqual([]);
  });

  it('refuses swapped limits', async () => {
    await expect(importRows('2026-03-24,FPT,UPCOM,12000,10200,13800')).rejects.toThrow(
      'Line 2, column "ceiling": "10200" is below the reference price of 12000.',
    );
  });
});
