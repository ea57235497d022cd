import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createAlertRoute,
  deleteAlertRoute,
  getDisplaySymbol,
  listAlertsRoute,
  type NewAlert,
  type PriceAlert,
} from '@phin/core';

import { createUserQueryKey, useApi, useErrorMessage } from '../../api';
import { useRuntime, type AppRuntime } from '../../runtime';
import { getUserId, useUserId } from '../account/session';

function createAlertsQueryKey(userId: string | null): QueryKey {
  return createUserQueryKey(userId, 'alerts');
}

export function refreshAlerts(runtime: AppRuntime): Promise<void> {
  return runtime.queryClient.invalidateQueries({ queryKey: createAlertsQueryKey(getUserId(runtime)) });
}

/** The active alerts, then the most recently fired. `data` is undefined for a guest. */
export function useAlerts(options: { refetchInterval?: number } = {}): UseQueryResult<PriceAlert[]> {
  const api = useApi();
  const userId = useUserId();
  return useQuery({
    queryKey: createAlertsQueryKey(userId),
    queryFn: async ({ signal }) => (await api.callRoute(listAlertsRoute, { signal })).alerts,
    enabled: userId !== null,
    refetchInterval: (query) => query.state.data?.some((alert) => alert.active) && options.refetchInterval,
  });
}

export async function createAlert(runtime: AppRuntime, { symbol, op, price }: NewAlert): Promise<void> {
  await runtime.api.callRoute(createAlertRoute, { body: { symbol, op, price } });
  await refreshAlerts(runtime);
}

/** Deleting an active alert offers Undo. */
export function useDeleteAlert(alert: PriceAlert): UseMutationResult<undefined, unknown, void> {
  const { t } = useTranslation(['alerts', 'common']);
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    runtime.showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  return useMutation({
    mutationFn: () => runtime.api.callRoute(deleteAlertRoute, { params: { id: alert.id } }),
    onSuccess() {
      const undoAction = { label: t('common:undo'), onPress: () => void createAlert(runtime, alert).catch(showError) };
      const message = t('deleted', { symbol: getDisplaySymbol(alert.symbol) });
      runtime.showToast({ message, action: alert.active ? undoAction : undefined });
    },
    onError: showError,
    onSettled: () => refreshAlerts(runtime),
  });
}
