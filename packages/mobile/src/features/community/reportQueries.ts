import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  getReportRoute,
  listBlockedAuthorsRoute,
  listReportsRoute,
  type BlockedAuthor,
  type Page,
  type Report,
  type ReportFilter,
  type ReportSummary,
} from '@phin/core';

import { createUserQueryKey, useApi } from '../../api';
import { PAGED_QUERY_OPTIONS } from '../../ui';
import { useUserId } from '../account/session';

const QUERY_SCOPE = 'community';

export function createReportQueryKey(userId: string | null, reportId: string): QueryKey {
  return createUserQueryKey(userId, QUERY_SCOPE, 'report', reportId);
}

/** The tab stays mounted, so the list refreshes when it regains focus. */
export function useReports(filter: ReportFilter): UseInfiniteQueryResult<InfiniteData<Page<ReportSummary>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: createUserQueryKey(useUserId(), QUERY_SCOPE, 'reports', filter),
    queryFn: ({ pageParam, signal }) =>
      api.callRoute(listReportsRoute, { query: { filter, cursor: pageParam }, signal }),
    subscribed: useIsFocused(),
  });
}

export function useReport(reportId: string): UseQueryResult<Report> {
  const api = useApi();
  return useQuery({
    queryKey: createReportQueryKey(useUserId(), reportId),
    queryFn: ({ signal }) => api.callRoute(getReportRoute, { params: { id: reportId }, signal }),
  });
}

export function useBlockedAuthors(): UseQueryResult<BlockedAuthor[]> {
  const api = useApi();
  const userId = useUserId();
  return useQuery({
    queryKey: createUserQueryKey(userId, QUERY_SCOPE, 'blockedAuthors'),
    queryFn: async ({ signal }) => (await api.callRoute(listBlockedAuthorsRoute, { signal })).authors,
    enabled: userId !== null,
  });
}

/** Returns the function that refetches every query of this file. */
export function useRefreshCommunity(): () => Promise<void> {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: createUserQueryKey(userId, QUERY_SCOPE) }),
    [queryClient, userId],
  );
}
