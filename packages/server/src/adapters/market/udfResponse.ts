import { z } from 'zod';

import {
  getBucketStart,
  isValidPrice,
  normalizeCandles,
  type AssetKind,
  type Candle,
  type StoredTimeframe,
} from '@phin/core';

import { FeedRefusalError, type FeedAsset, type FeedQuote } from './marketFeed';
import type { MarketFeedConfig } from './marketFeedConfig';

export type UdfDialect = Pick<MarketFeedConfig, 'responseDataKey' | 'priceMultiplier'>;

const MAX_ERROR_MESSAGE_LENGTH = 200;

const objectSchema = z.record(z.string(), z.unknown());
const columnSchema = z.array(z.unknown());

const historySchema = z
  .object({
    t: columnSchema,
    c: columnSchema,
    o: columnSchema.nullish(),
    h: columnSchema.nullish(),
    l: columnSchema.nullish(),
    v: columnSchema.nullish(),
  })
  .refine(
    ({ t, c, o, h, l, v }) =>
      c.length === t.length && [o, h, l, v].every((column) => !column?.length || column.length === t.length),
    'history columns must have the same length',
  );

const quotesSchema = z.object({ d: z.array(z.unknown()) });
const quoteEntrySchema = z.object({ s: z.literal('ok').optional(), n: z.string(), v: objectSchema });

/** Returns the UDF object in `text`, or null when it means "no data". */
function parsePayload(text: string, { responseDataKey }: UdfDialect): Record<string, unknown> | null {
  if (text.trim() === '') return null;
  const body = objectSchema.parse(JSON.parse(text));
  const payload = responseDataKey === undefined ? body : objectSchema.parse(body[responseDataKey] ?? body);
  if (payload.s === 'error') {
    const reason = JSON.stringify(payload.errmsg ?? '').slice(0, MAX_ERROR_MESSAGE_LENGTH);
    throw new FeedRefusalError(`The feed refused the request with errmsg ${reason}`);
  }
  return payload.s === 'no_data' ? null : payload;
}

function parseNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

function parseVolume(value: unknown): number {
  const volume = parseNumber(value);
  return Number.isFinite(volume) && volume > 0 ? volume : 0;
}

/** Returns null for a missing or impossible price. A stock's price is scaled to whole đồng. */
function parsePrice(value: unknown, kind: AssetKind, { priceMultiplier }: UdfDialect): number | null {
  const price = kind === 'stock' ? Math.round(parseNumber(value) * priceMultiplier) : parseNumber(value);
  return isValidPrice(price, kind) ? price : null;
}

/** Parses a `/history` response. A bar without a valid time or close is dropped; any other defect throws. */
export function parseUdfHistory(
  text: string,
  timeframe: StoredTimeframe,
  kind: AssetKind,
  dialect: UdfDialect,
): Candle[] {
  const payload = parsePayload(text, dialect);
  if (payload === null || payload.t === null) return [];
  const columns = historySchema.parse(payload);

  const candles = columns.t.flatMap((seconds, index) => {
    const t = getBucketStart(parseNumber(seconds) * 1000, timeframe, kind);
    const c = parsePrice(columns.c[index], kind, dialect);
    if (!Number.isSafeInteger(t) || c === null) return [];
    const o = parsePrice(columns.o?.[index], kind, dialect) ?? c;
    const h = parsePrice(columns.h?.[index], kind, dialect) ?? c;
    const l = parsePrice(columns.l?.[index], kind, dialect) ?? c;
    return { t, o, h, l, c, v: parseVolume(columns.v?.[index]) };
  });
  return normalizeCandles(candles);
}

function parseQuote(values: Record<string, unknown>, asset: FeedAsset, dialect: UdfDialect): FeedQuote | null {
  const readPrice = (value: unknown): number | null => parsePrice(value, asset.kind, dialect);
  const last = parseNumber(values.lp) === 0 ? 0 : readPrice(values.lp);
  if (last === null) return null;
  // toPrecision removes the binary noise of the subtraction: 1250.45 - 3.2 is 1247.25, not 1247.2500000000002.
  const impliedReference = readPrice((parseNumber(values.lp) - parseNumber(values.ch)).toPrecision(12));
  return {
    symbol: asset.symbol,
    last,
    open: readPrice(values.open_price),
    high: readPrice(values.high_price),
    low: readPrice(values.low_price),
    volume: parseVolume(values.volume),
    previousClose: readPrice(values.prev_close_price),
    referencePrice: readPrice(values.reference_price) ?? (last === 0 ? null : impliedReference),
    ceilingPrice: readPrice(values.ceiling_price),
    floorPrice: readPrice(values.floor_price),
  };
}

/** Parses a `/quotes` response. An entry that is invalid, failed or not in `assetsByFeedSymbol` is dropped. */
export function parseUdfQuotes(
  text: string,
  assetsByFeedSymbol: ReadonlyMap<string, FeedAsset>,
  dialect: UdfDialect,
): FeedQuote[] {
  const payload = parsePayload(text, dialect);
  if (payload === null) return [];
  return quotesSchema.parse(payload).d.flatMap((item) => {
    const entry = quoteEntrySchema.safeParse(item).data;
    const asset = entry && assetsByFeedSymbol.get(entry.n);
    return (asset && parseQuote(entry.v, asset, dialect)) ?? [];
  });
}
