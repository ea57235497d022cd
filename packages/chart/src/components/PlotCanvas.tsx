import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useChartGesture } from './useChartGesture';
import { usePicture } from './usePicture';
import type { ScrollAnimation } from './useScrollAnimation';
import type { SharedChart } from './useSharedChart';

interface PlotCanvasProps {
  chart: SharedChart;
  scroll: ScrollAnimation;
}

/** Renders once. Every later change reaches the canvas through the picture. */
export const PlotCanvas = memo(function PlotCanvas({ chart, scroll }: PlotCanvasProps): ReactElement {
  const gesture = useChartGesture(chart, scroll);
  const picture = usePicture(chart);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill} collapsable={false}>
        <Canvas style={styles.fill}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
