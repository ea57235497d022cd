import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isTransientError } from './requestError';

export const USER_QUERY_SCOPE = 'user';

declare module '@tanstack/react-query' {
  interface Register {
    /** Every query is persisted as JSON, unless `isPersisted` is false. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** The key of a query whose data belongs to one user. Sign-out removes these from memory and from the device. */
export function createUserQueryKey(userId: string | null, ...parts: readonly unknown[]): QueryKey {
  return [USER_QUERY_SCOPE, userId, ...parts];
}

/** Requests are attempted even when offline, so that they fail visibly instead of pausing and running later. */
export function createQueryClient(isOnline: () => boolean): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 15_000,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error) && isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
