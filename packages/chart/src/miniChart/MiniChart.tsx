import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View, type StyleProp, type TextStyle } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { convertValueToY } from '../viewport/valueScale';
import { buildMiniChartPaths, calculateLabelMargins, createMiniChartScale } from './miniChartLayout';

/** A dashed horizontal line, such as a reference price or a support level. */
export interface MiniChartLevel {
  value: number;
  color: string;
  /** Shown on two lines to the right of the plot. */
  label?: { title: string; value: string };
}

export interface MiniChartProps {
  /** Evenly spaced, oldest first. */
  values: readonly number[];
  color: string;
  /** The width is that of the parent. */
  height: number;
  variant?: 'line' | 'area';
  levels?: readonly MiniChartLevel[];
  /** The font of the level labels. */
  labelStyle?: StyleProp<TextStyle>;
  /** Omit it for a decorative sparkline. */
  accessibilityLabel?: string;
}

const LINE_WIDTH = 1.5;
const AREA_OPACITY = 0.1;
const LABEL_LINE_HEIGHT = 14;

/** A static chart. It is SVG, so that a screen with several of them allocates no Skia surface. */
export function MiniChart(props: MiniChartProps): ReactElement {
  const { values, color, height, variant = 'area', levels = [], labelStyle, accessibilityLabel } = props;
  const [width, setWidth] = useState(0);
  const labelHeight = 2 * LABEL_LINE_HEIGHT * useWindowDimensions().fontScale;

  const labelledLevels = levels.filter(({ label }) => label).sort((first, second) => second.value - first.value);
  const padding = labelledLevels.length > 0 ? labelHeight / 2 : LINE_WIDTH;
  const scale = createMiniChartScale([...values, ...levels.map(({ value }) => value)], height, padding);
  const paths = buildMiniChartPaths(values, scale, { width, height });
  const labelCenters = labelledLevels.map(({ value }) => convertValueToY(scale, value));
  const labelMargins = calculateLabelMargins(labelCenters, labelHeight, height);

  return (
    <View
      style={[styles.container, { height }]}
      accessible={accessibilityLabel !== undefined}
      accessibilityRole={accessibilityLabel === undefined ? 'none' : 'image'}
      accessibilityLabel={accessibilityLabel}
    >
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {variant === 'area' && <Path d={paths.area} fill={color} fillOpacity={AREA_OPACITY} />}
          {levels.map((level, index) => {
            const y = convertValueToY(scale, level.value);
            return <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={level.color} strokeDasharray="3 3" />;
          })}
          <Path d={paths.line} fill="none" stroke={color} strokeWidth={LINE_WIDTH} strokeLinejoin="round" />
        </Svg>
      </View>
      <View>
        {labelledLevels.map((level, index) => (
          <Text key={index} style={[labelStyle, styles.label, { color: level.color, marginTop: labelMargins[index] }]}>
            {[level.label?.title, level.label?.value].join('\n')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', flexDirection: 'row' },
  plot: { flex: 1 },
  label: { fontSize: 11, lineHeight: LABEL_LINE_HEIGHT, fontVariant: ['tabular-nums'], paddingLeft: 8 },
});
