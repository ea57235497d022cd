import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../runtime';
import { useTheme } from '../../theme';
import { ListRow, useShowToast } from '../../ui';
import { useRestoreButton } from './purchases/storeButtons';

export function StoreActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('wallet');
  const { colors } = useTheme();
  const { billing } = useServices();
  const showToast = useShowToast();
  const { onPress, isLoading, isDisabled } = useRestoreButton(userId);

  function manageSubscription(): void {
    billing.manageSubscription().catch(() => showToast({ message: t('store.loadFailed'), tone: 'error' }));
  }

  return (
    <>
      <ListRow
        icon={RotateCcw}
        title={t('store.restore')}
        trailing={isLoading ? <ActivityIndicator color={colors.text} /> : null}
        onPress={onPress}
        isDisabled={isDisabled}
      />
      <ListRow icon={CreditCard} title={t('store.manage')} onPress={manageSubscription} />
    </>
  );
}
