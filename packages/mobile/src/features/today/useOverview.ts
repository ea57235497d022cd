import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOverviewRoute, type MarketOverview } from '@phin/core';

import { useApi } from '../../api';

const REFETCH_INTERVAL_MS = 10_000;

export function useOverview(): UseQueryResult<MarketOverview> {
  const api = useApi();
  return useQuery({
    queryKey: ['overview'],
    queryFn: ({ signal }) => api.callRoute(getOverviewRoute, { signal }),
    enabled: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
