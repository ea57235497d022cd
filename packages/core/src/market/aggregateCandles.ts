import type { AssetKind } from './asset';
import { getTradeBucketStart } from './bucket';
import type { Candle, Timeframe } from './candle';

/** Merges ascending `candles` into buckets of a longer `timeframe`. A bucket without a candle is left out. */
export function aggregateCandles(candles: readonly Candle[], timeframe: Timeframe, kind: AssetKind): Candle[] {
  const buckets: Candle[] = [];
  let bucket: Candle | undefined;
  for (const { t, o, h, l, c, v } of candles) {
    const bucketStart = getTradeBucketStart(t, timeframe, kind);
    if (bucket?.t === bucketStart) {
      bucket.h = Math.max(bucket.h, h);
      bucket.l = Math.min(bucket.l, l);
      bucket.c = c;
      bucket.v += v;
    } else {
      bucket = { t: bucketStart, o, h, l, c, v };
      buckets.push(bucket);
    }
  }
  return buckets;
}
