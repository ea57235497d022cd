import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import type { Watchlist } from '@phin/core';

import { useRefreshControl } from '../../ui';
import { SwipeableAssetRow } from './SwipeableAssetRow';
import { useRemoveWithUndo } from './useRemoveWithUndo';

interface SymbolListProps {
  watchlist: Watchlist;
  onRefresh: () => Promise<unknown>;
}

export function SymbolList({ watchlist, onRefresh }: SymbolListProps): ReactElement {
  const removeWithUndo = useRemoveWithUndo(watchlist);
  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={watchlist.symbols}
      keyExtractor={(symbol) => symbol}
      renderItem={({ item }) => <SwipeableAssetRow symbol={item} onRemove={removeWithUndo} />}
      refreshControl={useRefreshControl(onRefresh)}
      // Otherwise a first row restored by Undo is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
