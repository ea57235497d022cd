import { calculateMedian, type AssetKind, type Candle } from '@phin/core';

const PRICE_FIELDS = ['o', 'h', 'l', 'c'] as const;

/** Adjusted prices are rounded: in proportion, and for a stock also to as much as 10 đồng. */
export const RATIO_TOLERANCE = 0.005;
const STOCK_ROUNDING = 10;

/** Fewer changed candles than this are a correction, not an adjustment, unless they are the whole overlap. */
export const MIN_ADJUSTED_CANDLE_COUNT = 3;

/** Tolerates a few candles that were also corrected. */
const MIN_AGREEING_SHARE = 0.95;

/** No split comes near this factor, whereas confusing đồng with thousands of đồng exceeds it. */
const MAX_STOCK_ADJUSTMENT = 200;

interface CandlePair {
  stored: Candle;
  incoming: Candle;
}

/** After a dividend or split, every price before `endTime` is multiplied by `ratio`. */
export interface PriceAdjustment {
  ratio: number;
  /** The `t` of the first stored candle that kept its prices; undefined when even the newest one changed. */
  endTime: number | undefined;
}

function pairCandles(storedCandles: readonly Candle[], incomingCandles: readonly Candle[]): CandlePair[] {
  const incomingByTime = new Map(incomingCandles.map((candle) => [candle.t, candle]));
  return storedCandles.flatMap((stored) => {
    const incoming = incomingByTime.get(stored.t);
    return incoming ? { stored, incoming } : [];
  });
}

function hasPriceChanged({ stored, incoming }: CandlePair): boolean {
  return PRICE_FIELDS.some((field) => stored[field] !== incoming[field]);
}

/** Volume is not compared: feeds routinely revise the latest volumes, and a refresh overwrites those anyway. */
export function isHistoryRewritten(storedCandles: readonly Candle[], incomingCandles: readonly Candle[]): boolean {
  return pairCandles(storedCandles, incomingCandles).some(hasPriceChanged);
}

/** Returns the common ratio by which the overlap moved, from its start to its last changed candle, if there is one. */
export function findPriceAdjustment(
  storedCandles: readonly Candle[],
  incomingCandles: readonly Candle[],
  kind: AssetKind,
): PriceAdjustment | null {
  const overlap = pairCandles(storedCandles, incomingCandles);
  const pairs = overlap.slice(0, overlap.map(hasPriceChanged).lastIndexOf(true) + 1);
  if (pairs.length < Math.min(MIN_ADJUSTED_CANDLE_COUNT, overlap.length)) return null;

  const ratio = calculateMedian(pairs.map(({ stored, incoming }) => incoming.c / stored.c));
  if (!(ratio > 0) || ratio === 1) return null;

  const rounding = kind === 'stock' ? STOCK_ROUNDING : 0;
  const agreeingPairs = pairs.filter(({ stored, incoming }) =>
    PRICE_FIELDS.every(
      (field) =>
        Math.abs(incoming[field] - stored[field] * ratio) <= Math.abs(incoming[field]) * RATIO_TOLERANCE + rounding,
    ),
  );
  if (agreeingPairs.length < pairs.length * MIN_AGREEING_SHARE) return null;
  return { ratio, endTime: overlap[pairs.length]?.stored.t };
}

/** Returns true when `ratio` means that one side is in the wrong price unit, so nothing may be rescaled by it. */
export function isUnitMismatch({ ratio }: PriceAdjustment, kind: AssetKind): boolean {
  return kind === 'stock' && Math.max(ratio, 1 / ratio) > MAX_STOCK_ADJUSTMENT;
}
