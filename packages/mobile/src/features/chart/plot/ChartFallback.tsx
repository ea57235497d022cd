import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol, isIntradayTimeframe } from '@phin/core';

import { EmptyState, ErrorState } from '../../../ui';
import type { CandleHistoryState } from '../candles/useCandleHistory';
import { ChartSkeleton } from './ChartSkeleton';

interface ChartFallbackProps {
  candles: CandleHistoryState;
  onShowDaily: () => void;
}

/** The error, loading and empty states of a series that has no candle to draw. */
export function ChartFallback({ candles, onShowDaily }: ChartFallbackProps): ReactElement {
  const { history, isPrevious, error, refetch } = candles;
  const { t } = useTranslation('chart');
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!history || isPrevious) return <ChartSkeleton />;

  const { symbol, timeframe } = history;
  return (
    <EmptyState
      icon={ChartCandlestick}
      title={t('noCandles.title', { symbol: getDisplaySymbol(symbol), timeframe: t(`timeframes.${timeframe}`) })}
      message={t('noCandles.message')}
      actions={isIntradayTimeframe(timeframe) ? [{ label: t('noCandles.showDaily'), onPress: onShowDaily }] : []}
    />
  );
}
