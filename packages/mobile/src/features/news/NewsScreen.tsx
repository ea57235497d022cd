import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NEWS_CATEGORIES } from '@phin/core';

import { TabScreen } from '../../navigation';
import { Chip, ChipRow, Divider } from '../../ui';
import { NewsList } from './NewsList';
import { useNewsPages, type NewsFilter } from './newsQueries';
import { WatchlistNews } from './WatchlistNews';

const FILTERS: readonly NewsFilter[] = ['all', ...NEWS_CATEGORIES, 'watchlist'];

export function NewsScreen(): ReactElement {
  const { t } = useTranslation('news');
  const [selectedFilter, setSelectedFilter] = useState<NewsFilter>('all');
  const query = useNewsPages(selectedFilter);

  return (
    <TabScreen tab="News" dataUpdatedAt={query.dataUpdatedAt}>
      <ChipRow>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      <Divider />
      {selectedFilter === 'watchlist' ? (
        <WatchlistNews query={query} />
      ) : (
        // The key returns the list to its top when the filter changes.
        <NewsList key={selectedFilter} query={query} emptyMessage={t('empty.message')} />
      )}
    </TabScreen>
  );
}
