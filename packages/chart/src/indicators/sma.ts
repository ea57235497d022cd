import { updateSma } from '@phin/core';

import type { Indicator } from './indicator';

export const SMA_COLOR_NAMES = ['amber', 'blue', 'violet'] as const;

export function createSmaIndicator(period: number, colorIndex: number): Indicator<'average'> {
  return {
    columnNames: ['average'],
    updateColumns: (columns, prices, startIndex) => {
      'worklet';
      updateSma(columns.average, prices.c, period, startIndex);
    },
    warmUpCount: period - 1,
    lines: [{ columnName: 'average', label: `MA${period}`, colorName: SMA_COLOR_NAMES[colorIndex] ?? 'slate' }],
  };
}
