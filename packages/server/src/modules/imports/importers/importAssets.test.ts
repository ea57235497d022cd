import { describe, expect, it } from 'vitest';

import { writeCsvFile } from '../../../testing/importFixtures';
import { addTestAssets, createDailyCandles, insertTestAssets } from '../../../testing/marketFixtures';
import { connectTestDatabase } from '../../../testing/testDatabase';
import { createTestServer } from '../../../testing/testServer';
import type { ImportConnection } from '../runImport';
import { importAssets } from './importAssets';

const HEADER = 'symbol,kind,exchange,name';

function readAssets({ database }: ImportConnection) {
  return database.selectFrom('assets').selectAll().orderBy('symbol').execute();
}

describe('importAssets', () => {
  it('stores every column', async () => {
    const connection = await connectTestDatabase();
    const filePath = await writeCsvFile(
      'symbol,kind,exchange,currency,name,name_en,short_name,sector,sector_en,shares_outstanding',
      'sen,Stock,UPCoM,vnd,Công ty Hồ Sen,Lotus Lake JSC,Hồ Sen,Du lịch,Travel,"8,300,000,000"',
    );

    await importAssets(connection, filePath);

    expect(await readAssets(connection)).toMatchObject([
      {
        symbol: 'SEN',
        kind: 'stock',
        exchange: 'UPCOM',
        currency: 'VND',
        name: 'Công ty Hồ Sen',
        nameEn: 'Lotus Lake JSC',
        shortName: 'Hồ Sen',
        sector: 'Du lịch',
        sectorEn: 'Travel',
        sharesOutstanding: 8_300_000_000,
      },
    ]);
  });

  it.each([
    ['Hồ Sen'.normalize('NFD'), 'Hồ Sen'],
    ['"Hồ\n\tSen\0"', 'Hồ Sen'],
    ["O'Sen \\N'); DROP TABLE assets; --", "O'Sen \\N'); DROP TABLE assets; --"],
  ])('stores the name %j as %j', async (text, name) => {
    const connection = await connectTestDatabase();

    await importAssets(connection, await writeCsvFile(HEADER, `SEN,stock,HOSE,${text}`));

    expect(await readAssets(connection)).toMatchObject([{ name }]);
  });

  it('moves a stock to another exchange and keeps the columns that the file lacks', async () => {
    const connection = await connectTestDatabase();
    await insertTestAssets(connection.database, [{ symbol: 'SEN', exchange: 'HNX', sector: 'Du lịch' }]);

    await importAssets(connection, await writeCsvFile(HEADER, 'SEN,stock,HSX,Hồ Sen'));

    expect(await readAssets(connection)).toMatchObject([{ exchange: 'HOSE', sector: 'Du lịch' }]);
  });

  it.each([
    ['HNX', null],
    ['HOSE', 10_700],
  ] as const)(
    'listing a stock of %s on HOSE gives its earlier close the ceiling %s',
    async (exchange, ceilingPrice) => {
      const server = await createTestServer();
      await addTestAssets(server, [{ symbol: 'SEN', exchange, dailyCandles: createDailyCandles([10_000, 10_700]) }]);

      await importAssets(server.context, await writeCsvFile(HEADER, 'SEN,stock,HOSE,Hồ Sen'));
      await server.context.market.reload();

      expect(server.context.market.findQuote('SEN')).toMatchObject({ last: 10_700, ceilingPrice });
    },
  );

  it.each([
    [false, null],
    [true, expect.any(Date)],
  ])('handles a missing asset with delistMissing %s', async (delistMissing, delistedAt) => {
    const connection = await connectTestDatabase();
    await insertTestAssets(connection.database, [{ symbol: 'OLD' }]);

    await importAssets(connection, await writeCsvFile(HEADER, 'SEN,stock,HOSE,Hồ Sen'), { delistMissing });

    expect(await readAssets(connection)).toMatchObject([
      { symbol: 'OLD', delistedAt },
      { symbol: 'SEN', delistedAt: null },
    ]);
  });

  it('lists a delisted asset again', async () => {
    const connection = await connectTestDatabase();
    await insertTestAssets(connection.database, [{ symbol: 'SEN', name: 'Hồ Sen', delistedAt: new Date(0) }]);

    await importAssets(connection, await writeCsvFile(HEADER, 'SEN,stock,HOSE,Hồ Sen'));

    expect(await readAssets(connection)).toMatchObject([{ delistedAt: null }]);
  });

  it.each([
    ['', 'The file has a header but no data rows.'],
    ['SEN,bond,HOSE,Hồ Sen', 'Line 2, column "kind": "bond" is not one of stock, index, crypto, commodity.'],
    ['SEN,stock,,Hồ Sen', 'Line 2, column "exchange": the empty value is not one of HOSE, HNX, UPCOM.'],
    ['HỒ SEN,stock,HOSE,Hồ Sen', 'Line 2, column "symbol": "HỒ SEN" must be 1 to 24 letters'],
    ['UNI,crypto,,Uniswap', 'Line 2, column "symbol": "UNI" must end with -USD, because its kind is crypto.'],
  ])('refuses the row "%s"', async (row, expectedMessage) => {
    const connection = await connectTestDatabase();

    await expect(importAssets(connection, await writeCsvFile(HEADER, row))).rejects.toThrow(expectedMessage);
  });
});
