import { updateMacd, type MacdColumns, type MacdParameters } from '@phin/core';

import { EMA_WARM_UP_PERIOD_COUNT } from './ema';
import type { Indicator } from './indicator';

const PARAMETERS: MacdParameters = { fastPeriod: 12, slowPeriod: 26, signalPeriod: 9 };

export const MACD_INDICATOR: Indicator<keyof MacdColumns> = {
  columnNames: ['macd', 'signal', 'histogram', 'fastAverage', 'slowAverage'],
  updateColumns: (columns, prices, startIndex) => {
    'worklet';
    updateMacd(columns, prices.c, PARAMETERS, startIndex);
  },
  warmUpCount: (PARAMETERS.slowPeriod + PARAMETERS.signalPeriod) * EMA_WARM_UP_PERIOD_COUNT,
  lines: [
    { columnName: 'macd', label: 'MACD', colorName: 'blue' },
    { columnName: 'signal', label: '', colorName: 'amber' },
  ],
  histogramColumnName: 'histogram',
  pane: { valueFormat: 'price' },
};
