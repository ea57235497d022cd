import { createEmptyColumn, getDisplaySymbol, type Candle, type Holidays, type PriceUnit } from '@phin/core';

import type { CandleSeries } from '../chartProps';
import { getWarmUpCount, type Indicator, type PriceColumns } from '../indicators/indicator';
import { createTimeline, type Timeline } from '../viewport/timeline';
import { EMPTY_RANGE, extendRange, type ValueRange } from '../viewport/valueScale';

export interface CalculatedIndicator {
  indicator: Indicator;
  columns: Record<string, Float64Array>;
}

/** The main series and its indicators. It is built on the JavaScript thread and copied to the UI thread once. */
export interface ChartData extends Timeline {
  /** Identifies the symbol and timeframe. */
  seriesKey: string;
  displaySymbol: string;
  asset: PriceUnit;
  prices: PriceColumns;
  /** The lowest low and highest high, whose labels set the width of the price axis. */
  priceRange: ValueRange;
  indicators: CalculatedIndicator[];
  warmUpCount: number;
}

export function getSeriesKey({ asset, timeframe }: CandleSeries): string {
  return `${asset.symbol} ${timeframe}`;
}

function calculateIndicator(indicator: Indicator, prices: PriceColumns): CalculatedIndicator {
  const columns = Object.fromEntries(indicator.columnNames.map((name) => [name, createEmptyColumn(prices.c.length)]));
  indicator.updateColumns(columns, prices, 0);
  return { indicator, columns };
}

export function createChartData(series: CandleSeries, indicators: readonly Indicator[], holidays: Holidays): ChartData {
  const { symbol, kind, currency } = series.asset;
  const { t, o, h, l, c, v } = series.candles;
  const prices = {
    o: new Float64Array(o),
    h: new Float64Array(h),
    l: new Float64Array(l),
    c: new Float64Array(c),
    v: new Float64Array(v),
  };
  return {
    ...createTimeline(t, { timeframe: series.timeframe, kind, holidays }),
    seriesKey: getSeriesKey(series),
    displaySymbol: getDisplaySymbol(symbol),
    asset: { kind, currency },
    prices,
    priceRange: extendRange(extendRange(EMPTY_RANGE, prices.l), prices.h),
    indicators: indicators.map((indicator) => calculateIndicator(indicator, prices)),
    warmUpCount: getWarmUpCount(indicators),
  };
}

/**
 * Overwrites the last value of each column in place, on the UI thread's own copy of the columns. Returns `data`
 * itself when `candle` is not its last candle.
 */
export function writeLastCandle(data: ChartData, candle: Candle): ChartData {
  'worklet';
  const { prices, priceRange } = data;
  const lastIndex = data.candleCount - 1;
  if (candle.t !== data.times[lastIndex]) return data;

  prices.o[lastIndex] = candle.o;
  prices.h[lastIndex] = candle.h;
  prices.l[lastIndex] = candle.l;
  prices.c[lastIndex] = candle.c;
  prices.v[lastIndex] = candle.v;
  for (const { indicator, columns } of data.indicators) indicator.updateColumns(columns, prices, lastIndex);
  return { ...data, priceRange: extendRange(priceRange, [candle.l, candle.h]) };
}
