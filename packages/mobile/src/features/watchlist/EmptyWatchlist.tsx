import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../navigation';
import { EmptyState } from '../../ui';

export function EmptyWatchlist(): ReactElement {
  const { t } = useTranslation('watchlist');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const actions = [
    { label: t('empty.openMarkets'), onPress: () => openTab('Markets') },
    { label: t('empty.openSearch'), onPress: () => navigation.navigate('Search') },
  ];
  return <EmptyState icon={Star} title={t('empty.title')} message={t('empty.message')} actions={actions} />;
}
