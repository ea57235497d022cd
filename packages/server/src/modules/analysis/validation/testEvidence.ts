import type { FigureId } from '@phin/core';

import { createFigures } from '../snapshot/snapshot';
import type { Evidence } from './evidence';

/** The evidence of a stock at 47,350 in an uptrend, for tests. */
export function createTestEvidence(values: Partial<Record<FigureId, number>>): Evidence {
  return {
    asset: { symbol: 'HPG', name: 'Tập đoàn Hòa Phát', nameEn: null, kind: 'stock', currency: 'VND' },
    technicals: {
      trend: 'up',
      close: 47_350,
      movingAverages: [
        { period: 20, value: 46_180 },
        { period: 50, value: 43_720 },
      ],
    },
    figures: createFigures('2026-03-02', values),
    quotableTexts: [],
  };
}
