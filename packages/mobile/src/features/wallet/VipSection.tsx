import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VIP_COUNCIL_COST, VIP_COUNCIL_DISCOUNT_PERCENT, VIP_FREE_SCANS_PER_DAY, type Wallet } from '@phin/core';

import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Button, Card, Icon, Section, Tag, Text } from '../../ui';
import { usePurchaseButton } from './purchases/storeButtons';
import { useStoreProducts } from './purchases/useStoreProducts';
import { StoreActions } from './StoreActions';

export function VipSection({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatDate, formatDateTime } = useFormatters();
  const { data: products = [], isError: hasStoreFailed } = useStoreProducts();
  const purchaseButton = usePurchaseButton(wallet.userId, 'vip');
  const { vip, expiresAt } = wallet.entitlement;
  const offer = vip ? undefined : products.find((product) => product.productId === 'vip');
  const benefits = [
    t('vip.freeScans', { scanCount: VIP_FREE_SCANS_PER_DAY }),
    t('vip.councilDiscount', { percent: VIP_COUNCIL_DISCOUNT_PERCENT, cost: VIP_COUNCIL_COST }),
  ];

  return (
    <Section title={t('vip.title')}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Icon icon={Crown} size={18} color="textPrimary" />
          <Text variant="sheetTitle" style={styles.text}>
            {t('vip.name')}
          </Text>
          {vip && <Tag hasDot label={t('vip.active')} color="up" />}
          {offer && <Text variant="rowTitle">{t('vip.monthlyPrice', { price: offer.displayPrice })}</Text>}
        </View>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.row}>
            <Icon icon={Check} size={18} color="textSecondary" />
            <Text variant="label" style={styles.text}>
              {benefit}
            </Text>
          </View>
        ))}
        {expiresAt !== null && (
          <Text variant="secondary">
            {vip
              ? t('vip.activeUntil', { time: formatDateTime(expiresAt) })
              : t('vip.expiredOn', { date: formatDate(expiresAt) })}
          </Text>
        )}
        {offer && (
          <>
            <Button label={t('vip.subscribe')} style={styles.button} {...purchaseButton} />
            <Text variant="secondary">{t('vip.terms')}</Text>
          </>
        )}
      </Card>
      {(products.length > 0 || hasStoreFailed) && <StoreActions userId={wallet.userId} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  button: { marginTop: SPACING.xs },
});
