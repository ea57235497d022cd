import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { ASSET_KINDS, isValidPrice, normalizeCandles, quoteSchema, type AssetKind, type Candle } from '@phin/core';

import { buildQuote } from '../../modules/market/buildQuote';
import { FeedRefusalError } from './marketFeed';
import { parseUdfHistory, parseUdfQuotes } from './udfResponse';

const DIALECT = { priceMultiplier: 1000 };
const QUOTE_KEYS = ['lp', 'ch', 'open_price', 'low_price', 'prev_close_price', 'reference_price', 'volume'];

const kinds = fc.constantFrom(...ASSET_KINDS);
const cells = fc.oneof(
  fc.integer(),
  fc.double(),
  fc.double().map(String),
  fc.constantFrom(0, '', ' ', '1e999', '1,5', null, true, [], {}),
);

/** Well-formed responses with arbitrary values, the same truncated, and arbitrary JSON. */
function createResponseTexts(responses: fc.Arbitrary<object>) {
  const texts = responses.map((response) => JSON.stringify(response));
  const truncatedTexts = fc.tuple(texts, fc.nat(200)).map(([text, length]) => text.slice(0, length));
  return fc.oneof({ arbitrary: texts, weight: 6 }, truncatedTexts, fc.json());
}

/** Returns no items when `parseText` throws one of the reader's intended errors. */
function ignoreRejection<Item>(parseText: () => Item[]): Item[] {
  try {
    return parseText();
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError || error instanceof FeedRefusalError) return [];
    throw error;
  }
}

function isStorable({ t, o, h, l, c, v }: Candle, kind: AssetKind) {
  return Number.isSafeInteger(t) && [o, h, l, c].every((price) => isValidPrice(price, kind)) && v >= 0 && v < Infinity;
}

describe('UDF reader fuzzing', () => {
  it('rejects a history response or returns normalized, storable candles', () => {
    const column = fc.array(cells, { minLength: 4, maxLength: 4 });
    const columns = { t: column, o: column, h: column, l: column, c: column, v: column };
    const texts = createResponseTexts(fc.record(columns, { requiredKeys: ['t', 'c'] }));

    const property = fc.property(texts, kinds, fc.constantFrom('1m', '1D'), (text, kind, timeframe) => {
      const candles = ignoreRejection(() => parseUdfHistory(text, timeframe, kind, DIALECT));
      expect(normalizeCandles(candles).filter((candle) => isStorable(candle, kind))).toEqual(candles);
    });
    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });

  it('rejects a quotes response or returns figures that make a valid quote', () => {
    const values = fc.dictionary(fc.constantFrom(...QUOTE_KEYS), cells, { minKeys: 3 });
    const texts = createResponseTexts(values.map((v) => ({ s: 'ok', d: [{ s: 'ok', n: 'FPT', v }] })));

    const property = fc.property(texts, kinds, (text, kind) => {
      const assets = new Map([['FPT', { symbol: 'FPT', kind }]]);
      const quotes = ignoreRejection(() => parseUdfQuotes(text, assets, DIALECT)).map((quote) =>
        buildQuote({ kind, exchange: 'HOSE' }, { ...quote, asOf: 0, delayMin: 0 }),
      );
      expect(z.array(quoteSchema).safeParse(quotes).error).toBeUndefined();
    });
    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});
