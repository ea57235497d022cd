import type { PriceColumns } from '../indicators/indicator';
import { calculateSlotWidth, convertIndexToX, type IndexRange, type PlotSpan } from '../viewport/viewport';
import type { CandleBar, Direction } from './frame';

const MIN_BAR_SPACING = 1;

export function getSignDirection(change: number): Direction {
  'worklet';
  return change < 0 ? 'down' : 'up';
}

/** A candle that closes at its open, as on a day locked at the ceiling, is compared with the previous close. */
export function getCandleDirection({ o, c }: PriceColumns, firstIndex: number, lastIndex: number): Direction {
  'worklet';
  const open = o[firstIndex] ?? NaN;
  const close = c[lastIndex] ?? NaN;
  return getSignDirection(close === open ? close - (c[firstIndex - 1] ?? close) : close - open);
}

/**
 * Returns the number of slots in a group at least `minWidth` wide. It is a power of two, and groups start at its
 * multiples, so their boundaries hold still during a pan and rarely change during a zoom.
 */
export function calculateGroupSize(slotWidth: number, minWidth: number): number {
  'worklet';
  return 2 ** Math.max(0, Math.ceil(Math.log2(minWidth / slotWidth)));
}

export function buildBars(
  prices: PriceColumns,
  viewport: IndexRange,
  plot: PlotSpan,
): { bars: CandleBar[]; barSpacing: number } {
  'worklet';
  const { o, h, l, c } = prices;
  const slotWidth = calculateSlotWidth(viewport, plot);
  const bucketSize = calculateGroupSize(slotWidth, MIN_BAR_SPACING);
  const startIndex = Math.max(0, (Math.floor(viewport.start / bucketSize) - 1) * bucketSize);
  const endIndex = Math.min(c.length, (Math.ceil(viewport.end / bucketSize) + 1) * bucketSize);
  const originX = convertIndexToX(viewport, plot, (bucketSize - 1) / 2);

  const bars: CandleBar[] = [];
  for (let firstIndex = startIndex; firstIndex < endIndex; firstIndex += bucketSize) {
    const lastIndex = (firstIndex + bucketSize < endIndex ? firstIndex + bucketSize : endIndex) - 1;
    let high = h[firstIndex] ?? NaN;
    let low = l[firstIndex] ?? NaN;
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const candleHigh = h[index] ?? NaN;
      const candleLow = l[index] ?? NaN;
      if (candleHigh > high) high = candleHigh;
      if (candleLow < low) low = candleLow;
    }
    bars.push({
      x: originX + firstIndex * slotWidth,
      firstIndex,
      lastIndex,
      open: o[firstIndex] ?? NaN,
      high,
      low,
      close: c[lastIndex] ?? NaN,
      direction: getCandleDirection(prices, firstIndex, lastIndex),
    });
  }
  return { bars, barSpacing: slotWidth * bucketSize };
}

/** Returns the value of `column` at the close of each bar. */
export function sampleLastValues(column: Float64Array | undefined, bars: readonly CandleBar[]): number[] {
  'worklet';
  return bars.map((bar) => column?.[bar.lastIndex] ?? NaN);
}

/** Returns the value of largest magnitude in each bar, so that merging candles hides no spike. */
export function samplePeakValues(column: Float64Array | undefined, bars: readonly CandleBar[]): number[] {
  'worklet';
  return bars.map(({ firstIndex, lastIndex }) => {
    let peak = 0;
    for (let index = firstIndex; index <= lastIndex; index++) {
      const value = column?.[index] ?? 0;
      if (value * value > peak * peak) peak = value;
    }
    return peak;
  });
}
