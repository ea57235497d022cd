import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MiniChart } from '@phin/chart';
import type { Asset } from '@phin/core';

import { useFormatters } from '../../i18n';
import { SPACING, useTheme } from '../../theme';
import { Button, SegmentedControl, Skeleton, Text } from '../../ui';
import { getChangeColor } from '../research/changeColor';
import { HISTORY_PERIODS, type HistoryPeriod, type PriceHistory } from '../research/priceHistory';
import { usePriceHistory } from '../research/usePriceHistory';

const CHART_HEIGHT = 132;
const PLOT_HEIGHT = CHART_HEIGHT + 24;

function PriceHistoryPlot({ history, period }: { history: PriceHistory; period: HistoryPeriod }): ReactElement {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const { formatDate, formatPercent } = useFormatters();
  const color = getChangeColor(history.changePct);
  return (
    <>
      <Text variant="secondary">
        <Text variant="secondary" color={color} isNumeric>
          {formatPercent(history.changePct)}
        </Text>{' '}
        {period === 'day'
          ? t('priceHistory.sinceReference')
          : t('priceHistory.since', { date: formatDate(history.startTime) })}
      </Text>
      <MiniChart
        values={history.prices}
        color={colors[color]}
        height={CHART_HEIGHT}
        accessibilityLabel={t('priceHistory.label', { period: t(`periods.${period}`) })}
      />
    </>
  );
}

export function PriceHistoryChart({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [period, setPeriod] = useState<HistoryPeriod>('quarter');
  const { history, isError, refetch } = usePriceHistory(asset, period);
  const options = HISTORY_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }));
  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        {history === undefined && <Skeleton height={PLOT_HEIGHT} />}
        {history === null && (
          <Text variant="secondary" align="center">
            {t(isError ? 'common:loadFailed' : 'priceHistory.empty')}
          </Text>
        )}
        {history === null && isError && (
          <Button variant="text" label={t('common:retry')} onPress={() => void refetch()} />
        )}
        {history && <PriceHistoryPlot history={history} period={period} />}
      </View>
      <SegmentedControl options={options} value={period} onChange={setPeriod} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  plot: { minHeight: PLOT_HEIGHT, justifyContent: 'center', gap: SPACING.xs },
});
