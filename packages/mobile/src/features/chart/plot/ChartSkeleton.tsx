import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../ui';

/** The closes of the placeholder candles, in points below the highest. */
const CLOSE_OFFSETS = [190, 150, 172, 120, 84, 110, 146, 118, 62, 90, 44, 70, 0, 28];

export function ChartSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  candles: { flexDirection: 'row', gap: 6 },
});
