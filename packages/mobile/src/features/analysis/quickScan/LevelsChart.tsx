import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MiniChart } from '@phin/chart';
import { FIGURE_DEFINITIONS, type QuickScanResult } from '@phin/core';

import { useFormatters, useLocale } from '../../../i18n';
import { FONTS, useTheme } from '../../../theme';

const CHART_HEIGHT = 160;

export function LevelsChart({ result }: { result: QuickScanResult }): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatPrice } = useFormatters();
  const { colors } = useTheme();
  const locale = useLocale();
  const support = formatPrice(result.support, result.asset);
  const resistance = formatPrice(result.resistance, result.asset);
  const levels = [
    {
      value: result.resistance,
      color: colors.down,
      label: { title: FIGURE_DEFINITIONS.resistance[locale], value: resistance },
    },
    { value: result.support, color: colors.up, label: { title: FIGURE_DEFINITIONS.support[locale], value: support } },
  ];
  return (
    <MiniChart
      values={result.closes}
      color={colors.text}
      height={CHART_HEIGHT}
      levels={levels}
      labelStyle={styles.label}
      accessibilityLabel={t('scan.chartLabel', { support, resistance })}
    />
  );
}

const styles = StyleSheet.create({ label: { fontFamily: FONTS.medium } });
