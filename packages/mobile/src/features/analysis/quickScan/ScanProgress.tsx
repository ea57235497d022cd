import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, useTheme } from '../../../theme';
import { AnnouncedText, PaddedView, Skeleton } from '../../../ui';

const SECTION_HEIGHTS = [56, 88, 160, 64];

export function ScanProgress(): ReactElement {
  const { t } = useTranslation('analysis');
  const { colors } = useTheme();
  return (
    <View>
      <PaddedView style={styles.status}>
        <ActivityIndicator color={colors.textSecondary} aria-hidden />
        <AnnouncedText variant="rowText" style={styles.message}>
          {t('scan.pending')}
        </AnnouncedText>
      </PaddedView>
      {SECTION_HEIGHTS.map((height) => (
        <PaddedView key={height}>
          <Skeleton width="35%" />
          <Skeleton height={height} />
        </PaddedView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xl },
  message: { flex: 1 },
});
