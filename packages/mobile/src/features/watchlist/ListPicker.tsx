import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol, type Watchlist } from '@phin/core';

import { useRuntime } from '../../runtime';
import { Button, Divider, ListRow, OptionRow, PaddedView, QueryState, SkeletonRows } from '../../ui';
import { useWatchlists } from './useWatchlists';
import { checkWatchlistCapacity, createWatchlist, insertSymbol, removeSymbol } from './watchlistActions';
import { WatchlistNameForm } from './WatchlistNameForm';

/** The content of the list picker's sheet. Each tap is saved at once. */
export function ListPicker({ symbol, onClose }: { symbol: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const runtime = useRuntime();
  const { query } = useWatchlists();
  const [isNaming, setIsNaming] = useState(false);

  function toggleSymbol({ id, symbols }: Watchlist): void {
    runtime.services.haptics.trigger('selection');
    if (symbols.includes(symbol)) removeSymbol(runtime, id, symbol);
    else insertSymbol(runtime, id, symbol);
  }

  function createListWithSymbol(name: string): void {
    // Keeps the form on screen while the sheet closes.
    setIsNaming(true);
    createWatchlist(runtime, name, [symbol]);
    runtime.showToast({ message: t('added', { symbol: getDisplaySymbol(symbol), name }) });
    onClose();
  }

  const isFirstList = query.data?.length === 0;
  if (isNaming || isFirstList) {
    return (
      <WatchlistNameForm
        initialName={isFirstList ? t('name.default') : ''}
        submitLabel={t('picker.createAndAdd')}
        onSubmit={createListWithSymbol}
      />
    );
  }

  return (
    <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(watchlists) => (
        <>
          {watchlists.map((watchlist) => (
            <OptionRow
              key={watchlist.id}
              role="checkbox"
              title={watchlist.name}
              subtitle={t('symbolCount', { count: watchlist.symbols.length })}
              isSelected={watchlist.symbols.includes(symbol)}
              onPress={() => toggleSymbol(watchlist)}
            />
          ))}
          <Divider />
          <ListRow icon={Plus} title={t('newList')} onPress={() => setIsNaming(checkWatchlistCapacity(runtime))} />
          <PaddedView>
            <Button label={t('common:done')} onPress={onClose} />
          </PaddedView>
        </>
      )}
    </QueryState>
  );
}
