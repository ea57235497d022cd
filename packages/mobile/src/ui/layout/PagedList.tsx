import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Page } from '@phin/core';

import { Button } from '../controls/Button';
import { QueryState } from '../states/QueryState';
import { SkeletonRows } from '../states/Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** Spread into `useInfiniteQuery` for a route that returns a `Page`; `pageParam` is then its `cursor`. */
export const PAGED_QUERY_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined => page.nextCursor ?? undefined,
};

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

/** A list that loads its next page near the end, with pull to refresh and every loading, empty and error state. */
export function PagedList<Item>({ query, emptyState, skeleton, ...listProps }: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const footer = query.isFetchingNextPage ? (
    <SkeletonRows rowCount={2} />
  ) : (
    <Button variant="text" label={t(query.isFetchNextPageError ? 'retry' : 'loadMore')} onPress={loadNextPage} />
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={query.hasNextPage ? footer : null}
      {...listProps}
    />
  );
}
