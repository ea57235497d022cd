import { expect, it } from 'vitest';

import { getLayerRestriction } from './layerRestriction';

it.each([
  ['news', 'crypto', '1m', null],
  ['fund', 'stock', '1M', null],
  ['fund', 'stock', '1m', 'dailyOnly'],
  ['fund', 'index', '1D', 'stocksOnly'],
  ['foreignFlow', 'stock', '1D', null],
  ['foreignFlow', 'stock', '1h', 'dailyOnly'],
  ['foreignFlow', 'commodity', '1h', 'stocksOnly'],
] as const)('the restriction of %s for a %s on %s is %s', (layer, kind, timeframe, expectedRestriction) => {
  expect(getLayerRestriction(layer, kind, timeframe)).toBe(expectedRestriction);
});
