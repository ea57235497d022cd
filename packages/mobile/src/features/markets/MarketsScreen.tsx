import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';

import { TabScreen } from '../../navigation';
import { QueryState, useRefreshControl } from '../../ui';
import { AssetRow, useQuoteSnapshot, type QuoteFigures } from '../market';
import { WatchButton } from '../watchlist/WatchButton';
import { ColumnHeaders } from './ColumnHeaders';
import { EmptyMarket } from './EmptyMarket';
import { MarketFilters } from './MarketFilters';
import { DEFAULT_FILTER, DEFAULT_SORT, type MarketSort } from './marketList';
import { MarketSummary } from './MarketSummary';
import { useMarketSymbols } from './useMarketSymbols';

const MarketRow = memo(function MarketRow({ symbol, quote }: { symbol: string; quote?: QuoteFigures }): ReactElement {
  return <AssetRow symbol={symbol} sampledQuote={quote} isSingleKindList trailing={<WatchButton symbol={symbol} />} />;
});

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
    // Only the visible rows are streamed. The snapshot, which ranks the others, can be a minute old.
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
        renderItem={({ item }) => <MarketRow symbol={item} quote={symbols.quoteSample?.get(item)} />}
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
