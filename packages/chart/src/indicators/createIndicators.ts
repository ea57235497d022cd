import type { ChartDefaults } from '@phin/core';

import { BOLLINGER_INDICATOR } from './bollinger';
import { createEmaIndicator } from './ema';
import type { Indicator } from './indicator';
import { MACD_INDICATOR } from './macd';
import { createRsiIndicator } from './rsi';
import { createSmaIndicator } from './sma';

export type IndicatorSelection = Omit<ChartDefaults, 'timeframe' | 'isLogScale' | 'layers'>;

/** The registry of indicators. Its order is that of the legend and of the panes. */
export function createIndicators(selection: IndicatorSelection): Indicator[] {
  return [
    ...selection.mas.map(createSmaIndicator),
    ...selection.emas.map(createEmaIndicator),
    ...(selection.isBollingerVisible ? [BOLLINGER_INDICATOR] : []),
    ...(selection.isRsiVisible ? [createRsiIndicator(selection.rsiPeriod)] : []),
    ...(selection.isMacdVisible ? [MACD_INDICATOR] : []),
  ];
}
