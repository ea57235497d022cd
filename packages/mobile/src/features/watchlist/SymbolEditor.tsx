import type { ReactElement } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Watchlist } from '@phin/core';

import { useRuntime } from '../../runtime';
import { SymbolEditorRow } from './SymbolEditorRow';
import { useRemoveWithUndo } from './useRemoveWithUndo';
import { insertSymbol } from './watchlistActions';

/** The edit mode of a list. Dragging needs every row mounted, so these rows show no quotes. */
export function SymbolEditor({ watchlist }: { watchlist: Watchlist }): ReactElement {
  const runtime = useRuntime();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const removeWithUndo = useRemoveWithUndo(watchlist);
  const { haptics } = runtime.services;

  function moveSymbol(symbol: string, index: number): void {
    if (index >= 0 && index !== watchlist.symbols.indexOf(symbol)) insertSymbol(runtime, watchlist.id, symbol, index);
  }

  return (
    <Animated.ScrollView ref={scrollViewRef}>
      <Sortable.Grid
        data={watchlist.symbols}
        renderItem={({ item, index }) => (
          <SymbolEditorRow
            symbol={item}
            onMove={(offset) => moveSymbol(item, index + offset)}
            onRemove={() => removeWithUndo(item)}
          />
        )}
        onDragStart={() => haptics.trigger('longPress')}
        onOrderChange={() => haptics.trigger('selection')}
        onDragEnd={({ key, toIndex }) => moveSymbol(key, toIndex)}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        // Activation takes two frames even without a delay. The default of 5 points cancels a fast drag in that time.
        dragActivationFailOffset={Infinity}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1}
      />
    </Animated.ScrollView>
  );
}
