import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { getRunRoute, listRunsRoute, type Page, type Run, type RunSummary } from '@phin/core';

import { createUserQueryKey, useApi } from '../../../api';
import { useRuntime } from '../../../runtime';
import { PAGED_QUERY_OPTIONS } from '../../../ui';
import { useUserId } from '../../account/session';
import { useRefreshWallet } from '../../wallet/useWallet';
import { releaseRunId } from './runIds';

const RUN_POLL_INTERVAL_MS = 750;
const LIST_POLL_INTERVAL_MS = 3_000;

export function createRunQueryKey(userId: string | null, runId: string): QueryKey {
  return createUserQueryKey(userId, 'run', runId);
}

/** Returns the function that refetches what the start or the end of a run changes: the wallet and the list of runs. */
export function useRefreshAfterRunChange(): () => void {
  const queryClient = useQueryClient();
  const refreshWallet = useRefreshWallet();
  const userId = useUserId();
  return useCallback(() => {
    refreshWallet();
    void queryClient.invalidateQueries({ queryKey: createUserQueryKey(userId, 'runs') });
  }, [queryClient, refreshWallet, userId]);
}

function useRefreshWhenRunEnds(pendingCount: number): void {
  const refreshAfterRunChange = useRefreshAfterRunChange();
  const previousCount = useRef(pendingCount);
  useEffect(() => {
    if (pendingCount < previousCount.current) refreshAfterRunChange();
    previousCount.current = pendingCount;
  }, [pendingCount, refreshAfterRunChange]);
}

/** Polls a run until it ends. */
export function useRun(runId: string): UseQueryResult<Run> {
  const { api, storage } = useRuntime();
  const userId = useUserId();
  const query = useQuery({
    queryKey: createRunQueryKey(userId, runId),
    queryFn: ({ signal }) => api.callRoute(getRunRoute, { params: { id: runId }, signal }),
    enabled: userId !== null,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && RUN_POLL_INTERVAL_MS,
  });
  const status = query.data?.status;
  useRefreshWhenRunEnds(status === 'pending' ? 1 : 0);
  useEffect(() => {
    if (status !== undefined) releaseRunId(storage, runId);
  }, [runId, status, storage]);
  return query;
}

function countPendingRuns(data: InfiniteData<Page<RunSummary>> | undefined): number {
  return data?.pages[0]?.items.filter(({ status }) => status === 'pending').length ?? 0;
}

/** Lists the user's runs, and polls while one is pending. */
export function useRuns(): UseInfiniteQueryResult<InfiniteData<Page<RunSummary>>> {
  const api = useApi();
  const userId = useUserId();
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: createUserQueryKey(userId, 'runs'),
    queryFn: ({ pageParam, signal }) => api.callRoute(listRunsRoute, { query: { cursor: pageParam }, signal }),
    enabled: userId !== null,
    refetchInterval: ({ state }) => countPendingRuns(state.data) > 0 && LIST_POLL_INTERVAL_MS,
  });
}

/** Refetches the wallet when any run ends, since one that no screen shows can fail and be refunded too. */
export function useRefreshWhenAnyRunEnds(): void {
  useRefreshWhenRunEnds(countPendingRuns(useRuns().data));
}
