import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { TabScreen } from '../../navigation';
import { QueryState, useRefreshControl } from '../../ui';
import { AssetRow, useQuoteSnapshot } from '../market';
import { WatchButton } from '../watchlist/WatchButton';
import { ColumnHeaders } from './ColumnHeaders';
import { EmptyMarket } from './EmptyMarket';
import { MarketFilters } from './MarketFilters';
import { DEFAULT_FILTER, DEFAULT_SORT, type MarketSort } from './marketList';
import { MarketSummary } from './MarketSummary';
import { useMarketSymbols } from './useMarketSymbols';

function renderRow({ item: symbol }: { item: string }): ReactElement {
  return <AssetRow symbol={symbol} isSingleKindList trailing={<WatchButton symbol={symbol} />} />;
}

export function MarketsScreen(): ReactElement {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const symbols = useMarketSymbols(filter, sort);
  const { refetch: refetchQuotes } = useQuoteSnapshot();
  const refreshControl = useRefreshControl(symbols.refetch);
  const listRef = useRef<FlashListRef<string>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter, sort]);

  function changeSort(nextSort: MarketSort): void {
    setSort(nextSort);
    // The snapshot can be a minute behind the streamed figures, which would then look out of order.
    void refetchQuotes({ cancelRefetch: false });
  }

  return (
    <TabScreen tab="Markets" dataUpdatedAt={symbols.dataUpdatedAt}>
      <MarketFilters filter={filter} onChange={setFilter} />
      <MarketSummary symbols={symbols.data} filter={filter} sort={sort} />
      <ColumnHeaders sort={sort} onChange={changeSort} />
      <FlashList
        ref={listRef}
        data={symbols.data}
        keyExtractor={String}
        renderItem={renderRow}
        refreshControl={refreshControl}
        // Otherwise the list would scroll after its first row when the order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <QueryState query={symbols}>
            {() => <EmptyMarket filter={filter} onReset={() => setFilter(DEFAULT_FILTER)} />}
          </QueryState>
        }
      />
    </TabScreen>
  );
}
