import { isIntradayTimeframe, type AssetKind, type ChartLayer, type Timeframe } from '@phin/core';

export type LayerRestriction = 'stocksOnly' | 'dailyOnly';

/** Returns why `layer` cannot be shown, or null when it can. Fund and foreign figures have a date but no time. */
export function getLayerRestriction(layer: ChartLayer, kind: AssetKind, timeframe: Timeframe): LayerRestriction | null {
  if (layer === 'news') return null;
  if (kind !== 'stock') return 'stocksOnly';
  return isIntradayTimeframe(timeframe) ? 'dailyOnly' : null;
}
