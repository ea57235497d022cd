import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StoreProduct } from '@phin/core';

import { useServices } from '../../../runtime';

export function useStoreProducts(): UseQueryResult<StoreProduct[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['storeProducts'], queryFn: () => billing.listProducts() });
}
