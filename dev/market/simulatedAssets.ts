import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { z } from 'zod';

import { ASSET_KINDS, EXCHANGES, getPriceDecimalCount, getTickSize } from '@phin/core';

/** The listing in the import format, with two more columns that set each asset's scale. Its figures are invented. */
export const ASSETS_FILE_PATH = fileURLToPath(new URL('assets.csv', import.meta.url));

const rowSchema = z
  .object({
    symbol: z.string(),
    kind: z.enum(ASSET_KINDS),
    exchange: z.enum(EXCHANGES).nullable(),
    sector: z.string().nullable(),
    anchor_price: z.number(),
    average_volume: z.number(),
  })
  .transform(({ anchor_price, average_volume, ...asset }) => ({
    ...asset,
    anchorPrice: anchor_price,
    averageVolume: average_volume,
  }));

export type SimulatedAsset = z.infer<typeof rowSchema>;

export const SIMULATED_ASSETS: readonly SimulatedAsset[] = z
  .array(rowSchema)
  .parse(
    Papa.parse(readFileSync(ASSETS_FILE_PATH, 'utf8'), { header: true, dynamicTyping: true, skipEmptyLines: true })
      .data,
  );

export function roundToTick({ exchange, kind }: SimulatedAsset, price: number): number {
  if (exchange === null) {
    const scale = 10 ** getPriceDecimalCount(price, { kind, currency: 'USD' });
    return Math.round(price * scale) / scale;
  }
  const tickSize = getTickSize(exchange, price);
  return Math.round(price / tickSize) * tickSize;
}

export function roundToLot({ kind }: SimulatedAsset, volume: number): number {
  const lotSize = kind === 'stock' ? 100 : 1;
  return Math.round(volume / lotSize) * lotSize;
}
