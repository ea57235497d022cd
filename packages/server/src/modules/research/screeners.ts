import { calculateRsi, getBoardColor, type Screener } from '@phin/core';

import type { ScreenerBaselines } from './screenerBaselines';
import type { QuotedStock } from './sessionStocks';

const RSI_PERIOD = 14;
const RSI_OVERSOLD_LEVEL = 30;
const RSI_OVERBOUGHT_LEVEL = 70;
const VOLUME_SPIKE_RATIO = 2;
/** An illiquid stock doubles its average with a single lot, so a spike also needs this many shares. */
const MIN_SPIKE_VOLUME = 100_000;

/** Returns the symbols that match each screener. A stock without a baseline can only be at its ceiling or floor. */
export function screenStocks(stocks: readonly QuotedStock[], baselines: ScreenerBaselines): Record<Screener, string[]> {
  const symbols: Record<Screener, string[]> = {
    ceiling: [],
    floor: [],
    volumeSpike: [],
    yearHigh: [],
    rsiOversold: [],
    rsiOverbought: [],
  };
  for (const { quote } of stocks) {
    const { symbol, last, high, volume } = quote;
    const boardColor = getBoardColor(quote);
    if (boardColor === 'ceiling' || boardColor === 'floor') symbols[boardColor].push(symbol);

    const baseline = baselines.get(symbol);
    if (!baseline) continue;
    if (volume >= Math.max(MIN_SPIKE_VOLUME, VOLUME_SPIKE_RATIO * baseline.averageVolume)) {
      symbols.volumeSpike.push(symbol);
    }
    if ((high ?? last) > baseline.yearHigh) symbols.yearHigh.push(symbol);

    const rsi = calculateRsi([...baseline.closes, last], RSI_PERIOD).at(-1) ?? NaN;
    if (rsi < RSI_OVERSOLD_LEVEL) symbols.rsiOversold.push(symbol);
    if (rsi > RSI_OVERBOUGHT_LEVEL) symbols.rsiOverbought.push(symbol);
  }
  return symbols;
}
