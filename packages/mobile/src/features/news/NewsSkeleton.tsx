import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Skeleton, SkeletonGroup } from '../../ui';

export function NewsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={14} />
          <Skeleton height={14} width={index % 2 === 0 ? '64%' : '80%'} />
          <Skeleton height={10} width="40%" />
          <Skeleton height={18} width={84} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, padding: SPACING.lg } });
