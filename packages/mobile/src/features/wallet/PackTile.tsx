import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { COFFEE_BY_PACK_ID, type CoffeePackId, type Wallet } from '@phin/core';

import { createThemedStyles, getTintColor, RADII, SPACING, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { usePurchaseButton } from './purchases/storeButtons';

interface PackTileProps {
  packId: CoffeePackId;
  price: string;
  wallet: Wallet;
  onPaid?: () => void;
}

export function PackTile({ packId, price, wallet, onPaid }: PackTileProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { colors } = useTheme();
  const styles = useStyles();
  const { onPress, isLoading, isDisabled } = usePurchaseButton(wallet.userId, packId, onPaid);
  const amount = COFFEE_BY_PACK_ID[packId];

  return (
    <Touchable
      aria-label={t('packs.buy', { amount, price })}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.tile}
    >
      <View style={styles.amount}>
        <Icon icon={Coffee} size={18} />
        <Text variant="screenTitle">{amount}</Text>
      </View>
      <Text variant="secondary" align="center" style={styles.detail}>
        {t('packs.councilCount', { count: Math.floor(amount / wallet.costs.council) })}
      </Text>
      <View style={styles.price}>
        {isLoading ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Text variant="button" color="accent" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {price}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors, theme) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: RADII.card, borderWidth: 1, borderColor: colors.selectedFill },
  amount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingTop: SPACING.md },
  detail: { paddingHorizontal: SPACING.xs, paddingTop: 2, paddingBottom: SPACING.md },
  price: { marginTop: 'auto', justifyContent: 'center', minHeight: 36, backgroundColor: getTintColor(theme, 'accent') },
}));
