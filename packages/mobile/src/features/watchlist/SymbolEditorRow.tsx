import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { getDisplaySymbol } from '@phin/core';

import { useLocale } from '../../i18n';
import { createThemedStyles, SPACING } from '../../theme';
import { Icon, IconButton, Text } from '../../ui';
import { ASSET_ROW_HEIGHT, getShortAssetName, useAsset } from '../market';

interface SymbolEditorRowProps {
  symbol: string;
  /** A screen reader's alternative to dragging. */
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function SymbolEditorRow({ symbol, onMove, onRemove }: SymbolEditorRowProps): ReactElement {
  const { t } = useTranslation(['watchlist', 'market']);
  const styles = useStyles();
  const locale = useLocale();
  const asset = useAsset(symbol);
  const displaySymbol = getDisplaySymbol(symbol);

  return (
    <View style={styles.row}>
      <IconButton
        icon={CircleMinus}
        color="down"
        label={t('removeSymbol', { symbol: displaySymbol })}
        onPress={onRemove}
      />
      <View style={styles.names}>
        <Text variant="rowTitle" color={asset ? 'textPrimary' : 'textSecondary'}>
          {displaySymbol}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {asset ? getShortAssetName(asset, locale) : t('market:noData')}
        </Text>
      </View>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t('reorderSymbol', { symbol: displaySymbol })}
          accessibilityActions={[
            { name: 'moveUp', label: t('moveUp') },
            { name: 'moveDown', label: t('moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
          style={styles.handle}
        >
          <Icon icon={GripVertical} color="textSecondary" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs, backgroundColor: colors.background },
  names: { flex: 1, paddingVertical: SPACING.xs },
  handle: { alignItems: 'center', justifyContent: 'center', height: ASSET_ROW_HEIGHT, paddingHorizontal: SPACING.lg },
}));
