import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../navigation';
import { EmptyState, QueryState } from '../../ui';
import { SignInGate } from '../account/SignInGate';
import { useWatchlists } from '../watchlist/useWatchlists';
import { NewsList } from './NewsList';
import type { NewsPagesQuery } from './newsQueries';

export function WatchlistNews({ query }: { query: NewsPagesQuery }): ReactElement {
  const { t } = useTranslation('news');
  const openTab = useOpenTab();
  const watchlistQuery = useWatchlists().query;
  return (
    <SignInGate reason="watchlist">
      <QueryState query={watchlistQuery}>
        {(watchlists) =>
          watchlists.some(({ symbols }) => symbols.length > 0) ? (
            <NewsList query={query} emptyMessage={t('empty.watchlistMessage')} />
          ) : (
            <EmptyState
              icon={Star}
              title={t('noWatchedSymbols.title')}
              message={t('noWatchedSymbols.message')}
              actions={[{ label: t('noWatchedSymbols.action'), onPress: () => openTab('Markets') }]}
            />
          )
        }
      </QueryState>
    </SignInGate>
  );
}
