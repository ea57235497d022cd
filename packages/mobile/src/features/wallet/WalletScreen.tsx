import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Wallet } from '@phin/core';

import { SPACING } from '../../theme';
import { Divider, QueryState, Screen, Section, SectionLabel } from '../../ui';
import { SignInGate } from '../account/SignInGate';
import { BalanceSummary } from './BalanceSummary';
import { CoffeePacks } from './CoffeePacks';
import { LedgerList } from './LedgerList';
import { UnconfirmedPurchaseBanner } from './UnconfirmedPurchaseBanner';
import { useRefreshWallet, useWallet } from './useWallet';
import { VipSection } from './VipSection';

function WalletOverview({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation('wallet');
  return (
    <>
      <UnconfirmedPurchaseBanner userId={wallet.userId} />
      <BalanceSummary wallet={wallet} />
      <Divider />
      <Section title={t('packs.title')}>
        <View style={styles.packs}>
          <CoffeePacks wallet={wallet} />
        </View>
      </Section>
      <VipSection wallet={wallet} />
      <SectionLabel title={t('ledger.title')} />
    </>
  );
}

export function WalletScreen(): ReactElement {
  const { t } = useTranslation('wallet');
  const walletQuery = useWallet();
  // A sale, a refund or another phone can change the balance without this app knowing.
  useFocusEffect(useRefreshWallet());

  return (
    <Screen title={t('title')} dataUpdatedAt={walletQuery.dataUpdatedAt}>
      <SignInGate reason="wallet">
        <QueryState query={walletQuery}>
          {(wallet) => <LedgerList userId={wallet.userId} header={<WalletOverview wallet={wallet} />} />}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ packs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
