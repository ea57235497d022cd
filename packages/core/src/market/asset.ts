import { z } from 'zod';

import { timestampSchema } from '../api';

export const ASSET_KINDS = ['stock', 'index', 'crypto', 'commodity'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export const EXCHANGES = ['HOSE', 'HNX', 'UPCOM'] as const;
export type Exchange = (typeof EXCHANGES)[number];

export const CURRENCIES = ['VND', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

/** Unique across kinds: `VCB`, `VNINDEX`, `BTC-USD`. */
export const symbolSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9._-]{0,23}$/, 'must be 1 to 24 letters, digits, dots, hyphens or underscores');

export const assetSchema = z.object({
  symbol: symbolSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  shortName: z.string().nullable(),
  kind: z.enum(ASSET_KINDS),
  exchange: z.enum(EXCHANGES).nullable(),
  sector: z.string().nullable(),
  sectorEn: z.string().nullable(),
  currency: z.enum(CURRENCIES),
  sharesOutstanding: z.number().nullable(),
  referencePrice: z.number().nullable().describe('Stocks only'),
  updatedAt: timestampSchema,
});
export type Asset = z.infer<typeof assetSchema>;

/** The fields of an asset that decide how its prices are written. */
export type PriceUnit = Pick<Asset, 'kind' | 'currency'>;

const MIN_PRICE = 1e-18;
const MAX_PRICE = 1e12;

/** Returns true for the kinds that trade in the Vietnamese exchanges' sessions. */
export function hasExchangeSessions(kind: AssetKind): boolean {
  'worklet';
  return kind === 'stock' || kind === 'index';
}

/** An index is in points, whatever its `currency`. */
export function isPricedInDong(unit: PriceUnit): boolean {
  'worklet';
  return unit.currency === 'VND' && unit.kind !== 'index';
}

/** Zero is never a traded price, and only a commodity can trade below it. */
export function isValidPrice(price: number, kind: AssetKind): boolean {
  const magnitude = kind === 'commodity' ? Math.abs(price) : price;
  return magnitude >= MIN_PRICE && magnitude <= MAX_PRICE;
}

/** Removes the currency suffix of a coin or commodity: `BTC-USD` is shown as `BTC`. */
export function getDisplaySymbol(symbol: string): string {
  return symbol.replace(/-(USD|VND)$/, '');
}
