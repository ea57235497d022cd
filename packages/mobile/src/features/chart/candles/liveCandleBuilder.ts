import { applyQuoteToCandle, type AssetKind, type Candle, type Quote, type Timeframe } from '@phin/core';

const MAX_QUOTE_GAP_MS = 60_000;

/** The volume that traded during a gap belongs to several candles, so after one only the price counts as changed. */
function getBaselineQuote(lastQuote: Quote, quote: Quote): Quote {
  const gapMs = Date.parse(quote.asOf) - Date.parse(lastQuote.asOf);
  return gapMs > MAX_QUOTE_GAP_MS ? { ...quote, last: lastQuote.last } : lastQuote;
}

/** Returns the function that applies each successive quote, and returns the changed or new candle, or null. */
export function createLiveCandleBuilder(
  loadedCandle: Candle,
  timeframe: Timeframe,
  kind: AssetKind,
): (quote: Quote) => Candle | null {
  let lastCandle = loadedCandle;
  let lastQuote: Quote | undefined;

  return (quote) => {
    const previousQuote = lastQuote && getBaselineQuote(lastQuote, quote);
    const candle = applyQuoteToCandle({ lastCandle, quote, previousQuote, timeframe, kind });
    lastCandle = candle ?? lastCandle;
    lastQuote = quote;
    return candle;
  };
}
