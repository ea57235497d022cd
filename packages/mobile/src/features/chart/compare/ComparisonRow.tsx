import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../i18n';
import { SPACING } from '../../../theme';
import { IconButton, Text } from '../../../ui';
import { AssetTag, getShortAssetName, useAsset } from '../../market';
import { SeriesSwatch } from '../SeriesSwatch';
import type { Comparison } from './useComparisons';

interface ComparisonRowProps {
  comparison: Comparison;
  color: string;
  onRemove: () => void;
}

export function ComparisonRow({ comparison, color, onRemove }: ComparisonRowProps): ReactElement {
  const { symbol, label, status } = comparison;
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const asset = useAsset(symbol);

  return (
    <View style={styles.row}>
      <SeriesSwatch color={color} />
      <View style={styles.names}>
        <View style={styles.title}>
          <Text variant="rowTitle">{label}</Text>
          {asset && <AssetTag asset={asset} />}
        </View>
        <Text variant="secondary" numberOfLines={1}>
          {status === 'loaded' ? asset && getShortAssetName(asset, locale) : t(`compare.statuses.${status}`)}
        </Text>
      </View>
      <IconButton icon={X} size={18} label={t('compare.remove', { symbol: label })} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  names: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
