import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listQuotesRoute, type Quote } from '@phin/core';

import { useApi } from '../../api';

const REFETCH_INTERVAL_MS = 60_000;

export interface QuoteSnapshot {
  quotes: Quote[];
  /** Device time. */
  requestedAt: number;
}

/** The quotes of all assets, up to a minute old. It orders lists and is what the app shows offline. */
export function useQuoteSnapshot(): UseQueryResult<QuoteSnapshot> {
  const api = useApi();
  return useQuery({
    queryKey: ['quotes'],
    async queryFn({ signal }) {
      const requestedAt = Date.now();
      const { quotes } = await api.callRoute(listQuotesRoute, { query: {}, signal });
      return { quotes, requestedAt };
    },
    refetchInterval: REFETCH_INTERVAL_MS,
    // The quote store compares quotes itself.
    structuralSharing: false,
  });
}
