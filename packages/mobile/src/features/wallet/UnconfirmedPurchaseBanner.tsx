import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime';
import { useStoredValue } from '../../storage';
import { Banner } from '../../ui';
import { submitSavedReceipts } from './purchases/purchaseFlows';
import { storedReceipts } from './purchases/receiptStorage';
import { usePendingStoreOperation } from './purchases/storeButtons';

export function UnconfirmedPurchaseBanner({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation(['wallet', 'common']);
  const runtime = useRuntime();
  const [receipts] = useStoredValue(storedReceipts);
  const isStoreBusy = usePendingStoreOperation() !== undefined;
  const retry = useMutation({ mutationFn: () => submitSavedReceipts(runtime) });
  if (isStoreBusy || !receipts.some((receipt) => receipt.buyerId === userId)) return null;

  const action = { label: t('common:retry'), onPress: () => retry.mutate(), isDisabled: retry.isPending };
  return <Banner tone="warning" icon={Clock} message={t('store.unconfirmed')} action={action} />;
}
