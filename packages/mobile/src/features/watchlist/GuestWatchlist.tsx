import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';
import { useRequireSignIn } from '../account/useRequireSignIn';

export function GuestWatchlist(): ReactElement {
  const { t } = useTranslation(['watchlist', 'account']);
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const actions = [
    { label: t('addSymbol'), onPress: () => requireSignIn('watchlist', () => navigation.navigate('Search')) },
    { label: t('account:signIn'), onPress: () => navigation.navigate('SignIn') },
  ];
  return <EmptyState icon={Star} title={t('guest.title')} message={t('guest.message')} actions={actions} />;
}
