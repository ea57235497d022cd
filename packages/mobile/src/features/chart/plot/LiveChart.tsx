import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';

import { CandleChart, type CandleChartHandle, type CandleChartProps } from '@phin/chart';
import type { Asset } from '@phin/core';

import { useLocale } from '../../../i18n';
import { useIsForeground, useRuntime } from '../../../runtime';
import { useTheme } from '../../../theme';
import { useFreshnessLabel, useHolidays } from '../../market';
import type { CandleHistory } from '../candles/candleQueries';
import { useLiveCandle } from '../candles/useLiveCandle';
import { CHART_FONTS } from './chartFonts';
import { useChartLabels } from './useChartLabels';

interface LiveChartProps extends Omit<
  CandleChartProps,
  'series' | 'holidays' | 'theme' | 'locale' | 'labels' | 'fonts'
> {
  asset: Asset;
  history: CandleHistory;
}

/** Connects the plot to the app's theme, language, clock and quotes. A quote renders nothing above this component. */
export function LiveChart({ asset, history, ...chartProps }: LiveChartProps): ReactElement {
  const { clock, services } = useRuntime();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const theme = useTheme();
  const locale = useLocale();
  const holidays = useHolidays();
  const labels = useChartLabels(asset, history);
  const series = useMemo(() => ({ asset, timeframe: history.timeframe, candles: history }), [asset, history]);

  const freshnessLabel = useFreshnessLabel(asset.symbol);
  const label = freshnessLabel?.label;
  const color = theme.colors[freshnessLabel?.color ?? 'textSecondary'];
  const freshness = useMemo(() => (label === undefined ? undefined : { label, color }), [label, color]);

  const chartRef = useRef<CandleChartHandle>(null);
  useLiveCandle(history, asset.kind, (candle) => chartRef.current?.updateLastCandle(candle));

  return (
    <CandleChart
      ref={chartRef}
      series={series}
      holidays={holidays}
      theme={theme}
      locale={locale}
      labels={labels}
      fonts={CHART_FONTS}
      freshness={freshness}
      getCurrentTime={isFocused && isForeground ? clock.getTime : undefined}
      onCrosshairStart={() => services.haptics.trigger('longPress')}
      {...chartProps}
    />
  );
}
