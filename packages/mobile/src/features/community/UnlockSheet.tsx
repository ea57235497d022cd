import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@phin/core';

import { getErrorCode, useErrorMessage, useIsOnline } from '../../api';
import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Card, ConfirmSheet, Divider, Text } from '../../ui';
import { useWallet } from '../wallet/useWallet';
import { useUnlockReport } from './useUnlockReport';

interface UnlockSheetProps {
  report: Report;
  isOpen: boolean;
  onClose: () => void;
}

function AmountLine({ label, amount }: { label: string; amount: number | undefined }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatNumber } = useFormatters();
  return (
    <View accessible style={styles.line}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text variant="button" isNumeric>
        {t('amount', { amount: formatNumber(amount) })}
      </Text>
    </View>
  );
}

export function UnlockSheet({ report, isOpen, onClose }: UnlockSheetProps): ReactElement {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { data: wallet } = useWallet();
  const unlock = useUnlockReport(report.id);
  const { price } = report;

  function closeSheet(): void {
    onClose();
    unlock.reset();
  }

  function confirmUnlock(): void {
    unlock.mutate(undefined, {
      onSettled(_report, error) {
        // On a 402 the Coffee pack sheet replaces this one.
        if (error === null || getErrorCode(error) === 'insufficient_balance') closeSheet();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen && !report.isUnlocked}
      onClose={closeSheet}
      title={t('unlock.title')}
      message={t('unlock.message')}
      confirmLabel={t('unlock.confirm', { price })}
      onConfirm={confirmUnlock}
      isDisabled={!isOnline}
      isLoading={unlock.isPending}
      error={unlock.error && getErrorMessage(unlock.error)}
    >
      <Card>
        <AmountLine label={t('unlock.balance')} amount={wallet?.balance} />
        <AmountLine label={t('unlock.price')} amount={-price} />
        <Divider />
        <AmountLine label={t('unlock.balanceAfter')} amount={wallet && wallet.balance - price} />
      </Card>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
