import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuickScanResult } from '@phin/core';

import { useFormatters } from '../../../i18n';
import { SPACING } from '../../../theme';
import { PaddedView, Text } from '../../../ui';
import { TREND_COLORS, TREND_ICONS } from '../appearance';
import { IconTile } from '../IconTile';

export function TrendHeadline({ result: { asset, close, date, trend } }: { result: QuickScanResult }): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatDate, formatPrice } = useFormatters();
  return (
    <PaddedView style={styles.headline}>
      <IconTile icon={TREND_ICONS[trend]} color={TREND_COLORS[trend]} size={28} />
      <View style={styles.trend}>
        <Text variant="screenTitle" color={TREND_COLORS[trend]} role="heading">
          {t(`trends.${trend}`)}
        </Text>
        <Text variant="secondary">{t(`scan.trendRules.${trend}`)}</Text>
      </View>
      <View style={styles.price}>
        <Text variant="sheetTitle" isNumeric>
          {formatPrice(close, asset)}
        </Text>
        <Text variant="secondary">{formatDate(date)}</Text>
      </View>
    </PaddedView>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  trend: { flexGrow: 1 },
  price: { alignItems: 'flex-end', gap: SPACING.xs, marginLeft: 'auto' },
});
