import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../ui';

/** The closes of the placeholder candles, in points below the highest. */
const CLOSE_OFFSETS = [190, 150, 172, 120, 84, 110, 146, 118, 62, 90, 44, 70, 0, 28];

export function ChartSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.container}>
      <View style={styles.candles}>
        {CLOSE_OFFSETS.slice(1).map((close, index) => {
          const open = CLOSE_OFFSETS[index] ?? close;
          return (
            <View key={index} style={{ marginTop: Math.min(open, close) }}>
              <Skeleton width={14} height={Math.abs(close - open)} />
            </View>
          );
        })}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  candles: { flexDirection: 'row', gap: 6 },
});
