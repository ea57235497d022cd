import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { QueryState } from '../../ui';
import { EmptyWatchlist } from './EmptyWatchlist';
import { useWatchlists } from './useWatchlists';
import { WatchlistContent } from './WatchlistContent';
import { WatchlistTabs } from './WatchlistTabs';

export function UserWatchlists(): ReactElement {
  const { watchlists, query } = useWatchlists();
  const { refetch } = query;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const watchlist = watchlists.find(({ id }) => id === selectedId) ?? watchlists[0];

  // A tab stays mounted, so returning to it would otherwise miss the edits of another phone.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <QueryState query={query}>
      {() => (
        <>
          <WatchlistTabs watchlists={watchlists} selectedWatchlist={watchlist} onSelect={setSelectedId} />
          {watchlist ? (
            <WatchlistContent key={watchlist.id} watchlist={watchlist} onRefresh={refetch} />
          ) : (
            <EmptyWatchlist />
          )}
        </>
      )}
    </QueryState>
  );
}
