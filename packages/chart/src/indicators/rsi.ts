import { updateRsi } from '@phin/core';

import type { Indicator } from './indicator';

/** After this many periods the seed's weight is below 0.005%. */
const WARM_UP_PERIOD_COUNT = 11;

export function createRsiIndicator(period: number): Indicator<'rsi'> {
  return {
    columnNames: ['rsi'],
    updateColumns: (columns, prices, startIndex) => {
      'worklet';
      updateRsi(columns.rsi, prices.c, period, startIndex);
    },
    warmUpCount: period * WARM_UP_PERIOD_COUNT,
    lines: [{ columnName: 'rsi', label: `RSI${period}`, colorName: 'violet' }],
    pane: { valueFormat: 'decimal', fixedRange: { min: 0, max: 100 }, guides: [30, 70] },
  };
}
