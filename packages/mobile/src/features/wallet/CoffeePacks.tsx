import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COFFEE_PACK_IDS, type Wallet } from '@phin/core';

import { SPACING } from '../../theme';
import { Button, Card, Skeleton, Text } from '../../ui';
import { PackTile } from './PackTile';
import { useStoreProducts } from './purchases/useStoreProducts';

interface CoffeePacksProps {
  wallet: Wallet;
  onPaid?: () => void;
}

export function CoffeePacks({ wallet, onPaid }: CoffeePacksProps): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  const { data: products, isPending, refetch } = useStoreProducts();

  if (isPending) return <Skeleton height={168} />;
  if (products === undefined) {
    return (
      <Card>
        <Text variant="label">{t('store.loadFailed')}</Text>
        <Button variant="secondary" label={t('common:retry')} onPress={() => void refetch()} />
      </Card>
    );
  }
  if (products.length === 0) {
    return (
      <Card>
        <Text variant="rowTitle">{t('store.unavailableTitle')}</Text>
        <Text variant="label">{t('store.unavailableMessage')}</Text>
      </Card>
    );
  }

  return (
    <View style={styles.packs}>
      <View style={styles.tiles}>
        {COFFEE_PACK_IDS.map((packId) => {
          const product = products.find(({ productId }) => productId === packId);
          return (
            product && (
              <PackTile key={packId} packId={packId} price={product.displayPrice} wallet={wallet} onPaid={onPaid} />
            )
          );
        })}
      </View>
      <Text variant="secondary">{t('packs.note')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  packs: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
