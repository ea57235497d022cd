import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceButton } from '../features/wallet/BalanceButton';
import { IconButton, Screen, type ScreenProps } from '../ui';
import type { TabParamList } from './routes';

interface TabFrameProps extends Omit<ScreenProps, 'title' | 'subtitle' | 'actions' | 'isTab'> {
  tab: keyof TabParamList;
}

/** The frame of a tab: its title, Search, the Coffee balance and Settings. */
export function TabScreen({ tab, ...screenProps }: TabFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = (
    <>
      <IconButton icon={Search} label={t('search')} onPress={() => navigation.navigate('Search')} />
      <BalanceButton />
      <IconButton icon={Settings} label={t('settings')} onPress={() => navigation.navigate('Settings')} />
    </>
  );
  return <Screen isTab title={t(`tabs.${tab}`)} actions={actions} {...screenProps} />;
}
