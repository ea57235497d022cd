import { updateEma } from '@phin/core';

import type { Indicator } from './indicator';

export const EMA_COLOR_NAMES = ['pink', 'teal', 'lime'] as const;

/** After this many periods the seed's weight is below 0.005%. */
export const EMA_WARM_UP_PERIOD_COUNT = 6;

export function createEmaIndicator(period: number, colorIndex: number): Indicator<'average'> {
  return {
    columnNames: ['average'],
    updateColumns: (columns, prices, startIndex) => {
      'worklet';
      updateEma(columns.average, prices.c, period, startIndex);
    },
    warmUpCount: period * EMA_WARM_UP_PERIOD_COUNT,
    lines: [{ columnName: 'average', label: `EMA${period}`, colorName: EMA_COLOR_NAMES[colorIndex] ?? 'slate' }],
  };
}
