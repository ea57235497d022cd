import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { COFFEE_BY_PACK_ID, type ProductId } from '@phin/core';

import { useIsOnline } from '../../../api';
import { useRuntime } from '../../../runtime';
import { buyProduct, redeemPurchases } from './purchaseFlows';

const STORE_MUTATION_KEY = ['store'];

type StoreOperation = ProductId | 'restore';

export interface StoreButtonState {
  onPress: () => void;
  isLoading: boolean;
  isDisabled: boolean;
}

/** The `StoreOperation` in progress, whichever screen or sheet started it. */
export function usePendingStoreOperation(): unknown {
  const [operation] = useMutationState({
    filters: { mutationKey: STORE_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return operation;
}

/** Allows one store operation at a time, and none offline. */
function useStoreButton<Operation extends StoreOperation>(
  operation: Operation,
  startOperation: (operation: Operation) => void,
): StoreButtonState {
  const { queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const pendingOperation = usePendingStoreOperation();
  const isLoading = pendingOperation === operation;
  return {
    onPress() {
      // The second press of a double tap can arrive before the render that disables the button.
      if (queryClient.isMutating({ mutationKey: STORE_MUTATION_KEY }) === 0) startOperation(operation);
    },
    isLoading,
    isDisabled: !isOnline || (pendingOperation !== undefined && !isLoading),
  };
}

export function usePurchaseButton(userId: string, productId: ProductId, onPaid?: () => void): StoreButtonState {
  const { t } = useTranslation('wallet');
  const runtime = useRuntime();
  const confirmation =
    productId === 'vip'
      ? t('purchase.vipConfirmed')
      : t('purchase.packConfirmed', { amount: COFFEE_BY_PACK_ID[productId] });

  const { mutate } = useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: (operation: ProductId) => buyProduct(runtime, userId, operation),
    onSuccess(outcome) {
      if (outcome === null) return;
      if (outcome === 'confirmed') runtime.services.haptics.trigger('success');
      runtime.showToast({ message: outcome === 'confirmed' ? confirmation : t(`purchase.${outcome}`) });
      onPaid?.();
    },
    onError: () => runtime.showToast({ message: t('purchase.failed'), tone: 'error' }),
  });
  return useStoreButton(productId, mutate);
}

export function useRestoreButton(userId: string): StoreButtonState {
  const { t } = useTranslation('wallet');
  const runtime = useRuntime();
  const { mutate } = useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: async (_operation: 'restore') =>
      redeemPurchases(runtime, userId, await runtime.services.billing.restore()),
    onSuccess: (outcome) => runtime.showToast({ message: t(`restore.${outcome ?? 'empty'}`) }),
    onError: () => runtime.showToast({ message: t('store.loadFailed'), tone: 'error' }),
  });
  return useStoreButton('restore', mutate);
}
