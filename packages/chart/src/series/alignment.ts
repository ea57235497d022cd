import { createEmptyColumn, getBucketStart, type ForeignFlowColumns } from '@phin/core';

import type { ChartMarker, ComparisonSeries } from '../chartProps';
import { convertTimeToIndex, findTimeIndex, type Timeline } from '../viewport/timeline';

export interface AlignedComparison {
  label: string;
  /** One close per main candle. */
  closes: Float64Array;
}

export interface AlignedMarker {
  id: string;
  kind: ChartMarker['kind'];
  index: number;
}

/** Joins by time and carries a close forward, never backward: before the comparison's first candle it is NaN. */
export function alignComparison({ times, candleCount }: Timeline, comparison: ComparisonSeries): AlignedComparison {
  const { t, c } = comparison.candles;
  const closes = new Float64Array(candleCount);
  let close = NaN;
  let sourceIndex = 0;
  for (let index = 0; index < candleCount; index++) {
    const time = times[index] ?? NaN;
    for (; (t[sourceIndex] ?? Infinity) <= time; sourceIndex++) close = c[sourceIndex] ?? NaN;
    closes[index] = close;
  }
  return { label: comparison.label, closes };
}

/** Returns the net foreign volume of each candle, or NaN for a candle without data. */
export function alignForeignFlow(timeline: Timeline, flow: ForeignFlowColumns): Float64Array {
  const { times, candleCount, timeframe, kind } = timeline;
  const netVolumes = createEmptyColumn(candleCount);
  flow.t.forEach((time, dayIndex) => {
    const bucketStart = getBucketStart(time, timeframe, kind);
    const index = findTimeIndex(times, bucketStart);
    if (index >= candleCount || times[index] !== bucketStart) return;
    netVolumes[index] = (netVolumes[index] || 0) + (flow.buyVolume[dayIndex] ?? 0) - (flow.sellVolume[dayIndex] ?? 0);
  });
  return netVolumes;
}

/** Puts each marker on the candle that contains its time, otherwise on the next. Returns the newest first. */
export function alignMarkers(timeline: Timeline, markers: readonly ChartMarker[]): AlignedMarker[] {
  return markers
    .map(({ id, kind, t }) => ({ id, kind, time: Date.parse(t) }))
    .sort((first, second) => second.time - first.time)
    .map(({ id, kind, time }) => ({ id, kind, index: convertTimeToIndex(timeline, time) }))
    .filter(({ index }) => index >= 0);
}
