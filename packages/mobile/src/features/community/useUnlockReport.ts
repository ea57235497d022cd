import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unlockReportRoute, type Report } from '@phin/core';

import { useRuntime } from '../../runtime';
import { useUserId } from '../account/session';
import { useRefreshWallet } from '../wallet/useWallet';
import { createReportQueryKey, useRefreshCommunity } from './reportQueries';

export function useUnlockReport(reportId: string): UseMutationResult<Report, Error, void> {
  const { api, queryClient, services } = useRuntime();
  const userId = useUserId();
  const refreshWallet = useRefreshWallet();
  const refreshCommunity = useRefreshCommunity();

  return useMutation({
    mutationFn: () => api.callRoute(unlockReportRoute, { params: { id: reportId } }),
    onSuccess(report) {
      queryClient.setQueryData(createReportQueryKey(userId, reportId), report);
      services.haptics.trigger('success');
    },
    // Also after an error: a request that timed out may have been charged.
    onSettled() {
      refreshWallet();
      void refreshCommunity();
    },
  });
}
