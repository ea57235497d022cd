import { describe, expect, it } from 'vitest';

import { CANDLE_HEADER, writeTestDirectory } from '../../testing/importFixtures';
import { connectTestDatabase } from '../../testing/testDatabase';
import { importDirectory } from './importDirectory';

const ASSETS = 'symbol,exchange,name\nFPT,HOSE,FPT\n';

describe('importDirectory', () => {
  it('imports the assets first and ignores files with other names', async () => {
    const directory = await writeTestDirectory({
      'candles-daily.csv': `${CANDLE_HEADER}\nFPT,2026-03-24,9,9,9,9,5\n`,
      'assets.csv': ASSETS,
      'assets-old.csv': ASSETS,
    });
    const insertedCounts: [string, number][] = [];

    await importDirectory(await connectTestDatabase(), directory, {
      onFileImported: (fileName, summary) => insertedCounts.push([fileName, summary.insertedCount]),
    });

    expect(insertedCounts).toEqual([
      ['assets.csv', 1],
      ['candles-daily.csv', 1],
    ]);
  });

  it('names the file in an error', async () => {
    const directory = await writeTestDirectory({ 'assets.csv': ASSETS, 'fundamentals.csv': '' });

    await expect(importDirectory(await connectTestDatabase(), directory)).rejects.toThrow(
      'fundamentals.csv: The file is empty.',
    );
  });

  it('refuses a directory without assets.csv', async () => {
    await expect(importDirectory(await connectTestDatabase(), await writeTestDirectory({}))).rejects.toThrow(
      'is not a directory that contains assets.csv.',
    );
  });
});
