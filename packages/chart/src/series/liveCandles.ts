import type { Candle } from '@phin/core';

import type { CandleSeries } from '../chartProps';
import { findTimeIndex } from '../viewport/timeline';
import { getSeriesKey } from './chartData';

/** The candles received from the stream since a series was fetched. */
export interface LiveCandles {
  /** The `getSeriesVersion` of that series. */
  seriesVersion: string;
  candles: readonly Candle[];
}

export const NO_LIVE_CANDLES: LiveCandles = { seriesVersion: '', candles: [] };

/** Changes with the symbol, the timeframe and the last candle, but not when older candles are prepended. */
function getSeriesVersion(series: CandleSeries): string {
  const { t, o, h, l, c, v } = series.candles;
  return [getSeriesKey(series), ...[t, o, h, l, c, v].map((column) => column[t.length - 1])].join(' ');
}

/** Returns the candles of `live` unless `series` has since been refetched or replaced. */
export function selectLiveCandles(live: LiveCandles, series: CandleSeries): readonly Candle[] {
  return live.seriesVersion === getSeriesVersion(series) ? live.candles : [];
}

/** Replaces the last live candle or appends `candle`. Returns `live` itself when `candle` is out of date. */
export function addLiveCandle(live: LiveCandles, series: CandleSeries, candle: Candle): LiveCandles {
  const { t } = series.candles;
  const candles = selectLiveCandles(live, series);
  const lastTime = candles.at(-1)?.t ?? t[t.length - 1] ?? -Infinity;
  if (candle.t < lastTime) return live;
  return {
    seriesVersion: getSeriesVersion(series),
    candles: [...candles.filter((earlier) => earlier.t < candle.t), candle],
  };
}

export function mergeLiveCandles(series: CandleSeries, live: LiveCandles): CandleSeries {
  const liveCandles = selectLiveCandles(live, series);
  if (!liveCandles[0]) return series;
  const firstLiveIndex = findTimeIndex(series.candles.t, liveCandles[0].t);

  const mergeColumn = (name: keyof Candle): Float64Array => {
    const column = new Float64Array(firstLiveIndex + liveCandles.length);
    column.set(series.candles[name]);
    liveCandles.forEach((candle, offset) => (column[firstLiveIndex + offset] = candle[name]));
    return column;
  };
  const candles = {
    t: mergeColumn('t'),
    o: mergeColumn('o'),
    h: mergeColumn('h'),
    l: mergeColumn('l'),
    c: mergeColumn('c'),
    v: mergeColumn('v'),
  };
  return { ...series, candles };
}
