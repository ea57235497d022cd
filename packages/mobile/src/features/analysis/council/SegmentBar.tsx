import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme, type ColorToken } from '../../../theme';

interface SegmentBarProps {
  segmentCount: number;
  /** The colours of the first segments. The rest are empty. */
  fillColors: readonly ColorToken[];
}

export function SegmentBar({ segmentCount, fillColors }: SegmentBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors[fillColors[index] ?? 'selectedFill'] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: RADII.tag },
});
