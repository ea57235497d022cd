import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';

import { RADII, SPACING, useTheme } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 12 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: RADII.barButton, backgroundColor: colors.inputFill }} />;
}

/** Screen readers announce its skeletons as one loading indicator. */
export function SkeletonGroup(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('loading')} {...props} />;
}

export function SkeletonRows({ rowCount = 8 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width="28%" />
            <Skeleton width={index % 2 === 0 ? '72%' : '56%'} height={10} />
          </View>
          <Skeleton width={68} height={26} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, height: 56, paddingHorizontal: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
