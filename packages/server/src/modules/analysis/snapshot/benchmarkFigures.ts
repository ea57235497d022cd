import { getVietnamDate, type Asset, type AssetKind, type Figure, type FigureId } from '@phin/core';

import type { Database } from '../../../database/connection';
import { readCandleRows } from '../../market/storedCandles';
import { calculateChange } from './priceFigures';
import { createFigures } from './snapshot';

const SESSION_COUNT = 20;

/** The markets that the Macro role reads, and the kinds of asset that each one bears on. */
const BENCHMARKS: { symbol: string; figureId: FigureId; kinds: AssetKind[] }[] = [
  { symbol: 'VNINDEX', figureId: 'vnindexChange20d', kinds: ['stock', 'index'] },
  { symbol: 'GOLD-USD', figureId: 'goldChange20d', kinds: ['stock', 'index', 'crypto', 'commodity'] },
  { symbol: 'BRENT-USD', figureId: 'oilChange20d', kinds: ['stock', 'index', 'commodity'] },
  { symbol: 'BTC-USD', figureId: 'bitcoinChange20d', kinds: ['crypto'] },
];

export async function readBenchmarkFigures(database: Database, asset: Asset): Promise<Figure[]> {
  const benchmarks = BENCHMARKS.filter(({ symbol, kinds }) => symbol !== asset.symbol && kinds.includes(asset.kind));
  const figureLists = await Promise.all(
    benchmarks.map(async ({ symbol, figureId }) => {
      const candles = await readCandleRows(database, { symbol, timeframe: '1D', limit: SESSION_COUNT + 1 });
      const lastCandle = candles.at(-1);
      if (lastCandle === undefined) return [];
      return createFigures(getVietnamDate(lastCandle.t), { [figureId]: calculateChange(candles, SESSION_COUNT) });
    }),
  );
  return figureLists.flat();
}
