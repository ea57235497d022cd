import type { AssetKind } from './asset';
import { getBucketStart, getTradeBucketStart } from './bucket';
import { isIntradayTimeframe, type Candle, type Timeframe } from './candle';
import { hasTraded, type Quote } from './quote';

export interface LiveCandleInput {
  lastCandle: Candle;
  quote: Quote;
  /** The quote received before `quote`, if any. The difference in volume is what traded in between. */
  previousQuote: Quote | undefined;
  timeframe: Timeframe;
  kind: AssetKind;
}

function calculateAddedVolume({ quote, previousQuote, kind }: LiveCandleInput): number {
  if (previousQuote === undefined) return 0;
  const day = getBucketStart(Date.parse(quote.asOf), '1D', kind);
  const previousDay = getBucketStart(Date.parse(previousQuote.asOf), '1D', kind);
  return day === previousDay ? Math.max(0, quote.volume - previousQuote.volume) : quote.volume;
}

/** The day's range says nothing about one minute, so only a change since `previousQuote` counts as a trade. */
function applyToIntradayCandle(input: LiveCandleInput, t: number): Candle | null {
  const { lastCandle, quote, previousQuote } = input;
  const c = quote.last;
  const v = calculateAddedVolume(input);
  if (previousQuote === undefined || (v === 0 && c === previousQuote.last)) return null;
  if (t > lastCandle.t) return { t, o: c, h: c, l: c, c, v };
  return { ...lastCandle, h: Math.max(lastCandle.h, c), l: Math.min(lastCandle.l, c), c, v: lastCandle.v + v };
}

function applyToDailyCandle(input: LiveCandleInput, t: number): Candle | null {
  const { lastCandle, quote, timeframe } = input;
  const c = quote.last;
  const o = quote.open ?? c;
  const h = Math.max(quote.high ?? c, o, c);
  const l = Math.min(quote.low ?? c, o, c);
  if (t > lastCandle.t) return quote.volume === 0 && quote.change === 0 ? null : { t, o, h, l, c, v: quote.volume };
  const v = timeframe === '1D' ? Math.max(lastCandle.v, quote.volume) : lastCandle.v + calculateAddedVolume(input);
  return { ...lastCandle, h: Math.max(lastCandle.h, h), l: Math.min(lastCandle.l, l), c, v };
}

/**
 * Returns `lastCandle` updated by `quote`, or a new candle when its `t` is later. Returns null when the quote is
 * older than `lastCandle` or reports no trade, so no filler candle appears.
 */
export function applyQuoteToCandle(input: LiveCandleInput): Candle | null {
  const { lastCandle, quote, timeframe, kind } = input;
  const t = getTradeBucketStart(Date.parse(quote.asOf), timeframe, kind);
  if (!hasTraded(quote) || t < lastCandle.t) return null;
  return isIntradayTimeframe(timeframe) ? applyToIntradayCandle(input, t) : applyToDailyCandle(input, t);
}
