import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getWalletRoute, type Wallet } from '@phin/core';

import { createUserQueryKey, useApi } from '../../api';
import { useUserId } from '../account/session';

/** Also the prefix of the ledger's key, so one invalidation refreshes both. */
export function createWalletQueryKey(userId: string | null): QueryKey {
  return createUserQueryKey(userId, 'wallet');
}

/** `data` is undefined for a guest. */
export function useWallet(): UseQueryResult<Wallet> {
  const api = useApi();
  const userId = useUserId();
  return useQuery({
    queryKey: createWalletQueryKey(userId),
    queryFn: ({ signal }) => api.callRoute(getWalletRoute, { signal }),
    enabled: userId !== null,
  });
}

/** Returns the function that refetches the wallet and the ledger, for use after a charge or a refund. */
export function useRefreshWallet(): () => void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: createWalletQueryKey(userId) }),
    [queryClient, userId],
  );
}
