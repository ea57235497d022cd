import { updateBollinger, type BollingerColumns, type BollingerParameters } from '@phin/core';

import type { Indicator } from './indicator';

const PARAMETERS: BollingerParameters = { period: 20, multiplier: 2 };

export const BOLLINGER_INDICATOR: Indicator<keyof BollingerColumns> = {
  columnNames: ['upper', 'middle', 'lower'],
  updateColumns: (columns, prices, startIndex) => {
    'worklet';
    updateBollinger(columns, prices.c, PARAMETERS, startIndex);
  },
  warmUpCount: PARAMETERS.period - 1,
  lines: [
    { columnName: 'upper', label: `BB${PARAMETERS.period}`, colorName: 'slate' },
    { columnName: 'middle', label: '', colorName: 'slate' },
    { columnName: 'lower', label: '', colorName: 'slate' },
  ],
  band: { upperColumnName: 'upper', lowerColumnName: 'lower', colorName: 'slate' },
};
