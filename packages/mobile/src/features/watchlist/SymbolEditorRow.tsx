import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplaySymbol } from '@phin/core';

import { useLocale } from '../../i18n';
import { createThemedStyles, SPACING } from '../../theme';
import { IconButton, Text } from '../../ui';
import { getShortAssetName, useAsset } from '../market';
import { DragHandle } from './DragHandle';

interface SymbolEditorRowProps {
  symbol: string;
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
      <DragHandle label={t('reorderSymbol', { symbol: displaySymbol })} onMove={onMove} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs, backgroundColor: colors.background },
  names: { flex: 1, paddingVertical: SPACING.xs },
}));
