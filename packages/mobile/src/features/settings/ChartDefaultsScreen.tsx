import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHART_LAYERS, TIMEFRAMES, type ChartDefaults, type ChartLayer } from '@phin/core';

import { SPACING } from '../../theme';
import { Screen, Section, SegmentedControl, SwitchRow, Text } from '../../ui';
import { useChartDefaults, useUpdatePreferences } from '../account/useUser';
import { IndicatorControls } from '../chart/indicators/IndicatorControls';

const TIMEFRAME_OPTIONS = TIMEFRAMES.map((value) => ({ value, label: value }));

export function ChartDefaultsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'chart']);
  const chartDefaults = useChartDefaults();
  const updatePreferences = useUpdatePreferences();

  function updateDefaults(changes: Partial<ChartDefaults>): void {
    updatePreferences({ chartDefaults: { ...chartDefaults, ...changes } });
  }

  function setLayerVisibility(layer: ChartLayer, isVisible: boolean): void {
    const otherLayers = chartDefaults.layers.filter((visibleLayer) => visibleLayer !== layer);
    updateDefaults({ layers: isVisible ? [...otherLayers, layer] : otherLayers });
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
        {CHART_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            title={t(`chart:layers.${layer}.title`)}
            subtitle={t(`chart:layers.${layer}.description`)}
            value={chartDefaults.layers.includes(layer)}
            onChange={(isVisible) => setLayerVisibility(layer, isVisible)}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  timeframes: { marginHorizontal: SPACING.lg },
});
