import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RUN_KINDS, type Wallet } from '@phin/core';

import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { PaddedView, Tag, Text } from '../../ui';

export function BalanceSummary({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatNumber } = useFormatters();
  const { balance, entitlement, costs, freeScansLeft } = wallet;

  return (
    <PaddedView>
      <View>
        <Text variant="sectionLabel">{t('balance')}</Text>
        <View style={styles.balance}>
          <Text variant="price">{t('amount', { amount: formatNumber(balance) })}</Text>
          {entitlement.vip && <Tag label={t('vip.tag')} color="accent" />}
        </View>
      </View>
      <View style={styles.costs}>
        {RUN_KINDS.map((kind) => (
          <View key={kind} accessible style={styles.cost}>
            <Text variant="secondary">{t(`reasons.${kind}`)}</Text>
            <Text variant="button">
              {costs[kind] === 0 ? t('freeScansLeft', { count: freeScansLeft }) : t('amount', { amount: costs[kind] })}
            </Text>
          </View>
        ))}
      </View>
    </PaddedView>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  costs: { flexDirection: 'row', gap: SPACING.lg },
  cost: { flex: 1 },
});
