import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Asset, Candle } from '@phin/core';

import type { Database } from '../../database/connection';
import type { ImportedPrices } from './buildQuote';

/** A listed asset, with the stored rows from which its quote is built. */
export interface Listing {
  asset: Asset;
  exchangeChangedAt: Date | null;
  /** The last two daily candles, newest first. */
  recentCandles: Candle[];
  /** The imported prices from the date of the newest candle on. */
  importedPrices: (ImportedPrices & { date: string })[];
}

/** Reads through the primary keys, a few rows per asset, so the cost does not depend on the length of history. */
export async function readListings(database: Database): Promise<Listing[]> {
  const newestCandleDate = sql<string>`(
    SELECT (to_timestamp(coalesce(max(t), 0) / 1000) AT TIME ZONE 'UTC')::date
    FROM candles WHERE candles.symbol = assets.symbol AND timeframe = '1D'
  )`;
  const rows = await database
    .selectFrom('assets')
    .select(['symbol', 'name', 'nameEn', 'shortName', 'kind', 'exchange', 'sector', 'sectorEn', 'currency'])
    .select(['sharesOutstanding', 'exchangeChangedAt', 'updatedAt'])
    .select((builder) => [
      jsonArrayFrom(
        builder
          .selectFrom('candles')
          .select(['t', 'o', 'h', 'l', 'c', 'v'])
          .whereRef('candles.symbol', '=', 'assets.symbol')
          .where('timeframe', '=', '1D')
          .orderBy('t', 'desc')
          .limit(2),
      ).as('recentCandles'),
      jsonArrayFrom(
        builder
          .selectFrom('referencePrices')
          .select(['date', 'referencePrice as reference', 'ceilingPrice as ceiling', 'floorPrice as floor'])
          .whereRef('referencePrices.symbol', '=', 'assets.symbol')
          .where('date', '>=', newestCandleDate),
      ).as('importedPrices'),
    ])
    .where('delistedAt', 'is', null)
    .orderBy('symbol')
    .execute();

  return rows.map(({ exchangeChangedAt, recentCandles, importedPrices, updatedAt, ...fields }) => ({
    asset: { ...fields, referencePrice: null, updatedAt: updatedAt.toISOString() },
    exchangeChangedAt,
    recentCandles,
    importedPrices: importedPrices.map(({ date, reference, ceiling, floor }) => ({
      date,
      referencePrice: reference,
      ceilingPrice: ceiling,
      floorPrice: floor,
    })),
  }));
}
