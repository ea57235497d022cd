import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';

import { getBucketStart, getVietnamDate } from '@phin/core';

import { buildForeignFlowRows, buildFundamentalsRow, buildFundHoldingRows, type CsvRow } from './researchRows';
import { ASSETS_FILE_PATH } from './simulatedAssets';
import type { SimulatedMarket } from './simulatedMarket';

/** Writes the market's past, up to the day before `time`, as the CSV files that an operator would import. */
export async function writeMarketFiles(market: SimulatedMarket, time: number, outputDirectory: string): Promise<void> {
  const histories = [...market.values()].map((series) => ({
    asset: series.asset,
    days: series.getDailyCandles(time).filter((day) => day.t < getBucketStart(time, '1D', series.asset.kind)),
  }));
  const stockHistories = histories.filter(({ asset }) => asset.kind === 'stock');

  const rowsByFileName: Record<string, CsvRow[]> = {
    'candles-daily.csv': histories.flatMap(({ asset: { symbol }, days }) =>
      days.map(({ t, o, h, l, c, v }) => ({
        symbol,
        date: getVietnamDate(t),
        open: o,
        high: h,
        low: l,
        close: c,
        volume: v,
      })),
    ),
    'foreign-flow.csv': stockHistories.flatMap(({ asset, days }) => buildForeignFlowRows(asset, days)),
    'fund-holdings.csv': stockHistories.flatMap(({ asset }) => buildFundHoldingRows(asset, time)),
    'fundamentals.csv': stockHistories.map(({ asset }) => buildFundamentalsRow(asset, time)),
  };

  await copyFile(ASSETS_FILE_PATH, path.join(outputDirectory, 'assets.csv'));
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    await writeFile(path.join(outputDirectory, fileName), Papa.unparse(rows));
  }
}
