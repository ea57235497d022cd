import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TIMEFRAMES, type ChartDefaults } from '@phin/core';

import { SPACING } from '../../theme';
import { Screen, Section, SegmentedControl, Text } from '../../ui';
import { useChartDefaults, useUpdatePreferences } from '../account/useUser';
import { IndicatorControls } from '../chart/indicators/IndicatorControls';
import { LayerControls } from '../chart/layers/LayerControls';

const TIMEFRAME_OPTIONS = TIMEFRAMES.map((value) => ({ value, label: value }));

export function ChartDefaultsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'chart']);
  const chartDefaults = useChartDefaults();
  const updatePreferences = useUpdatePreferences();

  function updateDefaults(changes: Partial<ChartDefaults>): void {
    updatePreferences({ chartDefaults: { ...chartDefaults, ...changes } });
  }

  return (
    <Screen title={t('chartDefaults.title')} isScrollable>
      <Text variant="label" style={styles.message}>
        {t('chartDefaults.message')}
      </Text>
      <Section title={t('chartDefaults.timeframe')}>
        <SegmentedControl
          options={TIMEFRAME_OPTIONS}
          value={chartDefaults.timeframe}
          onChange={(timeframe) => updateDefaults({ timeframe })}
          style={styles.timeframes}
        />
      </Section>
      <Section title={t('chart:indicators.title')}>
        <IndicatorControls settings={chartDefaults} onChange={updateDefaults} />
      </Section>
      <Section title={t('chart:layers.title')}>
        <LayerControls settings={chartDefaults} onChange={updateDefaults} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  timeframes: { marginHorizontal: SPACING.lg },
});
