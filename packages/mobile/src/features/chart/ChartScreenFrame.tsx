import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getDisplaySymbol } from '@phin/core';

import type { StackScreenProps } from '../../navigation';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import { BackButton, Divider, Icon, OfflineBanner, Text, Touchable } from '../../ui';
import { AssetPickerSheet } from '../search/AssetPickerSheet';

const TOP_BAR_HEIGHT = 36;

interface ChartScreenFrameProps {
  symbol: string;
  /** Fills the top bar after the symbol. */
  toolbar?: ReactNode;
  /** When the candles were loaded, for the offline banner. */
  dataUpdatedAt?: number;
  children: ReactNode;
}

export function ChartScreenFrame({ symbol, toolbar, dataUpdatedAt, children }: ChartScreenFrameProps): ReactElement {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const navigation = useNavigation<StackScreenProps<'Chart'>['navigation']>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displaySymbol = getDisplaySymbol(symbol);

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.topBar}>
        <BackButton />
        <Touchable
          feedback="fade"
          aria-label={t('changeSymbolFrom', { symbol: displaySymbol })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.symbol}
        >
          <Text variant="rowTitle">{displaySymbol}</Text>
          <Icon icon={ChevronDown} size={14} />
        </Touchable>
        <Divider isVertical />
        {toolbar}
      </View>
      <Divider />
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      <View style={styles.content}>{children}</View>
      <AssetPickerSheet
        isOpen={isPickerOpen}
        title={t('changeSymbol')}
        onSelect={(nextSymbol) => navigation.setParams({ symbol: nextSymbol })}
        onClose={() => setIsPickerOpen(false)}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    flexDirection: 'row',
    // The buttons' touch targets are higher than the bar, and overlap its neighbours.
    marginVertical: (TOP_BAR_HEIGHT - MIN_TOUCH_SIZE) / 2,
    zIndex: 1,
  },
  symbol: { flexDirection: 'row', alignItems: 'center', gap: 2, minWidth: MIN_TOUCH_SIZE },
  content: { flex: 1, overflow: 'hidden' },
}));
