import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever it has any, also after a failed refetch; otherwise its error or a skeleton. */
export function QueryState<Data>({ query, skeleton = <SkeletonRows />, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton;
}
