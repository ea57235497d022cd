import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAssetProfileRoute, type AssetProfile } from '@phin/core';

import { useApi } from '../../api';
import { useAsset } from '../market';

const REFETCH_INTERVAL_MS = 30_000;

export function useAssetProfile(symbol: string): UseQueryResult<AssetProfile> {
  const api = useApi();
  const isListed = useAsset(symbol) !== undefined;
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['profile', symbol],
    queryFn: ({ signal }) => api.callRoute(getAssetProfileRoute, { params: { symbol }, signal }),
    enabled: isListed && isFocused,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
