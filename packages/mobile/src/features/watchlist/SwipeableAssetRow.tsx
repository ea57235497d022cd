import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getDisplaySymbol } from '@phin/core';

import { createThemedStyles, getTintColor, SPACING } from '../../theme';
import { Icon, Text } from '../../ui';
import { AssetRow } from '../market';

const REMOVAL_THRESHOLD = 96;
const SPRING_OPTIONS = { mass: 0.5, energyThreshold: 1e-4 };

interface SwipeableAssetRowProps {
  symbol: string;
  onRemove: (symbol: string) => void;
}

/** A tap opens the chart, and a swipe to the left removes the row. */
export function SwipeableAssetRow({ symbol, onRemove }: SwipeableAssetRowProps): ReactElement {
  const { t } = useTranslation('watchlist');
  const styles = useStyles();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const removeRow = (): void => onRemove(symbol);

  // The list recycles a removed row, still swiped open, for another symbol.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    // Only `close` disables the tap gesture of an open row, which would cancel every press on it.
    swipeableRef.current?.close();
  }, [symbol]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_THRESHOLD}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpen={removeRow}
      renderRightActions={() => (
        <View aria-hidden style={styles.underlay}>
          <Icon icon={Trash2} size={18} color="down" />
          <Text variant="button" color="down">
            {t('remove')}
          </Text>
        </View>
      )}
    >
      <AssetRow
        symbol={symbol}
        onPress={() => navigation.navigate('Chart', { symbol })}
        canOpenChart={false}
        accessibilityActions={[{ label: t('removeSymbol', { symbol: getDisplaySymbol(symbol) }), onPress: removeRow }]}
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((_colors, theme) => ({
  underlay: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: getTintColor(theme, 'down'),
  },
}));
