import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartLabels } from '@phin/chart';
import { getDisplaySymbol, type Asset } from '@phin/core';

import { useFormatters } from '../../../i18n';
import type { CandleHistory } from '../candles/candleQueries';

export function useChartLabels(asset: Asset, { timeframe, c: closes }: CandleHistory): ChartLabels {
  const { t } = useTranslation('chart');
  const symbol = getDisplaySymbol(asset.symbol);
  const price = useFormatters().formatPrice(closes.at(-1), asset);

  return useMemo(
    () => ({
      ...t('plot', { returnObjects: true }),
      title: `${symbol} · ${timeframe}`,
      chartSummary: t('summary', { symbol, price, timeframe: t(`timeframes.${timeframe}`) }),
    }),
    [t, symbol, timeframe, price],
  );
}
