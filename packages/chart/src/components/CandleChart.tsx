import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { CandleChartProps } from '../chartProps';
import type { Size } from '../geometry';
import { PlotButtons } from './PlotButtons';
import { PlotCanvas } from './PlotCanvas';
import { useAppearance } from './useAppearance';
import { useChartData } from './useChartData';
import { useDataLayers, useDrawingLayer } from './useChartLayers';
import { useCountdown } from './useCountdown';
import { useScrollAnimation } from './useScrollAnimation';
import { useSharedChart } from './useSharedChart';

/** The interactive chart. It fills its parent, which must be inside a `GestureHandlerRootView`. */
export function CandleChart(props: CandleChartProps): ReactElement {
  const { theme, labels, isLoading = false, onCreateAlert } = props;
  const [size, setSize] = useState<Size | null>(null);
  const chart = useSharedChart(props);
  const data = useChartData(chart, props);
  useAppearance(chart, size, props);
  useDataLayers(chart, data, props);
  useDrawingLayer(chart, data, props);
  useCountdown(chart, data, props);
  const scroll = useScrollAnimation(chart, data.seriesKey);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  };

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <View
        style={[styles.fill, isLoading && styles.loading]}
        accessible
        accessibilityRole="image"
        accessibilityLabel={labels.chartSummary}
        aria-busy={isLoading}
      >
        <PlotCanvas chart={chart} scroll={scroll} />
      </View>
      <PlotButtons chart={chart} scroll={scroll} theme={theme} labels={labels} hasAlertButton={!!onCreateAlert} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  loading: { opacity: 0.7 },
});
