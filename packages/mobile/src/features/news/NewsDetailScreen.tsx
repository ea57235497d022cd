import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { NewsItem } from '@phin/core';

import type { StackScreenProps } from '../../navigation';
import { Button, IconButton, QueryState, Screen, useShowToast } from '../../ui';
import { NewsArticle } from './NewsArticle';
import { useNewsItem } from './newsQueries';
import { NewsSkeleton } from './NewsSkeleton';

export function NewsDetailScreen({ navigation, route }: StackScreenProps<'NewsDetail'>): ReactElement {
  const { t } = useTranslation('news');
  const showToast = useShowToast();
  const query = useNewsItem(route.params.id);
  const item = query.data;

  function shareItem({ headline, url }: NewsItem): void {
    // Android ignores the `url` option, so the link is part of the message.
    Share.share({ message: `${headline}\n${url}` }).catch(() => showToast({ message: t('detail.shareFailed') }));
  }

  function openSource({ url, source }: NewsItem): void {
    navigation.navigate('NewsSource', { url, title: source });
  }

  return (
    <Screen
      isScrollable
      title={t('detail.title')}
      actions={item && <IconButton icon={ShareIcon} label={t('detail.share')} onPress={() => shareItem(item)} />}
      footer={item && <Button label={t('detail.openSource')} onPress={() => openSource(item)} />}
    >
      <QueryState query={query} skeleton={<NewsSkeleton rowCount={2} />}>
        {(loadedItem) => <NewsArticle item={loadedItem} />}
      </QueryState>
    </Screen>
  );
}
