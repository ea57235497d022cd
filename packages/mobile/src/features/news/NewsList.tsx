import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@phin/core';

import { Divider, EmptyState, PagedList } from '../../ui';
import type { NewsPagesQuery } from './newsQueries';
import { NewsRow } from './NewsRow';
import { NewsSkeleton } from './NewsSkeleton';

function renderRow({ item }: { item: NewsItem }): ReactElement {
  return <NewsRow item={item} />;
}

export function NewsList({ query, emptyMessage }: { query: NewsPagesQuery; emptyMessage: string }): ReactElement {
  const { t } = useTranslation('news');
  return (
    <PagedList
      query={query}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      skeleton={<NewsSkeleton rowCount={6} />}
      emptyState={<EmptyState icon={Newspaper} title={t('empty.title')} message={emptyMessage} />}
    />
  );
}
