import { useInfiniteQuery } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listLedgerEntriesRoute, type LedgerEntry } from '@phin/core';

import { useServerTime } from '../../api';
import { useFormatters } from '../../i18n';
import { useRuntime } from '../../runtime';
import { createThemedStyles, SPACING } from '../../theme';
import { ListRow, PAGED_QUERY_OPTIONS, PagedList, SkeletonRows, Text, useRefreshControl } from '../../ui';
import { LedgerRow } from './LedgerRow';
import { createWalletQueryKey } from './useWallet';

interface LedgerListProps {
  userId: string;
  /** Scrolls with the entries. */
  header: ReactElement;
}

/** The ledger, grouped by Vietnam day. */
export function LedgerList({ userId, header }: LedgerListProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const { api, queryClient } = useRuntime();
  const currentDate = formatDate(useServerTime());
  const walletQueryKey = createWalletQueryKey(userId);
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({ queryKey: walletQueryKey }));
  const query = useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [...walletQueryKey, 'ledger'],
    queryFn: ({ pageParam, signal }) => api.callRoute(listLedgerEntriesRoute, { query: { cursor: pageParam }, signal }),
  });
  const entries = query.data?.pages.flatMap((page) => page.items) ?? [];

  function renderEntry({ item, index }: { item: LedgerEntry; index: number }): ReactElement {
    const date = formatDate(item.createdAt);
    const previousEntry = entries[index - 1];
    const startsDay = previousEntry === undefined || formatDate(previousEntry.createdAt) !== date;
    return (
      <>
        {startsDay && (
          <Text variant="caption" color="text" role="heading" style={styles.day}>
            {date === currentDate ? t('ledger.today') : date}
          </Text>
        )}
        <LedgerRow entry={item} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      skeleton={<SkeletonRows rowCount={3} />}
      emptyState={<ListRow icon={ReceiptText} title={t('ledger.emptyTitle')} subtitle={t('ledger.emptyMessage')} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, backgroundColor: colors.inputFill },
}));
